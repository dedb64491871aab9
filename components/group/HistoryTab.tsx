import { filterHistory, type GameResult, type Group, historyCsv, type HistoryFilter } from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { StandingsList } from '@/components/playlist/StandingsList';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { shareFile } from '@/services/share';

import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { listStyles } from './listStyles';

interface Props {
  group: Group;
  results: readonly GameResult[];
}

const VIEWS = [
  { value: 'games', label: 'Games' },
  { value: 'standings', label: 'Standings' },
] as const;

export function HistoryTab({ group, results }: Props): ReactElement {
  const [view, setView] = useState<'games' | 'standings'>('games');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const shown = useMemo(() => filterHistory(results, group.roster, filter), [results, group, filter]);

  if (results.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={listStyles.page}>
        <EmptyState
          icon="trophy-outline"
          title="No results yet"
          message="Finish a game in this group, and every member finds it here with the standings."
        />
      </ScrollView>
    );
  }
  const controls = (
    <View style={listStyles.stack}>
      <View>
        <Row>
          <View style={listStyles.fill}>
            <ChipChooser hideLabel label="Show" options={VIEWS} value={view} onChange={setView} />
          </View>
          <IconButton
            disc
            icon="download-outline"
            label="Export as CSV"
            disabled={shown.length === 0}
            onPress={() => shareFile(`${group.name} history.csv`, historyCsv(shown), 'text/csv')}
          />
        </Row>
        <HistoryFilters group={group} results={results} filter={filter} onChange={setFilter} />
      </View>
      {shown.length === 0 && (
        <EmptyState
          icon="funnel-outline"
          title="No games match"
          action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
        />
      )}
    </View>
  );
  if (view === 'games') return <HistoryList header={controls} results={shown} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listStyles.page}>
      {controls}
      <StandingsList results={shown} />
    </ScrollView>
  );
}
