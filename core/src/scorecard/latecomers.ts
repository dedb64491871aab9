import type { Game } from '../game/types';
import type { GameEntryOf } from '../model/gameEntries';
import { LIMITS } from '../model/limits';
import type { Draft } from '../model/log';
import { isScorecard, roundInPlay, type Scorecard } from './cells';
import { roundIdOf } from './drafts';

export interface StartingOffers {
  /** How many rounds were played before the column joined. */
  missed: number;
  zero: number;
  average: number;
  worst: number;
}

/** The round of a column's first score, or else the one in play. */
function arrivalRound(game: Scorecard, columnId: string | undefined): number {
  const firstScored = game.detail.rounds.findIndex(
    ({ cells }) => columnId !== undefined && cells.has(columnId),
  );
  return firstScored + 1 || roundInPlay(game);
}

/** Starting scores for a column that joined late, or with no id for one about to. None if it missed nothing. */
export function startingOffers(game: Scorecard, columnId?: string): StartingOffers | undefined {
  const before = game.detail.rounds.slice(0, arrivalRound(game, columnId) - 1);
  const others = game.columns.filter(
    ({ id }) => id !== columnId && before.some((round) => round.cells.has(id)),
  );
  // The total of someone who missed rounds would flatter a newcomer.
  const steady = others.filter((column) => !column.missedPlay);
  const totals = (steady.length > 0 ? steady : others).map(({ id, startingScore }) =>
    before.reduce((sum, round) => sum + (round.cells.get(id)?.value ?? 0), startingScore ?? 0),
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

export type ColumnDraft = Draft<GameEntryOf<'column'>>;

function joinedIn(game: Scorecard, { columnId, startingScore, sittingOut }: ColumnDraft): number | undefined {
  const { rounds, firstRounds } = game.detail;
  const firstRound = firstRounds.get(columnId);
  const isLatecomer = firstRound === undefined && rounds.length > 0;
  if (isLatecomer || startingScore != null) return arrivalRound(game, columnId);
  return sittingOut && !rounds.some(({ cells }) => cells.has(columnId)) ? firstRound : undefined;
}

/** A change to a column. It says when the column joined, wherever its scores might never show that. */
export function columnDraft(game: Game, change: Omit<ColumnDraft, 'kind'>): ColumnDraft {
  const draft = { kind: 'column', ...change } as const;
  if (!isScorecard(game)) return draft;
  const round = joinedIn(game, draft);
  return round === undefined ? draft : { ...draft, fromRound: roundIdOf(game, round) };
}
