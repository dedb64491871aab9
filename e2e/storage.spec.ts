import { button, cell, expectTotals, quickGame, score, shown } from './scoring';
import { expect, test } from './support';

test('closing the app right after an entry loses nothing', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  const address = page.url();
  await score(page, 42);
  await page.close();

  const again = await page.context().newPage();
  await again.goto(address);
  await expect(cell(again, 'Player 1', 1)).toHaveAccessibleName('Player 1, round 1: 42');
});

test('the app reloads and goes on scoring with no network', async ({ newDevice }) => {
  const page = await newDevice({ serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await quickGame(page);
  await score(page, 7);
  await page.context().setOffline(true);
  await page.reload();
  await score(page, 8);
  await expect(cell(page, 'Player 1', 1)).toHaveAccessibleName(/: 7$/);
  await expect(cell(page, 'Player 2', 1)).toHaveAccessibleName(/: 8$/);
});

test('two tabs take turns, and neither loses a score', async ({ newDevice }) => {
  const first = await newDevice();
  await quickGame(first);
  await score(first, 1);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(shown(first, 'Open in another tab')).toBeVisible();
  await score(second, 2);

  await button(first, 'Use here').click();
  await expect(shown(second, 'Open in another tab')).toBeVisible();
  await score(first, 3);
  await first.reload();
  await expectTotals(first, [
    'Player 1: total 1, 3rd',
    'Player 2: total 2, 2nd',
    'Player 3: total 3, 1st',
    'Player 4: total 0',
  ]);
});

test('a failed write is shown, and made good once there is room', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page);
  await page.evaluate(() => {
    let filler = '';
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(step));
        filler += 'x'.repeat(step);
      } catch {
        // It does not fit, so the next try is half the size.
      }
    }
  });
  await score(page, 5);
  const warning = page.getByRole('alert').filter({ hasText: 'could not save' });
  await expect(warning).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect(warning).toBeHidden();
  await page.reload();
  await expect(cell(page, 'Player 1', 1)).toHaveAccessibleName(/: 5$/);
});

test('one corrupt game does not stop the others', async ({ newDevice }) => {
  const page = await newDevice();
  await quickGame(page, ['Ana']);
  await score(page, 1);
  const brokenId = page.url().split('/').at(-1);
  await button(page, 'Back').click();
  await quickGame(page, ['Ben']);
  await score(page, 2);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Quick Game Round' })).toHaveCount(2);
  await page.goto('/health');
  await page.evaluate((key) => localStorage.setItem(key, '{"chunks":'), `game-night/guest/game/${brokenId}`);

  await page.goto(`/app/game/${brokenId}`);
  await expect(shown(page, 'This game could not be read')).toBeVisible();
  await button(page, 'Remove it from my games').click();
  await expect(page.getByRole('button', { name: 'Quick Game Round' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Quick Game Round' }).click();
  await expect(cell(page, 'Ben', 1)).toHaveAccessibleName('Ben, round 1: 2');
});
