import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../bundle';
import type { Location } from '../../src/db/open';
import { Client } from './client';
import { type Engine, newLocation } from './databases';

/** Inside the checkout, where the bundle finds its native modules. */
const CACHE = join(import.meta.dirname, '../../../.cache');

interface RunOptions {
  env?: Record<string, string>;
  /** A command to run it through. */
  through?: string[];
}

/** A data folder, and a database, that last for the present test. */
export async function locationForTest(engine: Engine = 'SQLite') {
  const location = await newLocation(engine);
  onTestFinished(location.remove);
  return location;
}

/** The real, bundled `game-night` command, always under a 512 MB heap cap. */
export function commandForSuite() {
  let distDir: string;
  beforeAll(async () => {
    await mkdir(CACHE, { recursive: true });
    distDir = await mkdtemp(join(CACHE, 'command-'));
    await bundleServer(join(distDir, 'server'));
  });
  afterAll(() => rm(distDir, { recursive: true }));

  function launch(
    { dataDir, databaseUrl }: Location,
    args: string[],
    { env, through = [] }: RunOptions = {},
  ) {
    const [program, ...rest] = [...through, process.execPath, '--max-old-space-size=512'];
    const child = spawn(program, [...rest, join(distDir, 'server/cli.js'), ...args], {
      env: { PATH: process.env.PATH, DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env },
    });
    const printed = { out: '', err: '' };
    child.stdout.on('data', (chunk) => (printed.out += chunk));
    child.stderr.on('data', (chunk) => (printed.err += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    onTestFinished(async () => void (await stop('SIGKILL')));
    return { child, printed, ended, stop };
  }

  return {
    run: (location: Location, args: string[], options?: RunOptions) => launch(location, args, options).ended,

    async serve(location: Location, options?: RunOptions) {
      const { child, printed, ended, stop } = launch(location, ['--port', '0'], options);
      await Promise.race([once(child.stdout, 'data'), ended]);
      const port = /http:\/\/localhost:(\d+)/.exec(printed.out)?.[1];
      if (!port) throw new Error(`The server did not start: ${printed.err}`);
      const url = `http://127.0.0.1:${port}`;
      return { url, port, printed, stop, guest: new Client(url) };
    },
  };
}
