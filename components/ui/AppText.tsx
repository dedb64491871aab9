import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, fontSize } from '@/constants/theme';

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  muted?: boolean;
  center?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function AppText({ variant = 'body', color, muted, center, style, ...rest }: Props): ReactElement {
  const ink = color === undefined ? (muted ? styles.muted : styles.plain) : { color };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], ink, center && styles.center, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: fontSize.title, fontWeight: '700' },
  heading: { fontSize: fontSize.heading, fontWeight: '700' },
  strong: { fontSize: fontSize.body, fontWeight: '700' },
  body: { fontSize: fontSize.body },
  label: { fontSize: fontSize.small, fontWeight: '700' },
  small: { fontSize: fontSize.small },
  caption: { fontSize: fontSize.caption },
  score: { fontSize: fontSize.body, fontFamily: fonts.score },
  total: { fontSize: fontSize.title, fontFamily: fonts.score },
  figure: { fontSize: fontSize.figure, fontFamily: fonts.score },
  giant: { fontSize: fontSize.giant, fontFamily: fonts.score },
});

const styles = StyleSheet.create({
  plain: { color: colors.text },
  muted: { color: colors.textMuted },
  center: { textAlign: 'center' },
});
