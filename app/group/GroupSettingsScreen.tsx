import type { ReactElement } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { GroupSettings } from '@/components/group/GroupSettings';

import type { ScreenProps } from '../navigation/types';

export function GroupSettingsScreen({ route: { params } }: ScreenProps<'GroupSettings'>): ReactElement {
  return <GroupGate groupId={params.groupId}>{({ group }) => <GroupSettings group={group} />}</GroupGate>;
}
