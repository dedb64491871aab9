import { type GameResult, type GameSummary, ownResults } from '@game-night/core';
import { useMemo } from 'react';

import { useSession } from '@/hooks/store/useDevice';
import { useResults, useSummaries } from '@/hooks/store/useSummaries';

/** Newest first: every game in progress that the user can open, and those that they played or scored. */
export function useOwnGames(): { active: GameSummary[]; finished: GameResult[] } {
  const { user } = useSession();
  const summaries = useSummaries();
  const results = useResults();
  return useMemo(() => {
    const played = new Set(ownResults(results, user.id));
    return {
      active: summaries.filter(({ status, createdBy }) => status !== 'finished' && createdBy),
      finished: results.filter((result) => played.has(result) || result.summary.keeperId === user.id),
    };
  }, [summaries, results, user.id]);
}
