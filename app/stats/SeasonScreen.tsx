import { nameKey, teamSeasons } from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';

import { SeasonCard } from '@/components/stats/SeasonCard';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useGroupNameOf } from '@/hooks/stats/useGroupNameOf';
import { useSummaries } from '@/hooks/store/useSummaries';

import type { ScreenProps } from '../navigation/types';

export function SeasonScreen({ navigation }: ScreenProps<'Season'>): ReactElement {
  const summaries = useSummaries();
  const groupNameOf = useGroupNameOf();
  const records = useMemo(() => teamSeasons(summaries), [summaries]);
  const [chosen, setChosen] = useState<string>();
  const seasons = new Map(records.map(({ season }) => [nameKey(season), season || 'No season']));
  const shown = chosen !== undefined && seasons.has(chosen) ? chosen : [...seasons.keys()][0];
  return (
    <Screen scroll header={<TopBar title="Season" />}>
      {records.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title="No matches yet"
          message="Finish a sideline game, such as volleyball or soccer, and your team’s record against each opponent shows here."
          action={{ label: 'Choose a game', onPress: () => navigation.popTo('Tabs', { screen: 'NewGame' }) }}
        />
      ) : (
        <ChipChooser
          scroll
          hideLabel
          label="Season"
          options={[...seasons].map(([value, label]) => ({ value, label }))}
          value={shown}
          onChange={setChosen}
        />
      )}
      {records
        .filter(({ season }) => nameKey(season) === shown)
        .map((record) => (
          <SeasonCard key={record.key} record={record} groupName={groupNameOf(record.groupId)} />
        ))}
    </Screen>
  );
}
