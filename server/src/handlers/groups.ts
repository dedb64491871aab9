import {
  type GroupEntry,
  isShelfId,
  type PublishedGroup,
  publishedGroup,
  Refusal,
  type Stored,
} from '@game-night/core';
import { lockUser } from '../store/accounts';
import {
  addPlayerFor,
  appendToGroup,
  groupInfoOf,
  type GroupRecord,
  groupsOf,
  insertGroup,
  isMember,
  lockGroup,
  readableGroup,
  replayOfGroup,
  requireGroup,
  requireOwner,
} from '../store/groups';
import { idTaken, isCreated, readLog } from '../store/logs';
import { addMember, eraseGroup } from '../store/membership';
import type { Reader } from '../store/store';
import { newToken } from '../store/tokens';
import type { Handlers } from './types';

export async function groupReply(reader: Reader, group: GroupRecord): Promise<{ group: PublishedGroup }> {
  return { group: publishedGroup(await replayOfGroup(reader, group)) };
}

export const groupHandlers = {
  createGroup: ({ store, user, body: { id, name, playerId } }) =>
    store.write(async (writer) => {
      await lockUser(writer, user.id);
      if (await isCreated(writer, 'group', id)) {
        const existing = await requireGroup(writer, id);
        if (existing.ownerId !== user.id) throw idTaken();
        return groupReply(writer, existing);
      }
      const group = await insertGroup(writer, {
        id,
        name,
        ownerId: user.id,
        inviteToken: newToken(writer.random),
      });
      await addMember(writer, id, user.id, playerId ?? (await addPlayerFor(writer, group, user.id, user)));
      return groupReply(writer, group);
    }),

  listGroups: ({ store, user }) =>
    store.read(async (reader) => {
      const groups: PublishedGroup[] = [];
      for (const record of await groupsOf(reader, user.id)) {
        if (!isShelfId(record.id)) groups.push((await groupReply(reader, record)).group);
      }
      return { groups };
    }),

  getGroup: ({ store, user, params }) =>
    store.read(async (reader) => groupReply(reader, await readableGroup(reader, params.id, user.id))),

  updateGroup: ({ store, user, params, body }) =>
    store.write(async (writer) => {
      const group = await lockGroup(writer, params.id, user.id);
      requireOwner(group, user.id, 'rename it or pass it on');
      const { name = group.name, ownerId = group.ownerId } = body;
      if (!(await isMember(writer, group.id, ownerId))) {
        throw new Refusal('conflict', 'A group can be passed on only to one of its members.');
      }
      await writer.db.updateTable('groups').set({ name, ownerId }).where('id', '=', group.id).execute();
      writer.notify({ type: 'logChanged', logId: group.id });
      return groupReply(writer, { ...group, name, ownerId });
    }),

  async deleteGroup({ store, user, params }) {
    await store.erase(async (writer) => {
      requireOwner(await lockGroup(writer, params.id, user.id), user.id, 'delete it');
      await eraseGroup(writer, params.id);
    });
    return {};
  },

  appendGroupEntries: ({ store, user, params, body }) =>
    store.write(async (writer) => {
      const group = await lockGroup(writer, params.id, user.id);
      await appendToGroup(writer, group, user.id, body.entries);
      return { head: group.head };
    }),

  readGroupEntries: ({ store, user, params, query }) =>
    store.read(async (reader) => {
      const group = await readableGroup(reader, params.id, user.id);
      const page = await readLog<Stored<GroupEntry>>(reader, group, query);
      return { ...page, info: await groupInfoOf(reader, group) };
    }),
} satisfies Partial<Handlers>;
