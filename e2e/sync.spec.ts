import type { Page } from '@playwright/test';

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
  tapKeys,
} from './scoring';
import { type Account, expect, expectAccessible, type NewDevice, test, type TestServer } from './support';

const synced = (page: Page) => expect(shown(page, /^Synced$/)).toBeVisible();

/** One account on two devices, with a game that the first keeps and the second follows. */
async function keeperAndFollower(newDevice: NewDevice, signedInAs: Account, names: string[]) {
  const keeper = await newDevice({ signedInAs });
  await quickGame(keeper, names);
  await synced(keeper);
  const follower = await newDevice({ signedInAs });
  await follower.getByRole('button', { name: 'Your other device is scoring' }).click();
  await expect(header(follower, names[0] ?? 'Player 1')).toBeVisible();
  return { keeper, follower };
}

/** A game in a group of two accounts, started by the owner, with three named columns. */
async function groupGame(server: TestServer, id: string) {
  const [owner, member] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const { token } = owner;
  const { group } = await server.call('POST', '/groups', {
    token,
    body: { id: `${id}-group`, name: 'Friday Table' },
  });
  await server.call('POST', `/groups/${group.id}/join`, {
    token: member.token,
    body: { inviteToken: group.inviteToken },
  });
  await server.call('POST', '/games', { token, body: { id, groupId: group.id } });
  const entries = ['North', 'East', 'South'].map((label, seat) => ({
    id: `${id}-${seat}`,
    kind: 'column',
    columnId: label,
    label,
    updatedAt: seat + 1,
    deviceId: 'setup',
  }));
  await server.call('POST', `/games/${id}/entries`, { token, body: { entries } });
  return { owner, member, path: `/app/game/${id}` };
}

async function takeOver(page: Page) {
  await button(page, 'Take over').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a claimed column is first in its owner’s colour, while another device keeps the order', async ({
  newDevice,
  server,
}) => {
  const { owner, member, path } = await groupGame(server, 'claims');
  const ana = await newDevice({ signedInAs: owner, path });
  const ben = await newDevice({ signedInAs: member, path });
  await score(ana, 1, 2, 3);
  await header(ana, 'South').click();
  await button(ana, 'This is me').click();
  const [north, east, south] = ['North: total 1, 3rd', 'East: total 2, 2nd', 'South: total 3, 1st'];
  await expectTotals(ana, [south, north, east]);
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(owner.user.color.slice(at, at + 2), 16));
  await expect(header(ana, 'South, you').getByText('South')).toHaveCSS(
    'color',
    `rgb(${red}, ${green}, ${blue})`,
  );
  await expectTotals(ben, [north, east, south]);
  await expect(shown(ben, 'Ana is scoring')).toBeVisible();
  await expect(button(ben, 'Next')).toBeHidden();
  await expect(button(ben, 'Take over')).toBeHidden();
  await expectAccessible(ben);

  await header(ben, 'South').click();
  await expect(shown(ben, 'Someone has claimed this column.')).toBeVisible();
  await button(ben, 'Close').click();
  await header(ben, 'East').click();
  await button(ben, 'This is me').click();
  await expectTotals(ben, [east, north, south]);
  await takeOver(ben);
  await expect(shown(ana, 'Ben took over scoring')).toBeVisible();
  await expectTotals(ana, [south, north, east]);
});

test('three scores entered offline reach the other device within five seconds', async ({
  newDevice,
  server,
}) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), ['Kit']);
  await keeper.context().setOffline(true);
  await score(keeper, 10, 20, 30);
  await expect(shown(keeper, 'Offline · 3 waiting')).toBeVisible();
  await expect(cell(follower, 'Kit', 1)).toHaveAccessibleName(/blank/);

  await keeper.context().setOffline(false);
  await expect(cell(follower, 'Player 3', 1)).toHaveAccessibleName(/: 30$/, { timeout: 5_000 });
  await expectTotals(follower, [
    'Kit: total 10, 3rd',
    'Player 2: total 20, 2nd',
    'Player 3: total 30, 1st',
    'Player 4: total 0',
  ]);
  await synced(keeper);

  await saveResult(keeper, 'Skip-Bo');
  await expect(shown(follower, 'Finished · Player 3 won')).toBeVisible();
  await button(follower, 'Back').click();
  await expect(follower.getByRole('button', { name: 'Skip-Bo Today' })).toBeVisible();
});

test('a batch whose answer was lost is sent again and counts once', async ({ newDevice, server }) => {
  const account = await server.signUp('Ana');
  let batches = 0;
  const page = await newDevice({
    signedInAs: account,
    prepare: (opening) => opening.routeWebSocket('**/ws', (socket) => socket.close()),
  });
  await quickGame(page);
  await page.route('**/games/*/entries', async (route) => {
    if (!route.request().postData()?.includes('"score"')) return route.continue();
    const response = await route.fetch();
    return ++batches === 1 ? route.abort() : route.fulfill({ response });
  });
  await score(page, 25);
  await expect.poll(() => batches).toBeGreaterThan(1);

  const id = page.url().split('/').at(-1);
  const { entries } = await server.call('GET', `/games/${id}/entries?after=0`, { token: account.token });
  expect(entries.filter(({ kind }: { kind: string }) => kind === 'score')).toMatchObject([{ value: 25 }]);
  await expect(page.getByRole('group', { name: 'Player 1: total 25' })).toBeVisible();
});

