import { counted, formatNumber, type LabelledStat } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';

const BAR = { height: space.sm, rx: space.xs };

export function WinsChart({ stats }: { stats: readonly LabelledStat[] }): ReactElement {
  const most = Math.max(1, ...stats.map(({ wins }) => wins));
  return (
    <>
      {stats.map(({ person, label, wins, games }) => (
        <View
          key={person.key}
          accessible
          role="img"
          aria-label={`${label}: ${counted(wins, 'win')} in ${counted(games, 'game')}`}
          style={styles.bar}
        >
          <Row>
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {label}
            </AppText>
            <AppText variant="caption" muted>
              <AppText variant="score">{formatNumber(wins)}</AppText> of {counted(games, 'game')}
            </AppText>
          </Row>
          <Svg width="100%" height={BAR.height}>
            <Rect {...BAR} width="100%" fill={colors.tint} />
            <Rect {...BAR} width={`${(100 * wins) / most}%`} fill={person.color} />
          </Svg>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  name: { flex: 1, minWidth: 0 },
});
