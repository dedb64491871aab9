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
  /** How many rounds have been played, and so can be pressed. */
  played: number;
  rowHeight: number;
  scrollY: Animated.Value;
  onPress: ((round: number) => void) | undefined;
}

/** Stays put as the card scrolls sideways, and follows it up and down. */
export const RoundLabels = memo(function RoundLabels(props: Props): ReactElement {
  const { type, first, end, rowsAbove, lastRound, played, rowHeight, scrollY, onPress } = props;
  const rows = Array.from({ length: end - first }, (_, index) => first + index);
  return (
    <View style={styles.window}>
      <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrollY, -1) }] }}>
        {rows.map((row) => {
          const round = row + 1 - rowsAbove;
          const text = round === 0 ? 'Start' : round <= lastRound ? roundLabel(type, round) : '';
          return (
            <RoundLabel
              key={row}
              round={round}
              text={text}
              top={row * rowHeight}
              height={rowHeight}
              onPress={round >= 1 && round <= played ? onPress : undefined}
            />
          );
        })}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
