import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { expect, test, TestServer } from './support';

const ROOT = resolve(__dirname, '..');

// Under `npm test`, npm's own variables would point a second npm back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(?!config_(registry|cache|nodedir)$)/.test(name)),
);
const run = (cwd: string, command: string, ...args: string[]) =>
  promisify(execFile)(command, args, { cwd, env });

let folder: string;
let installed: TestServer | undefined;

test.beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'game-night-install-'));
});

test.afterAll(async () => {
  await installed?.dispose();
  await rm(folder, { recursive: true, force: true });
});

test('the packed tarball installs elsewhere, serves the app and broadcasts a game', async ({ newDevice }) => {
  // The SQLite driver is compiled where it has no prebuilt binary.
  test.setTimeout(20 * 60_000);
  const { name, version } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await run(ROOT, 'npm', 'pack', '--ignore-scripts', '--pack-destination', folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', `./${name}-${version}.tgz`);

  const command = join(folder, 'node_modules/.bin/game-night');
  expect((await run(folder, command, '--version')).stdout.trim()).toBe(version);
  installed = await TestServer.launch(command);

  const { token } = await installed.signUp('Ana');
  const entry = { deviceId: 'phone', updatedAt: Date.now(), columnId: 'first' };
  const entries = [
    { ...entry, id: 'a', kind: 'column', label: 'Ana' },
    { ...entry, id: 'b', kind: 'score', round: 1, value: 4217 },
  ];
  await installed.call('POST', '/games', { token, body: { id: 'packed' } });
  await installed.call('POST', '/games/packed/entries', { token, body: { entries } });
  const { code } = await installed.call('POST', '/games/packed/broadcast', { token });
  const { board } = await installed.call('GET', `/live/${code}`);
  expect(board.columns).toMatchObject([{ label: 'Ana', total: 4217 }]);

  const spectator = await newDevice({ baseURL: installed.url, path: `/live?code=${code}` });
  await expect(spectator.getByText(/4,?217/).first()).toBeVisible();

  const player = await newDevice({ baseURL: installed.url });
  await expect(player.getByRole('button', { name: 'Quick Game' }).first()).toBeVisible();
  // Metro puts the fonts under a folder named node_modules, which npm might leave out of a package.
  const fonts = await player.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(fonts).toEqual(['loaded', 'loaded']);
});
