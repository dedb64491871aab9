import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { ROUTES } from '@game-night/core';
import { afterAll, describe, expect, test } from 'vitest';
import { serverForSuite } from '../support';

const BUNDLE = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;

describe('the site', () => {
  const distDir = mkdtempSync(join(tmpdir(), 'game-night-dist-'));
  const files = {
    'web/index.html': 'the app',
    'web/sw.js': 'the worker',
    [`web${BUNDLE}`]: 'the bundle',
    [`web${BUNDLE}.br`]: brotliCompressSync('the bundle'),
    'live/index.html': 'the live page',
    'live/assets/main-AB12.js': 'its script',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(distDir, name)), { recursive: true });
    writeFileSync(join(distDir, name), content);
  }
  const server = serverForSuite('SQLite', { distDir });
  afterAll(() => rmSync(distDir, { recursive: true }));
  const get = (path: string) => fetch(server.url + path, { headers: { 'accept-encoding': 'br, gzip' } });

  test.each([
    ['/', 'the app', 'no-cache'],
    ['/app/group/abc?tab=1', 'the app', 'no-cache'],
    ['/sw.js', 'the worker', 'no-cache'],
    [BUNDLE, 'the bundle', 'immutable'],
    ['/live?code=ABCDEF', 'the live page', 'no-cache'],
    ['/live/', 'the live page', 'no-cache'],
    ['/live/assets/main-AB12.js', 'its script', 'immutable'],
  ])('%s is %s, %s', async (path, content, caching) => {
    const response = await get(path);
    expect(await response.text()).toBe(content);
    expect(response.headers.get('cache-control')).toContain(caching);
  });

  test('a precompressed file is sent as it is', async () => {
    const { headers } = await get(BUNDLE);
    expect([headers.get('content-encoding'), headers.get('content-type')]).toEqual([
      'br',
      expect.stringContaining('javascript'),
    ]);
  });

  test('a missing file is a 404, and not the app', async () => {
    expect((await get('/_expo/static/js/web/old.js')).status).toBe(404);
  });

  test('pages run only their own scripts, and stay on plain http', async () => {
    const policy = (await get('/')).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  });

  test('the OpenAPI document lists every route and nothing else', async () => {
    const { paths } = JSON.parse(await (await get('/openapi.json')).text());
    const operations = Object.values<object>(paths).flatMap((methods) => Object.values(methods));
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(ROUTES).sort());
    expect(JSON.stringify(paths['/games/{id}/entries'].post.requestBody)).toContain('columnId');
  });
});
