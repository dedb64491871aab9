import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, borderRadius: radius.card, backgroundColor: colors.card },
});
