import { readFileSync } from 'node:fs';

import { BUILT_IN_TYPES, builtInType, type GameType, type RulesKey, rulesKeyOf } from '@game-night/core';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, test, VIEWPORTS } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const figure = (page: Page, name: string) => page.getByRole('img', { name, exact: true });
const half = (page: Page, side: string) => button(page, new RegExp(`\\+1 for ${side}, now`));
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

async function pressRepeatedly(page: Page, count: number, ...names: (string | RegExp)[]) {
  for (let done = 0; done < count; done++) await press(page, ...names);
}

/** From the New Game tab to a board with Ana and Ben on it, and Cy where the game needs three. */
async function startGame(page: Page, { name, category, rulesKey, options }: GameType) {
  await page.getByRole('tab', { name: 'New Game' }).click();
  await press(page, name);
  if (category === 'sideline') {
    await page.getByLabel('Your team', { exact: true }).fill('Ana');
    await page.getByLabel('Opponent', { exact: true }).fill('Ben');
  } else {
    await page
      .getByLabel('Add names')
      .fill(rulesKey === 'chips' || options?.deck ? 'Ana, Ben, Cy' : 'Ana, Ben');
  }
  await press(page, 'Start');
  await expect(button(page, 'Finish')).toBeVisible();
}

const start = (page: Page, id: string) => startGame(page, builtInType(id)!);

/** Gives the live page's address. */
async function broadcast(page: Page) {
  await press(page, /^Broadcast/);
  await expect(button(page, 'Stop')).toBeVisible();
  await press(page, 'Close');
  const code = (await button(page, /live on code/).textContent())?.match(/[A-Z]{6}/)?.[0];
  return `/live?code=${code}`;
}

/** Collects the name of each sound that a page starts. */
function listenFor(heard: string[]) {
  const isSound = (source: string, name: string) =>
    source.includes(`/${name}`) || source.endsWith(readFileSync(`assets/sounds/${name}.wav`, 'base64'));
  return async (page: Page) => {
    await page.exposeFunction('heard', (source: string) =>
      heard.push(['bust', 'double'].find((name) => isSound(source, name)) ?? source),
    );
    await page.addInitScript(`{
      const play = HTMLMediaElement.prototype.play;
      HTMLMediaElement.prototype.play = function () { heard(this.src); return play.call(this); };
    }`);
  };
}

test('Yahtzee adds the upper bonus at 63, and a bonus for an extra Yahtzee', async ({ newDevice }) => {
  const page = await newDevice();
  await start(page, 'yahtzee');
  await press(page, '6', '6', '6', '1', '2', 'Ana, Sixes, score 18');
  for (const [index, box] of ['Ones', 'Twos', 'Threes', 'Fours', 'Fives'].entries()) {
    await expect(figure(page, 'Ana, Upper bonus, 0')).toBeVisible();
    await press(page, `Ana, ${box}, open`);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: String((index + 1) * 3), exact: true })
      .click();
  }
  await expect(figure(page, 'Ana, Upper sum, 63')).toBeVisible();
  await expect(figure(page, 'Ana, Upper bonus, 35')).toBeVisible();
  await expect(button(page, 'Ana, 98')).toBeVisible();

  await pressRepeatedly(page, 5, '4');
  await press(page, 'Ben, Yahtzee, score 50');
  await pressRepeatedly(page, 5, '4');
  await expect(button(page, /^Ben, .*, score/)).toHaveCount(1);
  await press(page, 'Ben, Fours, score 20');
  await expect(figure(page, 'Ben, Extra Yahtzees, 100')).toBeVisible();
});

