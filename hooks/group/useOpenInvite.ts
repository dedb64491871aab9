import type { InviteLink } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';

import { useHeldInvite } from './useHeldInvite';

/** Opens the invite screen for a link that was scanned or pasted. */
export function useOpenInvite(): (link: InviteLink) => void {
  const navigation = useNavigation();
  const [, hold] = useHeldInvite();
  return (link) => {
    hold(link);
    navigation.navigate('Invite', { from: 'app' });
  };
}
