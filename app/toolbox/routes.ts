import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { ToolboxScreen } from './ToolboxScreen';
import { ToolsScreen } from './ToolsScreen';

export type ToolboxParams = {
  /** The toolbox over a game, whose players fill the spinner and the shuffler. */
  Tools: { groupId?: string; names?: string[] } | undefined;
};

export const toolboxRoutes: Routes<ToolboxParams> = {
  Tools: {
    component: ToolsScreen,
    title: 'Toolbox',
    path: 'app/tools',
    parse: { names: (text) => text.split('\n').filter(Boolean) },
    stringify: { names: (names?: string[]) => names?.join('\n') ?? '' },
  },
};

export const toolboxTab: ComponentType = ToolboxScreen;
