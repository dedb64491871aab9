import type { CellRef } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TapKey } from '@/components/ui/TapKey';
import { colors, fontSize, space } from '@/constants/theme';
import type { ScoreEntry } from '@/hooks/game/ScoreEntry';

import { ScoreText } from './ScoreText';
import { SelectedScore } from './SelectedScore';

interface Props extends CellRef {
  name: string;
  value: number | undefined;
  isFlagged: boolean;
  /** Given to the selected cell alone. */
  entry: ScoreEntry | undefined;
  width: number;
  scale: number;
  /** Absent on a card that only shows. */
  onPress: ((cell: CellRef, isFlagged: boolean) => void) | undefined;
}

export const ScoreCell = memo(function ScoreCell(props: Props): ReactElement {
  const { columnId, round, name, value, isFlagged, entry, width, scale, onPress } = props;
  const label = `${name}, round ${round}: ${value ?? 'blank'}${isFlagged ? ', doubtful' : ''}`;
  const room = { width: width - space.sm, most: fontSize.body * scale };
  const content = (
    <>
      {entry ? (
        <SelectedScore entry={entry} cell={{ columnId, round }} {...room} />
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
    <TapKey
      aria-label={entry ? `${label}, selected` : label}
      onPress={() => onPress({ columnId, round }, isFlagged)}
      style={[styles.cell, { width }]}
    >
      {content}
    </TapKey>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  flag: { position: 'absolute', top: space.xs, right: space.sm },
});
