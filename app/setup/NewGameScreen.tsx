import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NightCard } from '@/components/playlist/NightCard';
import { Catalogue } from '@/components/setup/Catalogue';
import { Button } from '@/components/ui/Button';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';
import { useGroups } from '@/hooks/store/useGroups';

export function NewGameScreen(): ReactElement {
  const navigation = useNavigation();
  const groups = useGroups();
  const build = (
    <Button compact icon="construct-outline" label="Build" onPress={() => navigation.navigate('Builder')} />
  );
  return (
    <Screen scroll band={<HeaderBand title="New Game" trailing={build} />}>
      {groups.map(({ group }) => (
        <NightCard key={group.id} group={group} />
      ))}
      <Catalogue />
    </Screen>
  );
}
