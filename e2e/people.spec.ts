import { choosePlayerOption, inDialog, tab } from './groupSteps';
import { button, header, namePlayers, quickGame, saveResult, score, shown } from './scoring';
import { makeClub, openSetup, pickPlayers, playRound } from './setupSteps';
import { expect, test } from './support';

const MOM = { kind: 'player', playerId: 'mom', name: 'Mom' };

test('an opponent from my group is on offer outside it, and is one rival', async ({ newDevice, server }) => {
  const { members, path } = await makeClub(server, ['Ana', 'Ben'], [MOM]);
  const page = await newDevice({ signedInAs: members[0], path });
  await button(page, 'New game').click();
  await inDialog(page, 'Quick Game').click();
  await namePlayers(page, ['Ana', 'Mom']);
  await playRound(page, [9, 1]);

  await page.goto('/');
  await openSetup(page, 'Scrabble');
  await page.getByRole('radio', { name: 'No group' }).click();
  await pickPlayers(page, ['Ana', 'Mom']);
  await button(page, 'Start').click();
  await playRound(page, [9, 1]);
  await page.goto('/');
  await expect(page.getByLabel(/Mom.*2 wins/)).toBeVisible();

  await page.goto(path);
  await choosePlayerOption(page, 'Mom', 'Merge into another player');
  await inDialog(page, /^Ana/).click();
  await expect(shown(page, /played in 2 games together.*Ana has an account/s)).toBeVisible();
});

test('a member who did not play cannot take another’s win', async ({ newDevice, server }) => {
  const { members, path } = await makeClub(server, ['Ana', 'Ben', 'Cy']);
  const ana = await newDevice({ signedInAs: members[0], path });
  await button(ana, 'New game').click();
  await inDialog(ana, 'Quick Game').click();
  await namePlayers(ana, ['Ana', 'Ben']);
  await playRound(ana, [1, 9]);

  const cy = await newDevice({ signedInAs: members[2], path });
  await tab(cy, 'History').click();
  await cy.getByRole('button', { name: /Ben won/ }).click();
  await header(cy, 'Ben').click();
  await button(cy, 'This is me').click();
  await expect(cy.getByRole('alert')).toContainText('That column is Ben’s. Only the scorekeeper');
  await expect(ana.getByRole('heading', { name: 'Ben won' })).toBeVisible();
});

test('a guest who claims a typed name after the finish is that player in the next game', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Alice', 'Bob']);
  await playRound(page, [9, 1]);
  await button(page, 'Back').click();
  await header(page, 'Alice').click();
  await button(page, 'This is me').click();
  await button(page, 'Result').click();
  await button(page, 'Play Again').click();
  await expect(header(page, 'Alice, you')).toBeVisible();
  await score(page, 5, 2);
  await saveResult(page);
  await expect(page.getByRole('heading', { name: 'Alice won' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByLabel(/Bob.*2 wins/)).toBeVisible();
});
