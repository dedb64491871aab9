import type { ScoreKey } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TapKey } from '@/components/ui/TapKey';
import { colors, radius, space } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

interface Props {
  entry: ScoreEntry;
  keyHeight: number;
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

export const Keypad = memo(function Keypad({ entry, keyHeight }: Props): ReactElement {
  const disabled = useWatchedPart(entry.place, ({ cursor }) => !cursor);

  function keyFor(key: ScoreKey): ReactElement {
    const sign = SIGNS.get(key);
    return (
      <TapKey
        key={key}
        aria-label={sign?.label}
        disabled={disabled}
        onPress={() => entry.press(key)}
        style={styles.key}
      >
        {sign ? (
          <Icon name={sign.icon} />
        ) : (
          <AppText variant="total" maxFontSizeMultiplier={1.3}>
            {key}
          </AppText>
        )}
      </TapKey>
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
        <TapKey repeats={false} disabled={disabled} onPress={() => entry.restZero()} style={styles.key}>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            Rest 0
          </AppText>
        </TapKey>
        {keyFor('0')}
        <TapKey disabled={disabled} onPress={() => entry.next()} style={[styles.key, styles.next]}>
          <AppText variant="strong" maxFontSizeMultiplier={1.6}>
            Next
          </AppText>
        </TapKey>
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
  next: { flexGrow: 2, flexBasis: space.xs, backgroundColor: colors.action },
});
