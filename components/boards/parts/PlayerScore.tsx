import type { Column } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';

interface Props extends Pick<Column, 'id' | 'name' | 'color' | 'note'> {
  total: string;
  isMine: boolean;
  onPress(columnId: string): void;
}

/** Takes plain values, since every entry makes new columns and most of them read as before. */
export const PlayerScore = memo(function PlayerScore(props: Props): ReactElement {
  const { id, name, color, total, note, isMine, onPress } = props;
  return (
    <Touchable
      aria-label={[name, total, note].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={styles.player}
    >
      <Avatar name={name} color={color} size={space.xl} />
      <View style={styles.words}>
        <AppText variant="strong" color={isMine ? color : undefined} numberOfLines={1}>
          {name}
        </AppText>
        {!!note && (
          <AppText variant="caption" muted numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      <AppText variant="total">{total}</AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  player: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
