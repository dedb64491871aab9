import { expect, it } from 'vitest';

import type { Library } from '../../src';
import { MemoryStorage } from './fakes';
import sample from './format-1.json';
import { gameIn, openGuest } from './guest';

// The sample is what a released app stored. It is never regenerated: a new format gets a sample of its own.
const openSample = () => openGuest(new MemoryStorage(new Map(Object.entries(sample))));

async function scoresIn(library: Library) {
  const games = await Promise.all(library.games.index.summaries.get().map(({ id }) => gameIn(library, id)));
  return games.map(({ name, status, columns }) => [
    name,
    status,
    ...columns.map((c) => `${c.name} ${c.total}`),
  ]);
}

it('opens format 1 to an account’s scores, groups and unsent entries', async () => {
  const { library } = await openSample();
  expect(await scoresIn(library)).toEqual([
    ['501', 'active', 'ana 422', 'Cy 501'],
    ['Hearts', 'finished', 'ana 40', 'Cy 60'],
  ]);
  expect(library.countWaiting()).toBe(3);
  const group = [...library.groups.get().values()].find(({ group }) => group.name === 'Friday Table')?.group;
  expect(group?.playlists).toMatchObject([{ name: 'Friday', gameTypeIds: ['hearts', '501'] }]);
  expect(group?.houseRules.get('')).toMatchObject([{ text: 'Aces are high.' }]);
});

it('opens format 1 to the guest’s scores', async () => {
  const { device } = await openSample();
  await device.signOut();
  expect(await scoresIn(device.state.get().library)).toEqual([['Quick Game', 'active', 'Zoë -20', 'Ben 0']]);
});
