import { expect, test } from 'vitest';
import {
  addPlayers,
  changePlayer,
  editPlayer,
  inRosterOrder,
  matchingName,
  mergePlayers,
  namesakesIn,
  sortTypedNames,
  undoMerge,
} from '../../src';
import { openClub } from '../setup/club';

const names = (players: readonly { name: string }[]) => players.map(({ name }) => name);

test('typed names are added once, and one that differs in case, accents or spaces is the existing player', async () => {
  const { group } = await openClub();
  const { fresh, existing } = sortTypedNames(group().roster, ' dee,ZO E\n\nEli ; DEE, zoe');
  expect(fresh).toEqual(['dee', 'Eli']);
  expect(names(existing)).toEqual(['Zoë']);
});

test('one name that is too long adds nobody', async () => {
  const { library, groupId, group } = await openClub();
  expect(() => addPlayers(library, groupId, ['Dee', 'x'.repeat(81)])).toThrow('at most 80');
  expect(group().roster.players).toHaveLength(4);
});

test('an edit leaves alone what someone else changed meanwhile, and cannot take a name', async () => {
  const { library, group } = await openClub();
  const shown = group().roster.named('Ben')!;
  changePlayer(library, shown, { name: 'Benji' });
  editPlayer(library, group().roster, shown, { name: 'Ben', color: '#5EE6D8' });
  expect(group().roster.player(shown.id)).toMatchObject({ name: 'Benji', color: '#5EE6D8' });
  expect(() => editPlayer(library, group().roster, shown, { name: 'zoe' })).toThrow('Zoë is already');
});

test('namesakes merge into the one with an account, or else the first, and can be parted', async () => {
  const { library, groupId, group } = await openClub();
  addPlayers(library, groupId, ['zoe', 'ANA']);
  const pairs = namesakesIn(group().roster);
  expect(pairs.map(({ player, into }) => names([player, into]))).toEqual([
    ['zoe', 'Zoë'],
    ['ANA', 'Ana'],
  ]);
  for (const { player, into } of pairs) mergePlayers(library, player, into);
  expect(names(group().roster.players)).toEqual(['Ana', 'Ben', 'Cy', 'Zoë']);
  undoMerge(library, pairs[0]!.player);
  expect(names(group().roster.players)).toEqual(['Ana', 'Ben', 'Cy', 'Zoë', 'zoe']);
});

test('merging someone who plays into a retired player brings them back', async () => {
  const { library, group } = await openClub();
  const player = (name: string) => group().roster.named(name)!;
  changePlayer(library, player('Cy'), { retired: true });
  mergePlayers(library, player('Ben'), player('Cy'));
  expect(player('Cy').retired).toBe(false);
});

test('the reader comes first and the retired last, and search ignores accents', async () => {
  const { library, groupId, group } = await openClub();
  addPlayers(library, groupId, ['Abe']);
  changePlayer(library, group().roster.named('Ben')!, { retired: true });
  const { players } = group().roster;
  expect(names(inRosterOrder(players, library.user.id))).toEqual(['Ana', 'Abe', 'Cy', 'Zoë', 'Ben']);
  expect(names(matchingName(players, ' OE'))).toEqual(['Zoë']);
});
