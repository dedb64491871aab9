import type { GameView, Watchable } from '@game-night/core';
import { useEffect } from 'react';

import { useLibrary } from './useDevice';
import { useWatchedInFocus } from './useWatched';

/** A game's full state, to watch. While mounted it is fetched if need be, and follows other devices live. */
export function useLiveGame(gameId: string): Watchable<GameView> {
  const library = useLibrary();
  useEffect(() => library.watchGame(gameId), [library, gameId]);
  return library.games.log(gameId).view;
}

export function useGame(gameId: string): GameView {
  return useWatchedInFocus(useLiveGame(gameId));
}
