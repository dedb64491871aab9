import { LIMITS } from '../model/limits';
import type { Scorecard } from './cells';

export interface StartingOffers {
  /** How many rounds were played before the column joined. */
  missed: number;
  zero: number;
  average: number;
  worst: number;
}

/** Starting scores for a column that joined late, or with no id for one about to. None if it missed nothing. */
export function startingOffers(game: Scorecard, columnId?: string): StartingOffers | undefined {
  const { rounds, currentRound } = game.detail;
  const firstScored = rounds.findIndex((round) => columnId !== undefined && round?.cells.has(columnId));
  const before = rounds.slice(0, firstScored < 0 ? currentRound - 1 : firstScored);
  const others = game.columns.filter(
    ({ id }) => id !== columnId && before.some((round) => round?.cells.has(id)),
  );
  // The total of someone who missed rounds would flatter a newcomer.
  const steady = others.filter((column) => !column.missedPlay);
  const totals = (steady.length > 0 ? steady : others).map(({ id, startingScore }) =>
    before.reduce((sum, round) => sum + (round?.cells.get(id)?.value ?? 0), startingScore ?? 0),
  );
  if (totals.length === 0) return undefined;
  const within = (score: number): number => Math.min(Math.max(score, -LIMITS.score), LIMITS.score) || 0;
  return {
    missed: before.length,
    zero: 0,
    average: within(Math.round(totals.reduce((sum, total) => sum + total, 0) / totals.length)),
    worst: within(game.winDirection === 'high' ? Math.min(...totals) : Math.max(...totals)),
  };
}
