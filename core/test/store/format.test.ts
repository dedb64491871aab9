import { expect, it } from 'vitest';

import { finishedResults, type Library } from '../../src';
import { MemoryStorage } from './fakes';
import sample from './format-1.json';
import results from './format-1-results.json';
import second from './format-2.json';
import { gameIn, openGuest } from './guest';

// The sample is what a released app stored. It is never regenerated: a new format gets a sample of its own.
const opened = (stored: Record<string, string>) =>
  openGuest(new MemoryStorage(new Map(Object.entries(stored))));

async function scoresIn(library: Library) {
  const games = await Promise.all(library.games.index.summaries.get().map(({ id }) => gameIn(library, id)));
  return games.map(({ name, status, columns }) => [
    name,
    status,
    ...columns.map((c) => `${c.name} ${c.total}`),
  ]);
}

it('opens format 1 to an account’s scores, groups and unsent entries', async () => {
  const { library } = await opened(sample);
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
  const { device } = await opened(sample);
  await device.signOut();
  expect(await scoresIn(device.state.get().library)).toEqual([['Quick Game', 'active', 'Zoë -20', 'Ben 0']]);
});

const linesIn = (library: Library) =>
  finishedResults(library.games.index.summaries.get(), library.rosterOf).map(({ lines }) =>
    lines.map(({ place, name, total }) => `${place} ${name} ${total}`),
  );

it('brings the results of format 1 up to date, and marks the storage as newer', async () => {
  const { library, storage } = await opened(results);
  await library.games.settle();
  expect(linesIn(library)).toEqual([
    ['1 Player 3 50', '2 Player 4 20', '3 Player 2 10'],
    ['1 Sharks 9', '2 Ben & Dee 4'],
    ['null Ana 0', 'null Ben 0'],
  ]);
  expect(JSON.parse(storage.values.get('game-night/device/record')!).format).toBe(2);
  expect((await openGuest(storage)).library.games.opened.size).toBe(0);
});

it('opens format 2 to the same results', async () => {
  const { library } = await opened(second);
  const [{ id }] = library.games.index.summaries.get();
  expect((await gameIn(library, id)).rows.map(({ cells }) => cells.join())).toEqual([',,6', '5,5,', '3,,1']);
  expect(linesIn(library)[0]).toEqual(['1 Ana 8', '2 Cy 7', '3 Ben 5']);
});