test('Bank sounds once on every screen, and never for a backlog', async ({ newDevice, server }) => {
  const signedInAs = await server.signUp('Kit');
  const heard: Record<'keeper' | 'follower' | 'spectator', string[]> = {
    keeper: [],
    follower: [],
    spectator: [],
  };
  const keeper = await newDevice({ signedInAs, prepare: listenFor(heard.keeper) });
  await start(keeper, 'bank');
  const spectator = await newDevice({ path: await broadcast(keeper), prepare: listenFor(heard.spectator) });
  await press(spectator, /sound/i);
  const follower = await newDevice({ signedInAs, path: keeper.url(), prepare: listenFor(heard.follower) });

  await press(keeper, '7, +70', '3', '4', '5');
  await expect(figure(follower, 'Pot 82')).toBeVisible();
  await expect(shown(follower, 'Roll 5 · Danger zone')).toBeVisible();
  await expect(button(follower, '7, BUST')).toHaveCount(0);
  await expect(spectator.locator('.figure')).toContainText('82');
  await press(keeper, '7, BUST');
  for (const page of [keeper, follower]) await expect(figure(page, 'Pot 0')).toBeVisible();
  await expect.poll(() => heard).toEqual({ keeper: ['bust'], follower: ['bust'], spectator: ['bust'] });

  await keeper.context().setOffline(true);
  await press(keeper, '3', '3', '3', '7, BUST', '3', '3', '3');
  await keeper.context().setOffline(false);
  await expect(figure(follower, 'Pot 9')).toBeVisible();
  // A fresh sound comes after any that the backlog made, so it shows that there were none.
  await press(keeper, 'Double');
  await expect
    .poll(() => heard)
    .toEqual({
      keeper: ['bust', 'bust', 'double'],
      follower: ['bust', 'double'],
      spectator: ['bust', 'double'],
    });
});

test('a volleyball set at 24–24 needs a two-point lead', async ({ newDevice }) => {
  const page = await newDevice();
  await start(page, 'volleyball');
  await pressRepeatedly(page, 24, /\+1 for Ana/, /\+1 for Ben/);
  await expect(page.getByRole('heading', { name: 'Set 1 · deuce' })).toBeVisible();
  await half(page, 'Ana').click();
  await expect(half(page, 'Ana')).toHaveAccessibleName(/now 25$/);
  await expect(page.getByRole('heading', { name: 'Set 1', exact: true })).toBeVisible();
  await half(page, 'Ana').click();
  await expect(page.getByRole('heading', { name: 'Set 2' })).toBeVisible();
  await expect(shown(page, '1 set won')).toBeVisible();
});

test('45 thrown at 40 remaining is a bust, and the score stays', async ({ newDevice }) => {
  const page = await newDevice();
  await start(page, '501');
  await page.getByRole('radio', { name: 'Total' }).click();
  for (const total of ['180', '0', '180', '0', '101', '0']) await press(page, ...total, 'Enter');
  await expect(figure(page, 'Remaining 40')).toBeVisible();
  await press(page, '4', '5', 'Enter');
  await expect(button(page, 'Ana, 40, Bust')).toBeVisible();

  await press(page, '1', '7', '9');
  await expect(shown(page, 'No three darts total 179.')).toBeVisible();
  await expect(button(page, 'Enter')).toBeDisabled();
  await page.getByRole('radio', { name: 'Single' }).click();
  await press(page, 'End turn');
  await page.getByRole('radio', { name: 'Double' }).click();
  await press(page, '20');
  await expect(button(page, /^Ana, 0/)).toBeVisible();
  await expect(button(page, '20')).toBeDisabled();
});

test('three undos take back three of five taps', async ({ newDevice }) => {
  const page = await newDevice();
  await start(page, 'soccer');
  for (const side of ['Ana', 'Ben', 'Ana', 'Ben', 'Ana']) await half(page, side).click();
  await pressRepeatedly(page, 3, 'Undo');
  await expect(half(page, 'Ana')).toHaveAccessibleName(/now 1$/);
  await expect(half(page, 'Ben')).toHaveAccessibleName(/now 1$/);
});

