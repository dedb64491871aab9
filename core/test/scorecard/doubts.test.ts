import fc from 'fast-check';
import { expect, test } from 'vitest';

import { doubtsOf } from '../../src';
import { type Card, cardOf } from './card';

const columnOf = (scores: (number | null)[]) =>
  cardOf(
    ['Ana'],
    scores.map((score) => [score]),
  );
const flagged = (card: Card) => doubtsOf(card.game).map(({ round }) => round);

test.each([
  [[10, 20, 30, 50], []],
  [[10, 20, 30, 51], [4]],
  [[10, 20, 30, -11], [4]],
  [[10, 10, 900], []],
  [[10, null, 10, 900], []],
  [[0, 0, 0, 0, 1], [5]],
  [[1000, -1001], [2]],
])('of %j, rounds %j are doubtful', (scores, rounds) => {
  expect(flagged(columnOf(scores))).toEqual(rounds);
});

test('confirming clears a flag until the score changes, and flagging can be stopped', () => {
  const cell = { columnId: 'ana', round: 1 };
  const card = columnOf([2000]).play({ kind: 'confirm', ...cell });
  expect(flagged(card)).toEqual([]);
  expect(flagged(card.play({ kind: 'score', ...cell, value: 3000 }))).toEqual([1]);
  expect(flagged(card.play({ kind: 'flagging', on: false }))).toEqual([]);
  expect(card.totals).toEqual([3000]);
});

test('flags agree with the textbook mean and sample deviation', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 3, maxLength: 12 }),
      fc.integer({ min: -300, max: 300 }),
      (earlier, value) => {
        const mean = earlier.reduce((sum, score) => sum + score, 0) / earlier.length;
        const variance = earlier.reduce((sum, score) => sum + (score - mean) ** 2, 0) / (earlier.length - 1);
        const excess = Math.abs(value - mean) - 3 * Math.sqrt(variance);
        fc.pre(Math.abs(excess) > 1e-9);
        expect(flagged(columnOf([...earlier, value])).includes(earlier.length + 1)).toBe(excess > 0);
      },
    ),
  );
});
