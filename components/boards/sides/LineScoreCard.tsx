import type { Column, Game } from '@game-night/core';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { space } from '@/constants/theme';

interface Props {
  game: Game;
  /** In display order, which the cells of the game's rows are not. */
  columns: readonly Column[];
}

/** Each set, quarter, inning or round so far, with the latest in view. */
export function LineScoreCard({ game, columns }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const seats = columns.map(({ id }) => game.columns.findIndex((column) => column.id === id));
  return (
    <Card style={styles.card}>
      <View style={styles.names}>
        <AppText variant="caption"> </AppText>
        {columns.map(({ id, name, color }) => (
          <AppText key={id} variant="label" color={color} numberOfLines={1}>
            {name}
          </AppText>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.periods}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {game.rows.map(({ label, cells }) => (
          <View key={label} accessible>
            <AppText variant="caption" muted center>
              {label}
            </AppText>
            {seats.map((seat) => (
              <AppText key={seat} variant="label" center>
                {cells[seat] || '·'}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: space.sm },
  names: { maxWidth: '40%' },
  periods: { gap: space.md },
});
