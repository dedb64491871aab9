import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';

export type GameParams = Record<never, never>;

export const gameRoutes: Routes<GameParams> = {};

export const homeTab: ComponentType | undefined = undefined;
