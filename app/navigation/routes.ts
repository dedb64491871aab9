import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';

import { accountRoutes } from '../account/routes';
import { gameRoutes, homeTab } from '../game/routes';
import { groupRoutes, groupsTab } from '../group/routes';
import { liveRoutes } from '../live/routes';
import { newGameTab, setupRoutes } from '../setup/routes';
import { statsRoutes, statsTab } from '../stats/routes';
import { toolboxRoutes, toolboxTab } from '../toolbox/routes';
import type { Routes, StackParams, TabParams } from './types';

export const stackRoutes: Routes<Omit<StackParams, 'Tabs'>> = {
  ...accountRoutes,
  ...gameRoutes,
  ...groupRoutes,
  ...liveRoutes,
  ...setupRoutes,
  ...statsRoutes,
  ...toolboxRoutes,
};

interface Tab {
  title: string;
  path: string;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
}

export const tabs: Record<keyof TabParams, Tab> = {
  Home: { title: 'Home', path: '', icon: 'home-outline', activeIcon: 'home', component: homeTab },
  Groups: {
    title: 'Groups',
    path: 'app/groups',
    icon: 'people-outline',
    activeIcon: 'people',
    component: groupsTab,
  },
  NewGame: {
    title: 'New Game',
    path: 'app/new',
    icon: 'add-outline',
    activeIcon: 'add',
    component: newGameTab,
  },
  Stats: {
    title: 'Stats',
    path: 'app/stats',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
    component: statsTab,
  },
  Toolbox: {
    title: 'Toolbox',
    path: 'app/toolbox',
    icon: 'dice-outline',
    activeIcon: 'dice',
    component: toolboxTab,
  },
};
