import type { Column, Game } from '../game/types';
import { LIMITS } from '../model/limits';
import { rulesKeyOf } from '../rules';
import type { ScorecardDetail } from '../rules/scorecard';

export type Scorecard = Game<ScorecardDetail>;

export interface CellRef {
  columnId: string;
  /** As the card numbers it. Entries name a round by its id. */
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

/** The round that has been dealt and has not ended, even where the rules say that the game is over. */
export function roundInPlay({ detail }: Scorecard): number {
  return detail.roundIds.length - 1;
}

/** Whether a round that has scores has a blank that was this column's to fill. */
export function missesScore({ detail }: Scorecard, column: Column, round: number): boolean {
  const row = detail.rounds[round - 1];
  const hasCome = round >= (detail.firstRounds.get(column.id) ?? 1);
  return !!row && hasCome && row.cells.size > 0 && row.present.has(column.id) && !row.cells.has(column.id);
}

/** Those of `order` that still owe a round its score. */
export function owing(game: Scorecard, order: readonly string[], round: number): string[] {
  const { rounds, firstRounds } = game.detail;
  const owes = (column: Column): boolean => {
    const cells = rounds[round - 1]?.cells;
    if (round >= roundInPlay(game)) return !cells?.has(column.id);
    return cells?.size ? missesScore(game, column, round) : round >= (firstRounds.get(column.id) ?? 1);
  };
  const ids = new Set(
    game.columns.filter((column) => !column.sittingOut && owes(column)).map(({ id }) => id),
  );
  return order.filter((columnId) => ids.has(columnId));
}

export function firstOwing(game: Scorecard, order: readonly string[], round: number): CellRef | undefined {
  const [columnId] = owing(game, order, round);
  return columnId === undefined || round > LIMITS.rounds ? undefined : { columnId, round };
}

/** Where play has got to, among columns in the order shown. Nowhere once the rules have a result. */
export function openCell(game: Scorecard, order: readonly string[]): CellRef | undefined {
  return game.over ? undefined : firstOwing(game, order, game.detail.currentRound);
}

/**
 * The next blank in a cell's round. In the round in play that goes round to its start, short of the columns
 * in `passed`, which Next has left blank.
 */
export function nextInRound(
  game: Scorecard,
  order: readonly string[],
  from: CellRef,
  passed: ReadonlySet<string>,
): CellRef | undefined {
  const seat = order.indexOf(from.columnId);
  const earlier = from.round < roundInPlay(game) ? [] : order.slice(0, seat);
  const ahead = [...order.slice(seat + 1), ...earlier.filter((columnId) => !passed.has(columnId))];
  return firstOwing(game, ahead, from.round);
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
