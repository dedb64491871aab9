import type { GroupView } from '@game-night/core';
import { useMemo } from 'react';

import { useLibrary } from './useDevice';
import { useWatchedInFocus } from './useWatched';

/** The user's groups by name, without the shelf. */
export function useGroups(): GroupView[] {
  const library = useLibrary();
  const groups = useWatchedInFocus(library.groups);
  return useMemo(
    () =>
      [...groups.values()]
        .filter(({ group }) => group.id !== library.shelfId)
        .sort((a, b) => a.group.name.localeCompare(b.group.name)),
    [groups, library],
  );
}

/** A group, or for null the user's shelf. Undefined once it has left the device. */
export function useGroup(groupId: string | null): GroupView | undefined {
  const library = useLibrary();
  return useWatchedInFocus(library.groups).get(groupId ?? library.shelfId);
}
