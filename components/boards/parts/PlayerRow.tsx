import { type Column, formatNumber } from '@game-night/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { colors, radius, space } from '@/constants/theme';

import { PlayerScore } from './PlayerScore';

interface Props {
  column: Column;
  isMine: boolean;
  /** It is this column's turn. */
  isUp: boolean;
  onPress(columnId: string): void;
  action?: ReactNode;
}

export function PlayerRow({ column, isMine, isUp, onPress, action }: Props): ReactElement {
  const note = column.sittingOut ? 'Sitting out' : column.note;
  const total = formatNumber(column.total);
  return (
    <Row style={[styles.row, isUp && { borderColor: column.color }]}>
      <PlayerScore
        id={column.id}
        name={column.name}
        color={column.color}
        total={total}
        note={note}
        isMine={isMine}
        onPress={onPress}
      />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
});
