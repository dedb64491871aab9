import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { PlayerPage } from '@/components/group/PlayerPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

import type { ScreenProps } from '../navigation/types';

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>): ReactElement {
  return (
    <GroupGate groupId={params.groupId}>
      {({ group }) => {
        const player = group.roster.player(params.playerId);
        if (player) return <PlayerPage group={group} player={player} />;
        return (
          <Screen header={<TopBar title={group.name} />}>
            <EmptyState
              icon="person-outline"
              title="This player is not here"
              message="Go back and pick one from the roster."
            />
          </Screen>
        );
      }}
    </GroupGate>
  );
}
