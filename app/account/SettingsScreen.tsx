import { PLAYER_COLORS, SIGN_IN_TO_SHARE } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { ChangePasswordDialog } from '@/components/account/ChangePasswordDialog';
import { DeleteAccountDialog } from '@/components/account/DeleteAccountDialog';
import { ProfileDialog } from '@/components/account/ProfileDialog';
import { ServerDialog } from '@/components/account/ServerDialog';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { SubscriptionSection } from '@/components/account/SubscriptionSection';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TopBar } from '@/components/ui/TopBar';
import { ValueRow } from '@/components/ui/ValueRow';
import { size } from '@/constants/theme';
import { useSounds } from '@/hooks/account/useSounds';
import { useSession } from '@/hooks/store/useDevice';
import { CAN_CHANGE_SERVER } from '@/services/device/defaultServer';

import type { ScreenProps } from '../navigation/types';

const DIALOGS = {
  profile: ProfileDialog,
  password: ChangePasswordDialog,
  signOut: SignOutDialog,
  deletion: DeleteAccountDialog,
  server: ServerDialog,
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { mode, user, server } = useSession();
  const [hasSounds, setHasSounds] = useSounds();
  const [dialog, setDialog] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];
  const colorName = PLAYER_COLORS.find(({ hex }) => hex === user.color.toUpperCase())?.name ?? user.color;
  const signIn = (): void => navigation.navigate('SignIn');
  return (
    <Screen scroll header={<TopBar title="Settings" />}>
      <ListCard
        title={user.displayName}
        subtitle="Your name and colour"
        label={`Name and colour: ${user.displayName}, ${colorName}`}
        leading={<Avatar name={user.displayName} color={user.color} size={size.disc} />}
        trailing={<Icon name="create-outline" />}
        onPress={() => setDialog('profile')}
      />
      <Section title="Account">
        {mode === 'guest' && (
          <>
            <AppText variant="small" muted>
              You are playing without an account, so your games stay on this device.
            </AppText>
            <Button variant="action" icon="radio-outline" label={SIGN_IN_TO_SHARE} onPress={signIn} />
          </>
        )}
        {mode === 'lapsed' && (
          <>
            <Banner
              icon="cloud-offline-outline"
              message="Your session has ended. Your games are safe and playable, and sync when you sign in again."
            />
            <Button variant="action" label="Sign in again" onPress={signIn} />
          </>
        )}
        {!!user.email && <ValueRow label="Email" value={user.email} />}
        {mode === 'signedIn' && <ValueRow label="Change password" onPress={() => setDialog('password')} />}
        {mode !== 'guest' && <ValueRow label="Sign out" onPress={() => setDialog('signOut')} />}
        {mode === 'signedIn' && (
          <ValueRow destructive label="Delete my account" onPress={() => setDialog('deletion')} />
        )}
      </Section>
      <Section title="This device">
        <SwitchRow
          label="Sounds"
          hint="Bank’s double and bust, and the timer’s buzzer"
          value={hasSounds}
          onChange={setHasSounds}
        />
        {CAN_CHANGE_SERVER && (
          <ValueRow
            label="Server"
            value={server}
            onPress={mode === 'guest' ? () => setDialog('server') : undefined}
          />
        )}
      </Section>
      <SubscriptionSection />
      {OpenDialog && <OpenDialog onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}
