import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useTakeOver } from '@/hooks/game/useGameRequests';
import type { GameTable } from '@/hooks/game/useGameTable';

interface Props {
  table: GameTable;
  onClose(): void;
}

export function TakeOverDialog({ table: { game, keeper }, onClose }: Props): ReactElement {
  const takeOver = useTakeOver(game.id);
  return (
    <ConfirmDialog
      title="Take over scoring?"
      message={`${keeper} will follow along instead. Scores that have not arrived from there yet are kept, and none counts twice.`}
      confirmLabel="Take over"
      busy={takeOver.isPending}
      error={takeOver.error?.message}
      onConfirm={() => takeOver.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
