import { LIMITS } from '@game-night/core';
import { expect, test, vi } from 'vitest';
import { LOG_SIZE_LIMIT } from '../../src/store/logs';
import {
  column,
  entry,
  locationForTest,
  newId,
  player,
  score,
  signUp,
  times,
  commandForSuite,
} from '../support';

// Filling a log to its limit takes a while on a slow machine.
vi.setConfig({ testTimeout: 300_000 });

const command = commandForSuite();

async function start() {
  const server = await command.serve(await locationForTest());
  const [ana] = await signUp(server, 'Ana');
  return { server, ana };
}

const playlist = (games: number) =>
  entry('playlist', { playlistId: newId(), name: 'List', gameTypeIds: times(games, () => 'hearts') });

test('each limit on entries holds just under and refuses just over, by name', async () => {
  const { ana } = await start();
  const cases: [
    route: 'game' | 'group',
    limit: number,
    entriesAt: (size: number) => unknown[],
    named: string,
  ][] = [
    ['game', LIMITS.nameLength, (size) => [column('a', { label: '🎲'.repeat(size) })], '80 characters'],
    ['game', LIMITS.columns, (size) => times(size, (index) => column(`c${index}`)), '64 columns'],
    ['game', LIMITS.rounds, (size) => [score('a', size, 1)], '1,000'],
    ['game', LIMITS.score, (size) => [score('a', 1, size)], '9,999,999'],
    ['game', LIMITS.score, (size) => [score('a', 1, -size)], '-9,999,999'],
    ['game', LIMITS.batchEntries, (size) => times(size, () => score('a', 1, 1)), '1,000 entries'],
    ['game', LIMITS.stamp, (size) => [score('a', 1, 1, { updatedAt: size })], '2199'],
    ['game', 64, (size) => [score('a'.repeat(size), 1, 1)], '64'],
    [
      'group',
      LIMITS.houseRulesLength,
      (size) => [entry('houseRules', { text: '🎲'.repeat(size) })],
      '20,000',
    ],
    // The owner is a player already.
    ['group', LIMITS.players, (size) => times(size - 1, (index) => player(`P${index}`)), '500 players'],
    ['group', LIMITS.playlists, (size) => times(size, () => playlist(1)), '100 playlists'],
    ['group', LIMITS.playlistGames, (size) => [playlist(size)], '100 games'],
  ];
  for (const [kind, limit, entriesAt, named] of cases) {
    const id = await (kind === 'game' ? ana.newGame({}, []) : ana.newGroup());
    const send = (size: number) =>
      ana.attempt(kind === 'game' ? 'appendGameEntries' : 'appendGroupEntries', {
        params: { id },
        body: { entries: entriesAt(size) },
      });
    expect(await send(limit + 1)).toMatchObject({ status: 400, message: expect.stringContaining(named) });
    expect((await send(limit)).status, named).toBe(200);
  }
});

test('a body holds 1 MB and a socket message 128 KB', async () => {
  const { server, ana } = await start();
  const id = await ana.newGame();
  const post = (body: string) =>
    fetch(`${server.url}/games/${id}/entries`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${ana.token}` },
    });
  expect((await post('{"entries":[]}'.padEnd(LIMITS.bodyBytes))).status).toBe(200);
  const over = await post('{"entries":[]}'.padEnd(LIMITS.bodyBytes + 1));
  expect([over.status, await over.json()]).toEqual([
    413,
    { error: 'too_large', message: expect.stringContaining('1 MB') },
  ]);

  // A megabyte that is all faults.
  const crowded = [times(500_000, () => 0), [entry('order', { columnIds: times(500_000, () => 0) })]];
  for (const entries of crowded) expect((await post(JSON.stringify({ entries }))).status).toBe(400);

  const socket = await ana.socket();
  socket.ws.send('{"type":"ping"}'.padEnd(LIMITS.socketMessageBytes));
  await socket.next('pong');
  socket.ws.send('{"type":"ping"}'.padEnd(LIMITS.socketMessageBytes + 1));
  expect(await socket.closed).toBe(1009);
});

test('a game holds 50,000 entries, and a full one can still be read and watched', async () => {
  const { server, ana } = await start();
  const id = await ana.newGame(
    {},
    times(50, (index) => column(`c${index}`)),
  );
  const cells = times(LIMITS.logEntries - 50, (index) =>
    score(`c${index % 50}`, Math.floor(index / 50) + 1, 1),
  );
  for (let from = 0; from < cells.length; from += 1_000)
    await ana.append(id, ...cells.slice(from, from + 1_000));

  const extra = score('c0', 1_000, 1);
  expect(await ana.tryAppend(id, extra)).toMatchObject({
    error: 'over_limit',
    entryId: extra.id,
    message: expect.stringContaining('50,000'),
  });
  expect(await ana.append(id, cells[0])).toEqual({ head: LIMITS.logEntries });
  expect((await ana.log(id)).entries).toHaveLength(LIMITS.logEntries);
  await (await server.guest.socket({ code: await ana.broadcast(id) })).boardWith(times(50, () => 999));
});

test('a group holds 32 MB, and several members can fetch a full one at once', async () => {
  const { server, ana } = await start();
  const id = await ana.newGroup();
  // One wide character doubles what a string takes in memory.
  const text = '♠'.padEnd(LIMITS.houseRulesLength, 'x');
  const send = () =>
    ana.attempt('appendGroupEntries', {
      params: { id },
      body: { entries: times(50, () => entry('houseRules', { text })) },
    });
  for (let sent = 0; sent < Math.floor(LOG_SIZE_LIMIT / 1_010_000); sent++)
    expect((await send()).status).toBe(200);
  expect(await send()).toMatchObject({ error: 'over_limit', message: expect.stringContaining('32 MB') });

  const fetchLog = async () => {
    const response = await fetch(`${server.url}/groups/${id}/entries`, {
      headers: { authorization: `Bearer ${ana.token}` },
    });
    return (await response.arrayBuffer()).byteLength;
  };
  for (const size of await Promise.all(times(8, fetchLog))) expect(size).toBeGreaterThan(30_000_000);
  expect((await ana.group(id)).houseRules).toBe(text);
});
