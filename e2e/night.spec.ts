import type { Page } from '@playwright/test';

import { button, shown } from './scoring';
import { makeClub, pickPlayers, placings, playRound } from './setupSteps';
import { expect, expectAccessible, test } from './support';

const playlistOf = (...gameTypeIds: string[]) => ({
  kind: 'playlist',
  playlistId: 'classics',
  name: 'Classics',
  gameTypeIds,
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const games = (page: Page) => shown(page, /^\d+\. /);

const STANDINGS = [
  '1st: Ben, 1. 1 win in 3 games · average place 1.67',
  '2nd: Ana, 1. 1 win in 3 games · average place 2.67',
  '3rd: Dee, 1. 1 win in 3 games · average place 3.0',
  '4th: Cy, 0. 0 wins in 3 games · average place 3.0',
  '5th: Eli, 0. 0 wins in 3 games · average place 4.67',
];

async function addGame(page: Page, name: string) {
  await button(page, 'Add a game').click();
  await page.getByRole('searchbox', { name: 'Search games' }).fill(name);
  await button(page, name).click();
}

async function choose(page: Page, option: string) {
  await button(page, 'Playlist options').click();
  await button(page, option).click();
}

test('a whole night ends with the same history and standings on every device', async ({
  newDevice,
  server,
}) => {
  test.slow();
  const { members, path } = await makeClub(
    server,
    ['Ana', 'Ben', 'Cy'],
    [{ kind: 'player', playerId: 'dee', name: 'Dee' }],
  );
  const ana = await newDevice({ signedInAs: members[0], path });
  const ben = await newDevice({ signedInAs: members[1], path });
  const cy = await newDevice({ signedInAs: members[2], path });

  await tab(ana, 'Playlists');
  await button(ana, 'New playlist').click();
  await ana.getByRole('textbox', { name: 'Playlist name' }).fill('Classics');
  await button(ana, 'Create').click();
  for (const name of ['Hearts', 'Uno', 'Skyjo']) await addGame(ana, name);
  await button(ana, 'Pick tonight’s players').click();
  await pickPlayers(ana, ['Ana', 'Ben', 'Cy', 'Dee']);
  await ana.getByLabel('Add names').fill('Eli');
  await expectAccessible(ana);
  await button(ana, 'Start the night').click();
  await expect(shown(cy, 'Game 1 of 3 · Hearts is next')).toBeVisible();

  await button(ana, 'Start Hearts').click();
  await expect(shown(cy, 'Game 1 of 3 · Hearts is in play')).toBeVisible();
  await playRound(ana, [1, 2, 3, 4, 5]);
  await expect(shown(cy, 'Game 2 of 3 · Uno is next')).toBeVisible();

  // The keeper has no network for all of the second game.
  await ana.context().setOffline(true);
  await button(ana, 'Start Uno').click();
  await playRound(ana, [1, 4, 3, 5, 2]);
  await expect(button(ana, 'Start Skyjo')).toBeVisible();
  await expect(shown(cy, 'Game 2 of 3 · Uno is next')).toBeVisible();
  await ana.context().setOffline(false);
  await expect(shown(cy, 'Game 3 of 3 · Skyjo is next')).toBeVisible();

  // Another member, after a restart, keeps the third while Cy is away. His own column shows first.
  await cy.context().setOffline(true);
  await ben.reload();
  await ben.getByRole('button', { name: /Skyjo is next/ }).click();
  await expectAccessible(ben);
  await button(ben, 'Start Skyjo').click();
  await playRound(ben, [1, 2, 3, 4, 5]);
  await cy.context().setOffline(false);
  await button(ben, 'See the night’s standings').click();

  await expect(shown(ben, 'Ben wins the night')).toBeVisible();
  await expect.poll(() => placings(ben)).toEqual(STANDINGS);
  await expectAccessible(ben);

  for (const page of [ana, ben]) await page.goto(path);
  for (const [page, me] of [
    [ana, 'Ana'],
    [ben, 'Ben'],
    [cy, 'Cy'],
  ] as const) {
    const won = (game: string, name: string) => new RegExp(`${game}.*${name === me ? 'You' : name} won`);
    await tab(page, 'History');
    await expect(page.getByRole('button', { name: / won/ })).toHaveText([
      won('Skyjo', 'Ben'),
      won('Uno', 'Dee'),
      won('Hearts', 'Ana'),
    ]);
    await page.getByRole('radio', { name: 'Standings' }).click();
    await expect.poll(() => placings(page)).toEqual(STANDINGS);
    await tab(page, 'Playlists');
    await page.getByRole('button', { name: /3 games played/ }).click();
    await expect(shown(page, 'Ben wins the night')).toBeVisible();
    await expect.poll(() => placings(page)).toEqual(STANDINGS);
  }
});

test('a table must change to fit a game, a game can be skipped, and the night can end early', async ({
  newDevice,
  server,
}) => {
  const { members, path } = await makeClub(server, ['Ana', 'Ben'], [playlistOf('wizard', 'hearts', 'uno')]);
  const page = await newDevice({ signedInAs: members[0], path });
  await tab(page, 'Playlists');
  await button(page, 'Start Classics').click();
  await button(page, 'Start the night').click();
  await expect(shown(page, 'Pick who is playing tonight.')).toBeVisible();
  await pickPlayers(page, ['Ana', 'Ben']);
  await button(page, 'Start the night').click();

  await expect(shown(page, 'Wizard needs at least 3 players')).toBeVisible();
  await expect(button(page, 'Start Wizard')).toBeHidden();
  await button(page, 'Change table').click();
  await page.getByLabel('Add names').fill('Cy');
  await button(page, 'Start').click();
  await playRound(page, [10, 20, 30]);

  await expect(shown(page, 'Ana, Ben and Cy')).toBeVisible();
  await button(page, 'Skip Hearts').click();
  await expect(button(page, 'Start Uno')).toBeVisible();
  await button(page, 'Standings so far').click();
  await button(page, 'End the night').click();
  await button(page, 'End it').click();
  await expect(shown(page, 'Cy wins the night')).toBeVisible();
  await expect(shown(page, /^(Cy won|Skipped|Not played)$/)).toHaveText(['Cy won', 'Skipped', 'Not played']);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /1 game played/ })).toBeVisible();
});

