import { type CellRef, type Column, type Doubt, lastOpenRound, type Scorecard } from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radius } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';
import { useScrollWindow } from '@/hooks/game/useScrollWindow';
import { useLatest } from '@/hooks/useLatest';

import { ColumnHeader } from './ColumnHeader';
import { ColumnTotal } from './ColumnTotal';
import { CursorRing } from './CursorRing';
import { gridMetrics, washOf } from './metrics';
import { RoundLabels } from './RoundLabels';
import { type Lane, RoundRow } from './RoundRow';
import { StartRow } from './StartRow';

interface Props {
  game: Scorecard;
  columns: readonly Column[];
  myColumnId: string | undefined;
  cursor: CellRef | undefined;
  entry: ScoreEntry;
  doubts: readonly Doubt[];
  onColumnPress: (columnId: string) => void;
  /** These are absent on a card that only shows. */
  onRoundPress: ((round: number) => void) | undefined;
  onCellPress: ((cell: CellRef, isFlagged: boolean) => void) | undefined;
  onAddColumn: (() => void) | undefined;
}

const SPARE_ROWS = 6;
/** Enough that a table of a dozen is drawn whole, and a screen reader finds every column. */
const SPARE_COLUMNS = 12;
const NO_LANES: readonly Lane[] = [];

