import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Text, which may hold nested `AppText`. */
  subtitle?: ReactNode;
  /** An `Avatar` or the like; `icon` is short for an avatar with that icon. */
  leading?: ReactNode;
  icon?: IconName;
  /** Shown at the right and pressed with the row: a score or a badge. */
  trailing?: ReactNode;
  /** A control of its own at the far right, outside the row's button. */
  action?: ReactNode;
  onPress?: () => void;

  /** Replaces the row's text as its accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

const MIN_HEIGHT = 62;

export function ListCard(props: Props): ReactElement {
  const { title, subtitle, leading, icon, trailing, action, onPress, label, style } = props;
  const content = (
    <>
      {icon ? <Avatar icon={icon} /> : leading}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" muted numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.card },
  main: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.gutter,
  },
  words: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
