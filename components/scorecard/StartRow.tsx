import type { Column } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontSize, space } from '@/constants/theme';

import type { GridMetrics } from './metrics';
import { ScoreText } from './ScoreText';

interface Props {
  columns: readonly Column[];
  left: number;
  metrics: GridMetrics;
}

/** The starting scores of columns that joined late. */
export function StartRow({ columns, left, metrics: { columnWidth, rowHeight, scale } }: Props): ReactElement {
  return (
    <View style={[styles.row, { height: rowHeight, paddingLeft: left }]}>
      {columns.map(({ id, name, startingScore }) => (
        <View
          key={id}
          {...(startingScore !== null && {
            accessible: true,
            role: 'group',
            'aria-label': `${name}, starting score: ${startingScore}`,
          })}
          style={[styles.cell, { width: columnWidth }]}
        >
          <ScoreText
            text={String(startingScore ?? '')}
            width={columnWidth - space.sm}
            most={fontSize.body * scale}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
