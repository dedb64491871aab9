import type { GameType } from '../model/gameType';
import { gameKey } from '../model/names';
import { BOARD_GAMES } from './boardGames';
import { CARD_GAMES } from './cardGames';

export const BUILT_IN_TYPES: readonly GameType[] = [...CARD_GAMES, ...BOARD_GAMES];

const byId = new Map(BUILT_IN_TYPES.map((type) => [type.id, type]));
const byName = new Map(BUILT_IN_TYPES.map((type) => [gameKey(type.name), type]));

export function builtInType(id: string): GameType | undefined {
  return byId.get(id);
}

export function builtInTypeNamed(name: string): GameType | undefined {
  return byName.get(gameKey(name));
}
