import { type Game, type LatePlay, latePlays } from '@game-night/core';
import { useMemo } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';

/** What an earlier keeper entered that waits for review. */
export function useLatePlays(game: Game): LatePlay[] {
  const library = useLibrary();
  return useMemo(
    () =>
      game.lateEntries.length > 0 ? latePlays(game, [...library.games.log(game.id).entries.values()]) : [],
    [library, game],
  );
}
