import { type GameType, roundLabel } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RoundLabel } from './RoundLabel';

interface Props {
  type: GameType;
  /** Rows, counted from the top of the card. */
  first: number;
  end: number;
  /** 1 when the row of starting scores comes before round 1. */
  rowsAbove: number;
  lastRound: number;
  rowHeight: number;
  scrollY: Animated.Value;
}

/** Stays put as the card scrolls sideways, and follows it up and down. Each cell says its own round. */
export const RoundLabels = memo(function RoundLabels(props: Props): ReactElement {
  const { type, first, end, rowsAbove, lastRound, rowHeight, scrollY } = props;
  const rows = Array.from({ length: end - first }, (_, index) => first + index);
  return (
    <View aria-hidden style={styles.window}>
      <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrollY, -1) }] }}>
        {rows.map((row) => {
          const round = row + 1 - rowsAbove;
          const text = round === 0 ? 'Start' : round <= lastRound ? roundLabel(type, round) : '';
          return <RoundLabel key={row} text={text} top={row * rowHeight} height={rowHeight} />;
        })}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
