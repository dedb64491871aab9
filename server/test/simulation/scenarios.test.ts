import { createGroup, finishGame, LIMITS, personalCopyId, QUICK_SETUP, startGame } from '@game-night/core';
import { describe, expect, it } from 'vitest';

import {
  ana,
  ben,
  goOffline,
  goOnline,
  groupId,
  guest,
  libraryOf,
  score,
  settled,
  startShared,
  totalsOn,
  viewOn,
  wait,
  world,
} from './scene';

describe('coming back online', () => {
  it('sends what was scored in ten minutes away, without waiting out any backoff', async () => {
    const id = await startShared();
    goOffline(ana);
    for (const round of [1, 2, 3]) await score(ana, id, 0, round, 10);
    await wait(600_000);
    expect([viewOn(ana, id).waiting, ana.device!.state.get().syncer!.connection.get()]).toEqual([
      3,
      'offline',
    ]);

    goOnline(ana);
    await wait(400);
    expect([totalsOn(ben, id), viewOn(ana, id).waiting]).toEqual([[30, 0], 0]);
  });

  it('sends a backlog larger than one batch', async () => {
    const id = await startShared();
    goOffline(ana);
    for (let tap = 0; tap <= LIMITS.batchEntries; tap++) void score(ana, id, tap % 2, 1 + (tap >> 1), 1);
    await wait();
    goOnline(ana);
    await wait();
    expect(totalsOn(ben, id)).toEqual([501, 500]);
  });

  it('falls back to REST when the socket has gone silent', async () => {
    const id = await startShared();
    ana.network.silenceSockets();
    await score(ana, id, 0, 1, 5);
    await wait();
    expect(totalsOn(ben, id)).toEqual([5, 0]);
  });
});

describe('refusals', () => {
  it('sets one refused entry aside and sends the rest', async () => {
    const id = await startShared();
    const log = libraryOf(ana).games.log(id);
    const [template] = log.entries.values();
    void log.record([{ entry: { ...template, id: 'misfit', term: 7, seq: undefined } }]);
    await score(ana, id, 0, 1, 5);
    await wait(3_000);
    expect(totalsOn(ben, id)).toEqual([5, 0]);
    expect(viewOn(ana, id)).toMatchObject({ waiting: 0, refused: [{ entry: { id: 'misfit' } }] });
  });

  it('stays playable after a 401, and sends everything at the next sign-in', async () => {
    const id = await startShared();
    world.endSessions(ana.person);
    await wait(5_000);
    expect(ana.device!.state.get().mode).toBe('lapsed');
    await score(ana, id, 0, 1, 8);
    await settled(ana.signIn());
    await settled(ben.signIn());
    expect(totalsOn(ben, id)).toEqual([8, 0]);
  });

  it('never sends one account’s queue with the next account’s token', async () => {
    goOffline(ana);
    const id = startGame(libraryOf(ana), QUICK_SETUP);
    await settled(ana.device!.signOut());
    goOnline(ana);
    await settled(ana.signIn(world.people[2]));
    await wait(10_000);
    expect(libraryOf(ana).games.index.summaries.get()).toEqual([]);
    expect([...world.storedAuthors().keys()].filter((key) => key.startsWith(id))).toEqual([]);

    await settled(ana.signIn());
    expect(
      new Set([...world.storedAuthors()].filter(([key]) => key.startsWith(id)).map(([, author]) => author)),
    ).toEqual(new Set([ana.person.id]));
  });
});

it('leaves a member who was removed while offline a personal copy, unsent scores included', async () => {
  const id = await startShared(ben);
  await score(ben, id, 0, 1, 4);
  await wait();
  goOffline(ben);
  await score(ben, id, 1, 1, 6);
  await settled(
    ana.device!.online(groupId, 'removeMember', { params: { id: groupId, userId: ben.person.id } }),
  );
  goOnline(ben);
  await wait(3_000);

  const copyId = viewOn(ben, id).replacedBy!;
  expect(libraryOf(ben).games.index.summaries.get()).toMatchObject([{ id: copyId, groupId: null }]);
  expect([totalsOn(ben, copyId), viewOn(ben, copyId).waiting]).toEqual([[4, 6], 0]);
  expect(viewOn(ben, copyId).game!.columns[1].userIds).toEqual([ben.person.id]);
  expect(totalsOn(ana, id)).toEqual([4, 0]);
  expect(libraryOf(ben).notices.get()).toEqual([
    'You are no longer in Friday Table. You keep 1 game that you scored.',
  ]);
});

