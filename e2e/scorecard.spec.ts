import {
  button,
  cell,
  chooseFromMenu,
  expectTotals,
  header,
  quickGame,
  namePlayers,
  score,
  shown,
  tapKeys,
  typeScores,
} from './scoring';
import { expect, expectAccessible, test, VIEWPORTS } from './support';

test('Quick Game opens four unnamed columns in one tap', async ({ newDevice }) => {
  const page = await newDevice();
  await expect(shown(page, 'Start your first game')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Quick Game').dblclick();
  await expectTotals(
    page,
    [1, 2, 3, 4].map((seat) => `Player ${seat}: total 0`),
  );
  await expect(button(page, 'Undo')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Quick Game Round 1' })).toHaveCount(1);
});

test('a column is added, and switching to low wins flips the placings', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await button(page, 'Add column').click();
  await score(page, '12+11+7', -20, 50, 50, 40);
  const totals = (places: string[]) =>
    [30, -20, 50, 50, 40].map((total, seat) => `Player ${seat + 1}: total ${total}, ${places[seat]}`);
  await expectTotals(page, totals(['4th', '5th', '1st', '1st', '3rd']));
  await button(page, 'High wins').click();
  await expectTotals(page, totals(['2nd', '1st', '4th', '4th', '3rd']));
});

test('zero and blank differ, and an earlier cell can be corrected or cleared', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await score(page, 12, 0, '', 5);
  await expect(cell(page, 'Ben', 1)).toHaveAccessibleName('Ben, round 1: 0');
  await expect(cell(page, 'Ana', 2)).toHaveAccessibleName('Ana, round 2: blank');

  await cell(page, 'Ana', 1).click();
  await score(page, 21);
  await expectTotals(page, ['Ana: total 21, 1st', 'Ben: total 5, 2nd']);
  await cell(page, 'Ben', 1).click();
  await button(page, 'Clear score').click();
  await expect(cell(page, 'Ben', 1)).toHaveAccessibleName(/blank/);
});

test('Undo goes back step by step, also after a restart', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await score(page, 1, 2, 3);
  await page.reload();
  await expect(cell(page, 'Player 3', 1)).toHaveAccessibleName(/: 3$/);

  await tapKeys(page, '9');
  await button(page, 'Undo').click();
  await expect(cell(page, 'Player 3', 1)).toHaveAccessibleName(/: 3$/);
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expect(cell(page, 'Player 2', 1)).toHaveAccessibleName(/blank, selected/);
  await expect(cell(page, 'Player 3', 1)).toHaveAccessibleName(/blank/);
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a half-typed number survives rotation, and is saved on moving away', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await tapKeys(page, '1');
  await page.setViewportSize(VIEWPORTS.landscape);
  await tapKeys(page, '2');
  await cell(page, 'Player 2', 1).click();
  await tapKeys(page, '34');
  await button(page, 'Finish').click();
  await expect(page.getByRole('group', { name: '1st: Player 2, 34' })).toBeVisible();
  await button(page, 'Back').click();
  await cell(page, 'Player 3', 1).click();
  await tapKeys(page, '56');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Player 3 leads' }).click();
  await expectTotals(page, [
    'Player 1: total 12, 3rd',
    'Player 2: total 34, 2nd',
    'Player 3: total 56, 1st',
    'Player 4: total 0',
  ]);
});

test('a sum past the limit is refused and stays to be corrected', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await typeScores(page, ['9999999+1']);
  await expect(page.getByRole('alert').filter({ hasText: 'The limit is 9,999,999' })).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(cell(page, 'Player 1', 1)).toHaveAccessibleName(/: 9999999, doubtful/);
});

