import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Catalogue } from '@/components/setup/Catalogue';
import { Button } from '@/components/ui/Button';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';

export function NewGameScreen(): ReactElement {
  const navigation = useNavigation();
  const build = (
    <Button compact icon="construct-outline" label="Build" onPress={() => navigation.navigate('Builder')} />
  );
  return (
    <Screen scroll band={<HeaderBand title="New Game" trailing={build} />}>
      <Catalogue />
    </Screen>
  );
}
