import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { RulesEditor } from '@/components/group/RulesEditor';

import type { ScreenProps } from '../navigation/types';

export function RulesScreen({ route: { params } }: ScreenProps<'Rules'>): ReactElement {
  return (
    <GroupGate groupId={params.groupId}>
      {({ group }) => <RulesEditor group={group} gameName={params.game} />}
    </GroupGate>
  );
}