test('fast taps all score, and fifty can be undone after a restart', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await start(page, 'basketball');
  await half(page, 'Ana').tap({ trial: true });
  const { x, y, width, height } = (await half(page, 'Ana').boundingBox())!;
  const tapFast = async (count: number) => {
    for (let done = 0; done < count; done++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  };
  await tapFast(20);
  await expect(half(page, 'Ana')).toHaveAccessibleName(/now 20$/);
  await tapFast(35);
  await expect(half(page, 'Ana')).toHaveAccessibleName(/now 55$/);

  await page.reload();
  await pressRepeatedly(page, 50, 'Undo');
  await expect(half(page, 'Ana')).toHaveAccessibleName(/now 5$/);
});

test('turning the phone shows the sideline board fullscreen', async ({ newDevice }) => {
  const page = await newDevice();
  await start(page, 'volleyball');
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(page.getByRole('heading', { name: 'Volleyball' })).toHaveCount(0);
  await half(page, 'Ben').click();
  await expect(half(page, 'Ben')).toHaveAccessibleName(/now 1$/);
  const { width, height } = (await half(page, 'Ben').boundingBox())!;
  expect(width * height).toBeGreaterThan((VIEWPORTS.landscape.width * VIEWPORTS.landscape.height) / 3);
});

const TAP_ANA = /\+1 for Ana, now/;

/** The keys that score for Ana, and the total that they leave her with. */
const OPENINGS: Record<RulesKey, { keys: (string | RegExp)[]; total: (type: GameType) => number }> = {
  scorecard: { keys: ['7', 'Next', '3', 'Next'], total: () => 7 },
  yahtzee: { keys: ['3', '3', '3', '4', '5', 'Ana, 3 of a kind, score 18'], total: () => 18 },
  bank: { keys: ['7, +70', 'Bank for Ana'], total: () => 70 },
  chips: { keys: ['Left', 'Center', 'Dot'], total: () => 1 },
  sets: { keys: [TAP_ANA, 'End set'], total: () => 1 },
  periods: { keys: [TAP_ANA], total: () => 1 },
  innings: { keys: ['End half', TAP_ANA], total: () => 1 },
  cornhole: { keys: ['Hole +3 for Ana', /\+1 for Ben/, 'Score the round'], total: () => 2 },
  kanJam: { keys: ['Bucket +3 for Ana'], total: () => 3 },
  race: { keys: [TAP_ANA], total: () => 1 },
  countdown: { keys: ['20'], total: ({ name }) => Number(name) - 20 },
  cricket: { keys: ['20', '20', '20', 'End turn', '20'], total: () => 20 },
  clock: { keys: ['Hit', 'Hit'], total: () => 2 },
};

test('every game in the catalogue is scored, watched live, finished and kept', async ({
  newDevice,
  server,
}) => {
  test.setTimeout(BUILT_IN_TYPES.length * 30_000);
  const page = await newDevice({ signedInAs: await server.signUp('Kit') });
  const spectator = await newDevice({ path: '/live' });
  const checked = new Set<RulesKey>();
  // Backwards, so that the games with boards of their own come before the many scorecards.
  for (const type of [...BUILT_IN_TYPES].reverse()) {
    await test.step(type.name, async () => {
      const key = rulesKeyOf(type);
      await startGame(page, type);
      await spectator.goto(await broadcast(page));
      await expect(spectator.getByRole('heading', { name: type.name, exact: true })).toBeVisible();
      await press(page, ...OPENINGS[key].keys);
      const ana = spectator.getByRole('listitem').filter({ hasText: 'Ana' });
      await expect(ana.locator('.score')).toHaveText(String(OPENINGS[key].total(type)));
      if (!checked.has(key)) await expectAccessible(page);
      checked.add(key);

      await press(page, 'Finish', 'Save result');
      await expect(spectator.getByText('FINAL', { exact: true })).toBeVisible();
      await press(page, 'Done');
      await page.getByRole('tab', { name: 'Home' }).click();
      const name = new RegExp(`^${type.name}\\b.*Today`);
      await expect(page.getByRole('button', { name }).first()).toBeVisible();
    });
  }
});
