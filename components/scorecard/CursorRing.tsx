import type { Column } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useWatchedPart } from '@/hooks/store/useWatched';

import type { GridMetrics } from './metrics';

interface Props {
  entry: ScoreEntry;
  columns: readonly Column[];
  rowsAbove: number;
  metrics: GridMetrics;
}

const INSET = 3;

/** Lies over the selected cell, so that moving on redraws one view and no cell. */
export function CursorRing({ entry, columns, rowsAbove, metrics }: Props): ReactElement | null {
  const seat = useWatchedPart(entry.place, ({ cursor }) =>
    columns.findIndex(({ id }) => id === cursor?.columnId),
  );
  const round = useWatchedPart(entry.place, ({ cursor }) => cursor?.round);
  if (round === undefined || seat < 0) return null;
  const { columnWidth, rowHeight } = metrics;
  const place = {
    left: seat * columnWidth + INSET,
    top: (rowsAbove + round - 1) * rowHeight + INSET,
    width: columnWidth - 2 * INSET,
    height: rowHeight - 2 * INSET,
    borderColor: columns[seat]?.color,
  };
  return <View style={[styles.ring, place]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderRadius: radius.card, pointerEvents: 'none' },
});
