import { PLAYER_COLORS } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | null | undefined;
  onChange: (color: string) => void;
}

export function ColorPicker({ label, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.picker}>
      <AppText variant="label">{label}</AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {PLAYER_COLORS.map(({ name, hex }) => {
          const chosen = hex.toLowerCase() === value?.toLowerCase();
          return (
            <Touchable
              key={hex}
              role="radio"
              aria-checked={chosen}
              aria-label={name}
              onPress={() => onChange(hex)}
              style={[styles.swatch, { backgroundColor: hex }, chosen && styles.chosen]}
            >
              {chosen && <Icon name="checkmark" color={colors.textOnLight} />}
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  swatch: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { borderWidth: 3, borderColor: colors.white },
});
