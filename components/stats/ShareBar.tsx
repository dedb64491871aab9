import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

const PART_GAP = 2;

/** A slim bar split in proportion. Decorative: the counts must also be given as text. */
export function ShareBar({ parts }: { parts: { count: number; color: string }[] }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(
        ({ count, color }, index) =>
          count > 0 && <View key={index} style={{ flex: count, backgroundColor: color }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: PART_GAP,
    height: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
