import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { hostToasts } from '@/services/toast';

import { AppText } from './AppText';

/** Shows `showToast` messages at the top, clear of keypads and keyboards. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => hostToasts(setMessage), []);
  return (
    <View aria-live="polite" style={[styles.host, { top: insets.top + space.sm }]}>
      {message !== null && (
        <View style={styles.toast}>
          <AppText variant="label" color={colors.textOnLight} center>
            {message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: size.dialogWidth,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.white,
  },
});
