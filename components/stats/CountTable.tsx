import { formatNumber } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors, size, space } from '@/constants/theme';

interface Props {
  /** What the names are, then a heading for each count. */
  headings: readonly string[];
  rows: readonly { key: string; name: string; counts: readonly number[] }[];
}

/** Larger text would break inside a count's narrow column. */
const MOST_SCALE = 1.2;

/** Phones have no table roles, so each row is read out whole, with its headings. */
export function CountTable({ headings: [nameHeading, ...headings], rows }: Props): ReactElement {
  return (
    <View>
      <Row aria-hidden gap={0} style={styles.head}>
        <AppText variant="caption" muted style={styles.name}>
          {nameHeading}
        </AppText>
        {headings.map((heading) => (
          <AppText
            key={heading}
            variant="caption"
            muted
            center
            maxFontSizeMultiplier={MOST_SCALE}
            style={styles.count}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {rows.map(({ key, name, counts }) => (
        <Row
          key={key}
          accessible
          role="group"
          aria-label={`${name}: ${counts.map((count, index) => `${headings[index]} ${count}`).join(', ')}`}
          gap={0}
          style={styles.row}
        >
          <AppText variant="label" numberOfLines={3} style={styles.name}>
            {name}
          </AppText>
          {counts.map((count, index) => (
            <AppText
              key={index}
              variant={count < 1000 ? 'score' : 'caption'}
              center
              maxFontSizeMultiplier={MOST_SCALE}
              style={styles.count}
            >
              {formatNumber(count)}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.sm },
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  name: { flex: 1, minWidth: 0 },
  count: { width: size.touch },
});
