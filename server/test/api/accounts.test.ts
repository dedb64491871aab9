import { CLOSE_CODES } from '@game-night/core';
import { expect, test } from 'vitest';
import { describeOnEachDatabase, entry, PASSWORD, score, signUp } from '../support';

describeOnEachDatabase('accounts', (server) => {
  test('an email is one account, however it is typed', async () => {
    const body = { email: ' Zoe@Example.com ', password: 'cafe\u0301 au lait', displayName: '  Zoë  ' };
    const { user } = await server.guest.call('signUp', { body });
    expect(user).toEqual({ id: user.id, displayName: 'Zoë', color: '#FFB74D', email: 'zoe@example.com' });

    const again = { ...body, email: 'ZOE@example.com', password: 'caf\u00e9 au lait' };
    expect(await server.guest.attempt('signUp', { body: again })).toMatchObject({
      status: 409,
      error: 'email_taken',
    });
    expect((await server.guest.call('logIn', { body: again })).user).toEqual(user);
  });

  test('of two sign-ups at once with one email, one wins', async () => {
    const body = { email: 'twice@example.com', password: PASSWORD, displayName: 'Ana' };
    const answers = await Promise.all([1, 2].map(() => server.guest.attempt('signUp', { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const [ana] = await signUp(server, 'Ana');
    const wrong = await ana.attempt('logIn', { body: { email: ana.user.email, password: 'not this one' } });
    expect(wrong).toMatchObject({ status: 401, error: 'wrong_credentials' });
    expect(await ana.attempt('logIn', { body: { email: 'no@example.com', password: PASSWORD } })).toEqual(
      wrong,
    );
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const [ana] = await signUp(server, 'Ana');
    const tablet = await ana.logIn();
    const [phoneSocket, tabletSocket] = await Promise.all(
      [ana, tablet].map((on) => on.subscribe({ groupId: ana.shelfId })),
    );
    await ana.call('logOut');
    expect(await phoneSocket.closed).toBe(CLOSE_CODES.signedOut);
    expect(await ana.attempt('getMe')).toMatchObject({ status: 401, error: 'signed_out' });
    await tabletSocket.flush();
    expect((await tablet.call('getMe')).user).toEqual(ana.user);
  });

  test('changing the password needs the old one, and ends the other sessions', async () => {
    const [ana] = await signUp(server, 'Ana');
    const tablet = await ana.logIn();
    const socket = await tablet.subscribe({ groupId: ana.shelfId });
    const body = { password: PASSWORD, newPassword: 'another password' };
    expect(await ana.attempt('changePassword', { body: { ...body, password: 'a guess' } })).toMatchObject({
      status: 403,
      error: 'wrong_password',
    });
    await ana.call('changePassword', { body });
    expect(await socket.closed).toBe(CLOSE_CODES.signedOut);
    expect((await tablet.attempt('getMe')).status).toBe(401);
    expect((await ana.attempt('getMe')).status).toBe(200);
    await expect(ana.logIn()).rejects.toThrow('wrong_credentials');
    await ana.logIn(body.newPassword);
  });

  test("a new name reaches the account's devices and its groups", async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const groupId = await ben.newGroup(ana);
    const [own, other] = await Promise.all([
      ana.subscribe({ groupId: ana.shelfId }),
      ben.subscribe({ groupId }),
    ]);
    await ana.call('updateMe', { body: { displayName: 'Annie' } });
    await own.next('changed', (message) => !message.groupId);
    await other.next('changed', (message) => message.groupId === groupId);
    expect((await ben.group(groupId)).members).toContainEqual(
      expect.objectContaining({ userId: ana.id, displayName: 'Annie', color: ana.user.color }),
    );
  });

  test('an owner passes a group on before deleting the account, and the group keeps its history', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const groupId = await ana.newGroup(ben);
    const [shared, own] = [await ana.newGame({ groupId }), await ana.newGame()];
    await ana.append(shared, score('a', 1, 7), entry('finish'));
    const spectator = await server.guest.watch(await ana.broadcast(shared));
    const body = { password: PASSWORD };
    expect((await ana.attempt('deleteAccount', { body: { password: 'a guess' } })).error).toBe(
      'wrong_password',
    );
    expect(await ana.attempt('deleteAccount', { body })).toMatchObject({
      status: 409,
      message: 'Pass on or delete “Friday” before you delete your account.',
    });

    await ana.call('updateGroup', { params: { id: groupId }, body: { ownerId: ben.id } });
    await ana.call('deleteAccount', { body });
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    expect((await ana.attempt('getMe')).status).toBe(401);
    expect((await ben.attempt('getGame', { params: { id: own } })).status).toBe(410);
    expect(await ben.totals(shared)).toEqual([7, 0]);
    expect((await ben.group(groupId)).memberIds).toEqual([ben.id]);
    await server.guest.call('signUp', { body: { ...body, email: ana.user.email!, displayName: 'Ana' } });
  });

  test('a session in use lasts, and an idle one expires', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    server.clock.skipHours(24 * 300);
    await ana.call('getMe');
    server.clock.skipHours(24 * 300);
    expect((await ana.attempt('getMe')).status).toBe(200);
    expect((await ben.attempt('getMe')).error).toBe('signed_out');
  });
});
