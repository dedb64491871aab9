import type { Page } from '@playwright/test';

import { expect, expectAccessible, test, VIEWPORTS } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('the timer follows the clock through a sleep and a reload, and buzzes on another screen', async ({
  newDevice,
}) => {
  const played: string[] = [];
  const page = await newDevice({
    path: '/app/toolbox',
    prepare: async (blank) => {
      await blank.clock.install({ time: '2030-01-01T19:00:00Z' });
      await blank.exposeFunction('notePlayed', (source: string) => played.push(source));
      await blank.addInitScript(
        'HTMLMediaElement.prototype.play = async function () { notePlayed(this.src); }',
      );
    },
  });
  await choose(page, '10:00');
  await button(page, 'Start').click();

  await page.clock.fastForward('04:01');
  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^5:\d\d$/);
  expect(played).toEqual([]);

  await choose(page, 'Dice');
  await page.clock.fastForward('06:00');
  await expect.poll(() => played).toEqual([expect.stringContaining('buzzer')]);
  await choose(page, 'Timer');
  await expect(page.getByRole('timer')).toHaveText('0:00');
});

test('the dice add up to their total', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/toolbox' });
  await choose(page, 'Dice');
  await button(page, 'Increase Dice').click();
  await button(page, 'Roll').click();

  const dice = page.getByRole('img', { name: /Die showing [1-6]/ });
  await expect(dice).toHaveCount(3);
  const faces = await dice.evaluateAll((all) => all.map((die) => Number(die.ariaLabel?.at(-1))));
  await expect(page.getByRole('status')).toHaveText(
    `Roll 1: total ${faces.reduce((sum, face) => sum + face)}`,
  );
});

test("the spinner and the shuffler draw from a game's players and typed names", async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/tools?names=Ana%0ABen' });
  await choose(page, 'Spinner');
  await page.getByRole('textbox', { name: 'Add names' }).fill(' Cy, Dee ,Eli');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Ben' }).click();

  await button(page, 'Spin').click();
  await expect(page.getByRole('status')).toHaveText(/^(Ana|Cy|Dee|Eli) goes first$/);

  await choose(page, 'Teams');
  await button(page, 'Shuffle').click();
  await expect(page.getByRole('status')).toHaveText(/Team 1\w+ and \w+.*Team 2\w+ and \w+$/);
  const drawn = (await page.getByRole('status').innerText()).match(/Ana|Ben|Cy|Dee|Eli/g);
  expect(drawn?.sort()).toEqual(['Ana', 'Cy', 'Dee', 'Eli']);
});

test('the calculator takes taps and a keyboard', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/toolbox' });
  await choose(page, 'Calculator');
  for (const name of ['1', '2', 'Plus', '3']) await button(page, name).click();
  await page.keyboard.type('*4\n');

  await expect(page.getByRole('status')).toHaveText('12+3×4 =24');
});

test('Quick Score counts up and down, and is still there after a reload', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/toolbox' });
  await choose(page, 'Quick Score');
  await page.getByRole('textbox', { name: 'Name of Player 1' }).fill('Ana');
  await button(page, 'Plus for Ana').click({ clickCount: 3 });
  await choose(page, '5');
  await button(page, 'Minus for Player 2').click();

  await page.reload();
  await choose(page, 'Quick Score');
  await expect(page.getByRole('status')).toHaveText(['3', '-5']);

  await button(page, 'Reset scores').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  await expect(page.getByRole('status')).toHaveText(['0', '0']);
});

test('every tool is accessible on a small phone', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/tools?names=Ana%0ABen', viewport: VIEWPORTS.small });
  for (const tool of ['Timer', 'Dice', 'Spinner', 'Teams', 'Calculator', 'Quick Score']) {
    await choose(page, tool);
    await expectAccessible(page);
  }
});

test('on its side, a phone shows each tool’s main button without scrolling', async ({ newDevice }) => {
  const page = await newDevice({ path: '/app/toolbox', viewport: VIEWPORTS.landscape });
  const buttons = { Timer: 'Start', Dice: 'Roll', Spinner: 'Spin', Teams: 'Shuffle', Calculator: 'Equals' };
  for (const [tool, name] of Object.entries(buttons)) {
    await choose(page, tool);
    await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
  }
});
