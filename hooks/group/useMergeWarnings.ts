import { mergeWarnings, type Player } from '@game-night/core';

import { useResults } from '@/hooks/store/useSummaries';

/** What a member should know before making two players one. */
export function useMergeWarnings(): (player: Player, into: Player) => string[] {
  const results = useResults();
  return (player, into) => mergeWarnings(results, player, into);
}
