import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** The bundled CommonJS libraries expect these, which an ES module lacks. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/** Writes the command, cli.js, into a folder from which the two native modules can be found. */
export async function bundleServer(outDir: string): Promise<void> {
  await build({
    entryPoints: [fileURLToPath(new URL('src/cli.ts', import.meta.url))],
    outdir: outDir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', '@node-rs/argon2'],
    banner: { js: BANNER },
    logLevel: 'warning',
  });
  await writeFile(join(outDir, 'package.json'), '{ "type": "module" }\n');
}
