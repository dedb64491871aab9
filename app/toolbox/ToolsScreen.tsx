import type { ReactElement } from 'react';

import { Toolbox } from '@/components/toolbox/Toolbox';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export function ToolsScreen(): ReactElement {
  return (
    <Screen scroll header={<TopBar title="Toolbox" />}>
      <Toolbox />
    </Screen>
  );
}
