import { ownResults, type PlayedType, playedTypes } from '@game-night/core';
import { useMemo } from 'react';

import { useSession } from '@/hooks/store/useDevice';
import { useResults } from '@/hooks/store/useSummaries';

/** The game types of a group's results, or with no id of the user's own. The latest played comes first. */
export function usePlayedTypes(groupId: string | undefined): PlayedType[] {
  const userId = useSession().user.id;
  const results = useResults(groupId);
  return useMemo(
    () => playedTypes(groupId ? results : ownResults(results, userId)),
    [results, groupId, userId],
  );
}
