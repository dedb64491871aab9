import { counted, type GameResult, historyByDay, type HistoryRow } from '@game-night/core';
import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ResultCard } from '@/components/game/ResultCard';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { dayLabel } from '@/utils/dates';

import { listStyles } from './listStyles';

interface Props {
  /** Scrolls with the list. */
  header: ReactElement;
  /** Newest first. */
  results: readonly GameResult[];
}

/** How many screens of rows stay drawn. */
const WINDOW = 7;

/** The list renders every drawn row again whenever scrolling moves its window. */
const SteadyResultCard = memo(ResultCard);

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  if ('result' in item) return <SteadyResultCard isUnderDay result={item.result} />;
  return (
    <Row style={styles.day}>
      <AppText role="heading" aria-level={2} variant="strong" style={listStyles.fill}>
        {dayLabel(item.day)}
      </AppText>
      <AppText variant="caption">{counted(item.count, 'game')}</AppText>
    </Row>
  );
}

export function HistoryList({ header, results }: Props): ReactElement {
  const rows = useMemo(() => historyByDay(results), [results]);
  return (
    <FlatList
      testID="history"
      data={rows}
      renderItem={renderRow}
      windowSize={WINDOW}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.page}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.xs, paddingHorizontal: space.gutter },
});
