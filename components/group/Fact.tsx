import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { size, space } from '@/constants/theme';

/** One of the small counts under a name. */
export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap={space.xs}>
      <Icon name={icon} size={size.iconInline} />
      <AppText variant="caption">{text}</AppText>
    </Row>
  );
}
