import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  columnDraft,
  displayColumns,
  endRoundDraft,
  movedOrder,
  neighbourCell,
  nextInRound,
  openCell,
  PLAYER_COLORS,
  publicBoard,
  scoreAt,
} from '../../src';
import { typeOf } from '../support';
import { type Card, cardOf, orderOf } from './card';

const TRIO = ['Ana', 'Ben', 'Cy'];
const at = (columnId: string, round: number) => ({ columnId, round });
const next = (card: Card, columnId: string, round: number, passed: string[] = []) =>
  nextInRound(card.game, orderOf(card), at(columnId, round), new Set(passed));
const open = (card: Card) => openCell(card.game, orderOf(card));

test('Next comes round to earlier blanks, but not to those that it passed', () => {
  const card = cardOf(TRIO, [[null, 2, 3]]);
  expect(next(card, 'cy', 1)).toEqual(at('ana', 1));
  expect(next(card, 'cy', 1, ['ana'])).toBeUndefined();
  expect(open(card.play(endRoundDraft(card.game, 1)))).toEqual(at('ana', 2));
});

test('after a correction, play goes on where it had got to', () => {
  const card = cardOf(TRIO, [[1, 2, 3], [1, 2, 3], [1]]);
  expect([next(card, 'ana', 1), open(card)]).toEqual([undefined, at('ben', 3)]);
});

test('Next skips those who sit out, and a latecomer in the rounds before they came', () => {
  const card = cardOf(TRIO, [[1, 2, 3]]);
  card.play(columnDraft(card.game, { columnId: 'dee' }), {
    kind: 'column',
    columnId: 'ben',
    sittingOut: true,
  });
  expect(next(card, 'cy', 1)).toBeUndefined();
  expect([next(card, 'ana', 2), next(card, 'cy', 2)]).toEqual([at('cy', 2), at('dee', 2)]);
});

test('once the rules have a result no cell is open, though arrows still reach one', () => {
  const card = cardOf(TRIO, [[1, 2, 3]], typeOf('golf', { rounds: 1 }));
  expect(open(card)).toBeUndefined();
  expect(next(card, 'cy', 1)).toBeUndefined();
  expect(neighbourCell(card.game, orderOf(card), at('cy', 2), { columns: 1, rounds: 1 })).toEqual(
    at('cy', 2),
  );
});

test('from any first cell and in any shown order, a round costs one Next a player', () => {
  const names = ['a', 'b', 'c', 'd', 'e'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(names, { minLength: 5 }),
      fc.constantFrom(...names),
      fc.integer({ min: 1, max: 4 }),
      (order, first, rounds) => {
        const card = cardOf(names, []);
        let cell = at(first, 1);
        for (let taps = 0; taps < rounds * names.length; taps++) {
          expect(scoreAt(card.game, cell)).toBeUndefined();
          card.play({ kind: 'score', ...cell, value: 1 });
          cell = nextInRound(card.game, order, cell, new Set()) ?? openCell(card.game, order)!;
        }
        expect(card.totals).toEqual(names.map(() => rounds));
      },
    ),
  );
});

test('a score leaves the other rounds as the same objects, so that their rows are not redrawn', () => {
  const card = cardOf(TRIO, [[1, 2, 3], [4]]);
  const [first] = card.detail.rounds;
  card.play({ kind: 'score', ...at('ben', 2), value: 5 });
  expect(card.detail.rounds[0]).toBe(first);
});

test('my column shows first in a colour of its own, and others see the stored order', () => {
  const { columns } = cardOf(TRIO, []).play({ kind: 'claim', columnId: 'cy' }).game;
  const color = PLAYER_COLORS[0].hex;
  const mine = displayColumns(columns, { id: 'keeper', color });
  expect(mine.map(({ id }) => id)).toEqual(['cy', 'ana', 'ben']);
  expect(mine.map((column) => column.color === color)).toEqual([true, false, false]);
  expect(displayColumns(columns, { id: 'other', color })).toEqual(columns);
});

test('no one else has my colour, even at a table with more seats than colours', () => {
  const names = Array.from({ length: 24 }, (_, seat) => `P${seat}`);
  const { columns } = cardOf(names, []).play({ kind: 'claim', columnId: 'p2' }).game;
  for (const { hex } of PLAYER_COLORS) {
    const mine = displayColumns(columns, { id: 'keeper', color: hex });
    expect(mine.filter(({ color }) => color === hex).map(({ id }) => id)).toEqual(['p2']);
  }
});

test('a claim brings its colour, and the column that had it takes a spare for every viewer', () => {
  const [amber, sky, mint] = PLAYER_COLORS.map(({ hex }) => hex);
  const { game } = cardOf(TRIO, []).play({ kind: 'claim', columnId: 'cy', color: amber });
  expect(publicBoard(game).columns.map(({ color }) => color)).toEqual([mint, sky, amber]);
});

test('a column moves one seat, and no further than the ends', () => {
  const { columns } = cardOf(TRIO, []).game;
  expect(movedOrder(columns, 'ana', 1)).toEqual(['ben', 'ana', 'cy']);
  expect(movedOrder(columns, 'ana', -1)).toBeUndefined();
  expect(movedOrder(columns, 'cy', 1)).toBeUndefined();
});

test('someone who joins mid-round does not take a deal that has been made', () => {
  const card = cardOf(['Ana', 'Ben'], [[1, 1], [1, 1], [1]]).play({
    kind: 'column',
    columnId: 'cy',
    label: 'Cy',
  });
  expect(card.game.dealerId).toBe('ana');
  card.play({ kind: 'score', ...at('cy', 3), value: 1 }, { kind: 'score', ...at('ben', 3), value: 1 });
  expect(card.game.dealerId).toBe('ben');
});

test('the keeper may hand the deal to someone who joined mid-round', () => {
  const card = cardOf(['Ana', 'Ben'], [[1]]).play(
    { kind: 'column', columnId: 'cy', label: 'Cy' },
    { kind: 'dealer', columnId: 'cy', round: 1 },
  );
  expect(card.game.dealerId).toBe('cy');
});
