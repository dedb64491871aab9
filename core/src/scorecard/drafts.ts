import type { GameEntry } from '../model/gameEntries';
import type { Draft } from '../model/log';
import { type CellRef, owing, scoreAt, type Scorecard } from './cells';

// What the keeper does on a scorecard, as entries. These take a round's number, and write its id.

export function roundIdOf({ detail: { roundIds } }: Scorecard, round: number): number {
  return roundIds[round - 1] ?? (roundIds.at(-1) ?? 0) + round - roundIds.length;
}

/** Undefined for a round that has been deleted. */
export function roundNumberOf({ detail: { roundIds } }: Scorecard, id: number): number | undefined {
  const beyond = id - (roundIds.at(-1) ?? 0);
  return roundIds.indexOf(id) + 1 || (beyond > 0 ? roundIds.length + beyond : undefined);
}

/** After a take-over a score says what its keeper saw in the cell, where another's may since have landed. */
export function scoreDraft(game: Scorecard, cell: CellRef, value: number | null): Draft<GameEntry> {
  const replaces = game.keeper.term > 0 ? (scoreAt(game, cell) ?? null) : undefined;
  return { kind: 'score', columnId: cell.columnId, round: roundIdOf(game, cell.round), value, replaces };
}

export function confirmDraft(game: Scorecard, { columnId, round }: CellRef): Draft<GameEntry> {
  return { kind: 'confirm', columnId, round: roundIdOf(game, round) };
}

export function dealerDraft(game: Scorecard, columnId: string | null): Draft<GameEntry> {
  return { kind: 'dealer', columnId, round: roundIdOf(game, game.detail.currentRound) };
}

/** Ends a round that has blanks. A complete one ends by itself. */
export function endRoundDraft(game: Scorecard, round: number): Draft<GameEntry> {
  return { kind: 'next', round: roundIdOf(game, round) };
}

/** A zero for each of these columns that still owes the round its score. */
export function restZeroDrafts(game: Scorecard, order: readonly string[], round: number): Draft<GameEntry>[] {
  return owing(game, order, round).map((columnId) => scoreDraft(game, { columnId, round }, 0));
}

/** A blank round, which takes this number. */
export function insertRoundDraft(game: Scorecard, round: number): Draft<GameEntry> {
  return { kind: 'insertRound', round: game.detail.spareRoundId, before: roundIdOf(game, round) };
}

export function deleteRoundDraft(game: Scorecard, round: number): Draft<GameEntry> {
  return { kind: 'deleteRound', round: roundIdOf(game, round) };
}
