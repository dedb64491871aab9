import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface Props extends ViewProps {
  wrap?: boolean;
  gap?: number;
}

/** Lays its children side by side, centred on one line. */
export function Row({ wrap, gap = space.sm, style, ...rest }: Props): ReactElement {
  return <View style={[styles.row, { columnGap: gap, rowGap: gap }, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
