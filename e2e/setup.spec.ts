import { button, cell, expectTotals, quickGame, saveResult, score, shown } from './scoring';
import { makeClub, openSetup, pickPlayers, placings, playRound } from './setupSteps';
import { expect, expectAccessible, test, VIEWPORTS } from './support';

test('the catalogue is grouped and searchable, and a game starts without names', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/new', viewport: VIEWPORTS.small });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Card & Table',
    'Dice',
    'Sideline',
    'Yard & Rec',
    'Darts',
  ]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dice' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Dice']);

  await page.getByRole('searchbox').fill(' SKÍP bo');
  await expect(button(page, 'Yahtzee')).toBeHidden();
  await button(page, 'Skip-Bo').click();
  await button(page, 'Decrease Players').click();
  await button(page, 'Start').dblclick();
  await expect(cell(page, 'Player 3', 1)).toBeVisible();
  await expect(cell(page, 'Player 4', 1)).toBeHidden();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: /Skip-Bo/ })).toHaveCount(1);
});

test('partners share a column, and each gets its result', async ({ newDevice, server }) => {
  const retired = { kind: 'player', playerId: 'old', name: 'Otto', retired: true };
  const { members, groupId } = await makeClub(server, ['Ana', 'Ben'], [retired]);
  const page = await newDevice({ signedInAs: members[0] });
  await openSetup(page, 'Spades');
  await page.getByRole('radio', { name: 'Friday Table' }).click();
  await pickPlayers(page, ['Ana', 'Ben']);
  await expect(page.getByRole('checkbox')).toHaveText(['Ana', 'Ben']);
  await page.getByLabel('Add names').fill('Dee, BEN');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Ben is already playing');
  await page.getByLabel('Add names').fill('Dee, Cy');
  await page.keyboard.press('Enter');
  await button(page, 'Move Cy up').click();
  await page.getByRole('switch', { name: 'Play in teams' }).click();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await playRound(page, [120, 80]);

  const wins = async () => {
    const { stats } = await server.call('GET', `/stats?groupId=${groupId}`, { token: members[1]!.token });
    return Object.fromEntries(stats.map((row: { name: string; wins: number }) => [row.name, row.wins]));
  };
  await expect.poll(wins).toEqual({ Ana: 1, Cy: 1, Ben: 0, Dee: 0 });

  await page.goto('/app/setup/euchre');
  await expect(page.getByRole('radio', { name: 'Friday Table' })).toBeChecked();
  await expect(button(page, 'Same as last: Ana & Cy vs Ben & Dee')).toBeVisible();
});

test('editing or deleting a custom game changes no past game', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/new' });
  await button(page, 'Build').click();
  const name = page.getByRole('textbox', { name: 'Name', exact: true });
  await name.fill('five-crowns');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Five Crowns is already listed');
  await expectAccessible(page);
  await name.fill('Cabo');
  await page.getByRole('radio', { name: 'Low score' }).click();
  await page.getByRole('textbox', { name: 'Target score' }).fill('100');
  await button(page, 'Save').click();
  await page.getByLabel('Add names').fill('Ana, Ben');
  await button(page, 'Start').click();
  await playRound(page, [5, 9]);
  const result = page.url();

  await page.goto('/app/new');
  await button(page, 'Options for Cabo').click();
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'High score' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Cabo')).toContainText('High score wins · to 100');
  await button(page, 'Options for Cabo').click();
  await button(page, 'History').click();
  await expect(page.getByRole('button', { name: /Cabo.*Ana won/ })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Options for Cabo').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete Cabo?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Cabo')).toBeHidden();
  await page.goto(result);
  await expect.poll(() => placings(page)).toEqual(['1st: Ana, 5', '2nd: Ben, 9']);
});

test('a named quick game is listed, and reaches a member once it is played in the group', async ({
  newDevice,
  server,
}) => {
  const { members } = await makeClub(server, ['Ana', 'Ben']);
  const ana = await newDevice({ signedInAs: members[0] });
  const ben = await newDevice({ signedInAs: members[1], path: '/app/new' });
  await quickGame(ana, ['Cy', 'Dee']);
  await score(ana, 3, 4);
  await saveResult(ana, 'Farkle');
  await button(ana, 'Done').click();

  await openSetup(ana, 'Farkle');
  await ana.getByRole('radio', { name: 'Friday Table' }).click();
  await ana.getByRole('textbox', { name: 'Target score' }).fill('50');
  await expect(button(ben, 'Farkle')).toBeHidden();
  await button(ana, 'Start').click();
  // One table's target is not the game's.
  await expect(button(ben, 'Farkle')).toContainText(/High score wins$/);
});

test('a group plays to its own target', async ({ newDevice, server }) => {
  const defaults = { kind: 'gameDefaults', gameName: 'Spades', targetScore: 300, rounds: null };
  const { members } = await makeClub(server, ['Ana', 'Ben'], [defaults]);
  const page = await newDevice({ signedInAs: members[1] });
  await openSetup(page, 'Spades');
  const target = page.getByRole('textbox', { name: 'Target score' });
  await expect(target).toHaveValue('500');
  await page.getByRole('radio', { name: 'Friday Table' }).click();
  await expect(target).toHaveValue('300');
  await pickPlayers(page, ['Ben', 'Ana']);
  await button(page, 'Start').click();
  await score(page, 300, 10);
  await expectTotals(page, ['Ben: total 300, 1st', 'Ana: total 10, 2nd']);
  await expect(shown(page, /Ben wins/).first()).toBeVisible();
});

test('sideline setup remembers the team and season, and the home side bats last', async ({
  newDevice,
  server,
}) => {
  const ana = await server.signUp('Ana');
  const page = await newDevice({ signedInAs: ana, path: '/app/setup/baseball' });
  const field = (name: string) => page.getByRole('textbox', { name });
  await field('Your team').fill('Hawks');
  await field('Opponent').fill('hawks');
  await field('Season').fill('Spring');
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toContainText('That is your own team');
  await expectAccessible(page);
  await field('Opponent').fill('Owls');
  await button(page, 'Start').click();
  await expect
    .poll(async () => (await server.call('GET', '/games', { token: ana.token })).games)
    .toMatchObject([{ season: 'Spring', ownSide: 1, placings: [{ label: 'Owls' }, { label: 'Hawks' }] }]);

  await page.goto('/app/setup/baseball');
  await expect(field('Your team')).toHaveValue('Hawks');
  await expect(field('Season')).toHaveValue('Spring');
  await button(page, 'Owls').click();
  await expect(field('Opponent')).toHaveValue('Owls');
});
