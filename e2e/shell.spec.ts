import { expect, expectAccessible, test } from './support';

test("tabs follow the address, a reload and the browser's back button", async ({ newDevice }) => {
  const page = await newDevice();
  const chosen = page.getByRole('tab', { selected: true });
  for (const name of ['Groups', 'New Game', 'Stats', 'Toolbox']) {
    await page.getByRole('tab', { name }).click();
    await expect(page).toHaveTitle(`${name} · Game Night`);
    await expectAccessible(page);
  }

  await page.reload();
  await expect(chosen).toHaveAccessibleName('Toolbox');
  await page.goBack();
  await expect(chosen).toHaveAccessibleName('Stats');
});

test('a screen opened by its address hides the tabs, and Back leads to them', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/tools' });
  await expect(page.getByRole('heading', { name: 'Toolbox' })).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});

test('an address that names no screen opens Home', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/no/such/screen' });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});

test('the app reloads with no network, and leaves the API and the live page to the server', async ({
  newDevice,
}) => {
  const page = await newDevice({ path: '/app/toolbox', serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  expect((await page.reload())?.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('timer')).toHaveText('1:00');

  await page.context().setOffline(false);
  for (const path of ['/health', '/live']) expect((await page.goto(path))?.fromServiceWorker()).toBe(false);
});
