import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { BuilderScreen } from './BuilderScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { NewGameScreen } from './NewGameScreen';
import { SetupScreen } from './SetupScreen';
import { TypeHistoryScreen } from './TypeHistoryScreen';

export type SetupParams = {
  Catalogue: { groupId?: string } | undefined;
  Setup: { gameTypeId: string; groupId?: string };
  /** Edits the custom game with that id, or builds one, starting from `name`. */
  Builder: { gameTypeId?: string; groupId?: string; name?: string } | undefined;
  TypeHistory: { name: string } | undefined;
};

export const setupRoutes: Routes<SetupParams> = {
  Catalogue: { component: CatalogueScreen, title: 'New Game', path: 'app/catalogue' },
  Setup: { component: SetupScreen, title: 'Players', path: 'app/setup/:gameTypeId' },
  Builder: { component: BuilderScreen, title: 'Custom game', path: 'app/builder' },
  TypeHistory: { component: TypeHistoryScreen, title: 'History', path: 'app/played' },
};

export const newGameTab: ComponentType = NewGameScreen;
