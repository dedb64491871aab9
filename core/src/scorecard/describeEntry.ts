import type { Game } from '../game/types';
import type { GameEntry, GameEntryOf } from '../model/gameEntries';
import { counted, formatNumber } from '../model/wording';
import { BULL, YAHTZEE_BOX_RULES } from '../rules';
import { isScorecard, scoreAt } from './cells';
import { roundNumberOf } from './drafts';

const RINGS = ['', 'single', 'double', 'treble'];

function describeColumn(entry: GameEntryOf<'column'>, name: string | undefined): string {
  const given = entry.teamName || entry.label;
  if (entry.removed) return `Remove ${name ?? 'a column'}`;
  if (name === undefined) return `Add a column${given ? ` for ${given}` : ''}`;
  if (entry.sittingOut !== undefined) return `${name} ${entry.sittingOut ? 'sits out' : 'comes back'}`;
  if (entry.startingScore != null) return `${name} starts on ${formatNumber(entry.startingScore)}`;
  if (entry.alwaysPlaced) return `Place ${name} despite missed rounds`;
  return given ? `Rename ${name} to ${given}` : `Change ${name}`;
}

/** "round 3", for the round that entries call by this id. */
export function roundName(game: Game, id: number): string {
  const number = isScorecard(game) ? roundNumberOf(game, id) : id;
  return number === undefined ? 'a deleted round' : `round ${number}`;
}

/** "Ana 10, Ben 20", in seat order. */
export function describeRound(
  { columns }: Game,
  cells: ReadonlyMap<string, { value: number | null }> | undefined,
): string {
  const scores = columns.flatMap(({ id, name }) => {
    const value = cells?.get(id)?.value;
    return value === undefined ? [] : [`${name} ${value === null ? 'blank' : formatNumber(value)}`];
  });
  return scores.join(', ') || 'No scores';
}

/** An entry in words, against a game that does not count it. */
export function describeEntry(game: Game, entry: GameEntry): string {
  const columnId = 'columnId' in entry ? entry.columnId : undefined;
  const known = game.columns.find(({ id }) => id === columnId)?.name;
  const name = known ?? 'A new column';
  switch (entry.kind) {
    case 'score': {
      const round = isScorecard(game) && roundNumberOf(game, entry.round);
      const now = round ? scoreAt(game, { ...entry, round }) : undefined;
      const value = entry.value === null ? 'blank' : formatNumber(entry.value);
      return `${name}, ${roundName(game, entry.round)}: ${value}${now === undefined ? '' : ` in place of ${formatNumber(now)}`}`;
    }
    case 'insertRound':
      return `Insert a round before ${roundName(game, entry.before)}`;
    case 'deleteRound':
      return `Delete ${roundName(game, entry.round)}`;
    case 'column':
      return describeColumn(entry, known);
    case 'order':
      return 'Change the seating order';
    case 'direction':
      return `Switch to ${entry.winDirection} score wins`;
    case 'undo':
      return 'Undo an earlier entry';
    case 'finish':
      return `Finish the game${entry.name ? ` as ${entry.name}` : ''}`;
    case 'reopen':
      return 'Reopen the game';
    case 'openPlay':
      return `${entry.counts ? 'Count' : 'Leave out'} the unfinished set or round`;
    case 'claim':
      return columnId ? `Claim ${name}` : 'Give up a claim';
    case 'unclaim':
      return `Clear the claim on ${name}`;
    case 'takeover':
      return 'Take over scoring';
    case 'review':
      return 'Review late entries';
    case 'dealer':
      return columnId ? `${name} deals ${roundName(game, entry.round)}` : 'Hide the dealer chip';
    case 'confirm':
      return `Confirm ${name}, ${roundName(game, entry.round)}`;
    case 'flagging':
      return `${entry.on ? 'Flag' : 'Stop flagging'} doubtful scores`;
    case 'point':
      return `${counted(entry.value, 'point')} to ${name}`;
    case 'next':
      return `End ${entry.round === undefined ? 'the turn or period' : roundName(game, entry.round)}`;
    case 'dart':
      if (entry.segment === 0) return 'A dart that missed';
      return `A dart in the ${RINGS[entry.multiplier]} ${entry.segment === BULL ? 'bull' : entry.segment}`;
    case 'turn':
      return `A turn of ${entry.total}`;
    case 'hit':
      return 'A dart that hit';
    case 'instantWin':
      return `An instant win for ${name}`;
    case 'dice':
      return `${name}, ${YAHTZEE_BOX_RULES[entry.box].label}: dice ${entry.dice.join(' ')}`;
    case 'box':
      return `${name}, ${YAHTZEE_BOX_RULES[entry.box].label}: ${entry.value ?? 'blank'}`;
    case 'roll':
      return `A roll of ${entry.total}`;
    case 'doubles':
      return 'A roll of doubles';
    case 'bank':
      return `${name} banks`;
    case 'face':
      return `A die showing ${entry.face}`;
  }
}
