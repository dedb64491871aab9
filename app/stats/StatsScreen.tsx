import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { GameTypeStats } from '@/components/stats/GameTypeStats';
import { Chip } from '@/components/ui/Chip';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';
import { usePlayedTypes } from '@/hooks/stats/usePlayedTypes';
import { useGroups } from '@/hooks/store/useGroups';

export function StatsScreen(): ReactElement {
  const navigation = useNavigation();
  const groups = useGroups().map(({ group }) => group);
  const [chosenGroupId, setGroupId] = useState<string>();
  const [chosenTypeKey, setTypeKey] = useState<string>();
  const groupId = groups.find(({ id }) => id === chosenGroupId)?.id;
  const types = usePlayedTypes(groupId);
  const type = types.find(({ key }) => key === chosenTypeKey) ?? types[0];

  const season = (
    <Chip icon="calendar-outline" label="Season" onPress={() => navigation.navigate('Season')} />
  );
  const band = (
    <HeaderBand title="Stats" trailing={season}>
      {groups.length > 0 && (
        <ChipChooser
          scroll
          hideLabel
          label="Whose games"
          options={[
            { value: undefined, label: 'My games', icon: 'person-outline' },
            ...groups.map(({ id, name }) => ({ value: id, label: name, icon: 'people-outline' as const })),
          ]}
          value={groupId}
          onChange={setGroupId}
        />
      )}
    </HeaderBand>
  );
  return (
    <Screen scroll band={band}>
      {type ? (
        <>
          <ChipChooser
            scroll
            hideLabel
            label="Game type"
            options={types.map(({ key, name }) => ({ value: key, label: name }))}
            value={type.key}
            onChange={setTypeKey}
          />
          <GameTypeStats type={type} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title="No stats yet"
          message={`Finish a game ${groupId ? 'in this group ' : ''}with its players named, and their wins, averages and placings show here.`}
          action={{
            label: 'Choose a game',
            onPress: () => navigation.navigate('Tabs', { screen: 'NewGame' }),
          }}
        />
      )}
    </Screen>
  );
}
