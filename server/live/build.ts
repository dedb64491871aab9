import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { build, type Plugin } from 'esbuild';
import subsetFont from 'subset-font';

import { colors, gradients } from '../../constants/theme';

const PUBLIC_PATH = '/live/assets';
const COMPRESSIBLE = /\.(html|js|css|wav)$/;

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function themeVariables(): string {
  const values = { ...colors, screen: gradients.screen.join(), band: gradients.band.join() };
  const declarations = Object.entries(values).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

const SCORE_FONT = '@expo-google-fonts/space-mono/700Bold/SpaceMono_700Bold.ttf';
const SCORE_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ ,./+-–·()';
/** The font's copyright and licence notices. */
const KEPT_NAMES = [0, 13, 14];

/** Makes the stylesheet's font: Space Mono, cut down to what scores and codes use. */
const scoreFont: Plugin = {
  name: 'score-font',
  setup(bundle) {
    bundle.onResolve({ filter: /\.woff2$/ }, ({ path }) => ({ path, namespace: 'font' }));
    bundle.onLoad({ filter: /./, namespace: 'font' }, async () => {
      const whole = await readFile(createRequire(import.meta.url).resolve(SCORE_FONT));
      const options = { targetFormat: 'woff2' as const, preserveNameIds: KEPT_NAMES, noLayoutClosure: true };
      return { contents: await subsetFont(whole, SCORE_CHARACTERS, options), loader: 'file' };
    });
  },
};

async function write(file: string, content: Uint8Array | string): Promise<void> {
  await writeFile(file, content);
  if (!COMPRESSIBLE.test(file)) return;
  await writeFile(`${file}.br`, brotliCompressSync(content));
  await writeFile(`${file}.gz`, gzipSync(content, { level: 9 }));
}

/** Writes index.html and assets/, which the server serves at /live and /live/assets/. */
export async function buildLivePage(outDir: string): Promise<void> {
  const assetsDir = join(outDir, 'assets');
  const { outputFiles } = await build({
    entryPoints: [here('main.tsx'), here('page.css'), here('../../assets/images/favicon.png')],
    outdir: assetsDir,
    publicPath: PUBLIC_PATH,
    entryNames: '[name]-[hash]',
    loader: { '.wav': 'file', '.png': 'copy' },
    banner: { css: themeVariables() },
    // A TV's browser is years behind a phone's.
    target: ['chrome79', 'safari14', 'firefox78'],
    plugins: [scoreFont],
    bundle: true,
    minify: true,
    write: false,
  });
  await rm(outDir, { recursive: true, force: true });
  await mkdir(assetsDir, { recursive: true });

  let page = (await readFile(here('index.html'), 'utf8')).replace('{night}', colors.night);
  for (const { path, contents } of outputFiles) {
    await write(path, contents);
    page = page.replace(`{${extname(path)}}`, `${PUBLIC_PATH}/${basename(path)}`);
  }
  await write(join(outDir, 'index.html'), page);
}
