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
import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { useLatest } from '@/hooks/useLatest';

import { sheetStyles } from '../parts/sheetStyles';
import { YahtzeeCell } from './YahtzeeCell';
import { YahtzeeLabel } from './YahtzeeLabel';

interface Props {
  columns: readonly Column[];
  detail: YahtzeeDetail;
  /** What the entered dice would score for the roller. */
  offers: YahtzeeScores;
  /** Absent for a follower. */
  onPress?: (columnId: string, box: YahtzeeBox) => void;
}

interface SumProps {
  label: string;
  value: number;
  isBonus: boolean;
}

const SumCell = memo(function SumCell({ label, value, isBonus }: SumProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}, ${value}`} style={sheetStyles.cell}>
      <AppText variant="score" color={isBonus && value > 0 ? colors.gold : undefined}>
        {value}
      </AppText>
    </View>
  );
});

/** Cells are keyed by their place on the page, so that a turn which changes the page reuses them. */
export function YahtzeeGrid({ columns, detail: { sheets, rollerId }, offers, onPress }: Props): ReactElement {
  const latestPress = useLatest(onPress);
  const press = useCallback(
    (columnId: string, box: YahtzeeBox) => latestPress.current?.(columnId, box),
    [latestPress],
  );

  const boxRow = (box: YahtzeeBox): ReactElement => (
    <View key={box} style={sheetStyles.row}>
      <YahtzeeLabel label={YAHTZEE_BOX_RULES[box].label} guide={YAHTZEE_BOX_RULES[box].guide} />
      {columns.map(({ id, name }, place) => (
        <YahtzeeCell
          key={place}
          columnId={id}
          name={name}
          box={box}
          value={sheets.get(id)?.scores.get(box)}
          offer={id === rollerId ? offers.get(box) : undefined}
          isUp={id === rollerId}
          onPress={onPress && press}
        />
      ))}
    </View>
  );

  const sumRow = (
    label: string,
    guide: string,
    sum: 'upperSum' | 'upperBonus' | 'extraBonus',
  ): ReactElement => (
    <View style={[sheetStyles.row, styles.sums]}>
      <YahtzeeLabel label={label} guide={guide} />
      {columns.map(({ id, name }, place) => (
        <SumCell
          key={place}
          label={`${name}, ${label}`}
          value={sheets.get(id)?.[sum] ?? 0}
          isBonus={sum !== 'upperSum'}
        />
      ))}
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
  sums: { backgroundColor: colors.card },
});
