import type { Column, Game } from '../game/types';
import { LIMITS } from '../model/limits';
import { rulesKeyOf } from '../rules';
import type { ScorecardDetail } from '../rules/scorecard';

export type Scorecard = Game<ScorecardDetail>;

export interface CellRef {
  columnId: string;
  round: number;
}

export function isScorecard(game: Game): game is Scorecard {
  return rulesKeyOf(game.type) === 'scorecard';
}

export function scoreAt({ detail }: Scorecard, { columnId, round }: CellRef): number | undefined {
  return detail.rounds[round - 1]?.cells.get(columnId)?.value;
}

/** The last round that can take a score: one past those played, so that a game can always go on. */
export function lastOpenRound({ detail }: Scorecard): number {
  return Math.min(detail.rounds.length + 1, LIMITS.rounds);
}

/** Those of `order` that still owe a round its score. A spare column is waited for in round 1 only. */
function owing(game: Scorecard, order: readonly string[], round: number): string[] {
  const atTable = game.columns.filter((column) => !column.sittingOut);
  const isPlaying = (column: Column): boolean => round === 1 || !column.isSpare;
  const playing = new Set(
    (atTable.some(isPlaying) ? atTable.filter(isPlaying) : atTable).map(({ id }) => id),
  );
  return order.filter(
    (columnId) => playing.has(columnId) && scoreAt(game, { columnId, round }) === undefined,
  );
}

function firstOwing(game: Scorecard, order: readonly string[], round: number): CellRef | undefined {
  const [columnId] = owing(game, order, round);
  return columnId === undefined || round > LIMITS.rounds ? undefined : { columnId, round };
}

/** Where play has got to, among columns in the order shown. Nowhere once the rules have a result. */
export function openCell(game: Scorecard, order: readonly string[]): CellRef | undefined {
  return game.over ? undefined : firstOwing(game, order, game.detail.currentRound);
}

/**
 * Where Next leads: the next blank in the round, round to its start, and then the next round. `passed` holds
 * the columns that Next left blank in this round, which it does not come back to.
 */
export function nextCell(
  game: Scorecard,
  order: readonly string[],
  from: CellRef,
  passed: ReadonlySet<string>,
): CellRef | undefined {
  const played = game.detail.rounds.length;
  const seat = order.indexOf(from.columnId);
  const later = order.slice(seat + 1);
  // After a correction, play goes on where it had got to.
  if (from.round < played) return firstOwing(game, later, from.round) ?? openCell(game, order);
  const earlier = order.slice(0, seat).filter((columnId) => !passed.has(columnId));
  const inRound = firstOwing(game, [...later, ...earlier], from.round);
  if (inRound) return inRound;
  return game.over ? undefined : firstOwing(game, order, played + 1);
}

/** The cell that an arrow key leads to; the same one at the edge of the card. */
export function neighbourCell(
  game: Scorecard,
  order: readonly string[],
  from: CellRef,
  by: { columns: number; rounds: number },
): CellRef {
  return {
    columnId: order[order.indexOf(from.columnId) + by.columns] ?? from.columnId,
    round: Math.min(Math.max(from.round + by.rounds, 1), lastOpenRound(game)),
  };
}
