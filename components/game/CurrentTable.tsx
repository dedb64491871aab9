import type { Game } from '@game-night/core';
import type { ReactNode } from 'react';

import { type GameTable, useGameTable } from '@/hooks/game/useGameTable';
import { useLibrary } from '@/hooks/store/useDevice';
import { useWatchedInFocus } from '@/hooks/store/useWatched';

interface Props {
  game: Game;
  children: (table: GameTable) => ReactNode;
}

/** For what must not be a frame behind, as the Game screen is: a board, or a dialog that acts on the game. */
export function CurrentTable({ game, children }: Props): ReactNode {
  const view = useWatchedInFocus(useLibrary().games.log(game.id).view);
  return children(useGameTable(view.game ?? game));
}
