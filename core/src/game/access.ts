import type { Group } from '../group/replay';
import type { GameEntry } from '../model/gameEntries';
import { LIMITS } from '../model/limits';
import { Refusal } from '../model/refusal';
import type { Game } from './types';

export const ALREADY_CLAIMED = 'Someone else has claimed that column.';

/** Take the game from a replay with its group's roster, which knows whose player sits where. */
export function mayTakeOver(game: Game, userId: string, groupOwnerId: string | undefined): boolean {
  if (userId === game.info.createdBy || userId === groupOwnerId || userId === game.keeper.userId) return true;
  return game.columns.some((column) => column.userIds.includes(userId));
}

/**
 * Refuses a claim to a seat that is someone's: another account's, or once the result is saved, another player's
 * on the claimer's own roster. The keeper and the group's owner may reassign any.
 */
export function checkClaim(
  game: Game,
  group: Group,
  userId: string,
  columnId: string,
  entryId?: string,
): void {
  const column = game.columns.find(({ id }) => id === columnId);
  if (!column || column.userIds.includes(userId)) return;
  if (userId === game.keeper.userId || userId === group.ownerId) return;
  if (column.claimedBy !== null) throw new Refusal('conflict', ALREADY_CLAIMED, entryId);
  const isSettled = game.status === 'finished' && group.members.some((member) => member.userId === userId);
  if (column.players.length > 0 && column.players.every(({ linkedUserId }) => isSettled || linkedUserId)) {
    const reason = `That column is ${column.name}’s. Only the scorekeeper or the group’s owner can reassign it.`;
    throw new Refusal('conflict', reason, entryId);
  }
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
