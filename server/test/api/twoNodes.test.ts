import { CLOSE_CODES } from '@game-night/core';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { LISTENER_NAME } from '../../src/db/postgres';
import {
  administer,
  type Client,
  entry,
  eventually,
  HAS_POSTGRES,
  score,
  signUp,
  startServer,
  times,
  serverForSuite,
} from '../support';

describe.runIf(HAS_POSTGRES)('two nodes on PostgreSQL', () => {
  const near = serverForSuite('PostgreSQL');
  let far: Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void (far = await startServer(near.location)));
  afterEach(() => expect(far.failures.splice(0)).toEqual([]));
  afterAll(() => far.stop());

  const cutConnections = (which: string) =>
    administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${near.location.name}' and ${which}`,
    );
  const servesSockets = (client: Client) =>
    eventually(async () => {
      const socket = await client.socket({ token: client.token });
      await Promise.race([socket.closed, new Promise((heard) => socket.ws.once('message', heard))]);
      expect(socket.all('ready')).toHaveLength(1);
    });

  test('entries sent to one reach watchers on the other, however large', async () => {
    const [ana] = await signUp(near, 'Ana');
    const gameId = await ana.newGame();
    const spectator = await far.guest.watch(await ana.broadcast(gameId));
    const shelf = await ana.at(far.url).subscribe({ groupId: ana.shelfId });
    await ana.append(gameId, score('a', 1, 9));
    await spectator.boardWith([9, 0]);
    const text = 'é'.repeat(20_000);
    await ana.edit(ana.shelfId, entry('houseRules', { text }));
    expect((await shelf.next('entry')).entry.text).toBe(text);
  });

  test('a node shows a score to its watchers without asking the database', async () => {
    const [ana] = await signUp(near, 'Ana');
    const gameId = await ana.newGame();
    const watchers = [
      await far.guest.watch(await ana.broadcast(gameId)),
      await ana.at(far.url).subscribe({ gameId }),
    ];
    const scoreAndSee = async (value: number) => {
      await ana.append(gameId, score('a', 1, value, { updatedAt: Date.now() + value }));
      for (const watcher of watchers) await watcher.boardWith([value, 0]);
    };
    await scoreAndSee(1);
    const queries = vi.spyOn(await far.database.read(async (db) => db.getExecutor()), 'executeQuery');
    await scoreAndSee(2);
    expect(queries).not.toHaveBeenCalled();
    await far.guest.call('health');
    expect(queries).toHaveBeenCalled();
  });

  test('Stop, removal and sign-out take effect on both', async () => {
    const [ana, ben] = await signUp(near, 'Ana', 'Ben');
    const groupId = await ana.newGroup(ben);
    const gameId = await ana.newGame({ groupId });
    const spectator = await far.guest.watch(await ana.broadcast(gameId));
    const [removed, owner] = await Promise.all(
      [ben, ana].map((client) => client.at(far.url).subscribe({ gameId })),
    );

    await ana.call('stopBroadcast', { params: { id: gameId } });
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    await ana.call('removeMember', { params: { id: groupId, userId: ben.id } });
    await ana.at(far.url).append(gameId, score('a', 1, 4242));
    await owner.boardWith([4242, 0]);
    expect((await removed.next('error')).error).toBe('forbidden');
    await removed.flush();
    expect(removed.texts.join()).not.toContain(':4242');
    await ana.call('logOut');
    expect(await owner.closed).toBe(CLOSE_CODES.signedOut);
  });

  test('appends to both at once leave no gap, arrive in order and agree with the feed', async () => {
    const [ana] = await signUp(near, 'Ana');
    const gameId = await ana.newGame();
    await ana.append(gameId, entry('finish'));
    const nodes = [ana, ana.at(far.url)];
    const sockets = await Promise.all(nodes.map((node) => node.subscribe({ gameId })));
    const taps = times(60, (index) => score('a', index + 1, 1));
    await Promise.all(taps.flatMap((tap) => nodes.map((node) => node.append(gameId, tap))));
    for (const socket of sockets) {
      await socket.boardWith([60, 0]);
      await socket.next('entry', ({ entry }) => entry.seq === 63);
      const seqs = socket.all('entry').map(({ entry }) => entry.seq);
      expect(seqs.filter((seq) => seq > 3)).toEqual(times(60, (index) => index + 4));
    }
    expect((await ana.changes(ana.shelfId)).changes[0].summary).toMatchObject({
      head: 63,
      placings: [{ total: 60 }, {}],
    });
  });

  test('moving, scoring and deleting a group at once leave no game without a home', async () => {
    const [ana, ben] = await signUp(near, 'Ana', 'Ben');
    const groupId = await ana.newGroup(ben);
    const [inside, outside] = await Promise.all(
      [{ groupId }, {}].map((more) => Promise.all(times(2, () => ben.newGame(more)))),
    );
    const away = ben.at(far.url);
    const answers = await Promise.all([
      ...inside.map((id) => away.tryAppend(id, entry('finish'))),
      ana.attempt('deleteGroup', { params: { id: groupId } }),
      ...inside.map((id) => away.attempt('moveGame', { params: { id }, body: { groupId: null } })),
      ...outside.map((id) => away.attempt('moveGame', { params: { id }, body: { groupId } })),
    ]);
    for (const { status } of answers) expect([200, 410]).toContain(status);
    const listed = (await ben.call('listGames')).games.map(({ id }) => id);
    for (const id of [...inside, ...outside]) {
      expect((await ben.attempt('getGame', { params: { id } })).status).toBe(listed.includes(id) ? 200 : 410);
    }
  });

  test('a batch that one node took back is not mistaken for what the other stored in its place', async () => {
    const [ana, ben] = await signUp(near, 'Ana', 'Ben');
    const gameId = await ana.newGame({ groupId: await ana.newGroup(ben) });
    const claim = entry('claim', { columnId: 'a' });
    const refused = await ben.tryAppend(gameId, claim, entry('takeover', { term: 5 }), score('a', 1, 1));
    expect(refused.error).toBe('not_keeper');
    await ana.at(far.url).append(gameId, score('b', 1, 3, { id: claim.id }));
    expect(await ana.totals(gameId)).toEqual([0, 3]);
  });

  test('a statement that fails after it was held back fails its write, which stores nothing', async () => {
    const mark = (id: string, count: number) => ({ groupId: 'held', count, id });
    const store = (...marks: ReturnType<typeof mark>[]) =>
      near.database.write(async (db) => {
        for (const each of marks) await db.insertInto('feedMarks').values(each).execute();
      });
    await expect(store(mark('lost', 1), mark('clash', 1), mark('after', 2))).rejects.toThrow(/duplicate key/);
    await store(mark('kept', 1));
    const stored = await far.database.read((db) =>
      db.selectFrom('feedMarks').select('id').where('groupId', '=', 'held').execute(),
    );
    expect(stored).toEqual([{ id: 'kept' }]);
  });

  test('a node that loses LISTEN closes its sockets, and serves them again once it hears', async () => {
    const [ana] = await signUp(near, 'Ana');
    const gameId = await ana.newGame();
    const code = await ana.broadcast(gameId);
    const spectator = await far.guest.watch(code);
    await cutConnections(`application_name = '${LISTENER_NAME}'`);
    await ana.append(gameId, score('a', 1, 1));
    expect(await spectator.closed).toBe(1013);

    await Promise.all([servesSockets(ana), servesSockets(ana.at(far.url))]);
    const returned = await far.guest.socket({ code });
    await returned.boardWith([1, 0]);
    await ana.append(gameId, score('b', 1, 2));
    await returned.boardWith([1, 2]);
  });

  test('an unreachable database gives 503, never a sign-out or an acknowledgement', async () => {
    const [ana] = await signUp(near, 'Ana');
    const gameId = await ana.newGame();
    const socket = await ana.subscribe({ gameId });
    await administer(`alter database ${near.location.name} allow_connections false`);
    await cutConnections('true');
    expect(await socket.closed).toBe(1013);
    await eventually(async () => expect((await ana.attempt('health')).status).toBe(503));
    expect(await ana.tryAppend(gameId, score('a', 1, 1))).toMatchObject({
      status: 503,
      error: 'unavailable',
    });

    await administer(`alter database ${near.location.name} allow_connections true`);
    await servesSockets(ana);
    expect(await ana.append(gameId, score('b', 1, 2))).toEqual({ head: 3 });
    expect(near.failures.splice(0)).not.toEqual([]);
  });
});
