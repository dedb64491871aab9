import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { BuilderScreen } from './BuilderScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { NewGameScreen } from './NewGameScreen';
import { NightScreen } from './NightScreen';
import { NightSetupScreen } from './NightSetupScreen';
import { NightTableScreen } from './NightTableScreen';
import { PlaylistScreen } from './PlaylistScreen';
import { SetupScreen } from './SetupScreen';
import { TypeHistoryScreen } from './TypeHistoryScreen';

export type SetupParams = {
  Catalogue: { groupId?: string } | undefined;
  Setup: { gameTypeId: string; groupId?: string };
  /** Edits the custom game with that id, or builds one, starting from `name`. */
  Builder: { gameTypeId?: string; groupId?: string; name?: string } | undefined;
  TypeHistory: { name: string } | undefined;
  Playlist: { groupId: string; playlistId: string };
  /** Picks tonight's players for a playlist. */
  NightSetup: { groupId: string; playlistId: string };
  Night: { groupId: string; nightId: string };
  /** Changes the table for one game of a night. */
  NightTable: { groupId: string; nightId: string; position: number };
};

export const setupRoutes: Routes<SetupParams> = {
  Catalogue: { component: CatalogueScreen, title: 'New Game', path: 'app/catalogue' },
  Setup: { component: SetupScreen, title: 'Players', path: 'app/setup/:gameTypeId' },
  Builder: { component: BuilderScreen, title: 'Custom game', path: 'app/builder' },
  TypeHistory: { component: TypeHistoryScreen, title: 'History', path: 'app/played' },
  Playlist: { component: PlaylistScreen, title: 'Playlist', path: 'app/playlist/:groupId/:playlistId' },
  NightSetup: {
    component: NightSetupScreen,
    title: 'Tonight’s players',
    path: 'app/tonight/:groupId/:playlistId',
  },
  Night: { component: NightScreen, title: 'Standings and games', path: 'app/night/:groupId/:nightId' },
  NightTable: {
    component: NightTableScreen,
    title: 'Players',
    path: 'app/night/:groupId/:nightId/:position',
    parse: { position: Number },
  },
};

export const newGameTab: ComponentType = NewGameScreen;
