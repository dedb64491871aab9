import type { ReactElement } from 'react';

import { InviteAnswer } from '@/components/group/InviteAnswer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useInvite } from '@/hooks/group/useInvite';

import type { ScreenProps } from '../navigation/types';

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement {
  const invite = useInvite(route.params?.from !== 'app');
  if (invite) return <InviteAnswer key={invite.inviteToken} invite={invite} />;
  return (
    <Screen scroll header={<TopBar title="Invite" />}>
      <EmptyState
        icon="link-outline"
        title="This link is incomplete"
        message="Open the whole link that you were sent, or scan the group’s QR code."
        action={{
          label: 'Scan a QR code',
          icon: 'qr-code-outline',
          onPress: () => navigation.replace('Join'),
        }}
      />
    </Screen>
  );
}
