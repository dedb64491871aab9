import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  type Engine,
  ENGINES,
  entry,
  locationForTest,
  score,
  signUp,
  times,
  commandForSuite,
} from '../support';

const command = commandForSuite();

const failure = (cause: string) => ({ code: 1, out: '', err: expect.stringContaining(cause) });

const MOVES = ENGINES.flatMap((from) => ENGINES.map((to): [Engine, Engine] => [from, to]));

test.each(MOVES)('a backup of a running %s server restores to %s', async (from, to) => {
  const [source, target] = [await locationForTest(from), await locationForTest(to)];
  const [ana, ben] = await signUp(await command.serve(source), 'Ana', 'Ben');
  const groupId = await ana.newGroup(ben);
  const gameId = await ana.newGame({ groupId });
  await ana.append(gameId, ...times(700, (index) => score('a', index + 1, 2)), entry('finish'));
  const code = await ana.broadcast(gameId);
  const before = { group: await ana.group(groupId), feed: await ana.changes(groupId) };

  const file = join(source.dataDir, 'backup.sqlite');
  let isBackedUp = false;
  const backingUp = command.run(source, ['backup', file]).finally(() => (isBackedUp = true));
  const busyId = await ben.newGame();
  while (!isBackedUp) await ben.append(busyId, score('a', 1, 1));
  expect(await backingUp).toMatchObject({ code: 0, out: expect.stringContaining('2 accounts') });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await command.run(target, ['restore', file])).toMatchObject({ code: 0, err: '' });

  const restored = await command.serve(target);
  expect((await ana.at(restored.url).attempt('getMe')).error).toBe('signed_out');
  expect((await restored.guest.attempt('getLive', { params: { code } })).status).toBe(404);
  const [anaAgain, benAgain] = await Promise.all([ana, ben].map((client) => client.at(restored.url).logIn()));
  expect(await anaAgain.totals(gameId)).toEqual([1_400, 0]);
  expect(await anaAgain.changes(groupId)).toEqual(before.feed);
  const group = await anaAgain.group(groupId);
  expect(group).toEqual({ ...before.group, inviteToken: group.inviteToken });
  expect(group.inviteToken).not.toBe(before.group.inviteToken);
  // The game that was being written to was copied as it stood at one moment.
  await benAgain.call('createGame', { body: { id: busyId } });
  const { head } = await benAgain.append(busyId, score('b', 1, 1));
  expect((await benAgain.log(busyId)).entries).toHaveLength(head);
});

describe.each(ENGINES)('on %s', (engine) => {
  test('neither command overwrites anything unasked', async () => {
    const location = await locationForTest(engine);
    const server = await command.serve(location);
    const [ana] = await signUp(server, 'Ana');
    const file = join(location.dataDir, 'backup.sqlite');
    await command.run(location, ['backup', file]);
    await ana.newGame();
    expect(await command.run(location, ['backup', file])).toEqual(failure('already exists'));
    expect(await command.run(location, ['restore', file, '--replace'])).toEqual(failure('Stop it'));
    await server.stop();
    expect(await command.run(location, ['restore', file])).toEqual(
      failure('1 account and 1 game. Add --replace'),
    );

    const { out } = await command.run(location, ['restore', file, '--replace']);
    expect(out).toMatch(/Saved 1 account and 1 game to .*before-restore.*\nRestored 1 account and 0 games/);
    const saved = readdirSync(location.dataDir).filter((name) => name.startsWith('before-restore'));
    expect(saved).toHaveLength(1);
  });

  test('reset-password prints a password that works, and ends the account’s sessions', async () => {
    const location = await locationForTest(engine);
    const [ana] = await signUp(await command.serve(location), 'Ana');
    const { out } = await command.run(location, ['reset-password', ana.user.email!.toUpperCase()]);
    expect((await ana.attempt('getMe')).status).toBe(401);
    await expect(ana.logIn()).rejects.toThrow('wrong_credentials');
    await ana.logIn(/ is (\S+)/.exec(out)![1]);
    expect(await command.run(location, ['reset-password', 'no@example.com'])).toEqual(failure('No account'));
  });
});

test('a wrong folder or file is named, and nothing is created', async () => {
  const location = await locationForTest();
  const [dataDir, notes] = [join(location.dataDir, 'typo'), join(location.dataDir, 'notes.txt')];
  writeFileSync(notes, 'Not a database.');
  expect(await command.run(location, ['backup', `${notes}.copy`, '--data-dir', dataDir])).toEqual(
    failure('no Game Night data'),
  );
  expect(await command.run(location, ['restore', notes, '--data-dir', dataDir])).toEqual(
    failure('not a Game Night backup'),
  );
  expect(await command.run(location, ['restore', `${notes}.gone`, '--data-dir', dataDir])).toEqual(
    failure('There is no file'),
  );
  expect(existsSync(dataDir)).toBe(false);
});
