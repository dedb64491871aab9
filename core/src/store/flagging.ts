import * as z from 'zod';
import type { Game } from '../game/types';
import { QUICK_GAME } from '../model/gameType';
import { gameKey } from '../model/names';
import type { Library } from './library';

/** The keys of the games in which the user has called unusual scores normal. */
const UNFLAGGED = 'unflaggedGames';
const keysSchema = z.array(z.string());

export function isFlaggedIn({ preferences }: Library, gameName: string): boolean {
  return !preferences.get(UNFLAGGED, keysSchema)?.includes(gameKey(gameName));
}

/** One quick game says nothing of the next, until it has a name. */
export function rememberFlagging({ preferences }: Library, gameName: string, on: boolean): void {
  const key = gameKey(gameName);
  if (key === gameKey(QUICK_GAME.name)) return;
  const others = (preferences.get(UNFLAGGED, keysSchema) ?? []).filter((other) => other !== key);
  void preferences.set(UNFLAGGED, on ? others : [...others, key]);
}

/** For this game, and for those of its type that the user starts later. */
export function setFlagging(library: Library, game: Game, on: boolean): void {
  void library.appendGame(game.id, [{ kind: 'flagging', on }]);
  rememberFlagging(library, game.name, on);
}
