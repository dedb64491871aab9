import { expect, test } from 'vitest';
import {
  currentRules,
  type CustomGameForm,
  customGameForm,
  deleteCustomGame,
  finishedResults,
  finishGame,
  type GameSetup,
  gamesPlayed,
  gamesWithRules,
  saveCustomGame,
  startGame,
  withGroupDefaults,
} from '../../src';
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

test('editing and deleting a type leave a game of it its rules', async () => {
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
  expect(await gameIn(library, id)).toMatchObject({ winDirection: 'high', type: { targetScore: 10_000 } });
});

async function openPlayedClub() {
  const club = await openClub();
  const { library, groupId, group } = club;
  const type = saveCustomGame(library, { ...FORM, homeIds: [groupId] });
  const rename = (name: string) =>
    saveCustomGame(library, { ...FORM, name, homeIds: [groupId] }, group().gameTypes[0]);
  async function play(setup: Partial<GameSetup>, name?: string) {
    const id = startGame(library, { gameType: type, groupId, seats: [{ label: 'Ana' }], ...setup });
    await finishGame(library, await gameIn(library, id), { name });
    await library.games.settle();
    return id;
  }
  const history = () => gamesPlayed(finishedResults(library.games.index.summaries.get(), library.rosterOf));
  return { ...club, rename, play, history };
}

test('history and house rules follow a game through its renames', async () => {
  const { library, groupId, group, rename, play, history } = await openPlayedClub();
  const id = await play({});
  await play({ groupId: null });
  void library.appendGroup(groupId, [
    { kind: 'houseRules', gameName: 'Farkle', text: 'Open with 500.' },
    { kind: 'gameDefaults', gameName: 'Farkle', targetScore: 5000, rounds: null },
  ]);
  await play({ gameType: rename('Zilch') });
  const greed = rename('Greed');

  expect(history()).toEqual([{ name: 'Greed', count: 3 }]);
  expect((await gameIn(library, id)).name).toBe('Greed');
  expect(gamesWithRules(group())).toEqual(['Greed']);
  expect(currentRules(group(), 'Greed')?.text).toBe('Open with 500.');
  expect(withGroupDefaults(greed, group()).targetScore).toBe(5000);

  rename('Farkle');
  expect(history()).toEqual([{ name: 'Farkle', count: 3 }]);
});

test('an earlier name still means the renamed game', async () => {
  const { library, groupId, group, rename, play, history } = await openPlayedClub();
  rename('Zilch');
  await play({});
  await play({ gameType: null }, 'farkle');

  expect(history()).toEqual([{ name: 'Zilch', count: 2 }]);
  expect(group().gameTypes).toMatchObject([{ name: 'Zilch' }]);
  expect(() => saveCustomGame(library, { ...FORM, homeIds: [groupId] })).toThrow('Zilch had that name');
});
