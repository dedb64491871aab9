import {
  checkGroupLimits,
  freeColor,
  type Group,
  type GroupEntry,
  type GroupInfo,
  isShelfId,
  type LoggedGroupEntry,
  Refusal,
  replayGroup,
  type Roster,
  type User,
} from '@game-night/core';
import { prepared } from '../db/prepared';
import type { GroupRow, LogRow } from '../db/schema';
import { absenceOf, insertEntries, insertLog, lockLog, serverStamp, withoutRepeats } from './logs';
import type { Reader, Writer } from './store';
import { newId } from './tokens';

export type GroupRecord = GroupRow & LogRow;

const selectGroup = prepared((db, id: string) =>
  db.selectFrom('groups').innerJoin('logs', 'logs.id', 'groups.id').selectAll().where('groups.id', '=', id),
);

const selectMember = prepared((db, groupId: string, userId: string) =>
  db.selectFrom('members').select('userId').where('groupId', '=', groupId).where('userId', '=', userId),
);

const selectMembers = prepared((db, groupId: string) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'playerId', 'displayName', 'color'])
    .where('groupId', '=', groupId)
    .orderBy('joinedAt')
    .orderBy('userId'),
);

export async function findGroup({ db }: Reader, id: string): Promise<GroupRecord | undefined> {
  return (await selectGroup(db, id))[0];
}

export async function requireGroup(reader: Reader, id: string): Promise<GroupRecord> {
  const group = await findGroup(reader, id);
  if (!group) throw await absenceOf(reader, 'group', id);
  return group;
}

export async function isMember({ db }: Reader, groupId: string, userId: string): Promise<boolean> {
  return (await selectMember(db, groupId, userId)).length > 0;
}

export function noAccess(kind: LogRow['kind']): Refusal {
  const message =
    kind === 'game' ? 'You have no access to this game.' : 'You are not a member of this group.';
  return new Refusal('forbidden', message);
}

export async function readableGroup(reader: Reader, id: string, userId: string): Promise<GroupRecord> {
  const group = await requireGroup(reader, id);
  if (!(await isMember(reader, id, userId))) throw noAccess('group');
  return group;
}

export async function lockGroup(writer: Writer, id: string, userId: string): Promise<GroupRecord> {
  await lockLog(writer, id);
  return readableGroup(writer, id, userId);
}

/** A user's groups, their shelf among them, in the order that they joined. */
export function groupsOf({ db }: Reader, userId: string): Promise<GroupRecord[]> {
  return db
    .selectFrom('members')
    .innerJoin('groups', 'groups.id', 'members.groupId')
    .innerJoin('logs', 'logs.id', 'groups.id')
    .selectAll(['groups', 'logs'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .orderBy('groups.id')
    .execute();
}

export async function groupInfoOf({ db }: Reader, group: GroupRow): Promise<GroupInfo> {
  const { id, name, ownerId, inviteToken, createdAt } = group;
  const members = await selectMembers(db, id);
  return { id, name, ownerId, members, inviteToken, createdAt };
}

const replays = new WeakMap<object, { basis: string; circles: Roster[]; group: Group }>();

/** A shelf takes the groups whose players can sit in its games. */
export async function replayOfGroup(
  reader: Reader,
  record: GroupRecord,
  circles: Roster[] = [],
): Promise<Group> {
  const info = await groupInfoOf(reader, record);
  const entries = await reader.logs.entriesOf(record);
  const basis = JSON.stringify([entries.length, info]);
  const known = replays.get(entries);
  const isSame = (rosters: Roster[]): boolean =>
    rosters.length === circles.length && rosters.every((roster, index) => roster === circles[index]);
  if (known?.basis === basis && isSame(known.circles)) return known.group;
  const group = replayGroup(info, entries as LoggedGroupEntry[], { circles });
  replays.set(entries, { basis, circles, group });
  return group;
}

/** The group as its games need it, which for a shelf is with all the people that its owner knows. */
export async function replayOfHome(reader: Reader, record: GroupRecord): Promise<Group> {
  const circles: Roster[] = [];
  for (const other of isShelfId(record.id) ? await groupsOf(reader, record.ownerId) : []) {
    if (other.id !== record.id) circles.push((await replayOfGroup(reader, other)).roster);
  }
  return replayOfGroup(reader, record, circles);
}

export async function insertGroup(
  writer: Writer,
  group: Omit<GroupRow, 'createdAt' | 'changeCount'>,
): Promise<GroupRecord> {
  await insertLog(writer, 'group', group.id);
  await writer.db
    .insertInto('groups')
    .values({ ...group, createdAt: writer.now, changeCount: 0 })
    .execute();
  return requireGroup(writer, group.id);
}

/** Stores the entries that a locked group lacks. */
export async function appendToGroup(
  writer: Writer,
  group: GroupRecord,
  authorId: string,
  given: readonly GroupEntry[],
): Promise<void> {
  const entries = await withoutRepeats(writer, group, authorId, given);
  const has = (...kinds: GroupEntry['kind'][]): boolean => entries.some(({ kind }) => kinds.includes(kind));
  if (has('player', 'playlist')) checkGroupLimits(await replayOfGroup(writer, group), entries);
  await insertEntries(writer, group, authorId, entries);
  if (has('player', 'merge')) writer.notify({ type: 'rosterChanged', groupId: group.id });
}

/** Adds a player named after an account, and returns their id. */
export async function addPlayerFor(
  writer: Writer,
  group: GroupRecord,
  authorId: string,
  { displayName: name, color: preferred }: Pick<User, 'displayName' | 'color'>,
): Promise<string> {
  const { players } = (await replayOfGroup(writer, group)).roster;
  // Every account starts with the same colour, and members should not all look alike.
  const color = freeColor(preferred, players);
  const playerId = newId(writer.random);
  await appendToGroup(writer, group, authorId, [
    { ...serverStamp(writer, group), kind: 'player', playerId, name, color },
  ]);
  return playerId;
}

export function refuseShelf({ id }: GroupRow): void {
  if (isShelfId(id)) throw new Refusal('forbidden', 'A shelf cannot be shared, renamed, left or deleted.');
}

export function requireOwner(group: GroupRow, userId: string, action: string): void {
  refuseShelf(group);
  if (group.ownerId !== userId) throw new Refusal('forbidden', `Only the group's owner can ${action}.`);
}

export function notifyMembersChanged(writer: Writer, groupId: string): void {
  writer.notify({ type: 'logChanged', logId: groupId });
  writer.notify({ type: 'rosterChanged', groupId });
}
