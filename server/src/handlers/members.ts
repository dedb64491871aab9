import { Refusal } from '@game-night/core';
import { findUser, lockUser } from '../store/accounts';
import {
  addPlayerFor,
  findGroup,
  type GroupRecord,
  isMember,
  lockGroup,
  notifyMembersChanged,
  refuseShelf,
  replayOfGroup,
  requireOwner,
} from '../store/groups';
import { lockLog } from '../store/logs';
import { addMember, endMembership, replaceInvite } from '../store/membership';
import type { Reader } from '../store/store';
import { isSameToken } from '../store/tokens';
import { groupReply } from './groups';
import type { Handlers } from './types';

async function invitingGroup(reader: Reader, id: string, inviteToken: string): Promise<GroupRecord> {
  const group = await findGroup(reader, id);
  if (group?.inviteToken && isSameToken(group.inviteToken, inviteToken)) return group;
  throw new Refusal('invite_invalid', 'This invite is no longer valid. Ask a member for a new one.');
}

/** The id of a player who is no one else's account. */
async function freePlayer(
  reader: Reader,
  group: GroupRecord,
  playerId: string,
  userId: string,
): Promise<string> {
  const player = (await replayOfGroup(reader, group)).roster.player(playerId);
  if (!player) throw new Refusal('conflict', 'That player is not on the roster.');
  if ((player.linkedUserId ?? userId) !== userId) {
    throw new Refusal('conflict', `${player.name} is already linked to another member.`);
  }
  return player.id;
}

function noSuchMember(): Refusal {
  return new Refusal('not_found', 'That person is not a member of this group.');
}

export const memberHandlers = {
  previewInvite: ({ store, params, body }) =>
    store.read(async (reader) => {
      const group = await replayOfGroup(reader, await invitingGroup(reader, params.id, body.inviteToken));
      const free = group.roster.players.filter((player) => !player.linkedUserId && !player.retired);
      return {
        name: group.name,
        memberCount: group.members.length,
        players: free.map(({ id, name, color }) => ({ id, name, color })),
      };
    }),

  joinGroup: ({ store, user, params, body }) =>
    store.write(async (writer) => {
      await lockUser(writer, user.id);
      await lockLog(writer, params.id);
      const group = await invitingGroup(writer, params.id, body.inviteToken);
      if (!(await isMember(writer, group.id, user.id))) {
        const playerId = body.playerId
          ? await freePlayer(writer, group, body.playerId, user.id)
          : await addPlayerFor(writer, group, user.id, user);
        await addMember(writer, group.id, user.id, playerId);
      }
      return groupReply(writer, group);
    }),

  rotateInvite: ({ store, user, params }) =>
    store.write(async (writer) => {
      requireOwner(await lockGroup(writer, params.id, user.id), user.id, 'replace its invite');
      return { inviteToken: await replaceInvite(writer, params.id) };
    }),

  linkMember: ({ store, user, params: { id, userId }, body }) =>
    store.write(async (writer) => {
      const group = await lockGroup(writer, id, user.id);
      refuseShelf(group);
      if (userId !== user.id) requireOwner(group, user.id, 'say which player another member is');
      const member = (await isMember(writer, id, userId)) && (await findUser(writer, 'id', userId));
      if (!member) throw noSuchMember();
      const playerId = body.playerId
        ? await freePlayer(writer, group, body.playerId, userId)
        : await addPlayerFor(writer, group, user.id, member);
      await writer.db
        .updateTable('members')
        .set({ playerId })
        .where('groupId', '=', id)
        .where('userId', '=', userId)
        .execute();
      notifyMembersChanged(writer, id);
      return groupReply(writer, group);
    }),

  removeMember: ({ store, user, params: { id, userId } }) =>
    store.write(async (writer) => {
      const group = await lockGroup(writer, id, user.id);
      const isLeaving = userId === user.id;
      refuseShelf(group);
      if (!isLeaving) requireOwner(group, user.id, 'remove a member');
      if (userId === group.ownerId) {
        throw new Refusal(
          'conflict',
          'Pass the group on to another member before you leave it, or delete it.',
        );
      }
      if (!(await isMember(writer, id, userId))) throw noSuchMember();
      await endMembership(writer, id, userId);
      if (!isLeaving) await replaceInvite(writer, id);
      return {};
    }),
} satisfies Partial<Handlers>;
