import { formatNumber, ordinal } from '@game-night/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors, size, space } from '@/constants/theme';

interface Props {
  line: { name: string; color: string; total: number; place: number | null };
  note?: string;
  /** A control under the line. */
  children?: ReactNode;
}

export function PlacingRow({ line: { name, color, total, place }, note, children }: Props): ReactElement {
  const ink = place === 1 ? colors.gold : colors.text;
  const placing = place === null ? 'unplaced' : ordinal(place);
  return (
    <Card style={styles.card}>
      <Row
        accessible
        role="group"
        aria-label={`${placing}: ${name}, ${total}${note ? `. ${note}` : ''}`}
        gap={space.md}
      >
        <AppText variant="label" color={ink} center style={styles.place}>
          {place === null ? '–' : placing}
        </AppText>
        <Avatar name={name} color={color} />
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {!!note && (
            <AppText variant="caption" muted>
              {note}
            </AppText>
          )}
        </View>
        <AppText variant="total" color={ink}>
          {formatNumber(total)}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.gutter },
  place: { minWidth: size.icon + space.xs },
  words: { flex: 1 },
});
