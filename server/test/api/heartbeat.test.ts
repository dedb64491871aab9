import { CLOSE_CODES } from '@game-night/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { serverForSuite, signUp } from '../support';

const HEARTBEAT_MS = 30_000;

beforeAll(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterAll(() => void vi.useRealTimers());
const server = serverForSuite('SQLite');

test('a socket that stops answering, or never says hello, is dropped', async () => {
  const [ana] = await signUp(server, 'Ana');
  const code = await ana.broadcast(await ana.newGame());
  const [alive, dead, mute] = [await ana.watch(code), await ana.watch(code), await ana.socket()];
  dead.ws.pause();
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    // The first round trip brings the server's ping, and the second follows the answer to it.
    await alive.flush();
    await alive.flush();
  }
  dead.ws.resume();
  expect(await Promise.all([dead.closed, mute.closed])).toEqual([1006, 1006]);
});

test('a session that another process ended loses its socket within a heartbeat', async () => {
  const [ana] = await signUp(server, 'Ana');
  const socket = await ana.subscribe({ groupId: ana.shelfId });
  await server.database.write((db) => db.deleteFrom('sessions').execute());
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await socket.closed).toBe(CLOSE_CODES.signedOut);
});
