import { type DocumentTitleOptions, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { stackRoutes, tabs } from './routes';
import type { RouteLink, StackParams } from './types';

const APP_NAME = 'Game Night';

const tabPaths = Object.fromEntries(Object.entries(tabs).map(([name, { path }]) => [name, path]));

const stackLinks = Object.fromEntries(
  Object.entries<RouteLink>(stackRoutes).map(([name, { path, parse, stringify }]) => [
    name,
    { path, parse, stringify },
  ]),
);

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // The tabs go under a screen that was opened by a link, so that Back has somewhere to lead.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...stackLinks } },
  // A fragment may hold a secret. As a param it would be written back into the address and sent to the server.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/#.*/s, ''), config),
};

export const documentTitle: DocumentTitleOptions = {
  formatter: (options) =>
    options?.title && options.title !== tabs.Home.title ? `${options.title} · ${APP_NAME}` : APP_NAME,
};
