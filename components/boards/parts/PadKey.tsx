import { type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TapKey, type TapKeyProps } from '@/components/ui/TapKey';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';

import { PadLock } from './padLock';

interface Props extends Omit<TapKeyProps, 'children'> {
  label: string;
  /** Makes it a choice, which enters no score itself. */
  role?: 'radio';
  'aria-checked'?: boolean;
  /** Drawn in place of the label. */
  icon?: IconName;
  /** A word under the label. */
  caption?: string;
  tone?: keyof typeof tones;
  /** How many keys wide it is. */
  span?: number;
}

const TALL_SCREEN = 740;
const MAX_FONT_SCALE = 1.3;

export function PadKey({
  label,
  icon,
  caption,
  tone = 'plain',
  span = 1,
  style,
  ...rest
}: Props): ReactElement {
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const isLocked = useContext(PadLock);
  const ink = tone === 'chosen' ? colors.textOnLight : colors.text;
  const text = { color: ink, center: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const width = { flexGrow: span, flexBasis: (span - 1) * space.xs };
  const Key = rest.role ? Touchable : TapKey;
  return (
    <Key
      aria-label={caption ? `${label}, ${caption}` : label}
      meaning={caption}
      style={[styles.key, width, isTall && styles.tall, tones[tone], style]}
      {...rest}
      disabled={isLocked || rest.disabled}
    >
      {icon ? (
        <Icon name={icon} color={ink} />
      ) : (
        <AppText variant={/^\d+$/.test(label) ? 'heading' : 'label'} {...text}>
          {label}
        </AppText>
      )}
      {!!caption && (
        <AppText variant="caption" {...text}>
          {caption}
        </AppText>
      )}
    </Key>
  );
}

const tones = StyleSheet.create({
  plain: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.white },
  action: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.destructive },
});

const styles = StyleSheet.create({
  key: {
    minHeight: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  tall: { minHeight: size.touch + space.md },
});
