import { readFile } from 'node:fs/promises';

import {
  addPlayers,
  backToGroup,
  choosePlayerOption,
  expectRoster,
  field,
  inDialog,
  quickGameInGroup,
  seedGroup,
  setOffline,
  tab,
  writeRules,
} from './groupSteps';
import { button, chooseFromMenu, quickGame, rename, saveResult, score, shown } from './scoring';
import { expect, expectAccessible, type NewDevice, test, type TestServer } from './support';

const DAY = 24 * 60 * 60 * 1000;

/** Ana owns the group, Ben is a member, and each has it open. */
async function twoMembers(server: TestServer, newDevice: NewDevice, players: string[] = []) {
  const accounts = [await server.signUp('Ana'), await server.signUp('Ben')] as const;
  const group = await seedGroup(server, accounts[0], [accounts[1]], players);
  const ana = await newDevice({ signedInAs: accounts[0], path: group.path });
  const ben = await newDevice({ signedInAs: accounts[1], path: group.path });
  for (const page of [ana, ben]) await expect(shown(page, `${players.length + 2} players`)).toBeVisible();
  return { group, ana, ben };
}

test('players added offline by two members all survive, and namesakes are offered as a merge', async ({
  newDevice,
  server,
}) => {
  const { ana, ben } = await twoMembers(server, newDevice);
  await setOffline([ana, ben], true);
  await addPlayers(ana, 'Cy, Zoë');
  await addPlayers(ben, 'Dee\n zoe ');
  await setOffline([ana, ben], false);

  for (const page of [ana, ben]) await expect(shown(page, 'Zoë is on the roster twice')).toBeVisible();
  await expectAccessible(ben);
  await button(ben, 'Merge').click();
  const guests = ['Cy', 'Dee', 'Zoë'].map((name) => `${name}, No account, 0 wins`);
  await expectRoster(ana, ['Ana (you), Owner, 0 wins', 'Ben, Member, 0 wins', ...guests]);
  await expectRoster(ben, ['Ben (you), Member, 0 wins', 'Ana, Owner, 0 wins', ...guests]);
});

test('of two offline edits to the house rules the newer wins, the other is told, and can be restored', async ({
  newDevice,
  server,
}) => {
  const { ana, ben } = await twoMembers(server, newDevice);
  await setOffline([ana, ben], true);
  await writeRules(ana, 'Aces are low.');
  await writeRules(ben, 'Aces are high.');
  await setOffline([ben, ana], false);

  await expect(shown(ana, 'Aces are high.')).toBeVisible();
  await expect(shown(ana, 'Ben changed the house rules without seeing your edit')).toBeVisible();
  await expectAccessible(ana);
  await button(ana, 'Compare').click();
  await expect(shown(ana, /^Aces are/)).toHaveText(['Aces are high.', 'Aces are low.']);
  await expectAccessible(ana);
  await button(ana, 'Restore').click();
  await expect(shown(ben, 'Aces are low.')).toBeVisible();
  await expect(shown(ben, /^Ana · Today/)).toBeVisible();
  await expect(shown(ben, 'without seeing your edit')).toBeHidden();
});

test('a change that arrives never replaces what is being typed', async ({ newDevice, server }) => {
  const { ana, ben } = await twoMembers(server, newDevice);
  await tab(ana, 'House rules').click();
  await button(ana, 'Write house rules').click();
  await field(ana, 'Rules for every game').fill('Half a thou');
  await writeRules(ben, 'No phones.');
  await expect(shown(ana, 'Ben saved the version below while you were typing')).toBeVisible();
  await expect(field(ana, 'Rules for every game')).toHaveValue('Half a thou');
  await expectAccessible(ana);
  await button(ana, 'Back').click();
  await button(ana, 'Keep editing').click();
  await button(ana, 'Save').click();
  await expect(shown(ben, 'Ana changed the house rules without seeing your edit')).toBeVisible();
});

