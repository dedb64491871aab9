import type { GameView } from '@game-night/core';
import { useEffect } from 'react';

import { useLibrary } from './useDevice';
import { useWatchedInFocus } from './useWatched';

/** A game's full state. While mounted it is fetched if need be, and follows other devices live. */
export function useGame(gameId: string): GameView {
  const library = useLibrary();
  useEffect(() => library.watchGame(gameId), [library, gameId]);
  return useWatchedInFocus(library.games.log(gameId).view);
}
