import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { serverInfoFor } from '../../src/addresses';
import { sqlitePathIn } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { locationForTest, signUp, commandForSuite } from '../support';

const command = commandForSuite();

test('--version and --help', async () => {
  const location = await locationForTest();
  expect((await command.run(location, ['--version'])).out).toBe(`${version}\n`);
  expect((await command.run(location, ['--help'])).out).toMatch(
    /--port.*--lan.*--data-dir.*backup.*restore.*reset-password/s,
  );
});

test('a failure to start names its cause, without a stack trace', async () => {
  const location = await locationForTest();
  const { port } = await command.serve(location);
  const file = join(location.dataDir, 'file');
  writeFileSync(file, '');
  const cases: [string[], RegExp][] = [
    [['--port', port], /^Port \d+ is already in use\..*--port\.\n$/],
    [['--data-dir', join(file, 'data')], /^The data folder .* is not writable.*\n$/],
    [['--port', 'eighty'], /^--port must be a whole number from 0 to 65535\.\n$/],
    [['--prot', '80'], /unknown option '--prot'/],
  ];
  for (const [args, cause] of cases) {
    expect(await command.run(location, args)).toMatchObject({ code: 1, err: expect.stringMatching(cause) });
  }
});

test('the environment sets the shared address and the rate limits, and passwords use argon2id', async () => {
  const location = await locationForTest();
  const env = { PUBLIC_URL: 'https://scores.example.com/', SIGNUPS_PER_HOUR: '1' };
  const server = await command.serve(location, { env });
  expect(await server.guest.call('serverInfo')).toEqual({
    shareUrl: 'https://scores.example.com',
    reach: 'internet',
  });
  await signUp(server, 'Ana');
  await expect(signUp(server, 'Ben')).rejects.toThrow('rate_limited');
  expect((await server.stop()).out).toMatch(/open https:\/\/scores.example.com\n.*▄/);

  const file = new Sqlite(sqlitePathIn(location.dataDir));
  expect(file.prepare('select passwordHash from users').pluck().get()).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2/,
  );
  file.close();
});

test('only this computer is served unless asked, and flags outrank the environment', () => {
  expect(readSettings({}, { PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: undefined,
  });
  expect(readSettings({ lan: true, port: '0' }, { PORT: '80', HOST: '::1' })).toMatchObject({
    host: '0.0.0.0',
    port: 0,
  });
});

test.each([
  ['PUBLIC_URL', 'scores.example.com'],
  ['PUBLIC_URL', 'https://example.com/scores'],
  ['DATABASE_URL', 'mysql://db'],
  ['TRUST_PROXY', 'maybe'],
  ['SOCKETS_PER_ADDRESS', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({}, { [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test.each([
  ['127.0.0.1', undefined, 'http://localhost:3000', 'computer'],
  ['::1', undefined, 'http://[::1]:3000', 'computer'],
  ['192.168.1.20', undefined, 'http://192.168.1.20:3000', 'wifi'],
  ['0.0.0.0', 'http://kitchen.local:3000', 'http://kitchen.local:3000', 'wifi'],
])('on %s with PUBLIC_URL %s, links use %s and reach this %s', (host, publicUrl, shareUrl, reach) => {
  expect(serverInfoFor(host, 3000, publicUrl)).toEqual({ shareUrl, reach });
});
