import type { BoardRow } from '../model/game';
import type { GameType } from '../model/gameType';
import { LIMITS } from '../model/limits';
import { Card } from './card';
import { roundLabel } from './roundLabels';
import type { Round } from './rounds';
import type { Outcome, Rules, Standing, Table, TableColumn } from './types';

export interface ScorecardDetail {
  /** Those that have ended, and the one in play once it has a score. Round 1 is at index 0. */
  rounds: readonly Round[];
  /** The id of each of those, of the round in play and of the one to follow it. */
  roundIds: readonly number[];
  /** The id for a round to insert. */
  spareRoundId: number;
  /** The round being filled in, or about to be. */
  currentRound: number;
  /** For each column, the first round that was its to score. */
  firstRounds: ReadonlyMap<string, number>;
  roundLimit: number | null;
  flagging: boolean;
}

/** The live page lists this many rounds, and sums the earlier ones, so that a board stays small. */
const LISTED_ROUNDS = 30;

/** Naming a spare column is how someone joins, so it owes nothing from before unless it scored then. */
function firstRoundOf(column: TableColumn, card: Card, rounds: readonly Round[]): number {
  const { id, fromRound, startingScore, isNamed } = column;
  if (fromRound !== null) return card.rounds.numberOf(fromRound);
  if (startingScore === null && !isNamed) return 1;
  const namedIn = startingScore === null ? card.namedIn.get(id) : undefined;
  const cameIn = card.rounds.numberOf(namedIn ?? card.rounds.inPlay.id);
  const firstScored = rounds.findIndex(({ cells }) => cells.has(id)) + 1;
  return Math.min(cameIn, firstScored || cameIn);
}

/** `scored` has a gap for each round in which no one at the table has a score. */
function standingOf(
  column: TableColumn,
  firstRound: number,
  scored: readonly (Round | undefined)[],
  table: Table,
): Standing {
  const { id, startingScore, sittingOut, fromRound } = column;
  const standing = { total: startingScore ?? 0, hasScored: false, missedPlay: false };
  let blanksAtTable = 0;
  scored.forEach((round, index) => {
    if (!round) return;
    const cell = round.cells.get(id);
    const [isLast, hasCome] = [index === scored.length - 1, index + 1 >= firstRound];
    if (cell) {
      standing.total += cell.value;
      standing.hasScored = true;
    } else if (startingScore === null || (fromRound === null ? standing.hasScored : hasCome)) {
      const mostScored = round.cells.size * 2 >= round.present.size;
      const isSettled = !isLast || sittingOut || (table.isFinished && mostScored);
      // Where high wins, a player at the table who left a blank gained nothing by it.
      const counts = table.winDirection === 'low' || !round.present.has(id);
      standing.missedPlay ||= isSettled && counts;
      if (hasCome && round.present.has(id)) blanksAtTable += 1;
    }
  });
  // One blank may be only the round in which they came and went.
  const hasPlayed = standing.hasScored || blanksAtTable > 1;
  return {
    ...standing,
    hasScored: standing.hasScored || startingScore !== null,
    neverPlayed: fromRound !== null && !hasPlayed && (sittingOut || table.isFinished),
  };
}

function roundLimitOf(type: GameType, playerCount: number): number | null {
  const deck = type.options?.deck;
  if (type.rounds || typeof deck !== 'number') return type.rounds ?? null;
  return Math.min(Math.max(Math.floor(deck / Math.max(playerCount, 1)), 1), LIMITS.rounds);
}

function rowsOf(rounds: readonly Round[], table: Table): BoardRow[] {
  const row = (label: string, valueOf: (column: TableColumn) => number | null | undefined): BoardRow => ({
    label,
    cells: table.columns.map((column) => String(valueOf(column) ?? '')),
  });
  const summed = rounds.slice(0, -LISTED_ROUNDS);
  const rows: BoardRow[] = [];
  if (table.columns.some((column) => column.startingScore !== null)) {
    rows.push(row('Start', (column) => column.startingScore));
  }
  if (summed.length > 0) {
    const sumOf = ({ id }: TableColumn): number =>
      summed.reduce((sum, round) => sum + (round.cells.get(id)?.value ?? 0), 0);
    rows.push(row(summed.length > 1 ? `1–${summed.length}` : '1', sumOf));
  }
  for (let index = summed.length; index < rounds.length; index++) {
    rows.push(row(roundLabel(table.type, index + 1), ({ id }) => rounds[index]?.cells.get(id)?.value));
  }
  return rows;
}

function outcome(card: Card, table: Table): Outcome<ScorecardDetail> {
  const { type, columns } = table;
  const hasScore = ({ cells }: Round): boolean => columns.some(({ id }) => cells.has(id));
  const dealt = card.rounds.all;
  const isBetweenRounds = !hasScore(card.rounds.inPlay);
  const rounds = isBetweenRounds ? dealt.slice(0, -1) : dealt;
  const scored = rounds.map((round) => (hasScore(round) ? round : undefined));
  while (scored.length > 0 && !scored.at(-1)) scored.pop();
  const firstRounds = new Map(columns.map((column) => [column.id, firstRoundOf(column, card, rounds)]));
  const standings = columns.map((column) =>
    standingOf(column, firstRounds.get(column.id) ?? 1, scored, table),
  );

  const seated = columns.filter((column, index) => column.isNamed || standings[index]?.hasScored);
  const roundLimit = roundLimitOf(type, seated.length || columns.length);
  const { targetScore } = type;
  const reachedTarget = targetScore != null && standings.some(({ total }) => total >= targetScore);
  const playedOut = roundLimit !== null && dealt.length > roundLimit;
  const over = playedOut || (reachedTarget && (isBetweenRounds || type.endsAtOnce === true));
  const currentRound = Math.min(Math.max(over ? rounds.length : dealt.length, 1), LIMITS.rounds);
  const roundIds = [...dealt.map(({ id }) => id), card.rounds.nextId];
  const {
    flagging,
    rounds: { spareId: spareRoundId },
  } = card;

  return {
    standings,
    over,
    progress: `Round ${currentRound}${roundLimit && currentRound <= roundLimit ? ` of ${roundLimit}` : ''}`,
    rows: rowsOf(rounds, table),
    dealerId: over || table.isFinished || !card.showsDealer ? undefined : card.deal.dealerAt(table),
    detail: { rounds, roundIds, spareRoundId, currentRound, firstRounds, roundLimit, flagging },
  };
}

export const scorecardRules: Rules<Card, ScorecardDetail> = {
  start: (type) => new Card(type),
  apply: (card, move, table) => card.apply(move, table),
  reseat: (card, table) => card.reseat(table),
  outcome,
};
