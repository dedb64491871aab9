import { type Board, formatNumber } from '@game-night/core';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radius, size, space } from '@/constants/theme';
import { linesOf } from '@/utils/liveView';

import { LiveCell } from './LiveCell';

interface Props {
  board: Board;
  myColumnId: string | undefined;
}

const ROW_HEIGHT = 36;
const COLUMN_WIDTH = 64;
const LABEL_WIDTH = 120;
/** Fits "Player 4". A longer name is cut, so that it does not push other players' scores out of view. */
const NAME_WIDTH = 68;
const PLAYERS_IN_VIEW = 4;

/** The board's rows as a table. It is laid out by column, so that the labels stay while the scores scroll. */
export function LiveSheet({ board, myColumnId }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const nameWidth = Math.max(
    NAME_WIDTH * fontScale,
    Math.min(width, size.contentWidth) / PLAYERS_IN_VIEW - size.touch,
  );
  const cell = useMemo(() => [styles.cell, { height: ROW_HEIGHT * Math.max(fontScale, 1) }], [fontScale]);
  const labels = ['', ...board.rows.map(({ label }) => label), 'Total'];

  return (
    <View style={styles.sheet}>
      <View aria-hidden style={styles.labels}>
        {labels.map((label, row) => (
          <View key={row} style={cell}>
            <AppText variant="caption" numberOfLines={2}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
        {linesOf(board).map(({ column, leads }, index) => {
          const isMine = column.id === myColumnId;
          return (
            <View key={column.id} style={[styles.column, isMine && styles.mine]}>
              <View style={[cell, styles.end, styles.heading]}>
                <AppText
                  variant="label"
                  color={isMine ? column.color : undefined}
                  numberOfLines={1}
                  style={{ maxWidth: nameWidth }}
                >
                  {column.label}
                </AppText>
                {column.id === board.dealerId && (
                  <View accessible role="img" aria-label="dealer" style={styles.dealer}>
                    <AppText variant="caption" color={colors.textOnLight}>
                      D
                    </AppText>
                  </View>
                )}
              </View>
              {board.rows.map(({ label, cells }, row) => (
                <LiveCell key={row} place={`${column.label}, ${label}`} text={cells[index]} style={cell} />
              ))}
              <View style={[cell, styles.end]}>
                <AppText variant="score" color={leads ? colors.gold : undefined}>
                  {formatNumber(column.total)}
                </AppText>
              </View>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  labels: { maxWidth: LABEL_WIDTH, backgroundColor: colors.cardStrong },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: COLUMN_WIDTH },
  mine: { backgroundColor: colors.tint },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  end: { backgroundColor: colors.cardStrong },
  heading: { paddingHorizontal: space.xs },
  dealer: { paddingHorizontal: space.xs, borderRadius: radius.pill, backgroundColor: colors.white },
});
