import type { GroupView } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notices } from '@/components/sync/Notices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useGroups } from '@/hooks/store/useGroups';

interface Props {
  groupId: string;
  children: (view: GroupView) => ReactElement;
}

/** Shows a screen of a group for as long as the device has that group. */
export function GroupGate({ groupId, children }: Props): ReactElement {
  const navigation = useNavigation();
  const view = useGroups().find(({ group }) => group.id === groupId);
  if (view) return children(view);
  const leave = (): void => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
  return (
    <Screen scroll header={<TopBar onBack={leave} />}>
      <Notices />
      <EmptyState
        icon="people-outline"
        title="This group is not here"
        message="You are not a member, it was deleted, or it has not reached this device yet."
        action={{ label: 'See my groups', onPress: leave }}
      />
    </Screen>
  );
}
