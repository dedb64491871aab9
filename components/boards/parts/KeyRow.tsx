import type { ReactElement, ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  return <Row gap={space.xs}>{children}</Row>;
}
