import { colorAt } from '@game-night/core';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, space } from '@/constants/theme';

interface Props {
  /** At least two. The first slice starts at the top, and the rest follow clockwise. */
  names: readonly string[];
  degrees: Animated.Value;
  radius: number;
}

const HUB = 16;
const LABEL_HEIGHT = 20;
/** With more slices than this a name no longer fits on one. */
const MOST_LABELS = 16;

function rimPoint(turns: number): string {
  return `${Math.sin(turns * 2 * Math.PI)} ${-Math.cos(turns * 2 * Math.PI)}`;
}

export function Wheel({ names, degrees, radius }: Props): ReactElement {
  const rotate = degrees.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
  const count = names.length;
  const spoke = { top: radius - LABEL_HEIGHT / 2, width: radius * 2, paddingLeft: radius + HUB + space.sm };
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={{ width: radius * 2, height: radius * 2, transform: [{ rotate }] }}>
        <Svg width="100%" height="100%" viewBox="-1 -1 2 2">
          {names.map((_, index) => (
            <Path
              key={index}
              d={`M0 0L${rimPoint(index / count)}A1 1 0 0 1 ${rimPoint((index + 1) / count)}Z`}
              fill={colorAt(index)}
              stroke={colors.night}
              strokeWidth={0.01}
            />
          ))}
          <Circle r={HUB / radius} fill={colors.night} />
        </Svg>
        {count <= MOST_LABELS &&
          names.map((name, index) => (
            <View
              key={index}
              style={[
                styles.spoke,
                spoke,
                { transform: [{ rotate: `${((index + 0.5) * 360) / count - 90}deg` }] },
              ]}
            >
              <AppText
                variant="label"
                color={colors.textOnLight}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.name}
              >
                {name}
              </AppText>
            </View>
          ))}
      </Animated.View>
      <View style={styles.pointer}>
        <Icon name="caret-down" size={space.xl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingTop: space.lg, overflow: 'hidden' },

  pointer: { position: 'absolute', top: -space.sm },
  spoke: {
    position: 'absolute',

    height: LABEL_HEIGHT,
    justifyContent: 'center',

    paddingRight: space.gutter,
  },
  name: { textAlign: 'right' },
});
