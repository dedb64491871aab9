import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useDoubleTapGuard } from './doubleTap';

/** Takes the taps that miss a dialog, but not the second of the two that opened it. */
export function Scrim({ onPress }: { onPress: (() => void) | undefined }): ReactElement {
  const accepts = useDoubleTapGuard();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={(event) => accepts(event?.nativeEvent) && onPress?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
