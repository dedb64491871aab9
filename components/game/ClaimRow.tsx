import type { Column, Draft, GameEntry } from '@game-night/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useViewerClaim } from '@/hooks/game/useGameRequests';
import type { GameTable } from '@/hooks/game/useGameTable';
import { useSession } from '@/hooks/store/useDevice';

interface Props {
  table: GameTable;
  column: Column;
  /** Stores the keeper's claim, which needs no server. */
  write(draft: Draft<GameEntry>): void;
  /** The server took a follower's claim. */
  onClaimed(): void;
}

export function ClaimRow({
  table: { game, isKeeper, myColumnId },
  column,
  write,
  onClaimed,
}: Props): ReactElement {
  const { user } = useSession();
  const request = useViewerClaim(game.id);

  function claim(columnId: string | null): void {
    if (isKeeper) write({ kind: 'claim', columnId, label: user.displayName, color: user.color });
    else request.mutate(columnId, { onSuccess: onClaimed });
  }

  function control(): ReactElement {
    const busy = request.isPending;
    if (column.claimedBy === user.id) {
      return (
        <Button icon="person-remove-outline" label="This is not me" busy={busy} onPress={() => claim(null)} />
      );
    }
    if (column.claimedBy !== null) {
      const clear = { label: 'Clear claim', onPress: () => write({ kind: 'unclaim', columnId: column.id }) };
      return (
        <Banner
          icon="person"
          message="Someone has claimed this column."
          action={isKeeper ? clear : undefined}
        />
      );
    }
    if (column.id === myColumnId) return <Banner icon="person" message="This is your column." />;
    return <Button icon="person-outline" label="This is me" busy={busy} onPress={() => claim(column.id)} />;
  }

  return (
    <>
      {control()}
      {request.error && <Banner tone="error" message={request.error.message} />}
    </>
  );
}
