import { type InviteLink, inviteUrl, isRefusal } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { RetryState } from '@/components/ui/RetryState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useInvitePreview } from '@/hooks/group/useInvite';
import { useEnterGroup, useJoinGroup } from '@/hooks/group/useJoinGroup';
import { useSession } from '@/hooks/store/useDevice';
import { useGroups } from '@/hooks/store/useGroups';
import { CAN_CHANGE_SERVER } from '@/services/device/defaultServer';
import { optional } from '@/services/optional';

import { JoinForm } from './JoinForm';

/** Asks before joining, or says why there is nothing to join. */
export function InviteAnswer({ invite }: { invite: InviteLink }): ReactElement {
  const navigation = useNavigation();
  const { server } = useSession();
  const enter = useEnterGroup();
  const join = useJoinGroup(invite);
  const { data, error, isFetching, refetch } = useInvitePreview(invite);
  const { groupId, inviteToken } = invite;
  const joined = useGroups().find(({ group }) => group.id === groupId && !join.isBusy)?.group;

  function obstacle(): ReactElement {
    if (joined) {
      const action = { label: 'Open the group', onPress: () => enter(groupId) };
      return <EmptyState icon="checkmark" title={`You are already in ${joined.name}`} action={action} />;
    }
    if (data && 'otherServer' in data) {
      const advice = CAN_CHANGE_SERVER ? ' To join it here, sign out and change the server in Settings.' : '';
      const open = (): void => void optional(openURL(inviteUrl(data.otherServer, groupId, inviteToken)));
      return (
        <EmptyState
          icon="globe-outline"
          title="This invite is for another server"
          message={`The group is on ${data.otherServer}, and this app uses ${server}. Accounts belong to one server.${advice}`}
          action={{ label: 'Open in the browser', icon: 'open-outline', onPress: open }}
        />
      );
    }
    if (isRefusal(error, 'invite_invalid')) {
      return (
        <EmptyState
          icon="mail-open-outline"
          title="This invite is no longer valid"
          message="It was replaced, or the group was deleted. Ask a member for a new one."
          action={{
            label: 'Scan another',
            icon: 'qr-code-outline',
            onPress: () => navigation.navigate('Join', undefined, { pop: true }),
          }}
        />
      );
    }
    return error ? (
      <RetryState message={error.message} busy={isFetching} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }

  if (!joined && !isRefusal(error, 'invite_invalid') && data && 'name' in data)
    return <JoinForm preview={data} join={join} />;
  return (
    <Screen scroll header={<TopBar title="Invite" />}>
      {obstacle()}
    </Screen>
  );
}
