import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, radius } from '@/constants/theme';

interface Props {
  /** Missing before the first roll. */
  value?: number;
  /** Pips suit only a six-sided die; the others show a number. */
  pips: boolean;
}

const SIZE = 64;
// Places on a three by three grid, counted across from the top left.
const PIPS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

export function Die({ value, pips }: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={value ? `Die showing ${value}` : 'Die not yet rolled'}
      style={styles.die}
    >
      {pips && value ? (
        <Svg width={SIZE} height={SIZE} viewBox="0 0 4 4">
          {PIPS[value - 1]?.map((place) => (
            <Circle
              key={place}
              cx={1 + (place % 3)}
              cy={1 + Math.floor(place / 3)}
              r={0.36}
              fill={colors.night}
            />
          ))}
        </Svg>
      ) : (
        <AppText variant="total" color={colors.textOnLight} allowFontScaling={false}>
          {value ?? '?'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  die: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});
