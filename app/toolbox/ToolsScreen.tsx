import type { ReactElement } from 'react';

import { Toolbox } from '@/components/toolbox/Toolbox';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

import type { ScreenProps } from '../navigation/types';

export function ToolsScreen({ route }: ScreenProps<'Tools'>): ReactElement {
  return (
    <Screen scroll header={<TopBar title="Toolbox" />}>
      <Toolbox names={route.params?.names} groupId={route.params?.groupId} />
    </Screen>
  );
}
