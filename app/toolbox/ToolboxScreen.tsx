import type { ReactElement } from 'react';

import { Toolbox } from '@/components/toolbox/Toolbox';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Screen } from '@/components/ui/Screen';

export function ToolboxScreen(): ReactElement {
  return (
    <Screen scroll band={<HeaderBand title="Toolbox" />}>
      <Toolbox />
    </Screen>
  );
}
