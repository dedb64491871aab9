import { counted, gameKey } from '@game-night/core';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ResultCard } from '@/components/game/ResultCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { useResults } from '@/hooks/store/useSummaries';

import type { ScreenProps } from '../navigation/types';

export function TypeHistoryScreen({ route }: ScreenProps<'TypeHistory'>): ReactElement {
  const name = route.params?.name ?? '';
  const key = gameKey(name);
  const results = useResults().filter(({ summary }) => gameKey(summary.name) === key);
  return (
    <Screen header={<TopBar title={name} />}>
      <FlatList
        data={results}
        keyExtractor={({ summary }) => summary.id}
        renderItem={({ item }) => <ResultCard result={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          results.length > 0 ? <SectionTitle title={counted(results.length, 'game')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="Not played yet"
            message="Finish a game of it and the result will be here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
