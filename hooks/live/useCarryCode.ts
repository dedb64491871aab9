import type { Device } from '@game-night/core';
import { useCallback } from 'react';

import { useDevice } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

import { codeToCarry, isOnAir, KEPT_CODE, startBroadcast } from './keptCode';

async function carry(device: Device, gameId: string): Promise<void> {
  const { library, mode } = device.state.get();
  const kept = mode === 'signedIn' ? await codeToCarry(library) : undefined;
  if (!kept) return;
  // Asked first, so that last week's choice does not put tonight's game on air under a new code.
  if (!(await isOnAir(device, kept))) {
    await library.preferences.set(KEPT_CODE, undefined);
    showToast(`Code ${kept} has ended. Tap Broadcast for a new one.`);
    return;
  }
  const code = await startBroadcast(device, gameId, kept);
  showToast(
    code === kept ? `Still live on code ${code}` : `Code ${kept} has ended. The new code is ${code}.`,
  );
}

/** Moves the kept live code, if there is one, on to a game that has just started. */
export function useCarryCode(): (newGameId: string) => void {
  const device = useDevice();
  return useCallback(
    (newGameId) => {
      carry(device, newGameId).catch(() =>
        showToast('Your live code could not move to this game. Tap Broadcast to try again.'),
      );
    },
    [device],
  );
}
