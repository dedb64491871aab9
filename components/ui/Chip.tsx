import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given either way, the chip is a checkbox, unless `role` says that it is a radio. */
  selected?: boolean;
}

const PILL_HEIGHT = 34;

/** A small pill inside a full-size target. Without `onPress` it only shows a state. */
export function Chip({ label, icon, selected, onPress, style, ...rest }: Props): ReactElement {
  const ink = selected ? colors.textOnLight : colors.text;
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={size.iconInline} color={ink} />}
      <AppText variant="small" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return <View style={[styles.target, style]}>{pill}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.target, style]}
      {...rest}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: PILL_HEIGHT,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.white },
  label: { flexShrink: 1 },
});
