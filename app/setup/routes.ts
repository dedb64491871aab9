import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';

export type SetupParams = Record<never, never>;

export const setupRoutes: Routes<SetupParams> = {};

export const newGameTab: ComponentType | undefined = undefined;
