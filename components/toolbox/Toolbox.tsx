import type { ReactElement } from 'react';

import { DiceTool } from './DiceTool';

export function Toolbox(): ReactElement {
  return <DiceTool />;
}
