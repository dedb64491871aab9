import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { space } from '@/constants/theme';

interface Props {
  title: string;
  /** Smaller lines under the title; empty ones are left out. */
  lines: readonly string[];
  /** The one number to read from across the table. */
  figure?: { label: string; value: string };
  color?: string;
}

const TALL_SCREEN = 700;
const LONG_FIGURE = 4;

export function FigureCard({ title, lines, figure, color }: Props): ReactElement {
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  return (
    <Card aria-live="polite" style={[styles.card, !isTall && styles.tight]}>
      <View style={styles.words}>
        <AppText variant={isTall ? 'heading' : 'strong'} numberOfLines={2}>
          {title}
        </AppText>
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="small" muted numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </View>
      {figure && (
        <View accessible role="img" aria-label={`${figure.label} ${figure.value}`} style={styles.figure}>
          <AppText variant="caption" muted>
            {figure.label}
          </AppText>
          <AppText
            variant={isTall && figure.value.length <= LONG_FIGURE ? 'giant' : 'figure'}
            color={color}
            allowFontScaling={false}
          >
            {figure.value}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  tight: { paddingVertical: space.xs },
  words: { flex: 1 },
  figure: { alignItems: 'flex-end' },
});
