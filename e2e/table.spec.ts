import type { Page } from '@playwright/test';

import {
  button,
  cell,
  chooseFromMenu,
  expectTotals,
  header,
  quickGame,
  rename,
  saveResult,
  score,
  shown,
  typeScores,
} from './scoring';
import { expect, expectAccessible, test, VIEWPORTS } from './support';

const names = (page: Page) => page.getByRole('textbox', { name: 'Add names' });

test('three names take two taps, and settle that three play', async ({ newDevice }) => {
  const page = await newDevice({ viewport: VIEWPORTS.small });
  await quickGame(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await header(page, 'Player 1').click();
  await expect(names(page)).toBeFocused();
  await page.keyboard.type('Ana\nBen, Cy');
  await expectAccessible(page);
  await button(page, 'Done · 3 players').click();
  await score(page, 10, 20, 30, 5, 6, 7);
  await expectTotals(page, ['Ana: total 15, 3rd', 'Ben: total 26, 2nd', 'Cy: total 37, 1st']);
});

test('the sheet takes a pasted list, refuses a name twice, and offers recent players', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page);
  await header(page, 'Player 2').click();
  await page.keyboard.insertText('1. Ana\n2. Ben\n3. ana');
  await expect(page.getByRole('alert')).toContainText('Ana is already playing');
  await names(page).fill('Ana\nBen\nCy\nDee\nEve');
  await button(page, 'Remove Cy').click();
  await button(page, 'Move Ben up').click();
  await button(page, 'Done · 4 players').click();
  await typeScores(page, [1, 2, 3, 4]);
  await saveResult(page);
  await button(page, 'Done').click();

  await quickGame(page);
  await header(page, 'Player 1').click();
  for (const name of ['Eve', 'Ben']) await button(page, name).click();
  await expect(button(page, 'Cy')).toBeHidden();
  await button(page, 'Done · 2 players').click();
  await expectTotals(page, ['Eve: total 0', 'Ben: total 0']);
});

test('rounds that only their winners scored stay dealt, and Rest 0 ends one', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await typeScores(page, [25, '', '', '', '', 30, '', '']);
  await page.reload();
  await expect(header(page, 'Player 3, dealer')).toBeVisible();
  await expect(cell(page, 'Player 1', 3)).toHaveAccessibleName(/selected/);

  await cell(page, 'Player 3', 3).click();
  await page.keyboard.type('40');
  await button(page, 'Rest 0').click();
  await expect(cell(page, 'Player 1', 4)).toHaveAccessibleName(/selected/);
  for (const [name, value] of [
    ['Player 1', 0],
    ['Player 3', 40],
    ['Player 4', 0],
  ] as const)
    await expect(cell(page, name, 3)).toHaveAccessibleName(`${name}, round 3: ${value}`);
  await button(page, 'Undo').click();
  await expect(shown(page, 'Undone: 4 scores in round 3')).toBeVisible();
  await expect(cell(page, 'Player 1', 3)).toHaveAccessibleName(/blank/);
});

test('a latecomer’s blank in the round that they joined is asked about', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await button(page, 'High wins').click();
  await typeScores(page, [20, 25, 20]);
  await button(page, 'Add column').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eve');
  await page.getByRole('radio', { name: 'Worst, 25' }).click();
  await button(page, 'Add').click();
  await score(page, 25, '', 5, 5, 5);
  await button(page, 'Finish').click();
  await expect(shown(page, 'Round 2 has no score for Eve.')).toBeVisible();
  await expect(page.getByRole('group', { name: '1st: Ana, 45' })).toBeVisible();
});

test('a round is deleted or inserted, and Undo takes that back', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await typeScores(page, [1, 2, 10, 20]);
  await button(page, 'Options for round 1').click();
  await expectAccessible(page);
  await button(page, 'Delete round').click();
  await expect(cell(page, 'Ana', 1)).toHaveAccessibleName('Ana, round 1: 10');
  await button(page, 'Undo').click();
  await expect(shown(page, 'Undone: Delete round 1')).toBeVisible();

  await chooseFromMenu(page, 'Insert or delete a round');
  await button(page, 'Insert a round before').click();
  await expect(cell(page, 'Ana', 2)).toHaveAccessibleName(/blank, selected/);
  await score(page, 100, 200, 7);
  await expect(cell(page, 'Ben', 3)).toHaveAccessibleName('Ben, round 3: 20');
  await expect(cell(page, 'Ana', 4)).toHaveAccessibleName('Ana, round 4: 7');
  await expectTotals(page, ['Ana: total 118, 2nd', 'Ben: total 222, 1st']);
});

test('a fraction is refused, a comma parts thousands, and Minus can come last', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  for (const fraction of ['1.5', '0,5']) {
    await typeScores(page, [fraction]);
    await expect(page.getByRole('alert').filter({ hasText: 'Scores are whole numbers' })).toBeVisible();
    await expect(button(page, 'Options for round 1')).toBeHidden();
    await page.keyboard.press('Escape');
  }
  await typeScores(page, ['1,250']);
  await score(page, '20-');
  await expectTotals(page, ['Ana: total 1250, 1st', 'Ben: total -20, 2nd']);
});

test('“Normal in this game” holds for the next game of that name', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await typeScores(page, [1500, 1700]);
  await cell(page, 'Ana', 1).click();
  await button(page, 'Normal in this game').click();
  await saveResult(page, 'Canasta');
  await button(page, 'Play Again').click();
  await score(page, 1600);
  await expect(cell(page, 'Ana', 1)).toHaveAccessibleName('Ana, round 1: 1600');
});

test('a game finished without scores is no one’s win', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await saveResult(page);
  await expect(page.getByRole('heading', { name: 'No result' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Quick Game Today · No result' })).toBeVisible();
});

test('a guest changes their mind about who they are, and Undo takes back only the claim', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben', 'Cy']);
  await typeScores(page, [30, 10, 20]);
  const choose = async (name: string, choice: string) => {
    await header(page, name).click();
    await button(page, choice).click();
  };
  await choose('Cy', 'This is me');
  await button(page, 'Undo').click();
  await expect(header(page, 'Cy')).toHaveAccessibleName('Edit Cy');
  await choose('Ben', 'This is me');
  await choose('Ben', 'This is not me');
  await choose('Ana', 'This is me');
  await saveResult(page);
  await expect(page.getByRole('heading', { name: 'Ana won' })).toBeVisible();
  for (const name of ['1st: Ana, 30', '2nd: Cy, 20', '3rd: Ben, 10'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Quick Game Today · You won' })).toBeVisible();
});

test('a new spelling after a first finish is kept', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Jose', 'sam']);
  await typeScores(page, [2, 1]);
  await saveResult(page);
  await button(page, 'Play Again').click();
  await rename(page, 'Jose', 'José');
  await rename(page, 'sam', 'Sam');
  await expectTotals(page, ['José: total 0', 'Sam: total 0']);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Quick Game Today · José won' })).toBeVisible();
});
