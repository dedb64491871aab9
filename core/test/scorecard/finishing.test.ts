import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  BUILT_IN_TYPES,
  describeEntry,
  describeUnfilled,
  isTied,
  namesakeColumn,
  previewGame,
  rematchSetup,
  renamedSeat,
  startingOffers,
  suggestGameNames,
  unfilledCells,
} from '../../src';
import { openGuest } from '../store/guest';
import { entryAt, type GameDraft } from '../support';
import { cardOf } from './card';

const TRIO = ['Ana', 'Ben', 'Cy'];

test('a newcomer is offered zero, the average or the worst of the complete rounds', () => {
  const card = cardOf(TRIO, [[10, 20, 61], [99]]);
  expect(startingOffers(card.game)).toEqual({ missed: 1, zero: 0, average: 30, worst: 10 });
  expect(startingOffers(card.play({ kind: 'direction', winDirection: 'low' }).game)?.worst).toBe(61);
});

test('nothing is offered during the first round, or to someone who played it', () => {
  expect(startingOffers(cardOf(TRIO, [[10]]).game)).toBeUndefined();
  expect(startingOffers(cardOf(TRIO, [[1, 2, 3]]).game, 'ana')).toBeUndefined();
});

test('someone who left does not drag the average down', () => {
  const card = cardOf(TRIO, [[10, 20, 1]], 'hearts').play(
    { kind: 'column', columnId: 'cy', sittingOut: true },
    { kind: 'score', columnId: 'ana', round: 2, value: 10 },
    { kind: 'score', columnId: 'ben', round: 2, value: 20 },
  );
  expect(startingOffers(card.game)?.average).toBe(30);
});

test('blanks are owed a zero, except by those who left, joined later or never played', () => {
  const card = cardOf([...TRIO, 'Dee'], [[1, 0, 1, 1], [1]]).play(
    { kind: 'column', columnId: 'dee', sittingOut: true },
    { kind: 'column', columnId: 'eve', label: 'Eve' },
    { kind: 'column', columnId: 'spare' },
  );
  const cells = unfilledCells(card.game);
  expect(cells).toEqual([
    { columnId: 'ben', round: 2 },
    { columnId: 'cy', round: 2 },
  ]);
  expect(describeUnfilled(card.game, cells)).toBe('Round 2 has no score for Ben and Cy.');
});

const anyRounds = fc.array(
  fc.array(fc.option(fc.integer({ min: -2, max: 2 })), { minLength: 3, maxLength: 3 }),
  { maxLength: 5 },
);

test('filling with zeros changes no total and leaves nothing to fill', () => {
  fc.assert(
    fc.property(anyRounds, (rounds) => {
      const card = cardOf(TRIO, rounds);
      const { totals } = card;
      card.play(...unfilledCells(card.game).map((cell) => ({ kind: 'score', ...cell, value: 0 }) as const));
      expect(card.totals).toEqual(totals);
      expect(unfilledCells(card.game)).toEqual([]);
    }),
  );
});

test('the preview shows the places that finishing gives', () => {
  fc.assert(
    fc.property(
      anyRounds,
      fc.constantFrom('hearts', 'spades'),
      fc.shuffledSubarray(['ana', 'ben', 'cy']),
      (rounds, type, tieBreak) => {
        const card = cardOf(TRIO, rounds, type);
        const preview = previewGame(card.game, card.entries, undefined, [{ kind: 'finish', tieBreak }]);
        expect(preview.columns.map(({ place }) => place)).toEqual(
          card.play({ kind: 'finish', tieBreak }).places,
        );
      },
    ),
  );
});

test('only those who share a place are tied', () => {
  const { game } = cardOf(TRIO, [[50, 50, 40]]);
  expect(game.columns.map((column) => isTied(column, game))).toEqual([true, true, false]);
});

test('a quick game named after a game with its own board is played again as a scorecard', () => {
  const card = cardOf(TRIO, [[1, 2, 3]]).play(
    { kind: 'direction', winDirection: 'low' },
    { kind: 'finish', name: 'yahtzee' },
  );
  expect(rematchSetup(card.game)).toMatchObject({
    gameType: { name: 'Yahtzee', rulesKey: 'scorecard', winDirection: 'low' },
    seats: TRIO.map((label) => ({ label })),
  });
});

test('game names are suggested once each, my own first', () => {
  expect(suggestGameNames('', ['Porch Rummy'], BUILT_IN_TYPES)).toEqual(['Porch Rummy']);
  expect(suggestGameNames('SKIPB', ['Skip-Bo'], BUILT_IN_TYPES)).toEqual(['Skip-Bo']);
  expect(suggestGameNames('rummy', ['Porch Rummy'], BUILT_IN_TYPES)).toEqual([
    'Porch Rummy',
    'Gin Rummy',
    'Rummy 500',
  ]);
});

test('renaming changes only what differs, and partners keep their players', async () => {
  const { library } = await openGuest();
  const { game } = cardOf(['Zoe', 'Ben'], []).play(
    { kind: 'column', columnId: 'zoe', label: 'Zoë' },
    { kind: 'column', columnId: 'ben', partnerIds: ['p2'] },
  );
  const [zoe, partners] = game.columns;
  expect(renamedSeat(library, game, zoe, ' Zoë ')).toEqual({});
  expect(renamedSeat(library, game, partners, 'Owls')).toEqual({ teamName: 'Owls' });
  expect(namesakeColumn(game, 'ben', undefined, 'ZOE')).toBe(zoe);
  expect(namesakeColumn(game, zoe?.id, undefined, 'ZOE')).toBeUndefined();
});

test.each<[GameDraft, string]>([
  [{ kind: 'score', columnId: 'ana', round: 1, value: 20 }, 'Ana, round 1: 20 in place of 25'],
  [{ kind: 'score', columnId: 'ana', round: 1, value: null }, 'Ana, round 1: blank in place of 25'],
  [{ kind: 'column', columnId: 'new', label: 'Dee' }, 'Add a column for Dee'],
  [{ kind: 'column', columnId: 'ben', sittingOut: true }, 'Ben sits out'],
  [{ kind: 'point', columnId: 'ben', value: 1 }, '1 point to Ben'],
  [{ kind: 'dart', segment: 25, multiplier: 2 }, 'A dart in the double bull'],
])('a late %j reads "%s"', (draft, words) => {
  expect(describeEntry(cardOf(TRIO, [[25]]).game, entryAt(99, draft))).toBe(words);
});
