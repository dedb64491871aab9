import { CLOSE_CODES, NO_LIVE_GAME } from '@game-night/core';
import { expect, test } from 'vitest';
import { column, describeOnEachDatabase, entry, player, score, signUp } from '../support';

const NOT_LIVE = { status: 404, error: 'not_found', message: NO_LIVE_GAME };

describeOnEachDatabase('broadcasts', (server) => {
  const look = (code: string) => server.guest.attempt('getLive', { params: { code } });

  test('a spectator follows the board by a code typed any way, until Stop', async () => {
    const [ana] = await signUp(server, 'Ana');
    const label = '<img src=x onerror=alert(1)>';
    const id = await ana.newGame({}, [column('a', { label })]);
    const keeper = await ana.subscribe({ gameId: id, lean: true });
    const code = await ana.broadcast(id);
    await keeper.next('changed');
    expect(code).toMatch(/^[A-HJ-NP-Z]{6}$/);
    expect(await ana.broadcast(id)).toBe(code);
    expect((await ana.log(id)).info.broadcastCode).toBe(code);

    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    const spectator = await server.guest.watch(typed);
    await ana.append(id, score('a', 1, 7));
    const board = await spectator.boardWith([7]);
    expect(board.columns[0].label).toBe(label);
    expect((await look(typed)).board).toEqual(board);

    await ana.call('stopBroadcast', { params: { id } });
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    for (const gone of [code, 'ZZZZZZ', 'not a code']) {
      expect(await look(gone)).toEqual(NOT_LIVE);
      expect(await (await server.guest.socket({ code: gone })).closed).toBe(CLOSE_CODES.noBroadcast);
    }
    expect(await ana.broadcast(id)).not.toBe(code);
  });

  test('a code is carried on to its own keeper’s next game, with its spectators', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const [first, second] = [await ana.newGame(), await ana.newGame({}, [column('z'), score('z', 1, 3)])];
    const code = await ana.broadcast(first);
    const spectator = await server.guest.watch(code);
    expect(await ben.broadcast(await ben.newGame(), code)).not.toBe(code);
    expect(await ana.broadcast(second, code)).toBe(code);
    await spectator.boardWith([3]);
    await ana.append(second, score('z', 2, 1));
    await spectator.boardWith([4]);
    expect((await ana.log(first)).info.broadcastCode).toBeNull();
  });

  test('renaming a player renames their column on the board', async () => {
    const [ana] = await signUp(server, 'Ana');
    const groupId = await ana.newGroup();
    await ana.edit(groupId, player('Bo'));
    const spectator = await server.guest.watch(
      await ana.broadcast(await ana.newGame({ groupId }, [column('a', { playerId: 'Bo' })])),
    );
    await ana.edit(groupId, entry('player', { playerId: 'Bo', name: 'Robert' }));
    expect((await spectator.next('board')).board.columns[0].label).toBe('Robert');
  });

  test('a watched game that moves to another group takes that roster’s names', async () => {
    const [ana] = await signUp(server, 'Ana');
    const [groupId, nextId] = [await ana.newGroup(), await ana.newGroup()];
    await ana.edit(groupId, player('Bo'));
    await ana.edit(nextId, entry('player', { playerId: 'Bo', name: 'Robert' }));
    const id = await ana.newGame({ groupId }, [column('a', { playerId: 'Bo' })]);
    const watchers = [await server.guest.watch(await ana.broadcast(id)), await ana.subscribe({ gameId: id })];
    const expectName = async (name: string) => {
      for (const watcher of watchers)
        await watcher.next('board', ({ board }) => board.columns[0].label === name);
    };
    await ana.call('moveGame', { params: { id }, body: { groupId: nextId } });
    await expectName('Robert');
    await ana.edit(nextId, entry('player', { playerId: 'Bo', name: 'Bob' }));
    await expectName('Bob');
  });

  test('a code expires 24 hours after the finish, and reopening does not bring it back', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    const code = await ana.broadcast(id);
    const spectator = await server.guest.watch(code);
    await ana.append(id, entry('finish'));
    server.clock.skipHours(23.9);
    await ana.append(id, score('a', 1, 1));
    await spectator.boardWith([1, 0]);
    server.clock.skipHours(0.2);
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    await ana.append(id, entry('reopen'));
    expect(await look(code)).toEqual(NOT_LIVE);
    expect(await ana.broadcast(id, code)).not.toBe(code);
  });

  test('a code expires after 7 days without an entry', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    const code = await ana.broadcast(id);
    const spectator = await server.guest.watch(code);
    server.clock.skipHours(167);
    await ana.append(id, score('a', 1, 1));
    await spectator.boardWith([1, 0]);
    server.clock.skipHours(167);
    expect((await look(code)).status).toBe(200);
    await spectator.flush();
    server.clock.skipHours(2);
    expect(await spectator.closed).toBe(CLOSE_CODES.noBroadcast);
    expect(await look(code)).toEqual(NOT_LIVE);
    expect((await ana.log(id)).info.broadcastCode).toBeNull();
  });
});
