import { type Group, GUEST_NAME, type Player, recentPlayers } from '@game-night/core';
import { useMemo } from 'react';

import { useSummaries } from '@/hooks/store/useSummaries';

/** A group's or the shelf's active players, those who played lately first. */
export function useRecentPlayers(group: Group | undefined): Player[] {
  const summaries = useSummaries();
  return useMemo(
    () => (group ? recentPlayers(group.roster, summaries).filter(({ name }) => name !== GUEST_NAME) : []),
    [group, summaries],
  );
}
