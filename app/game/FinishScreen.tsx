import type { ReactElement } from 'react';

import { FinishForm } from '@/components/game/FinishForm';
import { GameLoader } from '@/components/game/GameLoader';
import { SavedResult } from '@/components/game/SavedResult';
import { useGame } from '@/hooks/store/useGame';

import type { ScreenProps } from '../navigation/types';

export function FinishScreen({ route }: ScreenProps<'Finish'>): ReactElement {
  const { gameId } = route.params;
  const view = useGame(gameId);
  return (
    <GameLoader gameId={gameId} view={view}>
      {(game) => (game.status === 'finished' ? <SavedResult game={game} /> : <FinishForm game={game} />)}
    </GameLoader>
  );
}
