import { formatNumber } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';

import type { ColumnPage } from './useColumnPage';

interface Props {
  page: ColumnPage;
  labelWidth: number;
  /** Fills the corner while every column is in view. */
  corner: string;
  upId: string | undefined;
  myColumnId: string | undefined;
  onColumnPress(columnId: string): void;
}

/** Names and totals above a sheet with a column for each player. */
export function SheetHeader({
  page,
  labelWidth,
  corner,
  upId,
  myColumnId,
  onColumnPress,
}: Props): ReactElement {
  const { shown, turn, onLayout } = page;
  return (
    <View onLayout={onLayout} style={styles.header}>
      <View style={[styles.corner, { width: labelWidth }]}>
        {turn ? (
          <>
            <IconButton disc icon="chevron-back" label="Earlier players" onPress={() => turn(-1)} />
            <IconButton disc icon="chevron-forward" label="Later players" onPress={() => turn(1)} />
          </>
        ) : (
          <AppText variant="small" muted style={styles.cornerText}>
            {corner}
          </AppText>
        )}
      </View>
      {shown.map(({ id, name, color, total, note }) => (
        <Touchable
          key={id}
          aria-label={[name, formatNumber(total), note].filter(Boolean).join(', ')}
          onPress={() => onColumnPress(id)}
          style={[styles.column, id === upId && { borderBottomColor: color }]}
        >
          <AppText variant="label" color={id === myColumnId ? color : undefined} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="score">{total}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.cardStrong,
  },
  corner: { flexDirection: 'row', alignItems: 'center' },
  cornerText: { paddingLeft: space.sm },
  column: {
    flex: 1,
    minHeight: size.disc,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
