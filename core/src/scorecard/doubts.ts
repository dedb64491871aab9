import type { CellRef, Scorecard } from './cells';

export interface Doubt extends CellRef {
  name: string;
  value: number;
  /** The mean of the column's earlier scores; absent when the score is flagged for its size alone. */
  usual?: number;
}

export const LARGE_SCORE = 1_000;
const MIN_EARLIER = 3;
const DEVIATIONS = 3;

/** Multiplied out, so that a score exactly on the limit is not decided by rounding. */
function isOutlier(value: number, count: number, sum: number, squares: number): boolean {
  const spread = Math.max(count * squares - sum ** 2, 0);
  return count >= MIN_EARLIER && (count * value - sum) ** 2 * (count - 1) > DEVIATIONS ** 2 * count * spread;
}

/** Unconfirmed scores that are very large, or over three sample deviations from their column's earlier ones. */
export function doubtsOf({ columns, detail }: Scorecard): Doubt[] {
  if (!detail.flagging) return [];
  const doubts: Doubt[] = [];
  for (const { id: columnId, name } of columns) {
    let [count, sum, squares] = [0, 0, 0];
    detail.rounds.forEach((row, index) => {
      const cell = row?.cells.get(columnId);
      if (!cell) return;
      const { value, confirmed } = cell;
      const isOdd = isOutlier(value, count, sum, squares);
      if (!confirmed && (isOdd || Math.abs(value) > LARGE_SCORE)) {
        doubts.push({ columnId, name, round: index + 1, value, ...(isOdd && { usual: sum / count }) });
      }
      count += 1;
      sum += value;
      squares += value ** 2;
    });
  }
  return doubts.sort((a, b) => a.round - b.round);
}
