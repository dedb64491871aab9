import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { RulesVersionList } from '@/components/group/RulesVersionList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

import type { ScreenProps } from '../navigation/types';

export function RulesVersionsScreen({ route: { params } }: ScreenProps<'RulesVersions'>): ReactElement {
  return (
    <GroupGate groupId={params.groupId}>
      {({ group }) => (
        <Screen bare header={<TopBar title={`${params.game ?? 'House'} rules: versions`} />}>
          <RulesVersionList group={group} gameName={params.game} />
        </Screen>
      )}
    </GroupGate>
  );
}
