import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

export const listStyles = StyleSheet.create({
  /** The content of a list that runs to the screen's edges. */
  page: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  stack: { gap: space.sm },
  fill: { flex: 1 },
});
