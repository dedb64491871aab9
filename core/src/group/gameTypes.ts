import type { GameType } from '../model/gameType';
import { gameKey } from '../model/names';
import { builtInType, builtInTypeNamed } from '../rules';
import type { Group } from './replay';

/** The groups' own types, one for each name. An earlier group's wins. */
export function customTypesOf(groups: readonly Group[]): GameType[] {
  const byName = new Map<string, GameType>();
  for (const type of groups.flatMap((group) => group.gameTypes)) {
    if (!byName.has(gameKey(type.name))) byName.set(gameKey(type.name), type);
  }
  return [...byName.values()];
}

export function findGameType(groups: readonly Group[], id: string): GameType | undefined {
  return builtInType(id) ?? groups.flatMap((group) => group.gameTypes).find((type) => type.id === id);
}

export function findGameTypeNamed(groups: readonly Group[], name: string): GameType | undefined {
  const key = gameKey(name);
  return builtInTypeNamed(name) ?? customTypesOf(groups).find((type) => gameKey(type.name) === key);
}

/** The type as this group plays it. It keeps its name, and so its history. */
export function withGroupDefaults(type: GameType, group: Group | undefined): GameType {
  const defaults = group?.gameDefaults.get(gameKey(type.name));
  if (!defaults) return type;
  return {
    ...type,
    targetScore: defaults.targetScore ?? type.targetScore,
    rounds: defaults.rounds ?? type.rounds,
  };
}
