// Bundles the game-night command into dist/server, and the live page into dist/live.
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { buildLivePage } from './live/build';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

await build({
  entryPoints: [fromRoot('server/src/cli.ts')],
  outfile: fromRoot('dist/server/cli.js'),
  // The package's own dependencies are the native modules, which cannot be bundled.
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: { js: '#!/usr/bin/env node\nconst importMetaUrl = require("node:url").pathToFileURL(__filename);' },
  define: { 'import.meta.url': 'importMetaUrl' },
  bundle: true,
  platform: 'node',
  target: 'node20',
});
await buildLivePage(fromRoot('dist/live'));
