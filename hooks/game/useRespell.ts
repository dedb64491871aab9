import { changePlayer, type Column, cleanName, respelledPlayer } from '@game-night/core';

import { attempt } from '@/hooks/store/attempt';
import { useDevice, useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

/** Where a column's new name is its player's in another spelling, the player takes that spelling. */
export function useRespell(): (column: Column | undefined, typed: string) => void {
  const device = useDevice();
  const library = useLibrary();
  return (column, typed) => {
    const player = respelledPlayer(column, typed);
    const name = cleanName(typed);
    if (player?.groupId === library.shelfId && player.linkedUserId) {
      device.updateProfile({ displayName: name }).catch((error: Error) => showToast(error.message));
    } else if (player) {
      attempt(() => changePlayer(library, player, { name }));
    }
  };
}
