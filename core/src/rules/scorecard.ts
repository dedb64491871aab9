import type { BoardRow } from '../model/game';
import type { GameType } from '../model/gameType';
import { LIMITS } from '../model/limits';
import type { Move } from './moves';
import type { Outcome, Rules, Standing, Table, TableColumn } from './types';

export interface Cell {
  value: number;
  confirmed: boolean;
}

/** Replaced whole on each change, so a screen can skip the rows that it has already drawn. */
export interface Round {
  cells: ReadonlyMap<string, Cell>;
  /** The columns in play when the round got its first score. */
  present: ReadonlySet<string>;
}

interface ScorecardState {
  rounds: (Round | undefined)[];
  dealer: { columnId: string | null; round: number } | undefined;
  flagging: boolean;
}

export interface ScorecardDetail {
  /** Up to the last round with a score; round 1 is at index 0. */
  rounds: readonly (Round | undefined)[];
  /** The round being filled in, or about to be. */
  currentRound: number;
  roundLimit: number | null;
  flagging: boolean;
}

/** The live page lists this many rounds, and sums the earlier ones, so that a board stays small. */
const LISTED_ROUNDS = 30;

function shortLabel(type: GameType, round: number): string | undefined {
  return type.wildsByRound?.[(round - 1) % type.wildsByRound.length];
}

/** "5 · 7s" */
export function roundLabel(type: GameType, round: number): string {
  const label = shortLabel(type, round);
  return label ? `${round} · ${label}` : String(round);
}

export function hasHoles(type: GameType | undefined): boolean {
  return type?.roundCaption === 'hole {}';
}

/** "round 5 · 7s wild", or "hole 5". */
export function roundTitle(type: GameType, round: number): string {
  const label = shortLabel(type, round);
  const caption = type.roundCaption?.replace('{}', () => label ?? String(round)) ?? label;
  return [!hasHoles(type) && `round ${round}`, caption].filter(Boolean).join(' · ');
}

function setCell(state: ScorecardState, move: Extract<Move, { kind: 'score' }>, table: Table): void {
  const round = state.rounds[move.round - 1];
  const cells = new Map(round?.cells);
  if (move.value === null) cells.delete(move.columnId);
  else cells.set(move.columnId, { value: move.value, confirmed: false });
  const present =
    round?.present ?? new Set(table.columns.filter((column) => !column.sittingOut).map(({ id }) => id));
  state.rounds[move.round - 1] = cells.size > 0 ? { cells, present } : undefined;
}

function confirmCell(state: ScorecardState, { columnId, round }: Extract<Move, { kind: 'confirm' }>): void {
  const row = state.rounds[round - 1];
  const cell = row?.cells.get(columnId);
  if (!row || !cell) return;
  state.rounds[round - 1] = { ...row, cells: new Map(row.cells).set(columnId, { ...cell, confirmed: true }) };
}

/** Leaves out rounds that only removed columns scored. */
function playedRounds(state: ScorecardState, table: Table): (Round | undefined)[] {
  const rounds = Array.from(state.rounds, (round) =>
    round && table.columns.some(({ id }) => round.cells.has(id)) ? round : undefined,
  );
  while (rounds.length > 0 && !rounds.at(-1)) rounds.pop();
  return rounds;
}

function standingOf(column: TableColumn, rounds: readonly (Round | undefined)[], table: Table): Standing {
  const standing = { total: column.startingScore ?? 0, hasScored: false, missedPlay: false };
  rounds.forEach((round, index) => {
    const cell = round?.cells.get(column.id);
    if (cell) {
      standing.total += cell.value;
      standing.hasScored = true;
    } else if (round && (standing.hasScored || column.startingScore === null)) {
      const mostScored = round.cells.size * 2 >= round.present.size;
      const isSettled = index < rounds.length - 1 || column.sittingOut || (table.isFinished && mostScored);
      // Where high wins, a player at the table who left a blank gained nothing by it.
      const counts = table.winDirection === 'low' || !round.present.has(column.id);
      standing.missedPlay ||= isSettled && counts;
    }
  });
  standing.hasScored ||= column.startingScore !== null;
  return standing;
}

