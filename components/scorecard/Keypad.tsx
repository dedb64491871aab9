import type { ScoreKey } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { ScoreControls } from '@/hooks/game/useScoreEntry';

interface Props {
  controls: ScoreControls;
  keyHeight: number;
  disabled: boolean;
}

const ROWS: ScoreKey[][] = [
  ['7', '8', '9', 'back'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
];

const SIGNS = new Map<ScoreKey, { label: string; icon: IconName }>([
  ['back', { label: 'Backspace', icon: 'backspace-outline' }],
  ['-', { label: 'Minus', icon: 'remove' }],
  ['+', { label: 'Plus', icon: 'add' }],
]);

/** A browser waits 50 ms to see whether a touch is a scroll, and so may still be dimming a key as it lifts. */
const AT_ONCE: object = { delayPressIn: 0 };

export const Keypad = memo(function Keypad({ controls, keyHeight, disabled }: Props): ReactElement {
  function keyFor(key: ScoreKey): ReactElement {
    const sign = SIGNS.get(key);
    return (
      <Touchable
        key={key}
        {...AT_ONCE}
        aria-label={sign?.label}
        disabled={disabled}
        onPress={() => controls.press(key)}
        style={styles.key}
      >
        {sign ? (
          <Icon name={sign.icon} />
        ) : (
          <AppText variant="total" maxFontSizeMultiplier={1.3}>
            {key}
          </AppText>
        )}
      </Touchable>
    );
  }

  const row = [styles.row, { height: keyHeight }];
  return (
    <View style={styles.keys}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={row}>
          {keys.map(keyFor)}
        </View>
      ))}
      <View style={row}>
        {keyFor('0')}
        <Touchable {...AT_ONCE} disabled={disabled} onPress={controls.next} style={[styles.key, styles.next]}>
          <AppText variant="strong" maxFontSizeMultiplier={1.6}>
            Next
          </AppText>
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { gap: space.xs, userSelect: 'none' },
  row: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  next: { backgroundColor: colors.action },
});
