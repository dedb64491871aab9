import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { EXPO, EXPO_ENV, ROOT, runNode } from './run';

const OUT = join(ROOT, 'dist/web');
const COMPRESSIBLE = /\.(js|html|css|ttf|wav|ico)$/;

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: OUT,
    globPatterns: ['**/*'],
    // Workbox skips node_modules by default, and that is the folder under which Metro puts the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: join(OUT, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?.*)?$/, /^\/app\//],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(): Promise<void> {
  for (const name of await readdir(OUT, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = join(OUT, name);
    const content = await readFile(file);
    await writeFile(`${file}.br`, brotliCompressSync(content));
    await writeFile(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

/** A quick build is for trying a change: not minified, not compressed, and with no offline reload. */
export async function buildWeb(quick: boolean): Promise<void> {
  const flags = quick ? ['--no-minify', '--max-workers', '2'] : [];
  await runNode([EXPO, 'export', '--platform', 'web', '--output-dir', OUT, ...flags], EXPO_ENV);
  await rm(join(OUT, 'metadata.json'));
  if (quick) return;
  await writeServiceWorker();
  await precompress();
}
