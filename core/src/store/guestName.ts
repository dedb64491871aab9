import * as z from 'zod';
import type { Game } from '../game/types';
import { GUEST_NAME } from '../model/account';
import type { Library } from './library';

// A guest who has given no name goes by that of the column they claim, from then on. The name follows the claim
// in that one game, so giving the claim up or taking it back leaves no trace.

const BORROWED = 'borrowedName';
const borrowedSchema = z.object({ gameId: z.string(), name: z.string() });

function takesNameFrom({ isGuest, user, preferences }: Library, game: Game): boolean {
  if (!isGuest) return false;
  const borrowed = preferences.get(BORROWED, borrowedSchema);
  return (
    user.displayName === GUEST_NAME || (borrowed?.gameId === game.id && borrowed.name === user.displayName)
  );
}

/** The name that a guest's claim in this game now gives them, if that is a new one. */
export function borrowName(library: Library, game: Game): string | undefined {
  if (!takesNameFrom(library, game)) return undefined;
  const claimed = game.columns.find(({ claimedBy }) => claimedBy === library.user.id);
  const name = (claimed?.partnerIds.length === 0 && claimed.label) || GUEST_NAME;
  if (name === library.user.displayName) return undefined;
  void library.preferences.set(BORROWED, { gameId: game.id, name });
  return name;
}
