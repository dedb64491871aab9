import { type Column, formatNumber } from '@game-night/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';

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
      <Touchable
        aria-label={[column.name, total, note].filter(Boolean).join(', ')}
        onPress={() => onPress(column.id)}
        style={styles.player}
      >
        <Avatar name={column.name} color={column.color} size={space.xl} />
        <View style={styles.words}>
          <AppText variant="strong" color={isMine ? column.color : undefined} numberOfLines={1}>
            {column.name}
          </AppText>
          {!!note && (
            <AppText variant="caption" muted numberOfLines={1}>
              {note}
            </AppText>
          )}
        </View>
        <AppText variant="total">{total}</AppText>
      </Touchable>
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
  player: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
