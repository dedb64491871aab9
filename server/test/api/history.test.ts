import { expect, test } from 'vitest';
import { column, describeOnEachDatabase, entry, player, score, signUp, times } from '../support';

describeOnEachDatabase('history', (server) => {
  test('the feed follows a game’s life, but not each score of one in play', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const groupId = await ana.newGroup(ben);
    let cursor = {};
    const pull = async () => {
      const page = await ben.changes(groupId, cursor);
      cursor = page.cursor;
      expect(page.reset).toBe(false);
      return page.changes.map(({ summary }) => summary);
    };
    const socket = await ben.subscribe({ groupId });
    const id = await ana.newGame({ groupId });
    await socket.next('changed');
    expect(await pull()).toMatchObject([{ id, groupId, status: 'active' }]);
    await ana.append(id, score('a', 1, 5));
    expect(await pull()).toEqual([]);

    await ana.append(id, entry('finish', { name: 'Skip-Bo' }));
    expect(await pull()).toMatchObject([{ name: 'Skip-Bo', status: 'finished', headline: 'a won', head: 4 }]);
    await ana.append(id, score('b', 1, 9));
    expect(await pull()).toMatchObject([{ headline: 'b won', head: 5 }]);
    await ana.append(id, entry('reopen'));
    expect(await pull()).toMatchObject([{ status: 'reopened' }]);
    await ana.call('deleteGame', { params: { id } });
    expect(await pull()).toEqual([null]);
  });

  test('the feed comes in pages, and starts again for a cursor that it never gave', async () => {
    const [ana] = await signUp(server, 'Ana');
    const ids = await Promise.all(times(5, () => ana.newGame()));
    const first = await ana.changes(ana.shelfId, { limit: 3 });
    const second = await ana.changes(ana.shelfId, { ...first.cursor, limit: 3 });
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes].map(({ gameId }) => gameId).sort()).toEqual(ids.sort());
    for (const stale of [
      { ...first.cursor, afterId: 'other' },
      { ...first.cursor, after: 999 },
    ]) {
      expect(await ana.changes(ana.shelfId, { ...stale, limit: 3 })).toEqual({ ...first, reset: true });
    }
  });

  test('games are listed by the day that they were played, across pages and groups', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const groupId = await ana.newGroup(ben);
    for (const playedAt of [2, 5, 2, 2]) await ben.newGame({ groupId, playedAt });
    await ana.newGame({ playedAt: 3 });
    await ben.newGame({ playedAt: 4 });

    const first = await ana.call('listGames', { query: { limit: 3 } });
    const second = await ana.call('listGames', { query: { limit: 3, before: first.next! } });
    const games = [...first.games, ...second.games];
    expect(games.map(({ playedAt }) => playedAt)).toEqual([5, 3, 2, 2, 2]);
    expect(new Set(games.map(({ id }) => id)).size).toBe(5);
    expect(second.next).toBeNull();
    expect((await ana.call('listGames', { query: { groupId } })).games).toHaveLength(4);
  });

  test('stats keep every result through a rename, a merge and a reopening', async () => {
    const [ana] = await signUp(server, 'Ana');
    const groupId = await ana.newGroup();
    await ana.edit(groupId, player('Bo'), player('Bob'));
    const play = (playerId: string, points: number) =>
      ana.newGame({ groupId }, [
        column('a', { playerId }),
        column('b', { label: 'Ana' }),
        score('a', 1, points),
        score('b', 1, 15),
        entry('finish', { name: 'skipbo' }),
      ]);
    await play('Bo', 10);
    await ana.append(await play('Bob', 20), entry('reopen'), entry('finish'));
    await ana.newGame({ groupId });
    await ana.edit(
      groupId,
      entry('merge', { playerId: 'Bo', into: 'Bob' }),
      entry('player', { playerId: 'Bob', name: 'Robert' }),
    );

    const { stats } = await ana.call('getStats', { query: { groupId } });
    expect(stats).toContainEqual({
      playerId: 'Bob',
      name: 'Robert',
      gameTypeName: 'Skip-Bo',
      games: 2,
      wins: 1,
      average: 15,
      places: [1, 1],
    });
    expect(stats).toHaveLength(2);
    expect((await ana.call('getStats', { query: {} })).stats).toEqual(stats);
  });

  test('a claim by code puts the public result on the claimer’s shelf while it stands', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const groupId = await ana.newGroup();
    const id = await ana.newGame({ groupId });
    await ben.call('claimByCode', { params: { code: await ana.broadcast(id) }, body: { columnId: 'b' } });
    const shelf = async () => (await ben.changes(ben.shelfId)).changes;
    expect(await shelf()).toEqual([]);

    await ana.append(id, score('b', 1, 8), entry('finish'));
    const [{ gameId, summary }] = await shelf();
    expect(summary?.placings[1]).toMatchObject({ claimedBy: ben.id, total: 8, place: 1 });
    expect(JSON.stringify(summary)).not.toMatch(new RegExp([id, groupId, ana.id].join('|')));
    expect((await ben.call('getStats', { query: {} })).stats).toContainEqual(
      expect.objectContaining({ name: 'Ben', wins: 1 }),
    );
    const isKept = async () => {
      expect(await shelf()).toMatchObject([{ gameId }]);
      return (await shelf())[0].summary !== null;
    };

    await ana.append(id, entry('reopen', { updatedAt: 1e12 }));
    expect(await isKept()).toBe(false);
    await ana.append(id, entry('finish', { updatedAt: 1e12 + 1 }));
    expect(await isKept()).toBe(true);

    // As a member he has the game itself, and would count it twice.
    const { inviteToken } = await ana.group(groupId);
    await ben.call('joinGroup', { params: { id: groupId }, body: { inviteToken: inviteToken! } });
    expect(await isKept()).toBe(false);
    await ben.call('removeMember', { params: { id: groupId, userId: ben.id } });
    expect(await isKept()).toBe(true);

    expect((await ana.attempt('deleteGame', { params: { id: gameId } })).status).toBe(404);
    await ben.call('deleteGame', { params: { id: gameId } });
    await ana.append(id, score('a', 1, 1));
    expect(await isKept()).toBe(false);
    expect(await ana.totals(id)).toEqual([1, 8]);
  });
});
