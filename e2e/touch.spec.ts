import type { Locator, Page } from '@playwright/test';

import { button, expectTotals, quickGame } from './scoring';
import { test } from './support';

async function centreOf(key: Locator) {
  const { x, y, width, height } = (await key.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright's own taps are one finger that never moves. */
async function fingersOn(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  return (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: { x: number; y: number; id?: number }[]
  ) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
}

const totals = (first: number) => [
  `Player 1: total ${first}, 1st`,
  ...[2, 3, 4].map((n) => `Player ${n}: total 0`),
];

test('a key counts once for a finger, a mouse or the keyboard', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await quickGame(page);
  await button(page, '1').tap();
  await button(page, '1').tap();
  await button(page, '2').click();
  await button(page, 'Next').press('Space');
  await expectTotals(page, totals(112));
});

test('two thumbs that overlap both count, and a finger that slides off does not', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await quickGame(page);
  const touch = await fingersOn(page);
  const left = { ...(await centreOf(button(page, '4'))), id: 0 };
  const right = { ...(await centreOf(button(page, '6'))), id: 1 };
  await touch('touchStart', left);
  await touch('touchStart', left, right);
  await touch('touchEnd', left);
  await touch('touchEnd');

  await touch('touchStart', left);
  await touch('touchMove', { ...right, id: 0 });
  await touch('touchEnd');
  await button(page, 'Next').tap();
  await expectTotals(page, totals(46));
});
