import { customTypesOf, findGameType, findGameTypeNamed, type GameType, type Group } from '@game-night/core';
import { useMemo } from 'react';

import { useGroup, useGroups } from '../store/useGroups';

/** Everywhere that a custom game can be listed: the given group, then the shelf, then the other groups. */
export function useTypeHomes(groupId?: string | null): Group[] {
  const shelf = useGroup(null);
  const groups = useGroups();
  return useMemo(() => {
    const all = [...(shelf ? [shelf] : []), ...groups].map(({ group }) => group);
    return [...all.filter(({ id }) => id === groupId), ...all.filter(({ id }) => id !== groupId)];
  }, [shelf, groups, groupId]);
}

export function useCustomTypes(groupId?: string | null): GameType[] {
  const homes = useTypeHomes(groupId);
  return useMemo(() => customTypesOf(homes), [homes]);
}

/** A listed game. Where several groups list its name, the given group's copy is the one. */
export function useGameType(gameTypeId: string | undefined, groupId?: string | null): GameType | undefined {
  const homes = useTypeHomes(groupId);
  const type = gameTypeId === undefined ? undefined : findGameType(homes, gameTypeId);
  return type && (findGameTypeNamed(homes, type.name) ?? type);
}
