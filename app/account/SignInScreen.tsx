import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { SignInForm } from '@/components/account/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useSession } from '@/hooks/store/useDevice';

import type { ScreenProps } from '../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { mode, offersGuestData } = useSession();
  // The screen below may be showing a guest's game, which the account has only once the offer is accepted.
  const isDone = useIsFocused() && mode === 'signedIn' && !offersGuestData;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
  return (
    <Screen scroll header={<TopBar title="Sign in" />}>
      <Banner
        icon="radio-outline"
        message="An account is free. It lets you broadcast games, share groups and see your games on other devices."
      />
      <SignInForm />
    </Screen>
  );
}
