import { type Group, inviteUrl, SIGN_IN_TO_SHARE } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QrCard } from '@/components/ui/QrCard';
import { useShareAddress } from '@/hooks/live/useShareAddress';
import { useSession } from '@/hooks/store/useDevice';

interface Props {
  group: Group;
  onClose: () => void;
}

export function InviteDialog({ group, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { mode } = useSession();
  const { origin, note } = useShareAddress();
  const { id, name, inviteToken } = group;

  if (mode !== 'signedIn') {
    const signIn = (): void => {
      onClose();
      navigation.navigate('SignIn');
    };
    return (
      <Dialog
        title={SIGN_IN_TO_SHARE}
        onClose={onClose}
        actions={<Button grow variant="action" label="Sign in" onPress={signIn} />}
      >
        <AppText>
          With an account you can invite members. {name} comes along with its players, rules and games.
        </AppText>
      </Dialog>
    );
  }
  return (
    <Dialog title={`Invite to ${name}`} onClose={onClose}>
      {inviteToken === null ? (
        <Banner
          icon="cloud-offline-outline"
          message="The invite appears here once this group has reached the server. Check your connection."
        />
      ) : (
        <>
          <QrCard
            link={inviteUrl(origin, id, inviteToken)}
            label="QR code for the invite"
            message={`Join ${name} on Game Night:`}
          />
          <AppText variant="small" muted center>
            Scan it with Join in the app, or with any camera. Anyone who has it can become a member.
          </AppText>
          {!!note && <Banner message={note} />}
        </>
      )}
    </Dialog>
  );
}
