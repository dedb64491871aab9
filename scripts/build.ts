// Builds into dist/ whatever is older than its sources: `npm run build [-- --quick]`.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';

import { buildWeb } from './buildWeb';
import { main, ROOT, runNode, step, TSX } from './run';

interface Target {
  name: string;
  output: string;
  sources: string[];
  /** Whatever else changes the output. */
  mode?: string;
  build: () => Promise<void>;
}

const STAMPS = join(ROOT, '.cache/build');
const NOT_A_SOURCE = /^(node_modules|test)$|\.test\.tsx?$/;
const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'core',
  'constants',
  'utils',
  'assets',
];
const APP_SOURCES = [
  'index.ts',
  'app.json',
  'app.config.js',
  'babel.config.js',
  'app',
  'components',
  'hooks',
  'services',
  'public',
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_A_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint({ sources, mode = '' }: Target): string {
  const hash = createHash('sha256').update(mode);
  for (const file of sources.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(`\0${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfStale(target: Target): Promise<void> {
  const stamp = join(STAMPS, target.name);
  const current = fingerprint(target);
  const built = existsSync(join(ROOT, target.output)) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === current) return;
  await rm(stamp, { force: true });
  await step(`Building the ${target.name}`, target.build);
  await mkdir(STAMPS, { recursive: true });
  await writeFile(stamp, current);
}

main(async () => {
  const { quick } = parseArgs({ options: { quick: { type: 'boolean', default: false } } }).values;
  await buildIfStale({
    name: 'web app',
    output: 'dist/web/index.html',
    sources: [...SHARED_SOURCES, ...APP_SOURCES, 'scripts/buildWeb.ts'],
    mode: quick ? 'quick' : 'full',
    build: () => buildWeb(quick),
  });
  await buildIfStale({
    name: 'server',
    output: 'dist/server/cli.js',
    sources: [...SHARED_SOURCES, 'server'],
    build: () => runNode([TSX, 'server/build.ts']),
  });
});
