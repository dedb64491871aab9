import type { ReactElement } from 'react';

import { Catalogue } from '@/components/setup/Catalogue';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useGroups } from '@/hooks/store/useGroups';

import type { ScreenProps } from '../navigation/types';

export function CatalogueScreen({ route }: ScreenProps<'Catalogue'>): ReactElement {
  const group = useGroups().find((view) => view.group.id === route.params?.groupId)?.group;
  return (
    <Screen scroll header={<TopBar title={group ? `New game in ${group.name}` : 'New Game'} />}>
      <Catalogue groupId={group?.id} />
    </Screen>
  );
}
