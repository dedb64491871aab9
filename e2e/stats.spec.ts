import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, quickGame, saveResult, score, shown } from './scoring';
import { type Account, expect, expectAccessible, test, type TestServer } from './support';

const labelsOf = (page: Page, role: 'img' | 'group', name: RegExp) =>
  expect.poll(() =>
    page.getByRole(role, { name }).evaluateAll((all) => all.map((each) => each.getAttribute('aria-label'))),
  );

const winBars = (page: Page) => labelsOf(page, 'img', /wins? in/);

/** Stores a finished game in which each name scored its total. */
async function store(
  server: TestServer,
  { token }: Account,
  gameType: string,
  totals: Record<string, number>,
) {
  const id = randomUUID();
  const columns = Object.keys(totals).map((label, index) => ({
    kind: 'column',
    columnId: `c${index}`,
    label,
  }));
  const scores = Object.values(totals).flatMap((value, index): object[] =>
    gameType === 'soccer'
      ? Array(value).fill({ kind: 'point', columnId: `c${index}`, value: 1 })
      : [{ kind: 'score', columnId: `c${index}`, round: 1, value }],
  );
  const entries = [...columns, ...scores, { kind: 'finish' }].map((entry, index) => ({
    ...entry,
    id: `e${index}`,
    updatedAt: index + 1,
    deviceId: 'phone',
  }));
  await server.call('POST', '/games', { token, body: { id, gameType, season: 'Fall' } });
  await server.call('POST', `/games/${id}/entries`, { token, body: { entries } });
  return id;
}

test('a quick game named Skip-Bo enters history, and Stats show one game for each player', async ({
  newDevice,
}) => {
  const page = await newDevice();
  await quickGame(page, ['Ana', 'Ben']);
  await score(page, 5, 9);
  await saveResult(page, 'Skip-Bo');
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Skip-Bo Today · Ben won' })).toBeVisible();
  await expect(shown(page, /to claim it/)).toBeVisible();

  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByRole('radio', { name: 'Skip-Bo' })).toBeChecked();
  await winBars(page).toEqual(['Ben: 1 win in 1 game', 'Ana: 0 wins in 1 game']);
});

test('a low-wins game ranks the same on Finish, when shared, in Stats and on the live page', async ({
  newDevice,
  server,
}) => {
  const ana = await server.signUp('Ana');
  const id = await store(server, ana, 'hearts', { Ana: 26, Ben: 3, Cy: 12 });
  const page = await newDevice({
    signedInAs: ana,
    path: `/app/game/${id}/finish`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await labelsOf(page, 'group', /^\d\w\w: /).toEqual(['1st: Ben, 3', '2nd: Cy, 12', '3rd: Ana, 26']);

  const lines = ['1st Ben: 3', '2nd Cy: 12', '3rd Ana: 26'];
  await button(page, 'Share').click();
  await labelsOf(page, 'group', /^\d\w\w \w+: /).toEqual(lines);
  await expectAccessible(page);
  await button(page, 'Send text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(lines.join('\n'));
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Send picture').click()]);
  expect((await readFile(await download.path())).toString('latin1', 1, 4)).toBe('PNG');

  await page.goto('/app/stats');
  await labelsOf(page, 'group', /: 1st /).toEqual([
    'Ben: 1st 1, 2nd 0, 3rd 0',
    'Cy: 1st 0, 2nd 1, 3rd 0',
    'Ana: 1st 0, 2nd 0, 3rd 1',
  ]);
  const { code } = await server.call('POST', `/games/${id}/broadcast`, { token: ana.token, body: {} });
  const spectator = await newDevice({ path: `/live?code=${code}` });
  await expect(spectator.getByRole('listitem')).toHaveText([/1st.*Ben/, /2nd.*Cy/, /3rd.*Ana/]);
});

test('Home shows the rivalry, and Stats give the numbers of GET /stats', async ({ newDevice, server }) => {
  const ana = await server.signUp('Ana');
  await store(server, ana, 'hearts', { Ana: 20, Ben: 20, Cy: 31 });
  await store(server, ana, 'hearts', { Ana: 5, Ben: 41 });
  await store(server, ana, 'uno', { Ana: 100, Ben: 510 });
  const page = await newDevice({ signedInAs: ana });
  await expect(page.getByRole('img', { name: 'Your rivalry with Ben: 1 win, 1 loss, 1 tie' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Stats' }).click();
  const { stats } = await server.call('GET', '/stats', ana);
  expect(stats).toHaveLength(5);
  for (const { name, gameTypeName, games, wins, average, places } of stats) {
    await page.getByRole('radio', { name: gameTypeName }).click();
    await expect(
      page.getByRole('img', { name: new RegExp(`${name}: ${wins} wins? in ${games} game`) }),
    ).toBeVisible();
    await expect(page.getByRole('radio', { name: `${name} · ${average}`, exact: true })).toBeVisible();
    const counts = places.map((count: number, index: number) => `${index + 1}\\w\\w ${count}`).join(', ');
    await expect(page.getByRole('group', { name: new RegExp(`${name}: ${counts}`) })).toBeVisible();
  }
  await expectAccessible(page);
});

test('Season counts wins, losses and draws against each opponent', async ({ newDevice, server }) => {
  const ana = await server.signUp('Ana');
  await store(server, ana, 'soccer', { Hawks: 0, Bears: 1 });
  await store(server, ana, 'soccer', { Hawks: 2, 'owls ': 1 });
  await store(server, ana, 'soccer', { Hawks: 1, Owls: 1 });
  const page = await newDevice({ signedInAs: ana, path: '/app/stats' });
  await button(page, 'Season').click();

  await expect(page.getByRole('radio', { name: 'Fall' })).toBeChecked();
  await labelsOf(page, 'group', /: Won /).toEqual([
    'Owls: Won 1, Lost 0, Drawn 1',
    'Bears: Won 0, Lost 1, Drawn 0',
  ]);
  await expectAccessible(page);
});
