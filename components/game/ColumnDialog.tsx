import { type Column, type Game, isTeam } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { useGameTable } from '@/hooks/game/useGameTable';

import { ClaimRow } from './ClaimRow';
import { ColumnForm } from './ColumnForm';
import { PlayersSheet } from './PlayersSheet';

interface Props {
  game: Game;
  /** Left out to add one. */
  column?: Column;
  onClose(): void;
}

/** The keeper names the table or edits a column; anyone else may only claim it. */
export function ColumnDialog({ game, column, onClose }: Props): ReactElement | null {
  const table = useGameTable(game);
  // It stays open while the column changes under it.
  const [isNaming, setIsNaming] = useState(column?.isNamed === false && !isTeam(game, column));
  if (table.canScore && column && isNaming) {
    return (
      <PlayersSheet table={table} tappedId={column.id} onMore={() => setIsNaming(false)} onClose={onClose} />
    );
  }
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
