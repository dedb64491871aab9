import { counted, formatNumber, type TrendPoint } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';

const HEIGHT = 140;
const INSET = space.sm;
const GAMES_SHOWN = 30;

interface Props {
  name: string;
  color: string;
  /** Oldest first, and never empty. */
  trend: readonly TrendPoint[];
}

export function AverageChart({ name, color, trend }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const points = trend.slice(-GAMES_SHOWN);
  const values = points.flatMap(({ total, average }) => [total, average]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const along = (part: number, whole: number, length: number): number =>
    INSET + (whole === 0 ? 0.5 : part / whole) * (length - 2 * INSET);
  const x = (index: number): number => along(index, points.length - 1, width);
  const y = (value: number): number => along(high - value, high - low, HEIGHT);
  const marks = [...new Set([high, low])];

  const average = points.at(-1)?.average ?? 0;
  const totals = points.map(({ total }) => formatNumber(total)).join('; ');
  const span = points.length < trend.length ? `the last ${GAMES_SHOWN} games` : 'each game';
  return (
    <>
      <AppText variant="small">
        {name} averages {formatNumber(average)} over {counted(trend.length, 'game')}.
      </AppText>
      <Row accessible role="img" aria-label={`${name}’s total in ${span}, oldest first: ${totals}`}>
        <View style={[styles.axis, marks.length === 1 && styles.flatAxis]}>
          {marks.map((mark) => (
            <AppText key={mark} variant="caption" muted>
              {formatNumber(mark)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {marks.map((mark) => (
              <Line key={mark} x1={0} x2={width} y1={y(mark)} y2={y(mark)} stroke={colors.line} />
            ))}
            {points.map(({ total }, index) => (
              <Circle key={index} cx={x(index)} cy={y(total)} r={3} fill={colors.textMuted} />
            ))}
            <Polyline
              points={points.map((point, index) => `${x(index)},${y(point.average)}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={3}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle cx={x(points.length - 1)} cy={y(average)} r={5} fill={color} />
          </Svg>
        </View>
      </Row>
      <AppText variant="caption" muted>
        Dots are the totals of {span}, oldest first. The line is the average so far.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  axis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  flatAxis: { justifyContent: 'center' },
  plot: { flex: 1 },
});
