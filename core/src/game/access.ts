import type { GameEntry } from '../model/gameEntries';
import { LIMITS } from '../model/limits';
import { Refusal } from '../model/refusal';
import type { Game } from './types';

/** Take the game from a replay with its group's roster, which knows whose player sits where. */
export function mayTakeOver(game: Game, userId: string, groupOwnerId: string | undefined): boolean {
  if (userId === game.info.createdBy || userId === groupOwnerId || userId === game.keeper.userId) return true;
  return game.columns.some((column) => column.userIds.includes(userId));
}

export function isKeptBy({ keeper }: Game, userId: string, deviceId: string): boolean {
  return keeper.userId === userId && (keeper.deviceId ?? deviceId) === deviceId;
}

/** Refuses entries that would seat more columns than a game may have. */
export function checkColumnLimit(readGame: () => Game, entries: readonly GameEntry[]): void {
  const changes = entries.filter((entry) => entry.kind === 'column');
  if (changes.length === 0) return;
  const seated = new Set(readGame().columns.map((column) => column.id));
  for (const change of changes) {
    if (change.removed) seated.delete(change.columnId);
    else seated.add(change.columnId);
    if (seated.size > LIMITS.columns) {
      throw new Refusal('over_limit', `A game has at most ${LIMITS.columns} columns.`, change.id);
    }
  }
}
