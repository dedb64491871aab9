import { nameKey, type Player } from '@game-night/core';

import { useGroupNameOf } from '@/hooks/stats/useGroupNameOf';

/** A player's name, with their group where someone from elsewhere on offer has it too: "Sam (Friday Table)". */
export function usePlayerLabel(offered: readonly Player[]): (player: Player) => string {
  const groupNameOf = useGroupNameOf();
  return ({ name, groupId }) => {
    const key = nameKey(name);
    const isShared = offered.some((other) => other.groupId !== groupId && nameKey(other.name) === key);
    const group = isShared && groupNameOf(groupId);
    return group ? `${name} (${group})` : name;
  };
}
