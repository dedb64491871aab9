import type { CellRef, Round } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';

import { ScoreCell } from './ScoreCell';

/** What a cell needs of its column, without the total, which changes with every score. */
export interface Lane {
  id: string;
  name: string;
}

interface Props {
  round: number;
  scores: Round | undefined;
  /** Empty for a round still to come, which is only ruled. */
  lanes: readonly Lane[];
  /** The ids of its flagged columns, joined by spaces so that an unchanged list compares equal. */
  flagged: string;
  selectedId: string | undefined;
  entry: ScoreEntry;
  top: number;
  left: number;
  height: number;
  columnWidth: number;
  scale: number;
  onCellPress: ((cell: CellRef, isFlagged: boolean) => void) | undefined;
}

export const RoundRow = memo(function RoundRow(props: Props): ReactElement {
  const {
    round,
    scores,
    lanes,
    flagged,
    selectedId,
    entry,
    top,
    left,
    height,
    columnWidth,
    scale,
    onCellPress,
  } = props;
  const flaggedIds = flagged.split(' ');
  return (
    <View style={[styles.row, { top, height, paddingLeft: left }]}>
      {lanes.map(({ id, name }) => (
        <ScoreCell
          key={id}
          columnId={id}
          round={round}
          name={name}
          value={scores?.cells.get(id)?.value}
          isFlagged={flaggedIds.includes(id)}
          entry={id === selectedId ? entry : undefined}
          width={columnWidth}
          scale={scale}
          onPress={onCellPress}
        />
      ))}
      <View style={styles.rule} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
});
