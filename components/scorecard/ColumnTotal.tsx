import { ordinal } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, fontSize, space } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';

import { TotalFigure } from './TotalFigure';

interface Props {
  entry: ScoreEntry;
  id: string;
  name: string;
  total: number;
  place: number | null;
  missedPlay: boolean;
  isLeading: boolean;
  width: number;
  scale: number;
}

export const ColumnTotal = memo(function ColumnTotal(props: Props): ReactElement {
  const { entry, id, name, total, place, missedPlay, isLeading, width, scale } = props;
  const placing = place !== null ? ordinal(place) : missedPlay ? 'unplaced' : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: total ${total}${placing && `, ${placing}`}`}
      style={[styles.total, { width }]}
    >
      <TotalFigure
        entry={entry}
        columnId={id}
        width={width - space.gutter}
        most={fontSize.title * scale}
        color={isLeading ? colors.gold : undefined}
      />
      <AppText variant="caption" muted numberOfLines={1}>
        {placing || '\u00a0'}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  total: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: space.xs },
});
