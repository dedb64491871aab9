import type { ReactElement } from 'react';

import { GameFrame } from '@/components/game/GameFrame';
import { GameLoader } from '@/components/game/GameLoader';
import { useSession } from '@/hooks/store/useDevice';
import { useLiveGame } from '@/hooks/store/useGame';
import { useWatchedAfterPaint } from '@/hooks/store/useWatched';

import type { ScreenProps } from '../navigation/types';

export function GameScreen({ route }: ScreenProps<'Game'>): ReactElement {
  const { gameId } = route.params;
  const { user } = useSession();
  // The screen runs a frame behind its scores, which watch the game themselves.
  const view = useWatchedAfterPaint(useLiveGame(gameId));
  return (
    <GameLoader gameId={gameId} view={view}>
      {(game) => <GameFrame key={`${user.id} ${game.id}`} game={game} sync={view} />}
    </GameLoader>
  );
}
