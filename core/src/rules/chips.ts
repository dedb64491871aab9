import type { ChipFace } from './moves';
import { isSeated, nameAt, playingAt } from './table';
import { type Turn, Turns } from './turns';
import type { Rules, Table } from './types';

interface ChipsState {
  turns: Turns<ChipFace>;
  chips: Map<string, number>;
  pot: number;
}

export interface ChipsDetail {
  pot: number;
  rollerId: string | undefined;
  /** How many dice the roller throws, and the faces entered so far. */
  diceCount: number;
  faces: readonly ChipFace[];
  /** "Ana: left, dot, center", or empty before a turn has ended. */
  lastTurn: string;
}

const STARTING_CHIPS = 3;
const MOST_DICE = 3;

function chipsOf({ chips }: ChipsState, columnId: string): number {
  return chips.get(columnId) ?? STARTING_CHIPS;
}

function winnerOf(state: ChipsState, table: Table): string | undefined {
  const holders = playingAt(table).filter(({ id }) => chipsOf(state, id) > 0);
  return state.turns.hasBegun && holders.length === 1 ? holders[0]?.id : undefined;
}

function turnOf(state: ChipsState, table: Table): Turn<ChipFace> | undefined {
  if (winnerOf(state, table) !== undefined) return undefined;
  return state.turns.current(table, (id) => chipsOf(state, id) > 0);
}

/** Set by the chips held when the turn began. */
function diceCountOf(state: ChipsState, { columnId, throws }: Turn<ChipFace>): number {
  return Math.min(chipsOf(state, columnId) + throws.filter((face) => face !== 'dot').length, MOST_DICE);
}

/** Play passes left, so the player on the left is the next in order. */
function passChip(state: ChipsState, table: Table, fromId: string, face: Exclude<ChipFace, 'dot'>): void {
  const playing = playingAt(table);
  const seat = playing.findIndex(({ id }) => id === fromId);
  const neighbour = playing.at((seat + (face === 'left' ? 1 : -1)) % playing.length);
  state.chips.set(fromId, chipsOf(state, fromId) - 1);
  if (face === 'center' || !neighbour) state.pot++;
  else state.chips.set(neighbour.id, chipsOf(state, neighbour.id) + 1);
}

/** The chips of a removed column lie in the pot. */
function potOf({ chips, pot }: ChipsState, table: Table): number {
  return [...chips].reduce((sum, [id, count]) => (isSeated(table, id) ? sum : sum + count), pot);
}

/** Left Right Center. Each die is a move, so no tap needs to know how many the roller has left. */
export const chipsRules: Rules<ChipsState, ChipsDetail> = {
  start: () => ({ turns: new Turns(), chips: new Map(), pot: 0 }),

  apply(state, move, table) {
    const turn = turnOf(state, table);
    if (move.kind !== 'face' || !turn) return;
    for (const { id } of table.columns) state.chips.set(id, chipsOf(state, id));
    const diceCount = diceCountOf(state, turn);
    if (move.face !== 'dot') passChip(state, table, turn.columnId, move.face);
    const rolled = state.turns.add(turn, move.face, table);
    if (rolled.throws.length >= diceCount) state.turns.end(rolled, table);
  },

  stage: (state, table) => ({ name: `${nameAt(table, turnOf(state, table)?.columnId) ?? 'No one'}’s roll` }),

  outcome(state, table) {
    const winnerId = winnerOf(state, table);
    const turn = table.isFinished ? undefined : turnOf(state, table);
    const pot = potOf(state, table);
    const { previous, hasBegun } = state.turns;
    const previousName = nameAt(table, previous?.columnId);
    return {
      standings: table.columns.map(({ id }) => ({
        total: chipsOf(state, id),
        rank: winnerId === undefined ? undefined : Number(id !== winnerId),
        hasScored: hasBegun,
        note: id === turn?.columnId ? 'To roll' : undefined,
      })),
      over: winnerId !== undefined,
      progress: turn ? `${nameAt(table, turn.columnId)} to roll` : 'No one to roll',
      rows: [],
      figure: { label: 'Chips in the pot', value: String(pot) },
      detail: {
        pot,
        rollerId: turn?.columnId,
        diceCount: turn ? diceCountOf(state, turn) : 0,
        faces: turn?.throws ?? [],
        lastTurn: previous && previousName ? `${previousName}: ${previous.throws.join(', ')}` : '',
      },
    };
  },
};
