import type { Sound } from '../model/game';
import { LIMITS } from '../model/limits';
import { formatNumber } from '../model/wording';
import type { MoveOf } from './moves';
import { addPoints, latestRows, playingAt, type Points, pointsOf, rowOf } from './table';
import { Turns } from './turns';
import type { Outcome, Rules, Table } from './types';

interface Round {
  pot: number;
  rolls: number;
  /** What each column that is out took. */
  banked: Map<string, number>;
}

interface BankState {
  turns: Turns<never>;
  totals: Map<string, number>;
  past: Points[];
  round: Round;
  /** What the latest roll did, in words. */
  lastRoll: string;
}

export interface BankDetail {
  pot: number;
  /** The roll about to be made, from 1 in each round. */
  roll: number;
  phase: 'safe' | 'danger';
  rollerId: string | undefined;
  /** The columns that may bank now. */
  mayBank: ReadonlySet<string>;
  lastRoll: string;
}

const SAFE_ROLLS = 3;
const SAFE_SEVEN = 70;

function newRound(): Round {
  return { pot: 0, rolls: 0, banked: new Map() };
}

function roundLimitOf({ type }: Table): number {
  return type.rounds ?? 10;
}

function stillIn({ banked }: Round, table: Table): string[] {
  return playingAt(table).flatMap(({ id }) => (banked.has(id) ? [] : [id]));
}

function allHaveBanked(round: Round, table: Table): boolean {
  return round.banked.size > 0 && stillIn(round, table).length === 0;
}

function endRound(state: BankState): void {
  state.past.push(state.round.banked);
  state.round = newRound();
}

function roll(state: BankState, table: Table, move: MoveOf<'roll' | 'doubles'>): Sound | undefined {
  const { round, turns } = state;
  const turn = turns.current(table, (id) => !round.banked.has(id));
  const total = move.kind === 'roll' ? move.total : undefined;
  const isSafe = round.rolls < SAFE_ROLLS;
  // Doubles count at face value in the safe rolls, so there they need their total.
  if (!turn || (isSafe && total === undefined)) return undefined;
  turns.end(turn, table);
  round.rolls++;

  if (!isSafe && total === 7) {
    state.lastRoll = `Bust: a 7 lost ${formatNumber(round.pot)}`;
    endRound(state);
    return 'bust';
  }
  if (total === undefined || (!isSafe && (total === 2 || total === 12))) {
    round.pot = Math.min(round.pot * 2, LIMITS.score);
    state.lastRoll = 'Doubles: the pot doubled';
    return 'double';
  }
  round.pot = Math.min(round.pot + (total === 7 ? SAFE_SEVEN : total), LIMITS.score);
  state.lastRoll = total === 7 ? `Rolled 7 for ${SAFE_SEVEN}` : `Rolled ${total}`;
  return undefined;
}

/** An empty pot cannot be banked, so a second tap never costs a player the next round. */
function mayBank(round: Round, table: Table): string[] {
  return round.pot > 0 ? stillIn(round, table) : [];
}

function bank(state: BankState, table: Table, columnId: string): void {
  const { round } = state;
  if (!mayBank(round, table).includes(columnId)) return;
  round.banked.set(columnId, round.pot);
  addPoints(state.totals, columnId, round.pot);
  if (!allHaveBanked(round, table)) return;
  state.lastRoll = 'Everyone banked';
  endRound(state);
}

function outcome(state: BankState, table: Table): Outcome<BankDetail> {
  // The last player in may have left the table since the latest move.
  const isAbandoned = allHaveBanked(state.round, table);
  const past = isAbandoned ? [...state.past, state.round.banked] : state.past;
  const round = isAbandoned ? newRound() : state.round;

  const roundLimit = roundLimitOf(table);
  const over = past.length >= roundLimit;
  const inPlay = !over && !table.isFinished;
  const number = Math.min(past.length + 1, roundLimit);
  const rollerId = inPlay ? state.turns.current(table, (id) => !round.banked.has(id))?.columnId : undefined;
  const phase = round.rolls < SAFE_ROLLS ? 'safe' : 'danger';
  const noteOf = (id: string): string | undefined => {
    if (id === rollerId) return 'To roll';
    return inPlay && round.banked.has(id) ? `Banked ${formatNumber(pointsOf(round.banked, id))}` : undefined;
  };
  const bankedIn = (count: number, id: string): number | undefined => {
    const ended = past[count - 1];
    return ended ? pointsOf(ended, id) : round.banked.get(id);
  };

  return {
    standings: table.columns.map(({ id, startingScore }) => ({
      total: (startingScore ?? 0) + pointsOf(state.totals, id),
      hasScored: state.turns.hasBegun,
      note: noteOf(id),
    })),
    over,
    progress: `Round ${number} of ${roundLimit}`,
    rows: latestRows(number, (count) => rowOf(table, `Round ${count}`, (id) => bankedIn(count, id))),
    figure: inPlay
      ? { label: `Pot · roll ${round.rolls + 1}, ${phase}`, value: formatNumber(round.pot) }
      : undefined,
    detail: {
      pot: round.pot,
      roll: round.rolls + 1,
      phase,
      rollerId,
      mayBank: new Set(mayBank(round, table)),
      lastRoll: state.lastRoll,
    },
  };
}

export const bankRules: Rules<BankState, BankDetail> = {
  start: () => ({ turns: new Turns(), totals: new Map(), past: [], round: newRound(), lastRoll: '' }),

  apply(state, move, table) {
    if (allHaveBanked(state.round, table)) endRound(state);
    if (state.past.length >= roundLimitOf(table)) return undefined;
    if (move.kind === 'bank') bank(state, table, move.columnId);
    return move.kind === 'roll' || move.kind === 'doubles' ? roll(state, table, move) : undefined;
  },

  stage: ({ past }) => ({ name: `Round ${past.length + 1}` }),
  outcome,
};
