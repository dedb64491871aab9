import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { bundleServer } from './bundle';
import { buildLivePage } from './live/build';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));

await Promise.all([bundleServer(join(DIST, 'server')), buildLivePage(join(DIST, 'live'))]);
