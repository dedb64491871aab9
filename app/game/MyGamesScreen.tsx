import { type GameResult, type GameSummary, gameMatches } from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GameCard } from '@/components/game/GameCard';
import { ResultCard } from '@/components/game/ResultCard';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { useOwnGames } from '@/hooks/game/useOwnGames';

import type { ScreenProps } from '../navigation/types';

type Item = GameResult | { summary: GameSummary };

const FILTERS = [
  { value: 'finished', label: 'Finished' },
  { value: 'active', label: 'Active' },
] as const;

export function MyGamesScreen({ route, navigation }: ScreenProps<'MyGames'>): ReactElement {
  const show = route.params?.show === 'active' ? 'active' : 'finished';
  const { active, finished } = useOwnGames();
  const [search, setSearch] = useState('');
  const items = useMemo(() => {
    const all: Item[] = show === 'active' ? active.map((summary) => ({ summary })) : finished;
    return all.filter((item) => gameMatches(item, search));
  }, [show, active, finished, search]);
  return (
    <Screen header={<TopBar title="My games" />}>
      <SearchField label="Search by game or player" value={search} onChangeText={setSearch} />
      <ChipChooser<typeof show>
        hideLabel
        label="Show"
        options={FILTERS}
        value={show}
        onChange={(value) => navigation.setParams({ show: value })}
      />
      <FlatList
        data={items}
        keyExtractor={({ summary }) => summary.id}
        renderItem={({ item }) =>
          'lines' in item ? <ResultCard result={item} /> : <GameCard summary={item.summary} />
        }
        // Each active card holds its game open, so few are kept beyond the screen.
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={`No ${show} games`}
            message={search ? 'Try another game or player.' : 'Start one from Home.'}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
