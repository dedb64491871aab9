import type { ReactElement } from 'react';

import { MoveToGroupDialog } from '@/components/group/MoveToGroupDialog';
import { BroadcastDialog } from '@/components/live/BroadcastDialog';
import { RoundDialog } from '@/components/scorecard/RoundDialog';
import type { GameTable } from '@/hooks/game/useGameTable';

import { DealerMenu } from './DealerMenu';
import { DeleteGameDialog } from './DeleteGameDialog';
import { GameMenu } from './GameMenu';
import { RemoveFromGroupDialog } from './RemoveFromGroupDialog';
import { TakeOverDialog } from './TakeOverDialog';

export type GameDialog =
  'menu' | 'dealer' | 'round' | 'broadcast' | 'move' | 'takeOver' | 'remove' | 'delete';

interface Props {
  table: GameTable;
  open: GameDialog | undefined;
  onOpen(dialog: GameDialog | undefined): void;
}

export function GameDialogs({ table, open, onOpen }: Props): ReactElement {
  const { game } = table;
  const close = (): void => onOpen(undefined);
  return (
    <>
      {open === 'menu' && <GameMenu table={table} onOpen={onOpen} onClose={close} />}
      {open === 'dealer' && table.canScore && <DealerMenu table={table} onClose={close} />}
      {open === 'round' && table.canScore && <RoundDialog table={table} onClose={close} />}
      {open === 'broadcast' && <BroadcastDialog game={game} onClose={close} />}
      {open === 'move' && <MoveToGroupDialog game={game} onClose={close} />}
      {open === 'takeOver' && <TakeOverDialog table={table} onClose={close} />}
      {open === 'remove' && <RemoveFromGroupDialog game={game} onClose={close} />}
      {open === 'delete' && <DeleteGameDialog game={game} onClose={close} />}
    </>
  );
}
