import { expect, test } from 'vitest';
import { type CustomGameForm, customGameForm, deleteCustomGame, saveCustomGame, startGame } from '../../src';
import { gameIn } from '../store/guest';
import { openClub } from './club';

const FORM = {
  name: ' Farkle ',
  winDirection: 'high',
  targetScore: '10,000',
  rounds: '',
  hasDealer: false,
} as const;

test('lists a game in exactly the chosen homes, each copy under an id of its own', async () => {
  const { library, groupId, group } = await openClub();
  const type = saveCustomGame(library, { ...FORM, homeIds: [library.shelfId] });
  expect(group(library.shelfId).gameTypes).toMatchObject([
    { name: 'Farkle', targetScore: 10_000, rounds: null, builtIn: false },
  ]);
  const moved = saveCustomGame(library, customGameForm(type, [groupId]), type);
  expect(moved.id).not.toBe(type.id);
  expect([group(library.shelfId).gameTypes, group().gameTypes]).toEqual([[], [{ ...type, id: moved.id }]]);
});

test.each<[Partial<CustomGameForm>, string]>([
  [{ name: '  ' }, 'Enter a name.'],
  [{ name: 'skipbo' }, 'Skip-Bo is already listed'],
  [{ name: 'quick game' }, 'Quick Game is already listed'],
  [{ name: 'FÁRKLE!' }, 'Farkle is already listed'],
  [{ targetScore: 'lots' }, 'A target is a whole number from 1 to 9,999,999.'],
  [{ rounds: '1001' }, 'The number of rounds is a whole number from 1 to 1,000.'],
  [{ homeIds: [] }, 'Choose where to list this game.'],
])('refuses %j', async (change, message) => {
  const { library, groupId, group } = await openClub();
  saveCustomGame(library, { ...FORM, homeIds: [groupId] });
  expect(() => saveCustomGame(library, { ...FORM, name: 'Zilch', homeIds: [groupId], ...change })).toThrow(
    message,
  );
  expect(group().gameTypes).toHaveLength(1);
});

test('editing and deleting a type leave a game of it as it was', async () => {
  const { library, groupId, group } = await openClub();
  const type = saveCustomGame(library, { ...FORM, homeIds: [groupId, library.shelfId] });
  const id = startGame(library, { gameType: type, groupId, seats: [{}, {}] });
  const listedId = group().gameTypes[0]?.id;
  const edited = saveCustomGame(
    library,
    { ...FORM, name: 'Zilch', winDirection: 'low', homeIds: [groupId] },
    type,
  );
  expect(group().gameTypes).toMatchObject([{ id: listedId, name: 'Zilch', winDirection: 'low' }]);
  deleteCustomGame(library, edited);
  expect(group().gameTypes).toEqual([]);
  expect(await gameIn(library, id)).toMatchObject({ name: 'Farkle', winDirection: 'high' });
});
