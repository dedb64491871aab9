import {
  type CellRef,
  columnDraft,
  doubtsOf,
  newColumnId,
  type ScorecardDetail,
  startingOffers,
} from '@game-night/core';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoardProps } from '@/components/boards/types';
import { ColumnDialog } from '@/components/game/ColumnDialog';
import { CurrentTable } from '@/components/game/CurrentTable';
import { Button } from '@/components/ui/Button';
import { colors, radius, size, space } from '@/constants/theme';
import { useBoardGuard } from '@/hooks/game/boardGuard';
import { isSameCell } from '@/hooks/game/ScoreEntry';
import { useScoreEntry } from '@/hooks/game/useScoreEntry';
import { useScoreKeys } from '@/hooks/game/useScoreKeys';
import { useLibrary } from '@/hooks/store/useDevice';
import { useWatchedAfterPaint } from '@/hooks/store/useWatched';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { DoubtReview } from './DoubtReview';
import { Keypad } from './Keypad';
import { KeypadDisplay } from './KeypadDisplay';
import { RoundDialog } from './RoundDialog';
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
  const entry = useScoreEntry(game, play);
  const { cursor } = useWatchedAfterPaint(entry.place);
  const doubts = useMemo(() => doubtsOf(game), [game]);
  const [reviewed, setReviewed] = useState<CellRef>();
  const [editedRound, setEditedRound] = useState<number>();
  const [isAdding, setIsAdding] = useState(false);
  const [isHidden, setIsHidden] = useState(false);
  const [boardHeight, setBoardHeight] = useState(height);
  useScoreKeys(entry, canScore);

  useBoardGuard({
    undo: (proceed) => entry.discard() || entry.followUndo(proceed),
    finish: (proceed) => entry.save() && proceed(),
  });

  const onCellPress = useCallback(
    (cell: CellRef, isFlagged: boolean) => {
      entry.select(cell);
      setIsHidden(false);
      // Selecting saves what was typed, which may have been this very cell's correction.
      const isDoubtful = isFlagged && doubtsOf(entry.game).some((doubt) => isSameCell(doubt, cell));
      setReviewed(isDoubtful ? cell : undefined);
    },
    [entry],
  );

  const addColumn = useCallback(() => {
    if (!entry.save()) return;
    const needsForm = startingOffers(entry.game) || entry.game.columns.every(({ isNamed }) => isNamed);
    if (needsForm) setIsAdding(true);
    else play(columnDraft(entry.game, { columnId: newColumnId(library) }));
  }, [entry, play, library]);
  const editColumn = useCallback((id: string) => entry.save() && onColumnPress(id), [entry, onColumnPress]);
  const editRound = useCallback((round: number) => entry.save() && setEditedRound(round), [entry]);
  const hideKeypad = useCallback(() => entry.save() && setIsHidden(true), [entry]);

  const isSideBySide = isLandscape && canScore;
  const hasKeypad = canScore && (isSideBySide || !isHidden);
  const keyHeight = Math.round(Math.min(Math.max(height * KEY_SHARE, size.touch), MAX_KEY_HEIGHT));
  const hasActionsAside = isSideBySide && boardHeight - insets.bottom >= 4 * keyHeight + AROUND_KEYS;
  const clearance = { paddingBottom: insets.bottom + space.sm };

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
          entry={entry}
          doubts={doubts}
          onColumnPress={editColumn}
          onRoundPress={canScore ? editRound : undefined}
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
            <KeypadDisplay entry={entry} onHide={isSideBySide ? undefined : hideKeypad} />
            <Keypad entry={entry} keyHeight={keyHeight} />
          </View>
        </View>
      )}
      {reviewed && canScore && (
        <DoubtReview
          entry={entry}
          first={reviewed}
          play={play}
          onEdit={({ columnId, round }) => onCellPress({ columnId, round }, false)}
          onClose={() => setReviewed(undefined)}
        />
      )}
      {editedRound !== undefined && canScore && (
        <CurrentTable game={game}>
          {(now) => <RoundDialog table={now} round={editedRound} onClose={() => setEditedRound(undefined)} />}
        </CurrentTable>
      )}
      {isAdding && canScore && (
        <CurrentTable game={game}>
          {(now) => <ColumnDialog game={now.game} onClose={() => setIsAdding(false)} />}
        </CurrentTable>
      )}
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
