import {
  button,
  cell,
  chooseFromMenu,
  expectTotals,
  header,
  quickGame,
  saveResult,
  score,
  shown,
  typeScores,
} from './scoring';
import { expect, expectAccessible, test } from './support';

test('a named quick game enters history, and a guest’s whole game calls no API', async ({ newDevice }) => {
  const calls: string[] = [];
  const page = await newDevice({
    prepare: (opening) => {
      opening.on(
        'request',
        (request) => ['xhr', 'fetch'].includes(request.resourceType()) && calls.push(request.url()),
      );
      opening.on('websocket', (socket) => calls.push(socket.url()));
    },
  });
  await quickGame(page, ['Ana', 'Ben']);
  await score(page, 15, 9);
  await saveResult(page, 'skipbo ');
  await expect(page.getByRole('heading', { name: 'Ana won' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Skip-Bo Today · Ana won' })).toBeVisible();

  await button(page, 'See all finished games').click();
  await expectAccessible(page);
  await page.getByLabel('Search by game or player').fill('BEN');
  await page.getByRole('button', { name: 'Skip-Bo' }).click();
  await expect(cell(page, 'Ana', 1)).toHaveAccessibleName('Ana, round 1: 15');
  await expectAccessible(page);
  expect(calls).toEqual([]);
});

test('past players and games are offered next time, under their present names', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana']);
  await score(page, 1);
  await saveResult(page, 'Porch Rummy');
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'New Game' }).click();
  await button(page, 'Options for Porch Rummy').click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Deck Rummy');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await quickGame(page);
  await header(page, 'Player 2').click();
  await button(page, 'Ana').click();
  await button(page, 'Done · 4 players').click();
  await expect(header(page, 'Ana')).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Deck Rummy').click();
  await expect(button(page, 'Porch Rummy')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Game name' })).toHaveValue('Deck Rummy');
});

test('Finish fills a half-played round with zeros, and breaks a tie, which stays broken after Reopen', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben', 'Cy']);
  await typeScores(page, [45, 50, 40, 5]);
  await button(page, 'Finish').click();
  await expect(shown(page, 'Round 2 has no score for Ben and Cy.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fill with zeros').click();
  await expect(button(page, 'Fill with zeros')).toBeHidden();
  for (const name of ['1st: Ana, 50', '1st: Ben, 50', '3rd: Cy, 40'])
    await expect(page.getByRole('group', { name })).toBeVisible();

  await button(page, 'Wins the tie: Ben').click();
  await button(page, 'Save result').click();
  await expect(page.getByRole('heading', { name: 'Ben won' })).toBeVisible();
  await expect(page.getByRole('group', { name: '2nd: Ana, 50' })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Reopen').click();
  await saveResult(page);
  await expect(page.getByRole('heading', { name: 'Ben won' })).toBeVisible();
});

test('someone who leaves a low-wins game early does not win it, unless the keeper says so', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben', 'Cy']);
  await button(page, 'High wins').click();
  await typeScores(page, [10, 20, 5]);
  await header(page, 'Cy').click();
  await button(page, 'Sit out').click();
  await cell(page, 'Ana', 2).click();
  await score(page, 10, 20);
  await button(page, 'Finish').click();
  await expect(page.getByRole('group', { name: '1st: Ana, 20' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'unplaced: Cy, 5' })).toBeVisible();
  await expect(button(page, 'Fill with zeros')).toBeHidden();
  await button(page, 'Place anyway: Cy').click();
  await expect(page.getByRole('group', { name: '1st: Cy, 5' })).toBeVisible();
});

test('Play Again restarts the same table, once on a double tap', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await button(page, 'High wins').click();
  await score(page, 3, 4);
  await saveResult(page, 'Porch Rummy');
  await button(page, 'Play Again').evaluate((again: HTMLElement) => [again.click(), again.click()]);
  await expectTotals(page, ['Ana: total 0', 'Ben: total 0']);
  await expect(button(page, 'Low wins')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Porch Rummy Round 1' })).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Porch Rummy Today · Ana won' })).toHaveCount(1);
});

test('Reopen takes the result back until the next finish, and Delete asks first', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await score(page, 3, 4);
  await saveResult(page, 'Hearts');
  await button(page, 'Back').click();
  await button(page, 'Reopen').click();
  await cell(page, 'Ana', 1).click();
  await score(page, 30);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Active games' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Recent games' })).toBeHidden();

  await page.getByRole('button', { name: 'Hearts' }).click();
  await saveResult(page);
  await button(page, 'Done').click();
  await page.getByRole('button', { name: 'Hearts Today · Ana won' }).click();
  await chooseFromMenu(page, 'Delete game');
  await button(page, 'Cancel').click();
  await chooseFromMenu(page, 'Delete game');
  await button(page, 'Delete').click();
  await expect(shown(page, 'Start your first game')).toBeVisible();
});
