import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { AppText } from './AppText';

interface Props {
  label?: string;
}

export function LoadingState({ label = 'Loading…' }: Props): ReactElement {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.text} />
      <AppText variant="small">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
