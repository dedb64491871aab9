import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = keyof typeof fills;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  /** Smaller text and padding, for several in a row. The target stays 44 points high. */
  compact?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

const ICON_SIZE = 20;

export function Button({
  label,
  variant = 'soft',
  icon,
  busy = false,
  compact,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const ink = variant === 'solid' ? colors.textOnLight : colors.text;
  const strong = variant !== 'soft' && variant !== 'plain';
  const regularText = compact ? 'small' : 'body';
  const strongText = compact ? 'label' : 'strong';
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, fills[variant], compact && styles.compact, grow && styles.grow, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={compact ? size.iconInline : ICON_SIZE} color={ink} />}
      <AppText variant={strong ? strongText : regularText} color={ink} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const fills = StyleSheet.create({
  solid: { backgroundColor: colors.white },
  soft: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  action: { backgroundColor: colors.action },
  destructive: { backgroundColor: colors.destructive },
  plain: {},
});

const styles = StyleSheet.create({
  pill: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  compact: { gap: space.xs, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
