import {
  type CellRef,
  doubtsOf,
  newColumnId,
  roundCaption,
  scoreAt,
  type ScorecardDetail,
  startingOffers,
} from '@game-night/core';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoardProps } from '@/components/boards/types';
import { ColumnDialog } from '@/components/game/ColumnDialog';
import { Button } from '@/components/ui/Button';
import { colors, radius, size, space } from '@/constants/theme';
import { useBoardGuard } from '@/hooks/game/boardGuard';
import { useScoreEntry } from '@/hooks/game/useScoreEntry';
import { useScoreKeys } from '@/hooks/game/useScoreKeys';
import { useLibrary } from '@/hooks/store/useDevice';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { DoubtSheet } from './DoubtSheet';
import { Keypad } from './Keypad';
import { KeypadDisplay } from './KeypadDisplay';
import { ScoreGrid } from './ScoreGrid';

/** Keys grow with the window, between the smallest target and this. */
const MAX_KEY_HEIGHT = 64;
const KEY_SHARE = 0.06;
/** What the keypad's display, its gaps and the actions above it need, besides the keys. */
const AROUND_KEYS = 124;

export function ScorecardBoard(props: BoardProps<ScorecardDetail>): ReactElement {
  const { game, columns, myColumnId, canScore, play, onColumnPress, actions } = props;
  const library = useLibrary();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const { cursor, controls } = useScoreEntry(props);
  const doubts = useMemo(() => doubtsOf(game), [game]);
  const [review, setReview] = useState<{ first?: CellRef; then?: () => void }>();
  const [isAdding, setIsAdding] = useState(false);
  const [isHidden, setIsHidden] = useState(false);
  const [boardHeight, setBoardHeight] = useState(height);
  useScoreKeys(controls, canScore);

  useBoardGuard({
    undo(proceed) {
      if (controls.discard()) return;
      controls.followUndo();
      proceed();
    },
    finish(proceed) {
      if (!controls.save()) return;
      if (doubtsOf(controls.readGame()).length > 0) setReview({ then: proceed });
      else proceed();
    },
  });

  const onCellPress = useCallback(
    (cell: CellRef, isFlagged: boolean) => {
      controls.select(cell);
      setIsHidden(false);
      const isDoubted = ({ columnId, round }: CellRef): boolean =>
        columnId === cell.columnId && round === cell.round;
      // Selecting saves what was typed, which may have been this very cell's correction.
      setReview(isFlagged && doubtsOf(controls.readGame()).some(isDoubted) ? { first: cell } : undefined);
    },
    [controls],
  );

  const addColumn = useCallback(() => {
    if (!controls.save()) return;
    if (startingOffers(controls.readGame())) setIsAdding(true);
    else play({ kind: 'column', columnId: newColumnId(library) });
  }, [controls, play, library]);
  const hideKeypad = useCallback(() => controls.save() && setIsHidden(true), [controls]);

  const selected = columns.find(({ id }) => id === cursor?.columnId);
  const target = cursor &&
    selected && {
      name: selected.name,
      round: [`round ${cursor.round}`, roundCaption(game.type, cursor.round)].filter(Boolean).join(' · '),
      saved: scoreAt(game, cursor),
    };
  const isSideBySide = isLandscape && canScore;
  const hasKeypad = canScore && (isSideBySide || !isHidden);
  const keyHeight = Math.round(Math.min(Math.max(height * KEY_SHARE, size.touch), MAX_KEY_HEIGHT));
  const hasActionsAside = isSideBySide && boardHeight - insets.bottom >= 4 * keyHeight + AROUND_KEYS;
  const clearance = { paddingBottom: insets.bottom + space.sm };
  const isFirst = ({ columnId, round }: CellRef): boolean =>
    columnId === review?.first?.columnId && round === review.first.round;

  return (
    <View
      onLayout={({ nativeEvent }) => setBoardHeight(nativeEvent.layout.height)}
      style={[styles.board, isSideBySide && [styles.sideBySide, clearance]]}
    >
      <View style={[styles.card, !isSideBySide && [styles.gutter, !hasKeypad && clearance]]}>
        <ScoreGrid
          game={game}
          columns={columns}
          myColumnId={myColumnId}
          cursor={cursor}
          typed={controls.typed}
          doubts={doubts}
          onColumnPress={onColumnPress}
          onCellPress={canScore ? onCellPress : undefined}
          onAddColumn={canScore ? addColumn : undefined}
        />
        {!hasActionsAside && actions}
        {canScore && !hasKeypad && (
          <Button variant="action" icon="keypad" label="Show keypad" onPress={() => setIsHidden(false)} />
        )}
      </View>
      {hasKeypad && (
        <View style={isSideBySide && styles.aside}>
          {hasActionsAside && actions}
          <View style={[styles.keypad, isSideBySide ? styles.floating : clearance]}>
            <KeypadDisplay
              controls={controls}
              target={target}
              onHide={isSideBySide ? undefined : hideKeypad}
            />
            <Keypad controls={controls} keyHeight={keyHeight} disabled={!cursor} />
          </View>
        </View>
      )}
      {review && canScore && doubts.length > 0 && (
        <DoubtSheet
          doubts={[...doubts.filter(isFirst), ...doubts.filter((doubt) => !isFirst(doubt))]}
          play={play}
          isFinishing={review.then !== undefined}
          onEdit={({ columnId, round }) => onCellPress({ columnId, round }, false)}
          onDone={() => {
            setReview(undefined);
            review.then?.();
          }}
          onClose={() => setReview(undefined)}
        />
      )}
      {isAdding && canScore && <ColumnDialog game={game} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: space.sm },
  sideBySide: { flexDirection: 'row', paddingHorizontal: space.gutter },
  card: { flex: 1, gap: space.sm },
  gutter: { paddingHorizontal: space.gutter },
  aside: { width: '40%', maxWidth: size.dialogWidth, gap: space.sm, justifyContent: 'flex-end' },
  keypad: {
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.dialog,
  },
  floating: { paddingBottom: space.sm, borderRadius: radius.dialog },
});
