import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;

/** The whole row is the switch, so the label is part of the target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText>{label}</AppText>
        {!!hint && (
          <AppText variant="caption" muted>
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  track: {
    width: THUMB_SIZE * 2 + space.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.good },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.white },
});
