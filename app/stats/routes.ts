import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';

export type StatsParams = Record<never, never>;

export const statsRoutes: Routes<StatsParams> = {};

export const statsTab: ComponentType | undefined = undefined;
