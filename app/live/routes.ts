import type { Routes } from '../navigation/types';

export type LiveParams = Record<never, never>;

export const liveRoutes: Routes<LiveParams> = {};
