import type { Game } from '@game-night/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDevice, useSession } from '@/hooks/store/useDevice';
import { usePreference } from '@/hooks/store/usePreference';

import { codeToCarry, KEPT_CODE, keptCodeSchema, startBroadcast } from './keptCode';

export interface Broadcast {
  code: string | undefined;
  mayManage: boolean;
  start: UseMutationResult<string, Error, void>;
  stop: UseMutationResult<void, Error, void>;
  isKept: boolean;
  setKept: (isKept: boolean) => void;
}

/** A game's broadcast. For its keeper, mounting starts one: they asked for it by opening the dialog. */
export function useBroadcast(game: Game): Broadcast {
  const device = useDevice();
  const { user, library, mode } = useSession();
  const [kept, keep] = usePreference(KEPT_CODE, keptCodeSchema);
  const mayManage = mode === 'signedIn' && [game.keeper.userId, game.info.createdBy].includes(user.id);

  const start = useMutation({
    mutationFn: async () => {
      const mayTakeKept = game.status !== 'finished' && game.info.broadcastCode === null;
      return startBroadcast(device, game.id, mayTakeKept ? await codeToCarry(library) : undefined);
    },
  });
  const stop = useMutation({
    mutationFn: async () => {
      await device.online(game.id, 'stopBroadcast', { params: { id: game.id } });
      if (kept?.gameId === game.id) keep(undefined);
    },
  });

  // Also where the game shows a code, which may have expired since: the server repeats one that stands.
  const { mutate: begin } = start;
  const hasBegun = useRef(false);
  useEffect(() => {
    if (!mayManage || hasBegun.current) return;
    hasBegun.current = true;
    begin();
  }, [mayManage, begin]);

  const code = game.info.broadcastCode ?? undefined;
  return {
    code,
    mayManage,
    start,
    stop,
    isKept: kept !== undefined && kept.code === code,
    setKept: (isKept) => keep(isKept && code ? { code, gameId: game.id } : undefined),
  };
}
