import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** Draws a see-through disc behind the icon, as for a row's action. */
  disc?: boolean;
  color?: string;
}

const DISC_SIZE = 36;
const DISC_ICON_SIZE = 20;

export const IconButton = memo(function IconButton(props: Props): ReactElement {
  const { icon, label, disc, color, style, ...rest } = props;
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <View style={disc && styles.disc}>
        <Icon name={icon} color={color} size={disc ? DISC_ICON_SIZE : size.icon} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tintStrong,
  },
});
