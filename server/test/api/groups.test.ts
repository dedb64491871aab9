import { CLOSE_CODES } from '@game-night/core';
import { expect, test } from 'vitest';
import { type Client, describeOnEachDatabase, entry, newId, player, score, signUp } from '../support';

function join(by: Client, id: string, inviteToken: string | null, playerId?: string) {
  return by.attempt('joinGroup', { params: { id }, body: { inviteToken, playerId } });
}

describeOnEachDatabase('groups', (server) => {
  test('the owner is on the roster, by the server’s entry or their own', async () => {
    const [ana] = await signUp(server, 'Ana');
    const made = await ana.group(await ana.newGroup());
    expect(made.roster).toMatchObject([{ name: 'Ana', linkedUserId: ana.id }]);
    expect((await ana.call('createGroup', { body: { id: made.id, name: 'Other' } })).group).toEqual(made);

    const { group } = await ana.call('createGroup', {
      body: { id: newId(), name: 'Club', playerId: 'Annie' },
    });
    expect(group.roster).toEqual([]);
    await ana.edit(group.id, player('Annie'));
    expect((await ana.group(group.id)).roster).toMatchObject([{ id: 'Annie', linkedUserId: ana.id }]);
    expect((await ana.call('listGroups')).groups.map(({ name }) => name).sort()).toEqual(['Club', 'Friday']);
  });

  test('a newcomer sees the free players and joins as one, once', async () => {
    const [ana, ben, cy] = await signUp(server, 'Ana', 'Ben', 'Cy');
    const id = await ana.newGroup();
    await ana.edit(id, player('Benny'), entry('player', { playerId: 'old', name: 'Old', retired: true }));
    const { inviteToken } = await ana.group(id);
    expect(
      await server.guest.call('previewInvite', { params: { id }, body: { inviteToken: inviteToken! } }),
    ).toEqual({
      name: 'Friday',
      memberCount: 1,
      players: [{ id: 'Benny', name: 'Benny', color: expect.any(String) }],
    });

    const owner = await ana.subscribe({ groupId: id });
    const joined = await join(ben, id, inviteToken, 'Benny');
    await owner.next('changed');
    expect(joined.group.roster).toContainEqual(
      expect.objectContaining({ id: 'Benny', linkedUserId: ben.id }),
    );
    expect(await join(ben, id, inviteToken)).toEqual(joined);
    expect((await join(cy, id, inviteToken, 'Benny')).error).toBe('conflict');
    expect((await join(cy, id, inviteToken, 'nobody')).error).toBe('conflict');
    await join(cy, id, inviteToken);
    expect((await owner.next('entry', ({ entry }) => entry.name === 'Cy')).entry.kind).toBe('player');
  });

  test('a newcomer keeps their colour unless a player has it', async () => {
    const [ana, ben, cy] = await signUp(server, 'Ana', 'Ben', 'Cy');
    await cy.call('updateMe', { body: { color: '#5EE6D8' } });
    const { roster } = await ana.group(await ana.newGroup(ben, cy));
    expect(roster.map(({ color }) => color)).toEqual(['#FFB74D', '#6FD3FF', '#5EE6D8']);
  });

  test('an old invite, a wrong one and one to a deleted group read alike', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGroup();
    const { inviteToken: old } = await ana.group(id);
    const { inviteToken } = await ana.call('rotateInvite', { params: { id } });
    const refusal = await join(ben, id, old);
    expect(refusal).toMatchObject({
      status: 403,
      error: 'invite_invalid',
      message: expect.stringContaining('no longer valid'),
    });
    expect(await join(ben, id, '')).toEqual(refusal);
    expect(await join(ben, ana.shelfId, '')).toEqual(refusal);
    await ana.call('deleteGroup', { params: { id } });
    expect(await join(ben, id, inviteToken)).toEqual(refusal);
  });

  test('the owner undoes a wrong link, and a member may only move to a free player', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGroup(ben);
    await ana.edit(id, player('Bea'));
    const link = (by: Client, playerId: string | null) =>
      by.attempt('linkMember', { params: { id, userId: ben.id }, body: { playerId } });
    const playerOf = async ({ id: userId }: Client) =>
      (await ana.group(id)).roster.find((one) => one.linkedUserId === userId)!;
    expect((await link(ben, (await playerOf(ana)).id)).error).toBe('conflict');
    await link(ben, 'Bea');
    expect((await playerOf(ben)).name).toBe('Bea');
    await link(ana, null);
    expect((await playerOf(ben)).name).toBe('Ben');
  });

  test('edits that two members made apart both survive', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGroup(ben);
    const before = { name: 'Cards', gameTypeIds: ['hearts'] };
    const playlist = (added: string[]) =>
      entry('playlist', { playlistId: 'p', ...before, gameTypeIds: ['hearts', ...added], before });
    await ana.edit(id, playlist([]));
    const fromAna = [player('Cy'), playlist(['spades']), entry('houseRules', { text: 'Aces high' })];
    await ben.edit(id, player('Di'), playlist(['uno']), entry('houseRules', { text: 'Aces low\0' }));
    await ana.edit(id, ...fromAna);

    const group = await ben.group(id);
    expect(group.roster.map(({ name }) => name).sort()).toEqual(['Ana', 'Ben', 'Cy', 'Di']);
    expect(group.playlists[0].gameTypeIds.sort()).toEqual(['hearts', 'spades', 'uno']);
    expect(group.houseRules).toBe('Aces low\0');
    expect((await ben.call('readGroupEntries', { params: { id }, query: {} })).entries).toContainEqual(
      expect.objectContaining({ text: 'Aces high' }),
    );
  });

  test('a removed member’s sockets go quiet, their broadcast ends, and the old invite is dead', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGroup(ben);
    const { inviteToken } = await ben.group(id);
    const [gameId, bensGame] = [await ana.newGame({ groupId: id }), await ben.newGame({ groupId: id })];
    const spectator = await server.guest.watch(await ben.broadcast(bensGame));
    const [onGame, onGroup, witness] = await Promise.all([
      ben.subscribe({ gameId }),
      ben.subscribe({ groupId: id }),
      ana.subscribe({ gameId }),
    ]);

    await ana.call('removeMember', { params: { id, userId: ben.id } });
    await ana.edit(id, player('Secret'));
    await ana.append(gameId, score('a', 1, 4242));
    await witness.boardWith([4242, 0]);
    expect(await onGame.next('error')).toMatchObject({ error: 'forbidden', gameId });
    expect(await onGroup.next('error')).toMatchObject({ error: 'forbidden', groupId: id });
    await Promise.all([onGame.flush(), onGroup.flush()]);
    expect([...onGame.texts, ...onGroup.texts].join()).not.toMatch(/Secret|:4242/);
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    expect((await join(ben, id, inviteToken)).error).toBe('invite_invalid');
    expect(await ana.totals(bensGame)).toEqual([0, 0]);
    expect((await ben.attempt('createGame', { body: { id: bensGame } })).error).toBe('forbidden');
  });

  test('the owner passes the group on before leaving, and only to a member', async () => {
    const [ana, ben, cy] = await signUp(server, 'Ana', 'Ben', 'Cy');
    const id = await ana.newGroup(ben);
    const leave = () => ana.attempt('removeMember', { params: { id, userId: ana.id } });
    expect((await leave()).error).toBe('conflict');
    expect((await ana.attempt('updateGroup', { params: { id }, body: { ownerId: cy.id } })).error).toBe(
      'conflict',
    );
    await ana.call('updateGroup', { params: { id }, body: { ownerId: ben.id, name: 'Saturday' } });
    expect((await leave()).status).toBe(200);
    expect(await ben.group(id)).toMatchObject({ name: 'Saturday', ownerId: ben.id, memberIds: [ben.id] });
    expect((await ana.call('listGroups')).groups).toEqual([]);
  });

  test('deleting a group deletes its games and tells everyone', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGroup(ben);
    const gameId = await ben.newGame({ groupId: id });
    const spectator = await server.guest.watch(await ben.broadcast(gameId));
    const [onGame, onGroup] = await Promise.all([
      ben.subscribe({ gameId, lean: true }),
      ben.subscribe({ groupId: id }),
    ]);
    await ana.call('deleteGroup', { params: { id } });
    expect(await onGame.next('error')).toMatchObject({ error: 'deleted', gameId });
    expect(await onGroup.next('error')).toMatchObject({ error: 'deleted', groupId: id });
    await onGroup.next('changed', ({ groupId }) => !groupId);
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    expect((await ben.tryAppend(gameId)).status).toBe(410);
    expect((await ana.attempt('createGroup', { body: { id, name: 'Friday' } })).status).toBe(410);
  });

  test('a shelf syncs like a group, and cannot be shared or lost', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const params = { id: ana.shelfId, userId: ana.id };
    await ana.edit(ana.shelfId, player('Gran'));
    expect((await ana.call('readGroupEntries', { params, query: {} })).info).toMatchObject({
      inviteToken: null,
      members: [{ playerId: 'me' }],
    });
    for (const route of [
      'updateGroup',
      'deleteGroup',
      'rotateInvite',
      'removeMember',
      'linkMember',
    ] as const) {
      expect((await ana.attempt(route, { params, body: { name: 'x', playerId: null } })).status, route).toBe(
        403,
      );
    }
    expect((await ben.attempt('readGameChanges', { params })).status).toBe(403);
    expect((await ben.attempt('createGame', { body: { id: newId(), groupId: ana.shelfId } })).status).toBe(
      403,
    );
  });

  test('a game moves into a group, and the owner sends it back or, with its creator gone, deletes it', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const [groupId, foreign] = [await ana.newGroup(ben), await ana.newGroup()];
    const id = await ben.newGame();
    const move = async (by: Client, to: string | null) =>
      (await by.attempt('moveGame', { params: { id }, body: { groupId: to } })).status;
    expect([await move(ben, foreign), await move(ben, groupId), await move(ana, foreign)]).toEqual([
      403, 200, 403,
    ]);
    expect((await ben.changes(ben.shelfId)).changes).toEqual([{ gameId: id, summary: null }]);

    const socket = await ana.subscribe({ gameId: id });
    await ana.takeOver(id);
    const spectator = await server.guest.watch(await ana.broadcast(id));
    await move(ana, null);
    expect((await socket.next('error')).error).toBe('forbidden');
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    expect((await ben.log(id)).info.groupId).toBeNull();
    await ben.append(id, score('a', 1, 1, { term: await ben.takeOver(id) }));

    await move(ben, groupId);
    await ben.call('removeMember', { params: { id: groupId, userId: ben.id } });
    expect([await move(ana, null), await move(ana, null)]).toEqual([200, 410]);
  });
});
