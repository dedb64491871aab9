import type { Request } from '@playwright/test';

import { button, shown } from './scoring';
import { expect, expectAccessible, test, VIEWPORTS } from './support';
import { enterCode, expectInApp, expectOnPage, listen, liveGame } from './watching';

const EIGHT = ['Ana', 'Ben', 'Cy', 'Dee', 'Eve', 'Grandpa Bartholomew the Third', 'Gus', 'Hal'];
const PAGE_BUDGET_BYTES = 40_000;

test('a browser with no account enters a code, and scores update live', async ({ newDevice, server }) => {
  const game = await liveGame(server, ['Ana', 'Ben'], 'five-crowns');
  const page = await newDevice({ path: '/live' });
  await enterCode(page, 'K1');
  await expect(page.getByRole('alert')).toHaveText('A code is 6 letters, with no I or O.');
  await enterCode(page, 'zzzzzz');
  await expect(page.getByRole('alert')).toHaveText('No live game with that code.');
  await expectAccessible(page);

  await enterCode(page, game.code.toLowerCase());
  await expectOnPage(page, ['Ana 0', 'Ben 0']);
  await game.round(1, [12, 0]);
  await expectOnPage(page, ['Ben 0', 'Ana 12']);
  await expect(page.getByText('Round 2 of 11 · Ben leads · low score wins')).toBeVisible();
  await expect(page.getByRole('row', { name: /^1 · 3s/ }).getByRole('cell')).toHaveText(['12', '0']);
  await expectAccessible(page);

  await page.reload();
  await expectOnPage(page, ['Ben 0', 'Ana 12']);
  await game.round(2, [0, 18]);
  await expectOnPage(page, ['Ana 12', 'Ben 18']);

  await game.stop();
  await expect(page.getByRole('status')).toContainText('This broadcast has ended.');
  await expectOnPage(page, ['Ana 12', 'Ben 18']);
});

test('the page and the app say when the server is gone, and recover by themselves', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, ['Ana', 'Ben']);
  await game.round(1, [3, 1]);
  const page = await newDevice({ path: `/live?code=${game.code}` });
  const app = await newDevice({ path: `/app/watch/${game.code}` });
  await expectOnPage(page, ['Ana 3', 'Ben 1']);
  await expectInApp(app, ['Ana 3', 'Ben 1']);

  await server.stop();
  try {
    for (const device of [page, app]) {
      await expect(shown(device, 'Connection lost')).toBeVisible();
      await expect(shown(device, /^LIVE$/)).toBeHidden();
    }
  } finally {
    await server.start();
  }
  await game.round(2, [0, 9]);
  await expectOnPage(page, ['Ben 10', 'Ana 3']);
  await expectInApp(app, ['Ben 10', 'Ana 3']);
  for (const device of [page, app]) await expect(shown(device, 'Connection lost')).toBeHidden();
});

test('a name is shown as typed, and never run', async ({ newDevice, server }) => {
  const name = '<img src=x onerror=alert(1)>';
  const game = await liveGame(server, [name, 'Ben']);
  await game.round(1, [2, 1]);
  await game.play({ kind: 'finish', name });
  const page = await newDevice({ path: `/live?code=${game.code}` });
  await expectOnPage(page, [`${name} 2`, 'Ben 1']);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page.locator('img')).toHaveCount(0);
  await expectInApp(await newDevice({ path: `/app/watch/${game.code}` }), [`${name} 2`, 'Ben 1']);
});

test('eight players fit a TV without scrolling, and a small phone scrolls only down', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, EIGHT, 'five-crowns');
  for (let round = 1; round <= 10; round++)
    await game.round(
      round,
      EIGHT.map((_, at) => (at * 17 + round * 7) % 60),
    );
  const bank = await liveGame(server, EIGHT, 'bank');
  await bank.play({ kind: 'roll', total: 7 }, { kind: 'bank', columnId: 'c2' });

  for (const { code } of [game, bank]) {
    const page = await newDevice({ path: `/live?code=${code}` });
    await expect(page.getByRole('listitem')).toHaveCount(8);
    for (const viewport of [
      { width: 1920, height: 1080 },
      { width: 1280, height: 720 },
    ]) {
      await page.setViewportSize(viewport);
      for (const part of await page.locator('li, tr').all())
        await expect(part).toBeInViewport({ ratio: 0.98 });
      expect(await page.evaluate(() => document.documentElement.scrollHeight)).toBe(viewport.height);
    }
    await page.setViewportSize(VIEWPORTS.small);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(VIEWPORTS.small.width);
  }
});

test('on a phone, a follower reads the whole heading of each unnamed column', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, ['Player 1', 'Player 2', 'Player 3', 'Player 4']);
  await game.round(1, [1, 2, 3, 4]);

  for (const path of [`/live?code=${game.code}`, `/app/watch/${game.code}`]) {
    const page = await newDevice({ path });
    const names = shown(page, /^Player \d$/);
    await expect(names).toHaveCount(8);
    const cut = await names.evaluateAll((all) =>
      all
        .filter((name) => name.scrollWidth > name.clientWidth || name.scrollHeight > name.clientHeight)
        .map((name) => name.textContent),
    );
    expect(cut, path).toEqual([]);
  }
});

test('the page weighs under 40 KB, and loads sounds only once they are switched on', async ({
  newDevice,
  server,
}) => {
  const game = await liveGame(server, ['Ana', 'Ben'], 'bank');
  const requests: Request[] = [];
  const heard: string[] = [];
  const page = await newDevice({
    path: `/live?code=${game.code}`,
    prepare: (fresh) =>
      listen(
        fresh.on('request', (request) => requests.push(request)),
        heard,
      ),
  });
  const roll = { kind: 'roll', total: 5 };
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await game.play(roll, roll, roll);
  await game.play({ kind: 'doubles' });
  await expect(page.locator('.figure')).toContainText('30');
  await page.evaluate(() => document.fonts.ready);

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const total = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
  expect(total).toBeLessThan(PAGE_BUDGET_BYTES);
  expect(requests.filter((request) => request.resourceType() === 'media')).toEqual([]);

  await button(page, 'Fullscreen and sound').click();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement?.tagName)).toBe('HTML');
  await game.play({ kind: 'roll', total: 7 });
  await expect.poll(() => heard).toEqual(['bust']);
});
