import { expect, test } from 'vitest';
import {
  applySettings,
  BUILT_IN_TYPES,
  describeGameType,
  earlierOpponents,
  type GameSummary,
  QUICK_GAME,
  resultOf,
  searchCatalogue,
  sidelineSetup,
  sidesSchema,
  startGame,
  summarize,
  typedNumber,
} from '../../src';
import { gameIn, openGuest } from '../store/guest';
import { preset } from './club';

const BELOTE = { ...QUICK_GAME, id: 'b', name: 'Bélote', builtIn: false };
const found = (query: string) =>
  searchCatalogue([BELOTE], query).flatMap(({ types }) => types.map(({ name }) => name));

test('lists every game once, in six sections', () => {
  expect(searchCatalogue([BELOTE], '  ').map(({ title }) => title)).toEqual([
    'Card & Table',
    'Dice',
    'Sideline',
    'Yard & Rec',
    'Darts',
    'Custom',
  ]);
  expect(found('').sort()).toEqual([...BUILT_IN_TYPES, BELOTE].map(({ name }) => name).sort());
});

test.each([
  ['SKIP BO', ['Skip-Bo']],
  [' belote ', ['Bélote']],
  ['yáhtzee!', ['Yahtzee']],
  ['hand & foot', ['Hand and Foot']],
  ['volley', ['Volleyball', 'Beach Volleyball']],
  ['darts', ['501', '301', 'Cricket', 'Around the Clock']],
  ['(', []],
])('searching for "%s" finds %j', (query, names) => expect(found(query)).toEqual(names));

test.each([
  ['hearts', 'Low score wins · to 100'],
  ['golf', 'Low score wins · 9 holes'],
  ['canasta', 'High score wins · to 5,000'],
  ['volleyball', 'Two sides · to 25 · best of 5'],
  ['softball', 'Two sides · 7 innings'],
  ['501', 'Any number of players · double out'],
  ['left-right-center', '3 or more players'],
])('describes %s', (id, text) => expect(describeGameType(preset(id))).toBe(text));

test.each([
  [' 500 ', 500],
  ['5,000', 5000],
  ['５０', 50],
  ['', null],
  ['1,5', NaN],
  ['1.5', NaN],
  ['1e3', NaN],
  ['-3', NaN],
])('reads "%s" as %s', (typed, value) => expect(typedNumber(typed)).toBe(value));

test('applies the settings that are valid and names the fault in the others', () => {
  const { type, problems } = applySettings(
    BELOTE,
    new Map([
      ['targetScore', '1,001'],
      ['rounds', '0'],
    ]),
  );
  expect([type.targetScore, type.rounds]).toEqual([1001, undefined]);
  expect([...problems]).toEqual([['rounds', 'This is a whole number from 1 to 1,000.']]);
  expect(applySettings(preset('spades'), new Map([['targetScore', '']])).problems.size).toBe(1);
  expect(applySettings(preset('501'), new Map([['doubleOut', false]])).type.options).toEqual({
    start: 501,
    doubleOut: false,
  });
});

test.each([
  ['soccer', true, ['Hawks', 'Owls'], 0],
  ['baseball', false, ['Hawks', 'Owls'], 0],
  ['baseball', true, ['Owls', 'Hawks'], 1],
  ['softball', true, ['Owls', 'Hawks'], 1],
])('%s, at home %s: the columns are %j and ours is %i', (id, isHome, names, ownSide) => {
  const setup = sidelineSetup(preset(id), null, { team: 'Hawks', opponent: 'Owls', season: 'Fall', isHome });
  expect(setup.seats.map(({ teamName }) => teamName)).toEqual(names);
  expect(setup).toMatchObject({ season: 'Fall', gameType: { options: { ownSide } } });
});

test('a team cannot play itself, but both sides may be unnamed', () => {
  const sides = { season: '', isHome: true };
  expect(sidesSchema.safeParse({ ...sides, team: 'Hawks', opponent: ' hawks' }).success).toBe(false);
  expect(sidesSchema.safeParse({ ...sides, team: '', opponent: '' }).success).toBe(true);
});

test('an unnamed side is a team, on the board and in its result', async () => {
  const { library } = await openGuest();
  const sides = { team: 'Hawks', opponent: '', season: '', isHome: true };
  const id = startGame(library, sidelineSetup(preset('soccer'), null, sides));
  const [hawks] = (await gameIn(library, id)).columns;
  await library.appendGame(id, [{ kind: 'point', columnId: hawks!.id, value: 1 }]);
  const game = await gameIn(library, id);
  expect(game.columns.map(({ name }) => name)).toEqual(['Hawks', 'Team 2']);
  expect(resultOf(summarize(game), undefined).lines.map(({ name }) => name)).toEqual(['Hawks', 'Team 2']);
});

test('offers the team’s own earlier opponents first, each once', () => {
  const match = (labels: string[], ownSide = 0, category = 'sideline') =>
    ({ category, ownSide, placings: labels.map((label) => ({ label })) }) as GameSummary;
  const played = [
    match(['Cubs', 'Bears']),
    match(['Owls', 'Hawks'], 1),
    match(['hawks', 'OWLS']),
    match(['Hawks', '']),
    match(['Ana', 'Ben'], 0, 'card'),
  ];
  expect(earlierOpponents(played, { team: 'Hawks', opponent: '' })).toEqual(['Owls', 'Bears']);
  expect(earlierOpponents(played, { team: 'Hawks', opponent: 'be' })).toEqual(['Bears']);
});
