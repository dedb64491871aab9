import { CLOSE_CODES } from '@game-night/core';
import { describe, expect, test } from 'vitest';
import { DEFAULT_RATES } from '../../src/rateLimits';
import { readSettings } from '../../src/settings';
import { Client, eventually, newId, PASSWORD, signUp, times, serverForSuite } from '../support';

const statusesOf = async (answers: Promise<{ status: number }>[]) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();

describe('rate limits behind a proxy', () => {
  const { trustProxy } = readSettings({}, { TRUST_PROXY: 'true' });
  const server = serverForSuite('SQLite', { rates: { ...DEFAULT_RATES, socketsPerAddress: 3 }, trustProxy });
  const from = (address: string) =>
    Object.assign(new Client(server.url), { headers: { 'x-forwarded-for': address } });

  test('30 wrong codes a minute, by REST and socket together; right ones are free until then', async () => {
    const [ana] = await signUp(server, 'Ana');
    const code = await ana.broadcast(await ana.newGame());
    const guesser = from('192.0.2.1');
    const look = (typed: string, by = guesser) => by.attempt('getLive', { params: { code: typed } });
    expect(await statusesOf(times(29, () => look('AAAAAA')))).toEqual(times(29, () => 404));
    expect(await statusesOf(times(40, () => look(code)))).toEqual(times(40, () => 200));
    expect(await (await guesser.socket({ code: 'AAAAAA' })).closed).toBe(CLOSE_CODES.noBroadcast);

    expect(await look(code)).toMatchObject({ status: 429, message: expect.stringContaining('30 a minute') });
    expect(await (await guesser.socket({ code })).closed).toBe(CLOSE_CODES.rateLimited);
    expect((await look(code, from('192.0.2.2'))).status).toBe(200);
    // Only the hop that the proxy itself added is believed.
    expect((await look(code, from('192.0.2.2, 192.0.2.1'))).status).toBe(429);
  });

  test('10 wrong passwords a minute for an account and address, even when sent at once', async () => {
    const [ana, ben] = await signUp(server, 'Ana', 'Ben');
    const logIn = (address: string, { user }: Client, password: string) =>
      from(address).attempt('logIn', { body: { email: user.email, password } });
    expect(await statusesOf(times(12, () => logIn('192.0.2.3', ana, 'a guess')))).toEqual([
      ...times(10, () => 401),
      429,
      429,
    ]);
    expect((await logIn('192.0.2.3', ana, PASSWORD)).status).toBe(429);
    expect((await logIn('192.0.2.3', ben, PASSWORD)).status).toBe(200);
    expect((await logIn('192.0.2.4', ana, PASSWORD)).status).toBe(200);
  });

  test('100 sign-ups an hour', async () => {
    const body = () => ({ email: `${newId()}@example.com`, password: PASSWORD, displayName: 'Ana' });
    const statuses = await statusesOf(
      times(101, () => from('192.0.2.5').attempt('signUp', { body: body() })),
    );
    expect(statuses).toEqual([...times(100, () => 200), 429]);
  });

  test('sockets from one address, counted while they are open', async () => {
    const [ana] = await signUp(server, 'Ana');
    const code = await ana.broadcast(await ana.newGame());
    const pub = from('192.0.2.6');
    const open = await Promise.all(times(3, () => pub.watch(code)));
    expect(await (await pub.socket({ code })).closed).toBe(CLOSE_CODES.rateLimited);
    open[0].ws.close();
    await eventually(async () => {
      const socket = await pub.socket({ code });
      await Promise.race([socket.closed, new Promise((heard) => socket.ws.once('message', heard))]);
      expect(socket.all('board')).toHaveLength(1);
    });
  });
});

describe('rate limits with no proxy', () => {
  const server = serverForSuite('SQLite', { rates: { wrongCodesPerMinute: 1 } });

  test('a forwarded address is not believed', async () => {
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      server.guest.headers = { 'x-forwarded-for': address };
      statuses.push((await server.guest.attempt('getLive', { params: { code: 'AAAAAA' } })).status);
    }
    expect(statuses).toEqual([404, 429]);
  });
});
