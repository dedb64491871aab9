import type { Board } from '@game-night/core';
import { keepPreviousData, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useDevice, useSession } from '@/hooks/store/useDevice';
import { usePreference } from '@/hooks/store/usePreference';

const REMEMBERED_CHOICES = 10;
const choicesSchema = z.array(z.object({ code: z.string(), columnId: z.string(), label: z.string() }));

export interface WatchedColumn {
  /** The column to show first. */
  myColumnId: string | undefined;
  /** Whether a claim reaches the server, and so the user's history. If not, it only reorders this screen. */
  canShare: boolean;
  /** Why that column's result will be the user's, if it will. */
  heldBy: 'claim' | 'roster' | undefined;
  /** Null gives the column up. */
  claim: UseMutationResult<void, Error, Board['columns'][number] | null>;
}

/** A public board never says whose a column is, so a signed-in viewer asks the server for their own. */
export function useWatchedColumn(server: string, code: string, board: Board): WatchedColumn {
  const device = useDevice();
  const { mode, user, syncer, ...session } = useSession();
  const [choices = [], setChoices] = usePreference('watchedColumns', choicesSchema);
  const canShare = mode === 'signedIn' && session.server === server;

  const own = useQuery({
    queryKey: [
      'ownColumn',
      user.id,
      code,
      board.columns.map(({ id, label, claimed }) => [id, label, claimed]),
    ],
    queryFn: () => syncer?.call('getOwnColumn', { params: { code } }),
    enabled: canShare,
    placeholderData: keepPreviousData,
  });

  const claim: WatchedColumn['claim'] = useMutation({
    async mutationFn(column) {
      if (canShare) {
        await device.online(null, 'claimByCode', {
          params: { code },
          body: { columnId: column?.id ?? null },
        });
        await own.refetch();
      }
      const others = choices.filter((other) => other.code !== code).slice(0, REMEMBERED_CHOICES - 1);
      setChoices([...(column ? [{ code, columnId: column.id, label: column.label }] : []), ...others]);
    },
  });

  const held = board.columns.find(({ id }) => canShare && id === own.data?.columnId);
  if (held) return { myColumnId: held.id, canShare, heldBy: own.data?.claimed ? 'claim' : 'roster', claim };
  const chosen = choices.find((made) => made.code === code);
  // A code carried on to the next game brings new columns, with the same names.
  const shown =
    board.columns.find(({ id }) => id === chosen?.columnId) ??
    board.columns.find(({ label }) => label === chosen?.label);
  // The keeper can clear a claim.
  const wasCleared = canShare && shown?.id === chosen?.columnId;
  return { myColumnId: wasCleared ? undefined : shown?.id, canShare, heldBy: undefined, claim };
}