test('after a take-over, the first device’s unsent scores are kept and none counts twice', async ({
  newDevice,
  server,
}) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), [
    'Kit',
    'Lou',
    'Max',
  ]);
  await keeper.context().setOffline(true);
  await score(keeper, 10, 20, 30);

  await takeOver(follower);
  await score(follower, 10, 25);
  await synced(follower);
  await keeper.context().setOffline(false);
  await expect(shown(keeper, 'Your other device took over scoring')).toBeVisible();
  await expect(button(keeper, 'Next')).toBeHidden();
  for (const page of [keeper, follower])
    await expectTotals(page, ['Kit: total 10, 2nd', 'Lou: total 25, 1st', 'Max: total 0, 3rd']);

  await expect(shown(follower, 'not counted yet: Round 1')).toBeVisible();
  await button(follower, 'Review').click();
  await expect(shown(follower, 'Theirs: Kit 10, Lou 20, Max 30')).toBeVisible();
  await expectAccessible(follower);
  await button(follower, 'Use theirs: Round 1').click();
  for (const page of [keeper, follower])
    await expectTotals(page, ['Kit: total 10, 3rd', 'Lou: total 20, 2nd', 'Max: total 30, 1st']);
  await expect(shown(follower, 'not counted yet')).toBeHidden();
});

test('a number half typed over a score that arrives unseen starts another hand, and both can count', async ({
  newDevice,
  server,
}) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), ['Kit', 'Lou']);
  await score(keeper, 1, 2);
  await synced(keeper);
  await keeper.context().setOffline(true);
  await score(keeper, 10, 20);
  await takeOver(follower);
  await tapKeys(follower, '5');
  await keeper.context().setOffline(false);
  await expect(cell(follower, 'Lou', 2)).toHaveAccessibleName(/: 20$/);

  await score(follower, 0, 7);
  await button(follower, 'Review').click();
  await button(follower, 'Keep both rounds: Round 2').click();
  for (const page of [keeper, follower])
    await expectTotals(page, ['Kit: total 61, 1st', 'Lou: total 29, 2nd']);
});

test('a number half typed when another device takes over is kept', async ({ newDevice, server }) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), ['Kit', 'Lou']);
  await tapKeys(keeper, '42');
  await takeOver(follower);
  await expect(cell(follower, 'Kit', 1)).toHaveAccessibleName('Kit, round 1: 42');
  await expect(cell(follower, 'Lou', 1)).toHaveAccessibleName(/selected/);
});

test('a saved result stands until its keeper accepts a late score', async ({ newDevice, server }) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), ['Kit', 'Lou']);
  await score(keeper, 1, 2);
  await synced(keeper);
  await keeper.context().setOffline(true);
  await score(keeper, 100);
  await takeOver(follower);
  await saveResult(follower);
  await keeper.context().setOffline(false);
  await button(follower, 'Review').click();
  await expect(shown(keeper, 'Finished · Lou won')).toBeVisible();
  await expect(shown(follower, 'With all counted: Kit 101, Lou 2')).toBeVisible();
  await button(follower, 'Count all').click();
  await expect(follower.getByRole('heading', { name: 'Kit won' })).toBeVisible();
  await expect(shown(keeper, 'Finished · Kit won')).toBeVisible();
});

test('a take-over needs the server, and says so', async ({ newDevice, server }) => {
  const { follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), []);
  await follower.context().setOffline(true);
  await button(follower, 'Take over').click();
  await follower.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
  await expect(follower.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(follower, 'Cancel').click();
  await expect(button(follower, 'Next')).toBeHidden();
});

test('a game deleted on one device is gone on the other', async ({ newDevice, server }) => {
  const { keeper, follower } = await keeperAndFollower(newDevice, await server.signUp('Ana'), []);
  await chooseFromMenu(keeper, 'Delete game');
  await button(keeper, 'Delete').click();
  await expect(shown(follower, 'This game is gone')).toBeVisible();
  await button(follower, 'Go to Home').click();
  await expect(shown(follower, 'Start your first game')).toBeVisible();
});

test('a group’s owner removes an abandoned game, which its creator keeps', async ({ newDevice, server }) => {
  const { owner, member } = await groupGame(server, 'tidy');
  await server.call('POST', '/games', {
    token: member.token,
    body: { id: 'left', groupId: 'tidy-group', gameType: 'hearts' },
  });
  const page = await newDevice({ signedInAs: owner });
  await page.getByRole('button', { name: 'Hearts' }).click();
  await chooseFromMenu(page, 'Remove from the group');
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'Active games' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hearts' })).toBeHidden();
  const { games } = await server.call('GET', '/games', { token: member.token });
  expect(games).toContainEqual(expect.objectContaining({ id: 'left', groupId: null }));
});
