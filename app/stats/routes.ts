import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { SeasonScreen } from './SeasonScreen';
import { StatsScreen } from './StatsScreen';

export type StatsParams = { Season: undefined };

export const statsRoutes: Routes<StatsParams> = {
  Season: { component: SeasonScreen, title: 'Season', path: 'app/season' },
};

export const statsTab: ComponentType = StatsScreen;
