import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { WatchedColumn } from '@/hooks/live/useWatchedColumn';
import type { BoardColumn } from '@/utils/liveView';

interface Props {
  column: BoardColumn;
  watched: WatchedColumn;
  onClose: () => void;
}

function explain(isHeld: boolean, isTaken: boolean, canShare: boolean): string {
  if (isHeld && canShare) return 'This is your column.';
  if (isTaken) return 'This column is already claimed. If that is a mistake, the scorekeeper can clear it.';
  return canShare
    ? 'Your column comes first, in your colour, and the result goes into your history.'
    : 'Your column comes first, in your colour, on this screen only. To keep the result in your history, sign in to this game’s server first.';
}

export function ClaimDialog({ column, watched, onClose }: Props): ReactElement {
  const { myColumnId, canShare, heldBy, claim } = watched;
  // A choice made on this screen alone can still become a real claim, after signing in.
  const isHeld = column.id === myColumnId && (heldBy !== undefined || !canShare);
  const isTaken = canShare && column.claimed && !isHeld;

  const actions = !(isHeld && heldBy === 'roster') && (
    <Button
      grow
      variant={isHeld || isTaken ? 'soft' : 'action'}
      label={isHeld ? 'This is not me' : 'This is me'}
      busy={claim.isPending}
      onPress={() => claim.mutate(isHeld ? null : column, { onSuccess: onClose })}
    />
  );
  return (
    <Dialog title={column.label} onClose={onClose} actions={actions}>
      <AppText>{explain(isHeld, isTaken && !claim.isPending, canShare)}</AppText>
      {claim.error && <Banner tone="error" message={claim.error.message} />}
    </Dialog>
  );
}
