import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useSession } from '@/hooks/store/useDevice';

export function ProfilePill(): ReactElement {
  const navigation = useNavigation();
  const { user, mode } = useSession();
  return (
    <Chip
      label={user.displayName}
      icon={mode === 'lapsed' ? 'alert-circle-outline' : 'person-circle-outline'}
      aria-label={`${user.displayName}: Settings`}
      onPress={() => navigation.navigate('Settings')}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '50%' },
});
