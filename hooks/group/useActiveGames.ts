import type { GameSummary } from '@game-night/core';
import { useMemo } from 'react';

import { useSummaries } from '@/hooks/store/useSummaries';

/** A group's unfinished games, newest first. */
export function useActiveGames(groupId: string): GameSummary[] {
  const summaries = useSummaries(groupId);
  return useMemo(() => summaries.filter(({ status }) => status !== 'finished'), [summaries]);
}
