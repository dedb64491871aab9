import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

/** The grid under a `SheetHeader`. */
export const sheetStyles = StyleSheet.create({
  sheet: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
  up: { backgroundColor: colors.card },
});
