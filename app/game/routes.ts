import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { FinishScreen } from './FinishScreen';
import { GameScreen } from './GameScreen';
import { HomeScreen } from './HomeScreen';
import { MyGamesScreen } from './MyGamesScreen';

export type GameParams = {
  Game: { gameId: string };
  Finish: { gameId: string };
  MyGames: { show?: 'active' | 'finished' } | undefined;
};

export const gameRoutes: Routes<GameParams> = {
  Game: { component: GameScreen, title: 'Game', path: 'app/game/:gameId' },
  Finish: { component: FinishScreen, title: 'Finish', path: 'app/game/:gameId/finish' },
  MyGames: { component: MyGamesScreen, title: 'My games', path: 'app/games' },
};

export const homeTab: ComponentType = HomeScreen;
