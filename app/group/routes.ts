import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';

export type GroupParams = Record<never, never>;

export const groupRoutes: Routes<GroupParams> = {};

export const groupsTab: ComponentType | undefined = undefined;
