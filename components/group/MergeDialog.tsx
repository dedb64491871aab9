import { mergePlayers, type Player } from '@game-night/core';
import type { ReactElement } from 'react';

import { ConfirmAction } from '@/components/ui/ConfirmAction';
import { useMergeWarnings } from '@/hooks/group/useMergeWarnings';
import { useLibrary } from '@/hooks/store/useDevice';

interface Props {
  player: Player;
  into: Player;
  onClose(): void;
}

export function MergeDialog({ player, into, onClose }: Props): ReactElement {
  const library = useLibrary();
  const warnings = useMergeWarnings()(player, into);
  const effect = `Every game of ${player.name}’s will count as ${into.name}’s. You can undo this on ${into.name}’s page.`;
  return (
    <ConfirmAction
      title={`Merge ${player.name} into ${into.name}?`}
      message={[...warnings, effect].join('\n\n')}
      confirmLabel="Merge"
      act={() => mergePlayers(library, player, into)}
      onClose={onClose}
    />
  );
}
