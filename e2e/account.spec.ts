import type { Page } from '@playwright/test';

import { button, cell, quickGame, score, shown } from './scoring';
import { expect, expectAccessible, test, type TestServer } from './support';

const PASSWORD = 'a long test password';

const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const gameCard = (page: Page) => page.getByRole('button', { name: /^Quick Game./ });
const openSettings = (page: Page) => page.getByRole('button', { name: ': Settings' }).click();

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function signUp(page: Page, name: string, email: string) {
  await page.getByRole('radio', { name: 'I’m new' }).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

/** From each game's board, since the summary of an unfinished game lags behind its scores. */
async function totalsOnServer(server: TestServer, token: string) {
  const { games } = await server.call('GET', '/games', { token });
  return Promise.all(
    games.map(async ({ id }: { id: string }) => {
      const { board } = await server.call('GET', `/games/${id}`, { token });
      return board.columns.map(({ total }: { total: number }) => total);
    }),
  );
}

test('sign up, out and in again, with each refusal beside its field', async ({ newDevice, server }) => {
  const taken = await server.signUp('Ben');
  const page = await newDevice({ path: '/app/settings' });
  await button(page, 'Sign in to share live').click();
  await signUp(page, 'Ana', taken.email);
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await signUp(page, 'Ana', ' Ana@Example.com ');
  await expect(shown(page, 'ana@example.com')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await button(page, 'Sign in to share live').click();
  await signIn(page, { email: 'ana@example.com', password: 'not the password' });
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await signIn(page, { email: 'ana@example.com', password: PASSWORD });
  await expect(page.getByRole('button', { name: 'Name and colour: Ana' })).toBeVisible();
});

test('an unreachable server asks for another try and keeps what was typed', async ({ newDevice, server }) => {
  const ana = await server.signUp('Ana');
  const page = await newDevice({ path: '/app/sign-in' });
  await expect(field(page, 'Email')).toBeVisible();
  await page.context().setOffline(true);
  await signIn(page, ana);
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Ana: Settings')).toBeVisible();
});

test('a guest who signs up to broadcast comes back to the same game', async ({ newDevice, server }) => {
  const page = await newDevice();
  await quickGame(page);
  await score(page, 7);
  await button(page, 'Broadcast').click();
  await button(page, 'Sign in to share live').click();
  await signUp(page, 'Cy', 'cy@example.com');
  await button(page, 'Add to my account').click();

  await expect(cell(page, 'Player 1', 1)).toHaveAccessibleName('Player 1, round 1: 7');
  await score(page, 9);
  await expect(shown(page, 'Synced')).toBeVisible();
  const body = { email: 'cy@example.com', password: PASSWORD };
  const { token } = await server.call('POST', '/auth/login', { body });
  await expect.poll(() => totalsOnServer(server, token)).toEqual([[7, 9, 0, 0]]);
});

test('a new password ends the other session, which loses nothing', async ({ newDevice, server }) => {
  const ana = await server.signUp('Ana');
  const other = await newDevice({
    signedInAs: {
      ...ana,
      ...(await server.call('POST', '/auth/login', { body: { email: ana.email, password: ana.password } })),
    },
  });
  await quickGame(other);
  await score(other, 4);

  const page = await newDevice({ signedInAs: ana, path: '/app/settings' });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(ana.password);
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save').click();
  await expect(shown(other, /^Signed out/)).toBeVisible();
  await score(other, 6);

  await button(other, 'Back').click();
  await openSettings(other);
  await button(other, 'Sign in again').click();
  await expect(field(other, 'Email')).toHaveValue(ana.email);
  await signIn(other, { ...ana, password: 'another long password' });
  await expect.poll(() => totalsOnServer(server, ana.token)).toEqual([[4, 6, 0, 0]]);
});

test('signing out warns of unsent work, which the next account never sees', async ({ newDevice, server }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const page = await newDevice({ signedInAs: ana });
  await quickGame(page);
  await page.context().setOffline(true);
  await score(page, 3);
  await button(page, 'Back').click();
  await expect(gameCard(page)).toBeVisible();
  await openSettings(page);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await button(page, 'Sign in to share live').click();

  await page.context().setOffline(false);
  await signIn(page, ben);
  await expect(shown(page, ben.email)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Start your first game')).toBeVisible();
  expect((await server.call('GET', '/games', ben)).games).toEqual([]);
});

test('an account is deleted once it owns no group', async ({ newDevice, server }) => {
  const { token, ...ana } = await server.signUp('Ana');
  await server.call('POST', '/groups', { token, body: { id: 'owned', name: 'Friday Table' } });
  const page = await newDevice({ signedInAs: { ...ana, token }, path: '/app/settings' });
  await button(page, 'Delete my account').click();
  await expect(inDialog(page, 'Friday Table')).toBeVisible();

  await server.call('DELETE', '/groups/owned', { token });
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Password').fill(ana.password);
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in to share live')).toBeVisible();
  const body = { email: ana.email, password: ana.password };
  await expect(server.call('POST', '/auth/login', { body })).rejects.toThrow('401');
});
