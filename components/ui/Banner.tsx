import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const TONES = {
  notice: { icon: 'information-circle-outline', color: colors.text },
  good: { icon: 'checkmark-circle-outline', color: colors.good },
  warning: { icon: 'flag', color: colors.gold },
  error: { icon: 'alert-circle-outline', color: colors.badText },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  onDismiss?: () => void;
}

export function Banner({ message, tone = 'notice', icon, action, onDismiss }: Props): ReactElement {
  const look = TONES[tone];
  return (
    <View style={[styles.banner, tone === 'error' && styles.error]}>
      <Icon name={icon ?? look.icon} color={look.color} />
      <AppText
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant="small"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button compact variant="solid" style={styles.action} {...action} />}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.cardStrong,
  },
  error: { borderColor: colors.bad },
  message: { flex: 1, paddingVertical: space.xs },
  action: { maxWidth: '45%' },
});