test('a game’s notes are one tap away on its board, and its target is the group’s', async ({
  newDevice,
  server,
}) => {
  const { group, ana, ben } = await twoMembers(server, newDevice);
  await tab(ana, 'House rules').click();
  await button(ana, 'Add rules for a game').click();
  await inDialog(ana, /^Spades/).click();
  await field(ana, 'Target score').fill('300');
  await field(ana, 'Notes').fill('No blind nil.');
  await button(ana, 'Save').click();
  await expect(shown(ana, 'To 300')).toBeVisible();

  await button(ben, 'New game').click();
  await inDialog(ben, 'Choose a game').click();
  await ben.getByRole('button', { name: /^Spades/ }).click();
  await expect(field(ben, 'Target score')).toHaveValue('300');
  await ben.goto(
    `/app/game/${await group.addGame({ Ana: 1, Ben: 2 }, { gameType: 'spades', isFinished: false })}`,
  );
  await button(ben, 'House rules').click();
  await expect(ben.getByRole('dialog')).toContainText('No blind nil.');
});

test('two members each score a game offline, and both are under the day they were played', async ({
  newDevice,
  server,
}) => {
  const { ana, ben } = await twoMembers(server, newDevice);
  await setOffline([ana, ben], true);
  await ben.clock.setSystemTime(new Date(2024, 2, 9, 20));
  await ana.clock.setSystemTime(new Date(2024, 2, 8, 20));
  for (const [page, name] of [
    [ana, 'Nertz'],
    [ben, 'Pitch'],
  ] as const) {
    await quickGameInGroup(page, ['Ana', 'Ben']);
    await score(page, 7, 3);
    await saveResult(page, name);
    await backToGroup(page);
    await page.clock.setSystemTime(new Date());
  }
  await setOffline([ben, ana], false);

  for (const page of [ana, ben]) {
    await tab(page, 'History').click();
    await expect(page.getByTestId('history')).toContainText(/Mar 9, 2024.*Pitch.*Mar 8, 2024.*Nertz/);
  }
});

test('dragging a row turns to the next tab without pressing the row', async ({ newDevice, server }) => {
  const { ana } = await twoMembers(server, newDevice);
  await button(ana, 'Options for Ben').hover();
  const { y } = (await button(ana, 'Options for Ben').boundingBox())!;
  await ana.mouse.down();
  await ana.mouse.move(20, y + 22, { steps: 12 });
  await ana.mouse.up();
  await button(ana, 'Write house rules').click();
  await expect(field(ana, 'Rules for every game')).toBeVisible();
});

test('renaming, merging and parting players keeps every result', async ({ newDevice, server }) => {
  const { group, ana, ben } = await twoMembers(server, newDevice, ['Cy', 'Cyrus']);
  await group.addGame({ Cy: 0, Ana: 26 });
  await group.addGame({ Cyrus: 2, Ana: 20, Ben: 4 });
  const members = ['Ben (you), Member, 0 wins', 'Ana, Owner, 0 wins'];
  await choosePlayerOption(ana, 'Cyrus', 'Rename or recolour');
  await field(ana, 'Name').fill('Cyril');
  await button(ana, 'Save').click();
  await expectRoster(ben, [...members, 'Cy, No account, 1 win', 'Cyril, No account, 1 win']);

  await choosePlayerOption(ana, 'Cy', 'Merge into another player');
  await inDialog(ana, 'Cyril').click();
  await button(ana, 'Merge').click();
  await expectRoster(ben, [...members, 'Cyril, No account, 2 wins']);

  await ana.getByRole('button', { name: /^Cyril, / }).click();
  await expect(ana.getByRole('group', { name: 'Games: 2' })).toBeVisible();
  await expect(shown(ana, 'Cyril finished ahead').locator('..')).toContainText('2');
  await expectAccessible(ana);
  await button(ana, 'Undo merge').click();
  await choosePlayerOption(ana, 'Cyril', 'Retire');
  await expectRoster(ben, [...members, 'Cy, No account, 1 win', 'Cyril, No account, 1 win']);
  await expect(ben.getByRole('heading', { name: 'Retired' })).toBeVisible();
});

