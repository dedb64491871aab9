import type { Locator, Page } from '@playwright/test';

import { inDialog, tab, writeRules } from './groupSteps';
import { button, cell, expectTotals, quickGame, saveResult, shown, typeScores } from './scoring';
import { makeClub, openSetup, pickPlayers } from './setupSteps';
import { expect, type NewDevice, test } from './support';

const GAP_MS = 150;
const PAUSE_MS = 500;

/** Two taps on one spot, whatever is there for the second, with time for a person to think on either side. */
async function doubleTap(control: Locator) {
  const page = control.page();
  await control.tap({ trial: true });
  await page.waitForTimeout(PAUSE_MS);
  const { x, y, width, height } = (await control.boundingBox())!;
  // Off the middle, where a row of two buttons has a gap.
  const tap = () => page.touchscreen.tap(x + width * 0.7, y + height / 2);
  await page.evaluate(() => document.documentElement.toggleAttribute('data-hurried', true));
  await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, GAP_MS)).then(tap)]);
  await page.evaluate(() => document.documentElement.toggleAttribute('data-hurried', false));
  await page.waitForTimeout(PAUSE_MS);
}

async function board(newDevice: NewDevice, game: string): Promise<Page> {
  const page = await newDevice({ hasTouch: true });
  await openSetup(page, game);
  await button(page, 'Start').click();
  await expect(button(page, 'Finish')).toBeVisible();
  return page;
}

test('Save result starts no game, and Reopen enters no score', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await quickGame(page, ['Ana', 'Ben']);
  await typeScores(page, [3, 4]);
  await button(page, 'Finish').click();
  await doubleTap(button(page, 'Save result'));
  await expect(page.getByRole('heading', { name: 'Ben won' })).toBeVisible();

  await button(page, 'Back').click();
  await doubleTap(button(page, 'Reopen'));
  await expect(cell(page, 'Ana', 2)).toHaveAccessibleName(/blank, selected/);
  await saveResult(page);
  await button(page, 'Back').click();
  await expect(cell(page, 'Ana', 2)).toBeHidden();
});

test('digits and +1 count every tap, and a dialog stays open', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await quickGame(page, ['Ana', 'Ben']);
  await doubleTap(button(page, '7'));
  await doubleTap(button(page, 'Rest 0'));
  await expectTotals(page, ['Ana: total 77, 1st', 'Ben: total 0, 2nd']);
  await expect(cell(page, 'Ana', 2)).toHaveAccessibleName(/blank, selected/);
  await doubleTap(button(page, 'Game menu'));
  await expect(inDialog(page, 'Toolbox')).toBeVisible();

  const match = await board(newDevice, 'Baseball');
  await doubleTap(match.getByRole('button', { name: 'for Team 1, now 0' }));
  await expect(match.getByRole('button', { name: 'for Team 1, now 2' })).toBeVisible();
  await doubleTap(button(match, 'End half'));
  await expect(match.getByRole('heading', { name: 'Bottom 1st' })).toBeVisible();
});

test('a Yahtzee box is scored once', async ({ newDevice }) => {
  const page = await board(newDevice, 'Yahtzee');
  for (const face of '11123') await button(page, face).click();
  await doubleTap(button(page, 'Player 1, Ones, score 3'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Player 1, Ones, 3')).toBeVisible();
});

test('a 7 that busts does not start the next round with 70', async ({ newDevice }) => {
  const page = await board(newDevice, 'Bank');
  for (const roll of '456') await button(page, roll).click();
  await doubleTap(button(page, '7, BUST'));
  await expect(shown(page, 'Bust: a 7 lost 15')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Pot 0' })).toBeVisible();
});

test('the builder saves one game', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await tab(page, 'New Game').click();
  await button(page, 'Build').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Farkle');
  await doubleTap(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Farkle' })).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
});

test('Restore, a playlist’s cross and Skip each act once', async ({ newDevice, server }) => {
  const gameTypeIds = ['hearts', 'uno', 'uno', 'skyjo'];
  const playlist = { kind: 'playlist', playlistId: 'classics', name: 'Classics', gameTypeIds };
  const { members, path } = await makeClub(server, ['Ana', 'Ben'], [playlist]);
  const page = await newDevice({ signedInAs: members[0], path, hasTouch: true });
  for (const text of ['Aces are low.', 'Aces are high.']) await writeRules(page, text);
  await button(page, 'Edit rules for every game').click();
  await page.getByRole('button', { name: /^Versions/ }).click();
  await doubleTap(button(page, 'Restore'));
  await page.goto(path);
  await tab(page, 'House rules').click();
  await expect(shown(page, 'Aces are low.')).toBeVisible();

  await tab(page, 'Playlists').click();
  await page.getByRole('button', { name: /^Classics/ }).click();
  await doubleTap(button(page, 'Remove Hearts'));
  await expect(shown(page, /^\d+\. /)).toHaveText(['1. Uno', '2. Uno', '3. Skyjo']);
  await button(page, 'Pick tonight’s players').click();
  await pickPlayers(page, ['Ana', 'Ben']);
  await button(page, 'Start the night').click();
  await doubleTap(button(page, 'Skip Uno'));
  await expect(shown(page, 'Up next · game 2 of 3')).toBeVisible();
});
