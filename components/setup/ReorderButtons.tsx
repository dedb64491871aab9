import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

interface Props {
  name: string;
  position: number;
  count: number;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function ReorderButtons({ name, position, count, onMove, onRemove }: Props): ReactElement {
  return (
    <>
      <IconButton
        icon="chevron-up"
        label={`Move ${name} up`}
        disabled={position === 0}
        onPress={() => onMove(position - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move ${name} down`}
        disabled={position === count - 1}
        onPress={() => onMove(position + 1)}
      />
      <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </>
  );
}
