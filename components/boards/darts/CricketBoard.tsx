import { BULL, counted, CRICKET_NUMBERS, type CricketDetail, MARKS_TO_CLOSE } from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { size, space } from '@/constants/theme';

import { BoardLayout } from '../parts/BoardLayout';
import { SheetHeader } from '../parts/SheetHeader';
import { sheetStyles } from '../parts/sheetStyles';
import { useColumnPage } from '../parts/useColumnPage';
import type { BoardProps } from '../types';
import { CricketMark } from './CricketMark';
import { DartPad } from './DartPad';
import { ThrowerCard } from './ThrowerCard';

const SEGMENTS = [CRICKET_NUMBERS.filter((number) => number !== BULL), [BULL]];
const LABEL_WIDTH = size.touch * 2;

export function CricketBoard(props: BoardProps<CricketDetail>): ReactElement {
  const { game, columns, myColumnId, canScore, play, onColumnPress, actions } = props;
  const { marks, throwerId } = game.detail;
  const page = useColumnPage(columns, throwerId, LABEL_WIDTH);

  function rowFor(number: number): ReactElement {
    const label = number === BULL ? 'Bull' : String(number);
    return (
      <View key={number} style={[sheetStyles.row, styles.grow]}>
        <View style={[sheetStyles.label, styles.label]}>
          <AppText variant="score">{label}</AppText>
        </View>
        {page.shown.map(({ id, name, color }) => {
          const count = marks.get(id)?.get(number) ?? 0;
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${name}, ${label}, ${count === MARKS_TO_CLOSE ? 'closed' : counted(count, 'mark')}`}
              style={[sheetStyles.cell, styles.cell, id === throwerId && sheetStyles.up]}
            >
              <CricketMark count={count} color={color} />
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <BoardLayout
      pinned={
        <>
          <ThrowerCard game={game} />
          <SheetHeader
            page={page}
            labelWidth={LABEL_WIDTH}
            corner="Points"
            upId={throwerId}
            myColumnId={myColumnId}
            onColumnPress={onColumnPress}
          />
        </>
      }
      actions={actions}
      pad={canScore && <DartPad rows={SEGMENTS} play={play} />}
      isOver={game.over}
    >
      <View style={[sheetStyles.sheet, styles.grow]}>{CRICKET_NUMBERS.map(rowFor)}</View>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // All seven rows fit a small phone, and grow on a larger one.
  cell: { paddingVertical: 0 },
  label: { width: LABEL_WIDTH, paddingLeft: space.md },
});
