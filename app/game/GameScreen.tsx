import type { ReactElement } from 'react';

import { GameFrame } from '@/components/game/GameFrame';
import { GameLoader } from '@/components/game/GameLoader';

import type { ScreenProps } from '../navigation/types';

export function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  return (
    <GameLoader gameId={route.params.gameId}>
      {(game, view) => <GameFrame key={game.id} game={game} sync={view} />}
    </GameLoader>
  );
}