test('two members edit a playlist offline, and both sets of changes survive', async ({
  newDevice,
  server,
}) => {
  const { members, groupId } = await makeClub(server, ['Ana', 'Ben'], [playlistOf('hearts', 'uno', 'golf')]);
  const path = `/app/playlist/${groupId}/classics`;
  const ana = await newDevice({ signedInAs: members[0], path });
  const ben = await newDevice({ signedInAs: members[1], path });
  for (const page of [ana, ben]) {
    await expect(games(page)).toHaveCount(3);
    await page.context().setOffline(true);
  }

  await button(ana, 'Move Golf up').click();
  await addGame(ben, 'Yahtzee');
  await button(ana, 'Move Golf up').click();
  await button(ben, 'Remove Uno').click();
  await choose(ana, 'Rename');
  await ana.getByRole('textbox', { name: 'Playlist name' }).fill('Friday');
  await button(ana, 'Save').click();
  await addGame(ana, 'Bank');

  for (const page of [ana, ben]) await page.context().setOffline(false);
  for (const page of [ana, ben]) {
    await expect(page.getByRole('heading', { name: 'Friday', exact: true })).toBeVisible();
    // Each new game stays behind the one that it was added after.
    await expect(games(page)).toHaveText(['1. Golf', '2. Yahtzee', '3. Hearts', '4. Bank']);
  }
  await expectAccessible(ana);
});

test('a playlist shows a deleted game as such, and can be duplicated and deleted', async ({
  newDevice,
  server,
}) => {
  const { members, path } = await makeClub(server, ['Ana'], [playlistOf('hearts', 'since-deleted')]);
  const page = await newDevice({ signedInAs: members[0], path });
  await tab(page, 'Playlists');
  await page.getByRole('button', { name: /Hearts · Deleted game/ }).click();
  await choose(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Classics 2' })).toBeVisible();
  await button(page, 'Remove Deleted game').click();
  await button(page, 'Back').click();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Hearts · Deleted game/ }).click();
  await choose(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete Classics?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(button(page, 'Start Classics 2')).toBeVisible();
  await expect(button(page, 'Start Classics')).toBeHidden();
});

test('Play Again counts for the night, and someone who sat out is not seated next', async ({
  newDevice,
  server,
}) => {
  const { members, path } = await makeClub(server, ['Ana', 'Ben', 'Cy'], [playlistOf('uno', 'skyjo')]);
  const page = await newDevice({ signedInAs: members[0], path });
  await tab(page, 'Playlists');
  await page.getByRole('button', { name: /^Classics/ }).click();
  await button(page, 'Pick tonight’s players').click();
  await pickPlayers(page, ['Ana', 'Ben', 'Cy']);
  await button(page, 'Start the night').click();
  await button(page, 'Start Uno').click();
  await page.getByRole('button', { name: 'Edit Cy' }).click();
  await button(page, 'Sit out').click();
  await playRound(page, [9, 1]);
  await button(page, 'Play Again').click();
  await playRound(page, [1, 9]);
  await expect(shown(page, /^Ana and Ben$/)).toBeVisible();
  await button(page, 'Standings so far').click();
  await expect(shown(page, 'Ana won · Ben won')).toBeVisible();
});
