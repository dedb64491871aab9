import type { ReactElement } from 'react';

import { GroupDetail } from '@/components/group/GroupDetail';
import { GroupGate } from '@/components/group/GroupGate';
import { Screen } from '@/components/ui/Screen';
import { useGroupLayout } from '@/hooks/group/useGroupLayout';

import type { ScreenProps } from '../navigation/types';

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactElement {
  const isSideways = useGroupLayout() === 'sideways';
  return (
    <GroupGate groupId={params.groupId}>
      {(view) => (
        <Screen bare wide={isSideways}>
          <GroupDetail key={params.groupId} view={view} />
        </Screen>
      )}
    </GroupGate>
  );
}
