import { SIGN_IN_TO_SHARE } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface Props {
  title: string;
  /** What an account would allow. */
  message: string;
  onClose: () => void;
}

/** Stands in for a dialog that needs an account. */
export function SignInPrompt({ title, message, onClose }: Props): ReactElement {
  const navigation = useNavigation();

  function signIn(): void {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button grow variant="action" label={SIGN_IN_TO_SHARE} onPress={signIn} />}
    >
      <AppText>{message}</AppText>
    </Dialog>
  );
}
