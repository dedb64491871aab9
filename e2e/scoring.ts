import type { Page } from '@playwright/test';

import { expect } from './support';

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '+': 'Plus' };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const cell = (page: Page, name: string, round: number) =>
  page.getByLabel(`${name}, round ${round}:`).filter({ visible: true });

export const header = (page: Page, name: string) => page.getByRole('button', { name: `Edit ${name}` });

export async function quickGame(page: Page, names: string[] = []) {
  await button(page, 'Quick Game').click();
  await expect(cell(page, 'Player 1', 1)).toBeVisible();
  if (names.length > 0) await namePlayers(page, names);
}

/** In the sheet that an unnamed column opens. */
export async function namePlayers(page: Page, names: string[], tapped = 'Player 1') {
  await header(page, tapped).click();
  await page.getByRole('textbox', { name: 'Add names' }).fill(names.join(', '));
  await page.getByRole('button', { name: /^Done · / }).click();
}

export async function rename(page: Page, from: string, to: string) {
  await header(page, from).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(to);
  await button(page, 'Save').click();
}

/** Taps the keypad, without Next. */
export async function tapKeys(page: Page, keys: string) {
  for (const key of keys) await button(page, KEY_NAMES[key] ?? key).click();
}

/** Taps each score and Next. An empty one leaves its cell blank. */
export async function score(page: Page, ...scores: (number | string)[]) {
  for (const value of scores) {
    await tapKeys(page, String(value));
    await button(page, 'Next').click();
  }
}

/** As `score`, on the computer's keyboard, which is quicker for a long game. */
export async function typeScores(page: Page, scores: (number | string)[]) {
  await page.keyboard.type(scores.map((value) => `${value}\n`).join(''));
}

/** The totals as a screen reader says them, in the order shown. */
export function expectTotals(page: Page, totals: string[]) {
  const labels = () =>
    page
      .getByRole('group', { name: ': total ' })
      .evaluateAll((all) => all.map((total) => total.getAttribute('aria-label')));
  return expect.poll(labels).toEqual(totals);
}

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'Game menu').click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

export async function saveResult(page: Page, name?: string) {
  await button(page, 'Finish').click();
  if (name) await page.getByRole('textbox', { name: 'Game name' }).fill(name);
  await button(page, 'Save result').click();
  await expect(button(page, 'Play Again')).toBeVisible();
}
