import { type Group, inviteUrl } from '@game-night/core';
import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { QrPicture } from '@/components/ui/QrPicture';
import { ShareLink } from '@/components/ui/ShareLink';
import { useShareAddress } from '@/hooks/live/useShareAddress';
import { useSession } from '@/hooks/store/useDevice';

interface Props {
  group: Group;
  onClose: () => void;
}

export function InviteDialog({ group, onClose }: Props): ReactElement {
  const { mode } = useSession();
  const { origin, note } = useShareAddress();
  const { id, name, inviteToken } = group;

  if (mode !== 'signedIn') {
    const message = `With an account you can invite members. ${name} comes along with its players, rules and games.`;
    return <SignInPrompt title="Invite" message={message} onClose={onClose} />;
  }

  const link = inviteToken === null ? undefined : inviteUrl(origin, id, inviteToken);
  return (
    <Dialog
      title={`Invite to ${name}`}
      picture={link && <QrPicture link={link} label="QR code for the invite" />}
      onClose={onClose}
    >
      {link === undefined ? (
        <Banner
          icon="cloud-offline-outline"
          message="The invite appears here once this group has reached the server. Check your connection."
        />
      ) : (
        <>
          <ShareLink link={link} message={`Join ${name} on Game Night:`} />
          <AppText variant="small" muted center>
            Scan it with Join in the app, or with any camera. Anyone who has it can become a member.
          </AppText>
          {!!note && <Banner message={note} />}
        </>
      )}
    </Dialog>
  );
}
