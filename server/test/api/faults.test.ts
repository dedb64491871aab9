import { readdirSync, readFileSync } from 'node:fs';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { SqliteDatabase } from '../../src/db/sqlite';
import { column, entry, PASSWORD, player, score, signUp, times, serverForSuite } from '../support';

describe('on SQLite', () => {
  const server = serverForSuite('SQLite');
  const file = () => (server.database as SqliteDatabase).file;
  const onDisk = () => {
    const { dataDir } = server.location;
    return readdirSync(dataDir)
      .map((name) => readFileSync(join(dataDir, name), 'latin1'))
      .join();
  };

  test('every commit waits for the disk', () => {
    expect(file().pragma('synchronous', { simple: true })).toBe(2);
  });

  test('a full disk gives 503 and no false acknowledgement, and writes go on once there is room', async () => {
    const [ana] = await signUp(server, 'Ana');
    const id = await ana.newGame();
    const socket = await ana.subscribe({ gameId: id, lean: true });
    file().pragma(`max_page_count = ${Number(file().pragma('page_count', { simple: true })) + 10}`);
    const batches = times(40, (batch) => times(20, (index) => score('a', batch * 20 + index + 1, 1)));
    const answers = await Promise.all(batches.map((batch) => ana.tryAppend(id, ...batch)));
    const stored = answers.filter(({ status }) => status === 200).length;
    expect(answers.filter(({ error }) => error === 'unavailable')).toHaveLength(40 - stored);
    expect(stored).toBeLessThan(40);
    expect(await ana.totals(id)).toEqual([stored * 20, 0]);

    const large = entry('houseRules', { text: '🎲'.repeat(20_000) });
    socket.send({ type: 'entry', groupId: ana.shelfId, entry: large });
    expect(await socket.closed).toBe(1013);
    expect(socket.all('ack')).toEqual([]);

    file().pragma('max_page_count = 1000000');
    for (const batch of batches) await ana.append(id, ...batch);
    expect(await ana.totals(id)).toEqual([800, 0]);
    expect(String(server.failures.splice(0))).toContain('full');
  });

  test('a refusal does not take back the writes that share its commit', async () => {
    const add = (id: string, isRefused = false) =>
      server.database.write(async (db) => {
        await db.insertInto('feedMarks').values({ groupId: id, count: 1, id: 'shared' }).execute();
        if (isRefused) throw new Error('No.');
      });
    const outcomes = await Promise.allSettled([add('first'), add('second', true), add('third')]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(file().prepare("select groupId from feedMarks where id = 'shared'").pluck().all()).toEqual([
      'first',
      'third',
    ]);
  });

  test('what is deleted leaves the files, and passwords and tokens never enter them', async () => {
    const [ana] = await signUp(server, 'Anastasia');
    const id = await ana.newGame({}, [column('a', { label: 'Bartholomew' }), entry('finish')]);
    await ana.newGame({}, [column('a', { label: 'Cornelius' })]);
    await ana.edit(ana.shelfId, player('Desdemona'));
    const personal = ['Anastasia', 'Cornelius', 'Desdemona', ana.user.email!];
    const found = (...words: string[]) => words.filter((word) => onDisk().includes(word));
    expect(found('Bartholomew', ...personal, ana.token!, PASSWORD)).toEqual(['Bartholomew', ...personal]);

    await ana.call('deleteGame', { params: { id } });
    expect(found('Bartholomew')).toEqual([]);
    await ana.call('deleteAccount', { body: { password: PASSWORD } });
    expect(found(...personal)).toEqual([]);
  });

  test('a spectator who stops reading holds no more memory and no one up, then gets the latest board', async () => {
    const [ana] = await signUp(server, 'Ana');
    const columns = times(64, (index) => column(`c${index}`, { label: '🎲'.repeat(80) }));
    const id = await ana.newGame({}, columns);
    const code = await ana.broadcast(id);
    const reading = await server.guest.watch(code);
    let stream!: Socket;
    server.app.server.once('upgrade', (_request, socket) => (stream = socket));
    const stalled = await server.guest.watch(code);
    stalled.ws.pause();

    let total = 0;
    const tap = async () => {
      await ana.append(id, score('c0', 1, ++total));
      server.clock.skipHours(0.001);
      await reading.next('board', ({ board }) => board.columns[0].total === total);
    };
    while (!stream.writableNeedDrain) await tap();
    for (let more = 0; more < 30; more++) await tap();
    expect(stream.writableLength).toBeLessThan(
      3 * Buffer.byteLength(reading.texts.at(-1)!) + stream.writableHighWaterMark,
    );

    stalled.ws.resume();
    await stalled.next('board', ({ board }) => board.columns[0].total === total);
    expect(stalled.texts.length).toBeLessThan(reading.texts.length);
  });
});
