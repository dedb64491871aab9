import type { ComponentType } from 'react';

import type { Routes } from '../navigation/types';
import { GroupGamesScreen } from './GroupGamesScreen';
import { GroupScreen } from './GroupScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { GroupsScreen } from './GroupsScreen';
import { InviteScreen } from './InviteScreen';
import { PlayerScreen } from './PlayerScreen';
import { RulesScreen } from './RulesScreen';
import { RulesVersionsScreen } from './RulesVersionsScreen';

export type GroupParams = {
  Group: { groupId: string };
  GroupSettings: { groupId: string };
  GroupGames: { groupId: string };
  Player: { groupId: string; playerId: string };
  /** `game` is a game's name; without it, the rules are those for every game. */
  Rules: { groupId: string; game?: string };
  RulesVersions: { groupId: string; game?: string };
  /** From the app it shows the invite that the device holds, and otherwise the one in the link. */
  Invite: { from?: 'app' } | undefined;
};

export const groupRoutes: Routes<GroupParams> = {
  Group: { component: GroupScreen, title: 'Group', path: 'app/group/:groupId' },
  GroupSettings: {
    component: GroupSettingsScreen,
    title: 'Group settings',
    path: 'app/group/:groupId/settings',
  },
  GroupGames: { component: GroupGamesScreen, title: 'Games in progress', path: 'app/group/:groupId/games' },
  Player: { component: PlayerScreen, title: 'Player', path: 'app/group/:groupId/player/:playerId' },
  Rules: { component: RulesScreen, title: 'House rules', path: 'app/group/:groupId/rules' },
  RulesVersions: { component: RulesVersionsScreen, title: 'Versions', path: 'app/group/:groupId/versions' },
  Invite: { component: InviteScreen, title: 'Invite', path: 'app/invite' },
};

export const groupsTab: ComponentType = GroupsScreen;
