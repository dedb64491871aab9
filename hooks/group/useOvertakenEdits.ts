import { type Group, type OvertakenEdit, overtakenEdits } from '@game-night/core';

import { useLibrary } from '@/hooks/store/useDevice';

import { useDismissed } from './useDismissed';

/** The user's house-rule edits that lost to a newer one, until they have been told. */
export function useOvertakenEdits(group: Group): OvertakenEdit[] {
  const { user, deviceId } = useLibrary();
  const { isDismissed } = useDismissed();
  return overtakenEdits(group, user.id, deviceId).filter(({ edit }) => !isDismissed(edit.id));
}