it('makes no copy of a game that was taken out of the group before its keeper left', async () => {
  const id = await startShared(ben);
  await score(ben, id, 0, 1, 4);
  await finishGame(libraryOf(ben), viewOn(ben, id).game!, {});
  ben.show('another');
  await wait(3_000);
  goOffline(ben);
  const tablet = world.phones[2];
  await settled(tablet.signIn(ben.person));
  await settled(tablet.device!.online(null, 'moveGame', { params: { id }, body: { groupId: null } }));
  const params = { id: groupId, userId: ben.person.id };
  await settled(tablet.device!.online(groupId, 'removeMember', { params }));
  goOnline(ben);
  await wait(3_000);

  for (const phone of [ben, tablet]) {
    expect(libraryOf(phone).games.index.summaries.get()).toMatchObject([{ id, groupId: null }]);
  }
  expect(totalsOn(ben, id)).toEqual([4, 0]);
});

it('lets no late reply bring back a game that a personal copy has replaced', async () => {
  const id = await startShared(ben);
  await score(ben, id, 0, 1, 4);
  await wait();
  // The pass reads the log, and then sends the move. Each reply takes five seconds.
  ben.network.replyLag = 5_000;
  await libraryOf(ben).moveGame(id, groupId);
  await wait(6_000);
  ben.network.replyLag = 0;
  const params = { id: groupId, userId: ben.person.id };
  await settled(ana.device!.online(groupId, 'removeMember', { params }));
  await wait(6_000);

  const { phase, replacedBy } = viewOn(ben, id);
  expect(phase).toBe('gone');
  expect(libraryOf(ben).games.index.summaries.get()).toMatchObject([{ id: replacedBy }]);
  expect(totalsOn(ben, replacedBy!)).toEqual([4, 0]);
});

it('keeps the first phone’s unsent scores after a take-over, without counting one twice', async () => {
  const id = await startShared();
  goOffline(ana);
  await score(ana, id, 0, 1, 10);
  await score(ana, id, 1, 1, 20);
  const body = { deviceId: libraryOf(ben).deviceId };
  await settled(ben.device!.online(id, 'takeOver', { params: { id }, body }));
  await score(ben, id, 0, 1, 10);
  goOnline(ana);
  await wait();

  for (const phone of [ana, ben]) expect(totalsOn(phone, id)).toEqual([10, 20]);
  expect(() => score(ana, id, 0, 2, 1)).toThrow('Someone else is keeping this score now.');
});

it('brings a guest’s group and finished game along whole, as the account’s own', async () => {
  const library = libraryOf(guest);
  const ownGroupId = createGroup(library, 'Family');
  const id = startGame(library, {
    ...QUICK_SETUP,
    groupId: ownGroupId,
    seats: [{ label: 'Me' }, { label: 'Zoë' }],
  });
  await score(guest, id, 0, 1, 9);
  await finishGame(library, viewOn(guest, id).game!, { name: 'Hearts' });
  await settled(guest.signIn());

  const read = await world.readerFor(guest.person);
  const { stats } = await read('getStats', { query: { groupId: ownGroupId } });
  expect(stats).toMatchObject([
    { name: 'ana', gameTypeName: 'Hearts', wins: 1, average: 9 },
    { name: 'Zoë', wins: 0 },
  ]);
  expect([...guest.stored.keys()].filter((key) => key.includes('/guest/') && key.includes(id))).toEqual([]);
});

it('leaves no finished game to be read again at each start, whichever answer comes first', async () => {
  const library = libraryOf(ana);
  for (let count = 0; count < 20; count++) {
    const id = startGame(library, QUICK_SETUP);
    await finishGame(library, viewOn(ana, id).game!, {});
    await wait(3_000);
    expect(library.games.log(id).journal.isPending).toBe(false);
  }
});

