import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { button, namePlayers, shown } from './scoring';
import { type Account, expect, type TestServer } from './support';

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name });

/** The roster as a screen reader says it: "Ana (you), Owner, 2 wins". */
export function expectRoster(page: Page, rows: string[]) {
  const labels = () =>
    page
      .getByRole('button', { name: /, (Owner|Member|No account), \d+ wins?$/ })
      .evaluateAll((all) => all.map((row) => row.getAttribute('aria-label')));
  return expect.poll(labels).toEqual(rows);
}

export async function addPlayers(page: Page, names: string) {
  await button(page, 'Add player').click();
  await field(page, 'Names').fill(names);
  await inDialog(page, /^Add/).click();
}

export async function choosePlayerOption(page: Page, player: string, option: string) {
  await button(page, `Options for ${player}`).click();
  await inDialog(page, option).click();
}

export async function writeRules(page: Page, text: string) {
  await tab(page, 'House rules').click();
  await page.getByRole('button', { name: /^(Write house rules|Edit rules for every game)$/ }).click();
  await field(page, 'Rules for every game').fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit rules for every game')).toBeVisible();
}

export async function quickGameInGroup(page: Page, names: string[]) {
  await button(page, 'New game').click();
  await inDialog(page, 'Quick Game').click();
  if (names.length > 0) await namePlayers(page, names);
}

/** From a saved result, back past its board. */
export async function backToGroup(page: Page) {
  await button(page, 'Back').click();
  await expect(button(page, 'Game menu').or(tab(page, 'Roster'))).toBeVisible();
  if (await button(page, 'Game menu').isVisible()) await button(page, 'Back').click();
  await expect(tab(page, 'Roster')).toBeVisible();
}

export async function createAccount(page: Page, name: string) {
  await page.getByRole('radio', { name: 'I’m new' }).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill('a long test password');
  await button(page, 'Create account').click();
}

export async function setOffline(pages: Page[], isOffline: boolean) {
  for (const page of pages) {
    await page.context().setOffline(isOffline);
    await expect(shown(page, isOffline ? /^Offline/ : /^Synced$/)).toBeVisible();
  }
}

function stamped(drafts: object[]) {
  const now = Date.now() - drafts.length;
  return drafts.map((draft, index) => ({
    ...draft,
    id: randomUUID(),
    updatedAt: now + index,
    deviceId: 'seed',
  }));
}

/** Friday Table, made through the API. A player without an account has their name as their id. */
export async function seedGroup(
  server: TestServer,
  owner: Account,
  members: Account[] = [],
  players: string[] = [],
) {
  const id = randomUUID();
  const { token } = owner;
  const { group } = await server.call('POST', '/groups', { token, body: { id, name: 'Friday Table' } });
  const { inviteToken } = group;
  for (const member of members) {
    await server.call('POST', `/groups/${id}/join`, { token: member.token, body: { inviteToken } });
  }
  const append = (drafts: object[]) =>
    server.call('POST', `/groups/${id}/entries`, { token, body: { entries: stamped(drafts) } });
  if (players.length > 0) await append(players.map((name) => ({ kind: 'player', playerId: name, name })));

  /** One round, with the scores by player's name. */
  async function addGame(
    scores: Record<string, number>,
    { gameType = 'hearts', playedAt = Date.now(), isFinished = true, keeper = owner } = {},
  ) {
    const gameId = randomUUID();
    const { roster } = (await server.call('GET', `/groups/${id}`, { token })).group;
    const entries = Object.entries(scores).flatMap(([label, value], index) => {
      const playerId = roster.find((player: { name: string }) => player.name === label)?.id;
      return [
        { kind: 'column', columnId: `c${index}`, label, playerId },
        { kind: 'score', columnId: `c${index}`, round: 1, value },
      ];
    });
    await server.call('POST', '/games', {
      token: keeper.token,
      body: { id: gameId, gameType, groupId: id, playedAt },
    });
    const body = { entries: stamped([...entries, ...(isFinished ? [{ kind: 'finish' }] : [])]) };
    await server.call('POST', `/games/${gameId}/entries`, { token: keeper.token, body });
    return gameId;
  }

  return {
    id,
    inviteToken,
    path: `/app/group/${id}`,
    invitePath: `/app/invite#${id}.${inviteToken}`,
    append,
    addGame,
  };
}