test('names show as typed, and a duplicate is pointed out', async ({ newDevice }) => {
  const markup = '<img src=x onerror=alert(1)>';
  const page = await newDevice();
  await quickGame(page, [markup, 'Zoë', 'Cy']);
  await expect(header(page, markup)).toContainText(markup);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);

  await header(page, 'Cy').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' zoe');
  await expect(shown(page, 'Zoë already has a column')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('z'.repeat(81));
  await button(page, 'Save').click();
  await expect(shown(page, 'at most 80 characters')).toBeVisible();
});

test('columns move, sit out, join late and leave, and the dealer follows', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben', 'Cy', 'Dee']);
  await expect(header(page, 'Ana, dealer')).toBeVisible();
  await header(page, 'Dee').click();
  await button(page, 'Remove').click();
  await typeScores(page, [10, 20, 60]);
  await expect(header(page, 'Ben, dealer')).toBeVisible();

  await header(page, 'Ben').click();
  await button(page, 'Sit out').click();
  await expect(header(page, 'Cy, dealer')).toBeVisible();
  await button(page, 'Add column').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eve');
  await page.getByRole('radio', { name: 'Average, 30' }).click();
  await button(page, 'Add').click();
  await header(page, 'Eve').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Save').click();
  await score(page, 1, 2, 3);
  await expectTotals(page, [
    'Ana: total 11, 3rd',
    'Ben: total 20, unplaced',
    'Eve: total 32, 2nd',
    'Cy: total 63, 1st',
  ]);

  await chooseFromMenu(page, 'Dealer');
  await button(page, 'Ana').click();
  await expect(header(page, 'Ana, dealer')).toBeVisible();
  await chooseFromMenu(page, 'Dealer');
  await button(page, 'Hide the dealer chip').click();
  await expect(page.getByRole('button', { name: ', dealer' })).toHaveCount(0);
});

test('a doubtful score counts, is flagged, is reviewed on a tap, and never stops Finish', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await typeScores(page, [10, 10, 12, 12, 11, 11, 120, 90]);
  await expect(cell(page, 'Ana', 4)).toHaveAccessibleName('Ana, round 4: 120, doubtful');
  await cell(page, 'Ana', 4).click();
  await expect(button(page, 'Confirm all')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Edit Ana, round 4').click();
  await score(page, 12);
  await expect(cell(page, 'Ana', 4)).toHaveAccessibleName('Ana, round 4: 12');

  await button(page, 'Finish').click();
  await expect(shown(page, 'The totals include 1 doubtful score.')).toBeVisible();
  await expect(page.getByRole('group', { name: '1st: Ben, 123' })).toBeVisible();
  await button(page, 'Back').click();
  await cell(page, 'Ben', 4).click();
  await button(page, 'Confirm Ben, round 4').click();
  await expect(cell(page, 'Ben', 4)).toHaveAccessibleName(/^Ben, round 4: 90(, selected)?$/);
});

test('with 12 players and 50 rounds, names, totals and the cell stay in view', async ({ newDevice }) => {
  test.slow();
  const page = await newDevice();
  await quickGame(page);
  for (let added = 0; added < 8; added++) await button(page, 'Add column').click();
  await namePlayers(page, ['Bartholomew Featherstonehaugh'], 'Player 12');
  await typeScores(page, Array(12 * 50 - 1).fill(1));

  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    const whole = { ratio: 0.95 };
    await expect(cell(page, 'Featherstonehaugh', 50)).toBeInViewport(whole);
    await expect(header(page, 'Bartholomew')).toBeInViewport(whole);
    await expect(page.getByRole('group', { name: 'Featherstonehaugh: total 49' })).toBeInViewport(whole);
    for (const name of ['Next', 'Undo', 'Add column', 'Game menu'])
      await expect(button(page, name)).toBeInViewport(whole);
  }
  await expect(cell(page, 'Player 1', 1)).toHaveCount(0);
  await cell(page, 'Featherstonehaugh', 50).hover();
  await page.mouse.wheel(0, -5000);
  await expect(cell(page, 'Featherstonehaugh', 1)).toBeInViewport();
});
