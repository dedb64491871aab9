import type { Game } from '@game-night/core';
import { useEffect } from 'react';

import { useDevice } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

/** Keeps a guest's name in step with their claim in this game, however it is made or taken back. */
export function useNameGuest(game: Game): void {
  const device = useDevice();
  useEffect(() => {
    device.followClaim(game).catch((error: Error) => showToast(error.message));
  }, [device, game]);
}