function isComplete(round: Round | undefined, columns: readonly TableColumn[]): boolean {
  return !round || columns.every(({ id }) => round.cells.has(id) || !round.present.has(id));
}

function roundLimitOf(type: GameType, playerCount: number): number | null {
  const deck = type.options?.deck;
  if (type.rounds || typeof deck !== 'number') return type.rounds ?? null;
  return Math.min(Math.max(Math.floor(deck / Math.max(playerCount, 1)), 1), LIMITS.rounds);
}

function dealerOf(
  state: ScorecardState,
  table: Table,
  playing: readonly TableColumn[],
  currentRound: number,
): string | undefined {
  if (state.dealer ? state.dealer.columnId === null : !table.type.hasDealer) return undefined;
  const { columns } = table;
  const firstRound = Math.min(state.dealer?.round ?? 1, currentRound);
  const playingIds = new Set(playing.map(({ id }) => id));
  let seat =
    Math.max(
      columns.findIndex(({ id }) => id === state.dealer?.columnId),
      0,
    ) - 1;
  for (let round = firstRound; round <= currentRound; round++) {
    // A round that has begun was dealt by someone who was there, whoever has joined since.
    const begun = state.rounds[round - 1];
    const chosenId = round === state.dealer?.round ? state.dealer.columnId : undefined;
    const canDeal = ({ id }: TableColumn): boolean =>
      (!begun || begun.present.has(id) || id === chosenId) && (playingIds.has(id) || !!begun?.cells.has(id));
    const from = seat;
    const after = columns.findIndex((column, index) => index > from && canDeal(column));
    seat = after >= 0 ? after : columns.findIndex(canDeal);
  }
  return columns[seat]?.id;
}

function rowsOf(rounds: readonly (Round | undefined)[], table: Table): BoardRow[] {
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
      summed.reduce((sum, round) => sum + (round?.cells.get(id)?.value ?? 0), 0);
    rows.push(row(summed.length > 1 ? `1–${summed.length}` : '1', sumOf));
  }
  for (let index = summed.length; index < rounds.length; index++) {
    rows.push(row(roundLabel(table.type, index + 1), ({ id }) => rounds[index]?.cells.get(id)?.value));
  }
  return rows;
}

function outcome(state: ScorecardState, table: Table): Outcome<ScorecardDetail> {
  const { type, columns } = table;
  const rounds = playedRounds(state, table);
  const standings = columns.map((column) => standingOf(column, rounds, table));
  const seated = columns.filter((column, index) => column.isNamed || standings[index]?.hasScored);
  // A spare unnamed column is waited for in the first round only.
  const playing = (rounds.length > 1 ? seated : columns).filter((column) => !column.sittingOut);
  const lastIsComplete = isComplete(rounds.at(-1), playing);

  const roundLimit = roundLimitOf(type, seated.length || columns.length);
  const { targetScore } = type;
  const reachedTarget = targetScore != null && standings.some(({ total }) => total >= targetScore);
  const playedOut = roundLimit !== null && rounds.length - (lastIsComplete ? 0 : 1) >= roundLimit;
  const over = playedOut || (reachedTarget && (lastIsComplete || type.endsAtOnce === true));
  const currentRound = Math.min(
    Math.max(rounds.length + (lastIsComplete && !over ? 1 : 0), 1),
    LIMITS.rounds,
  );

  return {
    standings,
    over,
    progress: `Round ${currentRound}${roundLimit && currentRound <= roundLimit ? ` of ${roundLimit}` : ''}`,
    rows: rowsOf(rounds, table),
    dealerId: over || table.isFinished ? undefined : dealerOf(state, table, playing, currentRound),
    detail: { rounds, currentRound, roundLimit, flagging: state.flagging },
  };
}

export const scorecardRules: Rules<ScorecardState, ScorecardDetail> = {
  start: () => ({ rounds: [], dealer: undefined, flagging: true }),
  apply(state, move, table) {
    if (move.kind === 'score') setCell(state, move, table);
    else if (move.kind === 'confirm') confirmCell(state, move);
    else if (move.kind === 'dealer') state.dealer = move;
    else if (move.kind === 'flagging') state.flagging = move.on;
  },
  outcome,
};
