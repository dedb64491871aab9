import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { AccountParams } from '../account/routes';
import type { GameParams } from '../game/routes';
import type { GroupParams } from '../group/routes';
import type { LiveParams } from '../live/routes';
import type { SetupParams } from '../setup/routes';
import type { StatsParams } from '../stats/routes';
import type { ToolboxParams } from '../toolbox/routes';

export type TabParams = {
  Home: undefined;
  Groups: undefined;
  NewGame: undefined;
  Stats: undefined;
  Toolbox: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  GameParams &
  GroupParams &
  LiveParams &
  SetupParams &
  StatsParams &
  ToolboxParams;

/** The `route` and `navigation` props of a stack screen. */
export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export interface RouteLink {
  /** Under `app/`, so that it never meets one of the server's API paths. */
  path: `app/${string}`;
  /** For params that are not strings. */
  parse?: Record<string, (text: string) => unknown>;
  stringify?: Record<string, (value: never) => string>;
}

interface Route<Name extends keyof StackParams> extends RouteLink {
  component: ComponentType<ScreenProps<Name>>;
  /** The browser tab's title. */
  title: string;
}

/** The stack screens of one folder. */
export type Routes<Params> = { [Name in keyof Params & keyof StackParams]: Route<Name> };

declare global {
  // React Navigation reads this namespace to type `useNavigation()`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
