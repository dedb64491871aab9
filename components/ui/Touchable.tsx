import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacity } from '@/constants/theme';

import { type TapRules, useDoubleTapGuard } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'>, TapRules {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled, and acts once on a double tap. */
export function Touchable({
  style,
  disabled,
  repeats,
  meaning,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const accepts = useDoubleTapGuard({ repeats, meaning });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => accepts(event?.nativeEvent) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
