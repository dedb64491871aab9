import type { Game } from '@game-night/core';
import { useMemo } from 'react';

import { useLibrary } from '@/hooks/store/useDevice';

/** Whether this device kept the game's score in an earlier term. */
export function useWasKeeper({ id, keeper: { term } }: Game): boolean {
  const library = useLibrary();
  return useMemo(
    () =>
      [...library.games.log(id).entries.values()].some(
        (entry) => entry.deviceId === library.deviceId && entry.kind !== 'claim' && (entry.term ?? 0) < term,
      ),
    [library, id, term],
  );
}
