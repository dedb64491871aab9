import { describe, expect, test } from 'vitest';
import {
  type Client,
  ENGINES,
  entry,
  eventually,
  HAS_POSTGRES,
  locationForTest,
  score,
  signUp,
  times,
  commandForSuite,
} from '../support';

/** `npm run crash-test` raises this to 100. */
const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

const command = commandForSuite();

/** Writes to a game by socket and by REST until the server goes away. */
async function keepWriting(keeper: Client, gameId: string, acknowledged: string[]) {
  const socket = await keeper.socket({ token: keeper.token });
  const tap = () => socket.send({ type: 'entry', gameId, entry: score('a', 1, 1) });
  socket.ws.on('message', (data) => {
    const { type, entryId } = JSON.parse(String(data));
    if (type === 'ack') acknowledged.push(entryId);
    tap();
  });
  const post = async () => {
    for (;;) {
      const batch = times(3, (index) => score('b', index + 1, 1));
      const answer = await keeper.tryAppend(gameId, ...batch).catch(() => undefined);
      if (answer?.status !== 200) return;
      acknowledged.push(...batch.map(({ id }) => id));
    }
  };
  const [closeCode] = await Promise.all([socket.closed, post(), post()]);
  return closeCode;
}

async function expectKept(reader: Client, gameId: string, acknowledged: string[]) {
  const { entries } = await reader.log(gameId);
  const stored = new Set(entries.map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(entries.map(({ seq }) => seq)).toEqual(times(entries.length, (index) => index + 1));
  expect(
    entries.filter((one) => one.kind === 'score' && one.columnId === 'b').length % 3,
    'part of a batch',
  ).toBe(0);
}

const untilWritten = (acknowledged: string[], count: number) =>
  eventually(() => expect(acknowledged.length).toBeGreaterThan(count));

describe.each(ENGINES)('on %s', (engine) => {
  test(
    `${ROUNDS} rounds of kill -9 under writes lose nothing that was acknowledged`,
    { timeout: ROUNDS * 30_000 },
    async () => {
      const location = await locationForTest(engine);
      let server = await command.serve(location);
      const [ana] = await signUp(server, 'Ana');
      let total = 0;
      for (let round = 0; round < ROUNDS; round++) {
        const gameId = await ana.at(server.url).newGame();
        const acknowledged: string[] = [];
        const writing = keepWriting(ana.at(server.url), gameId, acknowledged);
        await untilWritten(acknowledged, 30 + ((round * 37) % 150));
        await server.stop('SIGKILL');
        await writing;
        server = await command.serve(location);
        await expectKept(ana.at(server.url), gameId, acknowledged);
        total += acknowledged.length;
      }
      console.log(`${engine}: ${total} entries acknowledged in ${ROUNDS} rounds, and all kept.`);
    },
  );

  test('SIGTERM answers what has begun, tells sockets to come back, and exits cleanly', async () => {
    const location = await locationForTest(engine);
    const server = await command.serve(location);
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const spectator = await server.guest.watch(await ana.broadcast(gameId));
    const acknowledged: string[] = [];
    const writing = keepWriting(ana, gameId, acknowledged);
    await untilWritten(acknowledged, 30);
    expect(await server.stop()).toMatchObject({ code: 0, err: '' });
    expect(await Promise.all([writing, spectator.closed])).toEqual([1001, 1001]);

    const again = ana.at((await command.serve(location)).url);
    expect((await again.log(gameId)).head).toBe(acknowledged.length + 2);
  });
});

test.runIf(HAS_POSTGRES)(
  'killing one of two nodes loses nothing, and the other’s spectators go on',
  async () => {
    const location = await locationForTest('PostgreSQL');
    const [doomed, survivor] = await Promise.all(times(2, () => command.serve(location)));
    const [ana] = await signUp(doomed, 'Ana');
    const gameId = await ana.newGame();
    const spectator = await survivor.guest.watch(await ana.broadcast(gameId));
    const acknowledged: string[] = [];
    const writing = keepWriting(ana, gameId, acknowledged);
    await untilWritten(acknowledged, 30);
    await doomed.stop('SIGKILL');
    await writing;
    await ana.at(survivor.url).append(gameId, score('a', 2, 10));
    await spectator.boardWith([11, 3]);
    await expectKept(ana.at(survivor.url), gameId, acknowledged);
  },
);

test.skipIf(process.platform === 'win32')(
  'a disk that takes no more gives 503, and what was acknowledged is kept',
  async () => {
    const location = await locationForTest();
    const server = await command.serve(location, {
      through: ['sh', '-c', 'ulimit -f 2048 && exec "$@"', 'sh'],
    });
    const [ana] = await signUp(server, 'Ana');
    const gameId = await ana.newGame();
    const acknowledged: string[] = [];
    expect(await keepWriting(ana, gameId, acknowledged)).toBe(1013);
    expect(await ana.tryAppend(gameId, ...times(100, () => entry('next')))).toMatchObject({
      status: 503,
      error: 'unavailable',
    });
    expect(acknowledged).not.toEqual([]);
    expect((await ana.log(gameId)).head).toBe(acknowledged.length + 2);
    await server.stop('SIGKILL');
    await expectKept(ana.at((await command.serve(location)).url), gameId, acknowledged);
  },
);
