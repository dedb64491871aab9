import {
  type Column,
  EXTRA_YAHTZEE_BONUS,
  LOWER_BOXES,
  UPPER_BONUS,
  UPPER_BOXES,
  YAHTZEE_BOX_RULES,
  type YahtzeeBox,
  type YahtzeeDetail,
  type YahtzeeScores,
} from '@game-night/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TapKey } from '@/components/ui/TapKey';
import { colors, radius, size, space } from '@/constants/theme';

import { sheetStyles } from '../parts/sheetStyles';
import { YahtzeeLabel } from './YahtzeeLabel';

interface Props {
  columns: readonly Column[];
  detail: YahtzeeDetail;
  /** What the entered dice would score for the roller. */
  offers: YahtzeeScores;
  /** Absent for a follower. */
  onPress?: (column: Column, box: YahtzeeBox) => void;
}

export function YahtzeeGrid({ columns, detail: { sheets, rollerId }, offers, onPress }: Props): ReactElement {
  function boxCell(column: Column, box: YahtzeeBox): ReactElement {
    const isUp = column.id === rollerId;
    const value = sheets.get(column.id)?.scores.get(box);
    const offer = isUp ? offers.get(box) : undefined;
    const state = offer === undefined ? (value ?? 'open') : `score ${offer}`;
    const cell = {
      'aria-label': `${column.name}, ${YAHTZEE_BOX_RULES[box].label}, ${state}`,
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
      <TapKey key={column.id} {...cell} onPress={() => onPress(column, box)}>
        {content}
      </TapKey>
    ) : (
      <View key={column.id} accessible role="img" {...cell}>
        {content}
      </View>
    );
  }

  const boxRow = (box: YahtzeeBox): ReactElement => (
    <View key={box} style={sheetStyles.row}>
      <YahtzeeLabel label={YAHTZEE_BOX_RULES[box].label} guide={YAHTZEE_BOX_RULES[box].guide} />
      {columns.map((column) => boxCell(column, box))}
    </View>
  );

  const sumRow = (
    label: string,
    guide: string,
    sum: 'upperSum' | 'upperBonus' | 'extraBonus',
  ): ReactElement => (
    <View style={[sheetStyles.row, styles.sums]}>
      <YahtzeeLabel label={label} guide={guide} />
      {columns.map(({ id, name }) => {
        const value = sheets.get(id)?.[sum] ?? 0;
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${name}, ${label}, ${value}`}
            style={sheetStyles.cell}
          >
            <AppText variant="score" color={value > 0 && sum !== 'upperSum' ? colors.gold : undefined}>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );

  return (
    <View style={sheetStyles.sheet}>
      {UPPER_BOXES.map(boxRow)}
      {sumRow('Upper sum', '', 'upperSum')}
      {sumRow('Upper bonus', `${UPPER_BONUS.worth} for ${UPPER_BONUS.from} or more`, 'upperBonus')}
      {LOWER_BOXES.map(boxRow)}
      {sumRow('Extra Yahtzees', `${EXTRA_YAHTZEE_BONUS} each`, 'extraBonus')}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.touch },
  sums: { backgroundColor: colors.card },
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
