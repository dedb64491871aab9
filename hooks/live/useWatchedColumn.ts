import type { Board } from '@game-night/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as z from 'zod';

import { useDevice, useSession } from '@/hooks/store/useDevice';
import { usePreference } from '@/hooks/store/usePreference';

const REMEMBERED_CLAIMS = 10;
const claimsSchema = z.array(
  z.object({ code: z.string(), columnId: z.string(), label: z.string(), isShared: z.boolean() }),
);

export interface WatchedColumn {
  myColumnId: string | undefined;
  /** Whether a claim reaches the server, and so the user's history. If not, it only reorders this screen. */
  canShare: boolean;
  /** The user holds their column on the server. */
  isShared: boolean;
  /** Null gives the column up. */
  claim: UseMutationResult<void, Error, Board['columns'][number] | null>;
}

/** A public board never says who claimed a column, so the device remembers which is its user's. */
export function useWatchedColumn(server: string, code: string, board: Board): WatchedColumn {
  const device = useDevice();
  const session = useSession();
  const [claims = [], setClaims] = usePreference('watchedColumns', claimsSchema);
  const canShare = session.mode === 'signedIn' && session.server === server;

  const claim: WatchedColumn['claim'] = useMutation({
    async mutationFn(column) {
      if (canShare) {
        await device.online(null, 'claimByCode', {
          params: { code },
          body: { columnId: column?.id ?? null },
        });
      }
      const others = claims.filter((other) => other.code !== code).slice(0, REMEMBERED_CLAIMS - 1);
      const made = column ? [{ code, columnId: column.id, label: column.label, isShared: canShare }] : [];
      setClaims([...made, ...others]);
    },
  });

  const remembered = claims.find((made) => made.code === code);
  const same = board.columns.find(({ id }) => id === remembered?.columnId);
  // The keeper can clear a claim.
  const isShared = Boolean(remembered?.isShared && same?.claimed);
  // A code carried on to the next game brings new columns, with the same names.
  const namesake = board.columns.find(({ label }) => label === remembered?.label);
  const mine = same ? (isShared || !remembered?.isShared) && same : namesake;
  return { myColumnId: mine ? mine.id : undefined, canShare, isShared, claim };
}
