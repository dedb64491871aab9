import type { Game } from '@game-night/core';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRemoveFromGroup } from '@/hooks/game/useGameRequests';

interface Props {
  game: Game;
  onClose(): void;
}

export function RemoveFromGroupDialog({ game, onClose }: Props): ReactElement {
  const removal = useRemoveFromGroup(game);
  return (
    <ConfirmDialog
      destructive
      title="Remove this game from the group?"
      message="It leaves the group’s history and standings. Whoever started it keeps it."
      confirmLabel="Remove"
      busy={removal.isPending}
      error={removal.error?.message}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
