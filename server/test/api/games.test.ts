import { LIMITS } from '@game-night/core';
import { expect, onTestFinished, test } from 'vitest';
import { column, describeOnEachDatabase, entry, newId, score, signUp, startServer, times } from '../support';

describeOnEachDatabase('games', (server) => {
  test('creating twice changes nothing, and an id is one owner’s for good', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = newId();
    const [first, twin] = await Promise.all(
      times(2, () => ana.call('createGame', { body: { id, gameType: 'hearts' } })),
    );
    expect(first.game).toMatchObject({ createdBy: ana.id, groupId: null, gameType: { name: 'Hearts' } });
    expect(twin).toEqual(first);
    expect(await ana.call('createGame', { body: { id, gameType: 'spades' } })).toEqual(first);
    expect(await ben.attempt('createGame', { body: { id } })).toMatchObject({
      status: 409,
      error: 'id_taken',
    });
    expect((await ana.attempt('createGroup', { body: { id, name: 'Friday' } })).error).toBe('id_taken');
    expect((await ana.attempt('createGame', { body: { id: 'shelf-x' } })).error).toBe('invalid');
    expect((await ana.attempt('createGame', { body: { id: newId(), gameType: 'nope' } })).error).toBe(
      'invalid',
    );

    await ana.call('deleteGame', { params: { id } });
    for (const client of [ana, ben]) {
      expect(await client.attempt('createGame', { body: { id } })).toMatchObject({
        status: 410,
        error: 'deleted',
      });
      expect((await client.tryAppend(id, column('a'))).status).toBe(410);
    }
    expect((await ana.attempt('getGame', { params: { id: newId() } })).status).toBe(404);
  });

  test('ids such as __proto__ are ordinary ids', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame({ id: '__proto__' }, [column('constructor')]);
    await ana.append(id, score('constructor', 1, 4, { id: '__proto__' }));
    expect(await ana.totals(id)).toEqual([4]);
  });

  test('a batch sent twice counts once, and the newest stamp wins whatever arrives last', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    const [typo, other, correction] = [score('a', 1, 12), score('b', 1, 5), score('a', 1, 21)];
    expect(await ana.append(id, correction, other, other)).toEqual({ head: 4 });
    expect(await ana.append(id, correction, other, typo)).toEqual({ head: 5 });
    expect(await ana.totals(id)).toEqual([21, 5]);
  });

  test('a refusal names its entry and stores none of the batch', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    const faults = [
      score('a', 1, 1.5),
      entry('nonsense'),
      score('a', 1, 1, { term: 7 }),
      score('a', 1, 1, { updatedAt: LIMITS.stamp + 1 }),
    ];
    for (const fault of faults) {
      expect(await ana.tryAppend(id, score('b', 1, 9), fault)).toMatchObject({ entryId: fault.id });
    }
    expect(await ana.totals(id)).toEqual([0, 0]);
    expect((await ana.log(id)).head).toBe(2);
  });

  test('a batch refused after part of it was replayed leaves no trace in the board', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGame({ groupId: await ana.newGroup(ben) });
    const batch = [entry('claim', { columnId: 'a' }), entry('takeover', { term: 5 }), score('a', 1, 1)];
    expect(await ben.tryAppend(id, ...batch)).toMatchObject({ error: 'not_keeper', entryId: batch[2].id });
    await ana.append(id, score('b', 1, 3, { id: batch[0].id }));
    const { board } = await ana.call('getGame', { params: { id } });
    expect(board.columns).toMatchObject([{ claimed: false }, { total: 3 }]);
  });

  test('the server says who wrote an entry and where it stands', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGame({ groupId: await ana.newGroup(ben) }, []);
    const forged = column('a', { authorId: ben.id, seq: 99, secret: 1 });
    await ana.append(id, forged);
    const [stored] = (await ben.log(id)).entries;
    expect(stored).toMatchObject({ authorId: ana.id, seq: 1 });
    expect(stored).not.toHaveProperty('secret');
    expect(await ben.tryAppend(id, forged)).toMatchObject({ error: 'id_taken', entryId: forged.id });
  });

  test('appends at once leave no gap', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    await Promise.all(times(40, (round) => ana.append(id, score('a', round + 1, 1))));
    expect((await ana.log(id)).entries.map(({ seq }) => seq)).toEqual(times(42, (index) => index + 1));
    expect(await ana.totals(id)).toEqual([40, 0]);
  });

  test('a cursor reads what follows it, or everything if it does not match', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame(
      {},
      ['a', 'b', 'c', 'd'].map((name) => column(name)),
    );
    const { id: afterId, receivedAt } = (await ana.log(id)).entries[1];
    const read = async (query: object) => {
      const { entries, reset, head } = await ana.log(id, query);
      return [entries.map(({ seq }) => seq).join(''), reset, head];
    };
    expect(await read({ after: 2, afterId, afterReceivedAt: receivedAt })).toEqual(['34', false, 4]);
    expect(await read({ after: 2, limit: 1 })).toEqual(['3', false, 4]);
    expect(await read({ after: 2, afterId: 'other' })).toEqual(['1234', true, 4]);
    expect(await read({ after: 2, afterId, afterReceivedAt: 1 })).toEqual(['1234', true, 4]);
    expect(await read({ after: Number.MAX_SAFE_INTEGER, afterId, limit: 2 })).toEqual(['12', true, 4]);
  });

  test('after a take-over the first phone’s unsent scores are kept, and count once', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const id = await ana.newGame({ groupId: await ana.newGroup(ben) });
    const unsent = [score('a', 1, 10), score('b', 1, 4)];
    expect((await ben.attempt('takeOver', { params: { id }, body: { deviceId: 'd' } })).status).toBe(403);
    await ben.call('claimColumn', { params: { id }, body: { columnId: 'b' } });
    const term = await ben.takeOver(id);
    await ben.append(id, score('a', 1, 10, { term }));

    await ana.append(id, ...unsent);
    expect(await ana.totals(id)).toEqual([10, 4]);
    expect((await ana.tryAppend(id, score('a', 2, 1, { term }))).error).toBe('not_keeper');
    expect((await ben.tryAppend(id, score('a', 2, 1))).error).toBe('not_keeper');
    expect(await ana.takeOver(id)).toBeGreaterThan(term);
  });

  test('a device can resend its claim, its take-over and that term’s scores in one batch', async () => {
    const [ana, ben, cy] = await signUp(server, 'Ana', 'Ben', 'Cy');
    const id = await ana.newGame({ groupId: await ana.newGroup(ben, cy) });
    await ana.takeOver(id);
    await ben.append(
      id,
      entry('claim', { columnId: 'b' }),
      entry('takeover', { term: 5 }),
      score('b', 1, 3, { term: 5 }),
    );
    expect(await ana.totals(id)).toEqual([0, 3]);

    const [reused, unseated] = [entry('takeover', { term: 5 }), entry('takeover', { term: 6 })];
    expect(await ana.tryAppend(id, reused)).toMatchObject({ error: 'conflict', entryId: reused.id });
    expect(await cy.tryAppend(id, unseated)).toMatchObject({ status: 403, entryId: unseated.id });
  });

  test('the first claim wins, one column a person', async () => {
    const [ana, ben, cy] = await signUp(server, 'Ana', 'Ben', 'Cy');
    const id = await ana.newGame({ groupId: await ana.newGroup(ben, cy) }, [
      column('a', { label: '' }),
      column('b'),
    ]);
    const claim = async (by: typeof ana, columnId: string | null) =>
      (await by.attempt('claimColumn', { params: { id }, body: { columnId } })).status;
    const columns = async () => (await ana.call('getGame', { params: { id } })).board.columns;
    expect([await claim(ben, 'a'), await claim(cy, 'a'), await claim(cy, 'z')]).toEqual([200, 409, 409]);
    expect(await columns()).toMatchObject([{ label: 'Ben', claimed: true }, { claimed: false }]);
    await claim(ben, 'b');
    expect(await columns()).toMatchObject([{ claimed: false }, { claimed: true }]);
    await claim(ben, null);
    expect((await Promise.all([claim(ben, 'b'), claim(cy, 'b')])).sort()).toEqual([200, 409]);
  });

  test('one corrupt game is refused as it is, and the others go on', async () => {
    const [ana] = await signUp(server, 'Ana');
    const [broken, sound] = [await ana.newGame(), await ana.newGame()];
    await ana.append(broken, score('a', 1, 1));
    await server.database.write((db) =>
      db.updateTable('entries').set({ body: '{"id' }).where('logId', '=', broken).execute(),
    );
    // The running server has the entries in memory.
    const restarted = await startServer(server.location);
    onTestFinished(restarted.stop);
    const later = ana.at(restarted.url);
    expect((await later.tryAppend(broken, score('a', 2, 1))).status).toBe(503);
    expect(restarted.failures).toHaveLength(1);
    await later.append(sound, score('a', 1, 2));
    expect(await later.totals(sound)).toEqual([2, 0]);
    expect((await later.call('listGames')).games).toHaveLength(2);
  });
});
