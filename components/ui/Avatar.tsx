import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size as sizes } from '@/constants/theme';
import { initialOf } from '@/utils/initial';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  name?: string;
  /** Shown in place of the initial. */
  icon?: IconName;
  /** One of the player colours; without one the disc is see-through. */
  color?: string | null;
  size?: number;
}

export function Avatar({ name = '', icon, color, size = sizes.avatar }: Props): ReactElement {
  const ink = color ? colors.textOnLight : colors.text;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: color ?? colors.tint }]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.55} color={ink} />
      ) : (
        <AppText variant="strong" color={ink} allowFontScaling={false} style={{ fontSize: size * 0.44 }}>
          {initialOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
