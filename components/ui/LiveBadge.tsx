import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText } from './AppText';

export function LiveBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <View style={styles.dot} />
      <AppText variant="caption" color={colors.textOnLight} style={styles.word}>
        LIVE
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.good,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.textOnLight },
  word: { fontWeight: '700' },
});
