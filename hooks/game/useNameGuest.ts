import { cleanName, GUEST_NAME } from '@game-night/core';

import { useDevice, useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

/** A result goes under its player's name, so a guest who has none yet takes that of the column they claim. */
export function useNameGuest(): (columnName: string) => void {
  const device = useDevice();
  const library = useLibrary();
  return (columnName) => {
    const displayName = cleanName(columnName);
    if (!displayName || !library.isGuest || library.user.displayName !== GUEST_NAME) return;
    device.updateProfile({ displayName }).catch((error: Error) => showToast(error.message));
  };
}
