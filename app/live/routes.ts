import { readLiveCode, readOrigin } from '@game-night/core';

import type { Routes } from '../navigation/types';
import { JoinScreen } from './JoinScreen';
import { WatchScreen } from './WatchScreen';

export type LiveParams = {
  Join: undefined;
  /** `server` is given only for a game on another server than the device's. */
  Watch: { code: string; server?: string };
};

export const liveRoutes: Routes<LiveParams> = {
  Join: { component: JoinScreen, title: 'Join', path: 'app/join' },
  Watch: {
    component: WatchScreen,
    title: 'Live game',
    path: 'app/watch/:code',
    parse: { code: (text) => readLiveCode(text)?.code ?? text, server: readOrigin },
  },
};
