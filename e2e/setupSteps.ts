import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { button, saveResult, score } from './scoring';
import type { Account, TestServer } from './support';

/** A group on the server, owned by the first name and joined by the others, with these entries in its log. */
export async function makeClub(server: TestServer, names: string[], entries: object[] = []) {
  const groupId = randomUUID();
  const members: Account[] = [];
  for (const name of names) members.push(await server.signUp(name));
  const { token } = members[0]!;
  const { group } = await server.call('POST', '/groups', {
    token,
    body: { id: groupId, name: 'Friday Table' },
  });
  for (const member of members.slice(1)) {
    await server.call('POST', `/groups/${groupId}/join`, {
      token: member.token,
      body: { inviteToken: group.inviteToken },
    });
  }
  const stamped = entries.map((entry, index) => ({
    ...entry,
    id: randomUUID(),
    updatedAt: Date.now() + index,
    deviceId: 'seed',
  }));
  if (stamped.length > 0)
    await server.call('POST', `/groups/${groupId}/entries`, { token, body: { entries: stamped } });
  return { groupId, members, path: `/app/group/${groupId}` };
}

export async function pickPlayers(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

/** Scores one round and saves the result. */
export async function playRound(page: Page, scores: number[]) {
  await score(page, ...scores);
  await saveResult(page);
}

export async function openSetup(page: Page, game: string) {
  await page.getByRole('tab', { name: 'New Game' }).click();
  await page.getByRole('searchbox', { name: 'Search games' }).fill(game);
  await button(page, game).click();
}

/** The rows of a result, as a screen reader says them. */
export function placings(page: Page) {
  return page
    .getByRole('group', { name: /^\d+(st|nd|rd|th): / })
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')));
}