test('reopening, swapping a player and finishing again keeps the scores and counts once', async ({
  newDevice,
  server,
}) => {
  const { ana, ben } = await twoMembers(server, newDevice, ['Cy']);
  await quickGameInGroup(ana, ['Ana', 'Ben']);
  await score(ana, 4, 9);
  await saveResult(ana, 'Nertz');
  await backToGroup(ana);
  await expectRoster(ben, ['Ben (you), Member, 1 win', 'Ana, Owner, 0 wins', 'Cy, No account, 0 wins']);

  await tab(ana, 'History').click();
  await ana.getByRole('button', { name: /Nertz/ }).click();
  await button(ana, 'Reopen').click();
  await expect(shown(ben, /^0 games$/)).toBeVisible();
  await rename(ana, 'Ben', 'Cy');
  await saveResult(ana);
  await expectRoster(ben, ['Ben (you), Member, 0 wins', 'Ana, Owner, 0 wins', 'Cy, No account, 1 win']);
  await tab(ben, 'History').click();
  await ben.getByRole('button', { name: /Nertz.*Cy won/ }).click();
  await expect(ben.getByRole('group', { name: 'Cy: total 9, 1st' })).toBeVisible();
  await expect(ben.getByRole('group', { name: 'Ana: total 4, 2nd' })).toBeVisible();
});

test('a finished quick game is put into a group, with its columns matched to the roster', async ({
  newDevice,
  server,
}) => {
  const { ana, ben } = await twoMembers(server, newDevice);
  await ana.goto('/');
  await quickGame(ana, ['ana', 'Benny', 'Dee']);
  await score(ana, 1, 8, 3);
  await saveResult(ana, 'Nertz');
  await button(ana, 'Back').click();
  await chooseFromMenu(ana, 'Put into a group');
  await inDialog(ana, /^Benny/).click();
  await inDialog(ana, /^Ben$/).click();
  await expectAccessible(ana);
  await button(ana, 'Add to Friday Table').click();
  await expectRoster(ben, ['Ben (you), Member, 1 win', 'Ana, Owner, 0 wins', 'Dee, No account, 0 wins']);
});

test('history is filtered, ranked and exported, and reads the same offline', async ({
  newDevice,
  server,
}) => {
  const { group, ben } = await twoMembers(server, newDevice, ['Cy']);
  await group.addGame({ Ana: -5, Ben: 10 }, { playedAt: Date.now() - 30 * DAY });
  await group.addGame({ Cy: 90, Ben: 10 }, { gameType: 'spades', playedAt: Date.now() - 20 * DAY });
  await group.addGame({ Cy: 0, Ana: 26 });
  await expect(shown(ben, /^3 games$/)).toBeVisible();
  await setOffline([ben], true);
  await tab(ben, 'History').click();
  const games = ben.getByRole('button', { name: / won/ });
  await expect(games).toHaveText([/Hearts.*Cy won/, /Spades.*Cy won/, /Hearts.*Ana won/]);
  await expectAccessible(ben);

  await ben.getByRole('radio', { name: 'Standings' }).click();
  await expect(shown(ben, /average place/)).toHaveText([
    /^2 wins in 2 games/,
    /^1 win in 2 games/,
    /^0 wins in 2/,
  ]);
  await ben.getByRole('radio', { name: 'Games' }).click();
  await ben.getByRole('button', { name: 'Filter by player' }).click();
  await inDialog(ben, 'Ben').click();
  await expect(games).toHaveText([/Spades/, /Hearts.*Ana won/]);
  await ben.getByRole('button', { name: 'Filter by game' }).click();
  await inDialog(ben, 'Hearts').click();
  await expect(games).toHaveText([/Hearts.*Ana won/]);

  const [download] = await Promise.all([ben.waitForEvent('download'), button(ben, 'Export as CSV').click()]);
  expect(download.suggestedFilename()).toBe('Friday-Table-history.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFGame number,.*\r\n.*,Hearts,Ana,,1,-5\r\n.*,Hearts,Ben,,2,10$/,
  );
});
