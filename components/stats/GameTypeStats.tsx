import { averageTrend, counted, formatNumber, type PlayedType, rankedStats } from '@game-night/core';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { Section } from '@/components/ui/Section';
import { useGroupNameOf } from '@/hooks/stats/useGroupNameOf';
import { useSession } from '@/hooks/store/useDevice';

import { AverageChart } from './AverageChart';
import { PlacingsTable } from './PlacingsTable';
import { WinsChart } from './WinsChart';

const PLAYERS_AT_FIRST = 12;

export function GameTypeStats({ type }: { type: PlayedType }): ReactElement {
  const userId = useSession().user.id;
  const groupNameOf = useGroupNameOf();
  const [showsAll, setShowsAll] = useState(false);
  const [chosenKey, setChosenKey] = useState<string>();
  const all = useMemo(() => rankedStats(type, userId, groupNameOf), [type, userId, groupNameOf]);
  const stats = all.filter(
    ({ person }, index) => showsAll || index < PLAYERS_AT_FIRST || person.userId === userId,
  );
  const chosen =
    stats.find(({ person }) => person.key === chosenKey) ??
    stats.find(({ person }) => person.userId === userId) ??
    stats[0];
  return (
    <>
      <Section title="Wins">
        <WinsChart stats={stats} />
        {stats.length < all.length && (
          <Button
            compact
            label={`Show all ${counted(all.length, 'player')}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      <Section title="Average">
        <ChipChooser
          label="Player"
          hideLabel
          options={stats.map(({ person, label, average }) => ({
            value: person.key,
            label: `${label} · ${formatNumber(average)}`,
          }))}
          value={chosen?.person.key}
          onChange={setChosenKey}
        />
        {chosen && (
          <AverageChart
            name={chosen.label}
            color={chosen.person.color}
            trend={averageTrend(type, chosen.person.key)}
          />
        )}
      </Section>
      <Section title="Placings">
        <PlacingsTable stats={stats} />
      </Section>
    </>
  );
}
