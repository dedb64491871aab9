import type { CellRef } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fontSize, space } from '@/constants/theme';
import type { TypedScore } from '@/hooks/game/typedScore';

import { ScoreText } from './ScoreText';
import { SelectedScore } from './SelectedScore';

interface Props extends CellRef {
  name: string;
  color: string;
  value: number | undefined;
  isFlagged: boolean;
  /** Given to the selected cell alone. */
  typed: TypedScore | undefined;
  width: number;
  scale: number;
  /** Absent on a card that only shows. */
  onPress: ((cell: CellRef, isFlagged: boolean) => void) | undefined;
}

export const ScoreCell = memo(function ScoreCell(props: Props): ReactElement {
  const { columnId, round, name, color, value, isFlagged, typed, width, scale, onPress } = props;
  const label = `${name}, round ${round}: ${value ?? 'blank'}${isFlagged ? ', doubtful' : ''}`;
  const room = { width: width - space.sm, most: fontSize.body * scale };
  const content = (
    <>
      {typed ? (
        <SelectedScore typed={typed} saved={value} color={color} {...room} />
      ) : (
        <ScoreText
          text={String(value ?? '·')}
          color={value === undefined ? colors.textMuted : undefined}
          {...room}
        />
      )}
      {isFlagged && (
        <View style={styles.flag}>
          <Icon name="flag" size={fontSize.caption} color={colors.gold} />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={[styles.cell, { width }]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={typed ? `${label}, selected` : label}
      onPress={() => onPress({ columnId, round }, isFlagged)}
      style={[styles.cell, { width }]}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  flag: { position: 'absolute', top: space.xs, right: space.sm },
});