/** The rounds scroll both ways between names and totals that stay in view. Only what is near is drawn. */
export function ScoreGrid(props: Props): ReactElement {
  const { game, columns, myColumnId, cursor, entry, doubts } = props;
  const { onColumnPress, onRoundPress, onCellPress, onAddColumn } = props;
  const { rounds, currentRound, roundLimit } = game.detail;
  const screen = useWindowDimensions();
  const [frame, setFrame] = useState<{ width: number; height: number }>();
  const { width, height } = frame ?? screen;
  const metrics = gridMetrics(game.type, columns, width, screen.fontScale);
  const { gutter, columnWidth, rowHeight, totalsHeight, scale } = metrics;
  const bodyHeight = Math.max(height - rowHeight - totalsHeight, rowHeight);

  const isFinished = game.status === 'finished';
  const shownRounds = onCellPress ? lastOpenRound(game) : isFinished ? rounds.length : currentRound;
  const rowsAbove = columns.some((column) => column.startingScore !== null) ? 1 : 0;
  // The cursor can be in a round that the card has yet to draw.
  const focusRound = Math.min(cursor?.round ?? currentRound, shownRounds);
  const rows = useScrollWindow({
    name: 'y',
    count: rowsAbove + shownRounds,
    itemSize: rowHeight,
    viewport: bodyHeight,
    spare: SPARE_ROWS,
    focus: frame && (cursor || !isFinished) ? rowsAbove + focusRound - 1 : undefined,
  });
  const seats = useScrollWindow({
    name: 'x',
    count: columns.length,
    itemSize: columnWidth,
    viewport: width - gutter,
    spare: SPARE_COLUMNS,
    focus: frame && cursor && columns.findIndex(({ id }) => id === cursor.columnId),
  });
  // A short card is ruled down to its totals, like paper.
  const rowsEnd = Math.max(rows.end, Math.ceil(bodyHeight / rowHeight));
  const drawn = columns.slice(seats.first, seats.end);
  const left = seats.first * columnWidth;

  const lanesText = JSON.stringify(drawn.map(({ id, name }): Lane => ({ id, name })));
  const lanes = useMemo((): Lane[] => JSON.parse(lanesText), [lanesText]);

  const [scrollY] = useState(() => new Animated.Value(0));
  const latestRows = useLatest(rows);
  const onScrollY = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          latestRows.current.onOffset(nativeEvent.contentOffset.y),
      }),
    [scrollY, latestRows],
  );

  const own = columns.find(({ id }) => id === myColumnId);
  const hasLeader = columns.some(({ place }) => place !== null && place > 1);
  const flaggedIn = (round: number): string =>
    doubts.flatMap((doubt) => (doubt.round === round ? [doubt.columnId] : [])).join(' ');

  function roundAt(row: number): ReactElement {
    const round = row + 1 - rowsAbove;
    if (round === 0) return <StartRow key="start" columns={drawn} left={left} metrics={metrics} />;
    return (
      <RoundRow
        key={round}
        round={round}
        scores={rounds[round - 1]}
        lanes={round <= shownRounds ? lanes : NO_LANES}
        flagged={flaggedIn(round)}
        selectedId={cursor?.round === round ? cursor.columnId : undefined}
        entry={entry}
        top={row * rowHeight}
        left={left}
        height={rowHeight}
        columnWidth={columnWidth}
        scale={scale}
        onCellPress={onCellPress}
      />
    );
  }

  return (
    <View
      style={styles.card}
      // A covered screen in a browser measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      <View style={[styles.totalsGround, { height: totalsHeight }]} />
      <View style={[styles.headerGround, { height: rowHeight }]} />
      <View style={{ width: gutter }}>
        <View style={[styles.corner, { height: rowHeight }]}>
          {onAddColumn && (
            <IconButton repeats icon="add-circle-outline" label="Add column" onPress={onAddColumn} />
          )}
        </View>
        <RoundLabels
          type={game.type}
          first={rows.first}
          end={rowsEnd}
          rowsAbove={rowsAbove}
          lastRound={isFinished ? shownRounds : Math.max(roundLimit ?? Infinity, shownRounds)}
          played={rounds.length}
          rowHeight={rowHeight}
          scrollY={scrollY}
          onPress={onRoundPress}
        />
        <View aria-hidden style={[styles.corner, { height: totalsHeight }]}>
          <AppText variant="caption" muted maxFontSizeMultiplier={1.4}>
            Total
          </AppText>
        </View>
      </View>
      <ScrollView
        horizontal
        ref={seats.ref}
        bounces={false}
        snapToInterval={columnWidth}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => seats.onOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.sheet}
      >
        <View style={[styles.sheet, { width: seats.length }]}>
          {own && (
            <View
              style={[
                styles.wash,
                { width: columnWidth, bottom: totalsHeight, backgroundColor: washOf(own.color) },
              ]}
            />
          )}
          <View style={[styles.line, { height: rowHeight, paddingLeft: left }]}>
            {drawn.map(({ id, name, isNamed, color, sittingOut }) => (
              <ColumnHeader
                key={id}
                id={id}
                name={name}
                isNamed={isNamed}
                ownColor={id === myColumnId ? color : undefined}
                isDealer={id === game.dealerId}
                sittingOut={sittingOut}
                width={columnWidth}
                onPress={onColumnPress}
              />
            ))}
          </View>
          <Animated.ScrollView
            ref={rows.ref}
            tabIndex={0}
            nestedScrollEnabled
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={onScrollY}
            style={styles.body}
          >
            <View style={[styles.rounds, { height: Math.max(rows.length, bodyHeight) }]}>
              {Array.from({ length: rowsEnd - rows.first }, (_, index) => roundAt(rows.first + index))}
              <CursorRing entry={entry} columns={columns} rowsAbove={rowsAbove} metrics={metrics} />
            </View>
          </Animated.ScrollView>
          <View style={[styles.line, { height: totalsHeight, paddingLeft: left }]}>
            {drawn.map(({ id, name, total, place, isSpare, missedPlay }) => (
              <ColumnTotal
                key={id}
                entry={entry}
                id={id}
                name={name}
                total={total}
                place={place}
                missedPlay={missedPlay && !isSpare}
                isLeading={place === 1 && hasLeader}
                width={columnWidth}
                scale={scale}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  headerGround: { position: 'absolute', left: 0, right: 0, top: 0, backgroundColor: colors.card },
  totalsGround: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.card },
  corner: { alignItems: 'center', justifyContent: 'center' },
  sheet: { flexGrow: 1 },
  wash: { position: 'absolute', top: 0, left: 0 },
  line: { flexDirection: 'row' },
  body: { flexGrow: 1, height: 0 },
  rounds: { overflow: 'hidden' },
});
