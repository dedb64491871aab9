import type { Column, Game } from '@game-night/core';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { useGameTable } from '@/hooks/game/useGameTable';

import { ClaimRow } from './ClaimRow';
import { ColumnForm } from './ColumnForm';

interface Props {
  game: Game;
  /** Left out to add one. */
  column?: Column;
  onClose(): void;
}

/** The keeper edits a column; anyone else may only claim it. */
export function ColumnDialog({ game, column, onClose }: Props): ReactElement | null {
  const table = useGameTable(game);
  if (table.canScore) return <ColumnForm table={table} column={column} onClose={onClose} />;
  if (!column) return null;
  return (
    <Dialog title={column.name} onClose={onClose}>
      <ClaimRow
        table={table}
        column={column}
        write={(draft) => table.play(draft) && onClose()}
        onClaimed={onClose}
      />
      <AppText variant="small" muted>
        Your own column comes first on your devices, in your colour, and its result counts as yours.
      </AppText>
    </Dialog>
  );
}
