import { YAHTZEE_BOX_RULES, type YahtzeeBox } from '@game-night/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TapKey } from '@/components/ui/TapKey';
import { colors, radius, size, space } from '@/constants/theme';

import { sheetStyles } from '../parts/sheetStyles';

interface Props {
  columnId: string;
  name: string;
  box: YahtzeeBox;
  value: number | undefined;
  /** What the entered dice would score here. */
  offer: number | undefined;
  isUp: boolean;
  /** Absent for a follower. */
  onPress: ((columnId: string, box: YahtzeeBox) => void) | undefined;
}

export const YahtzeeCell = memo(function YahtzeeCell(props: Props): ReactElement {
  const { columnId, name, box, value, offer, isUp, onPress } = props;
  const state = offer === undefined ? (value ?? 'open') : `score ${offer}`;
  const cell = {
    'aria-label': `${name}, ${YAHTZEE_BOX_RULES[box].label}, ${state}`,
    style: [sheetStyles.cell, styles.box, isUp && sheetStyles.up],
  };
  const content =
    offer === undefined ? (
      <AppText variant="score">{value ?? '·'}</AppText>
    ) : (
      <AppText variant="score" center style={[styles.offer, offer > 0 && styles.worthwhile]}>
        {offer}
      </AppText>
    );
  return onPress ? (
    <TapKey {...cell} repeats={false} onPress={() => onPress(columnId, box)}>
      {content}
    </TapKey>
  ) : (
    <View accessible role="img" {...cell}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { minHeight: size.touch },
  offer: {
    minWidth: size.avatar,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  worthwhile: { backgroundColor: colors.action },
});
