import { finishedResults, type GameResult, type GameSummary, type RosterOf } from '@game-night/core';
import { useCallback, useMemo } from 'react';

import { useLibrary } from './useDevice';
import { useWatchedInFocus } from './useWatched';

/** Newest first: a group's games, or with no id all that the user can see. */
export function useSummaries(groupId?: string): GameSummary[] {
  const summaries = useWatchedInFocus(useLibrary().games.index.summaries);
  return useMemo(
    () => (groupId === undefined ? summaries : summaries.filter((summary) => summary.groupId === groupId)),
    [summaries, groupId],
  );
}

function useRosterOf(): RosterOf {
  const library = useLibrary();
  const groups = useWatchedInFocus(library.groups);
  return useCallback((groupId) => groups.get(groupId ?? library.shelfId)?.group.roster, [groups, library]);
}

/** The finished games among `useSummaries`, with their columns resolved to people. */
export function useResults(groupId?: string): GameResult[] {
  const summaries = useSummaries(groupId);
  const rosterOf = useRosterOf();
  return useMemo(() => finishedResults(summaries, rosterOf), [summaries, rosterOf]);
}
