import type { ReactElement } from 'react';

import { FinishForm } from '@/components/game/FinishForm';
import { GameLoader } from '@/components/game/GameLoader';
import { SavedResult } from '@/components/game/SavedResult';

import type { ScreenProps } from '../navigation/types';

export function FinishScreen({ route }: ScreenProps<'Finish'>): ReactElement {
  return (
    <GameLoader gameId={route.params.gameId}>
      {(game) => (game.status === 'finished' ? <SavedResult game={game} /> : <FinishForm game={game} />)}
    </GameLoader>
  );
}
