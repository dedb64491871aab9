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
/** A flagged score of three digits, and this many times the size of all before it, looks like a slip. */
const SLIP_FACTOR = 5;
const SMALLEST_SLIP = 100;

/** The scores that a column's next one is judged against. */
class Usual {
  count = 0;
  largest = 0;
  private sum = 0;
  private squares = 0;

  get mean(): number {
    return this.sum / this.count;
  }

  add(value: number): void {
    this.count += 1;
    this.largest = Math.max(this.largest, Math.abs(value));
    this.sum += value;
    this.squares += value ** 2;
  }

  /** Multiplied out, so that a score exactly on the limit is not decided by rounding. */
  excludes(value: number): boolean {
    const { count, sum, squares } = this;
    const spread = Math.max(count * squares - sum ** 2, 0);
    return (count * value - sum) ** 2 * (count - 1) > DEVIATIONS ** 2 * count * spread;
  }
}

/** Unconfirmed scores that are very large, or over three sample deviations from their column's earlier ones. */
export function doubtsOf({ columns, detail }: Scorecard): Doubt[] {
  if (!detail.flagging) return [];
  const doubts: Doubt[] = [];
  for (const { id: columnId, name } of columns) {
    const usual = new Usual();
    let earlier = 0;
    detail.rounds.forEach(({ cells }, index) => {
      const cell = cells.get(columnId);
      if (!cell) return;
      const { value, confirmed } = cell;
      const isOdd = earlier++ >= MIN_EARLIER && usual.excludes(value);
      const isLarge = Math.abs(value) > LARGE_SCORE;
      if (!confirmed && (isOdd || isLarge)) {
        doubts.push({ columnId, name, round: index + 1, value, ...(isOdd && { usual: usual.mean }) });
        // Taken as usual, a slip would hide the next one.
        if (isLarge || Math.abs(value) >= Math.max(SMALLEST_SLIP, SLIP_FACTOR * usual.largest)) return;
      }
      usual.add(value);
    });
  }
  return doubts.sort((a, b) => a.round - b.round);
}
