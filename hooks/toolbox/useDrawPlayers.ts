import { activePlayers } from '@game-night/core';
import { useState } from 'react';

import { useGroups } from '../store/useGroups';

export interface DrawPlayer {
  name: string;
  playing: boolean;
}

export interface DrawPlayers {
  everyone: DrawPlayer[];
  /** The names that the spinner and the shuffler draw from. */
  playing: string[];
  /** The user's groups that have players. */
  rosters: { groupId: string; groupName: string; names: string[] }[];
  add: (names: readonly string[]) => void;
  replace: (names: readonly string[]) => void;
  toggle: (index: number) => void;
}

function playersOf(names: readonly string[]): DrawPlayer[] {
  return names.map((name) => ({ name, playing: true }));
}

/** Starts with the given names, or else with the group's roster. */
export function useDrawPlayers(initialNames?: readonly string[], groupId?: string): DrawPlayers {
  const rosters = useGroups()
    .map(({ group }) => ({
      groupId: group.id,
      groupName: group.name,
      names: activePlayers(group.roster).map(({ name }) => name),
    }))
    .filter(({ names }) => names.length > 0);
  const rosterNames = rosters.find((roster) => roster.groupId === groupId)?.names ?? [];
  const [changed, setChanged] = useState<DrawPlayer[]>();
  const everyone = changed ?? playersOf(initialNames?.length ? initialNames : rosterNames);
  return {
    everyone,
    rosters,
    playing: everyone.filter(({ playing }) => playing).map(({ name }) => name),
    add: (names) => setChanged([...everyone, ...playersOf(names)]),
    replace: (names) => setChanged(playersOf(names)),
    toggle: (index) =>
      setChanged(
        everyone.map((player, at) => (at === index ? { ...player, playing: !player.playing } : player)),
      ),
  };
}
