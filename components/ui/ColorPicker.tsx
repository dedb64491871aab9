import { PLAYER_COLORS } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { colorName } from '@/utils/colorName';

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
        {PLAYER_COLORS.map((color) => {
          const chosen = color.toLowerCase() === value?.toLowerCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={chosen}
              aria-label={colorName(color)}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: color }, chosen && styles.chosen]}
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
