import { endOrphanedBroadcasts } from './broadcasts';
import { reviewCodeClaims } from './codeClaims';
import { eraseGames } from './gameWrites';
import { notifyMembersChanged } from './groups';
import { deleteLogs } from './logs';
import type { Writer } from './store';
import { newToken } from './tokens';

const GAMES_A_STATEMENT = 500;

// Each function here takes a group whose log the transaction has locked.

export async function addMember(
  writer: Writer,
  groupId: string,
  userId: string,
  playerId: string,
): Promise<void> {
  await writer.db.insertInto('members').values({ groupId, userId, playerId, joinedAt: writer.now }).execute();
  await reviewCodeClaims(writer, groupId, userId);
  notifyMembersChanged(writer, groupId);
  writer.notify({ type: 'accountChanged', userId });
}

export async function endMembership(writer: Writer, groupId: string, userId: string): Promise<void> {
  await writer.db.deleteFrom('members').where('groupId', '=', groupId).where('userId', '=', userId).execute();
  writer.notify({ type: 'membershipEnded', userId });
  writer.notify({ type: 'accountChanged', userId });
  notifyMembersChanged(writer, groupId);
  await endOrphanedBroadcasts(writer, groupId);
  await reviewCodeClaims(writer, groupId, userId);
}

export async function replaceInvite(writer: Writer, groupId: string): Promise<string> {
  const inviteToken = newToken(writer.random);
  await writer.db.updateTable('groups').set({ inviteToken }).where('id', '=', groupId).execute();
  writer.notify({ type: 'logChanged', logId: groupId });
  return inviteToken;
}

/** Deletes a group or a shelf with its games. */
export async function eraseGroup(writer: Writer, groupId: string): Promise<void> {
  const { db } = writer;
  await deleteLogs(writer, [groupId]);
  // Locking the games first waits out any that is being moved away.
  if (writer.locksRows) {
    const homed = db.selectFrom('games').select('id').where('homeId', '=', groupId);
    await db.selectFrom('logs').select('id').where('id', 'in', homed).forUpdate().execute();
  }
  await db.deleteFrom('groups').where('id', '=', groupId).execute();
  const games = await db.selectFrom('games').select('id').where('homeId', '=', groupId).execute();
  const ids = games.map(({ id }) => id);
  while (ids.length > 0) await eraseGames(writer, groupId, ids.splice(0, GAMES_A_STATEMENT));
  await db.deleteFrom('summaries').where('groupId', '=', groupId).execute();
  await db.deleteFrom('feedMarks').where('groupId', '=', groupId).execute();
  const members = await db.deleteFrom('members').where('groupId', '=', groupId).returning('userId').execute();
  for (const { userId } of members) writer.notify({ type: 'accountChanged', userId });
}