it('makes room by dropping only logs that the server holds, and fetches them again', async () => {
  const finished = await startShared();
  await score(ana, finished, 0, 1, 3);
  await finishGame(libraryOf(ana), viewOn(ana, finished).game!, {});
  await wait(3_000);
  goOffline(ana);
  const unsent = startGame(libraryOf(ana), QUICK_SETUP);
  await wait();
  ana.kill();
  await wait();

  ana.isFull = true;
  await libraryOf(ana).preferences.set('anything', true);
  ana.isFull = false;
  expect([finished, unsent].map((id) => libraryOf(ana).games.isHeld(id))).toEqual([false, true]);
  goOnline(ana);
  ana.show(finished);
  await wait();
  expect(totalsOn(ana, finished)).toEqual([3, 0]);
});

it('drops a game that another device deleted while its move was on the way', async () => {
  const tablet = world.phones[2];
  await settled(tablet.signIn(ana.person));
  const id = startGame(libraryOf(ana), QUICK_SETUP);
  await wait();
  ana.network.replyLag = 3_000;
  await libraryOf(ana).moveGame(id, groupId);
  await wait(500);
  ana.network.replyLag = 0;
  await libraryOf(tablet).deleteGame(id);
  await wait(30_000);

  expect(libraryOf(ana).games.index.summaries.get()).toEqual([]);
});

it('keeps a group that was joined again while the device was letting it go', async () => {
  await startShared(ben);
  const read = await world.readerFor(ana.person);
  const rejoin = await world.readerFor(ben.person);
  // The refusal comes after five seconds, and the list of games that is then asked for after five more.
  ben.network.replyLag = 5_000;
  await settled(read('removeMember', { params: { id: groupId, userId: ben.person.id } }));
  await wait(4_500);
  ben.network.replyLag = 0;
  const { inviteToken } = libraryOf(ana).groups.get().get(groupId)!.group;
  await settled(rejoin('joinGroup', { params: { id: groupId }, body: { inviteToken: inviteToken! } }));
  await wait(10_000);

  expect(libraryOf(ben).groups.get().has(groupId)).toBe(true);
});

describe('a personal copy', () => {
  it('replays to the board that it was copied from, whatever was ignored', async () => {
    const id = await startShared();
    await score(ana, id, 1, 1, 8);
    await wait();
    goOffline(ana);
    const body = { deviceId: libraryOf(ben).deviceId };
    await settled(ben.device!.online(id, 'takeOver', { params: { id }, body }));
    await score(ben, id, 0, 1, 6);
    await wait();
    await score(ana, id, 0, 1, 12);
    goOnline(ana);
    await wait(20_000);
    const dismiss = viewOn(ben, id).game!.lateEntries.map((entry) => entry.id);
    await settled(libraryOf(ben).appendGame(id, [{ kind: 'review', accept: [], dismiss }]));
    expect([dismiss.length, totalsOn(ben, id)]).toEqual([1, [6, 8]]);

    goOffline(ben);
    const userId = libraryOf(ben).user.id;
    await settled(ana.device!.online(groupId, 'removeMember', { params: { id: groupId, userId } }));
    goOnline(ben);
    await wait(20_000);
    const copyId = personalCopyId(id, userId);
    await settled(score(ben, copyId, 0, 2, 0));
    const { board } = await (await world.readerFor(ben.person))('getGame', { params: { id: copyId } });
    expect([totalsOn(ben, copyId), board.columns.map(({ total }) => total)]).toEqual([
      [6, 8],
      [6, 8],
    ]);
    expect(viewOn(ben, copyId).game).toMatchObject({
      lateEntries: [],
      columns: [{ name: 'ana' }, { userIds: [userId] }],
    });
  });
});

describe('deleting an account', () => {
  it('clears the device, even when the session ends before the answer comes', async () => {
    const { id } = libraryOf(ben).user;
    startGame(libraryOf(ben), QUICK_SETUP);
    await wait();
    const keptKeys = () => [...ben.stored.keys()].filter((key) => key.includes(id));
    expect(keptKeys()).not.toEqual([]);

    ben.network.replyLag = 500;
    await settled(ben.device!.deleteAccount(ben.person.credentials.password));
    expect(ben.device!.state.get().mode).toBe('guest');
    expect(keptKeys()).toEqual([]);
  });
});
