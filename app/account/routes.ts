import type { Routes } from '../navigation/types';

export type AccountParams = Record<never, never>;

export const accountRoutes: Routes<AccountParams> = {};
