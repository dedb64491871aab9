import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  builtInType,
  doubtsOf,
  finishGame,
  type GameType,
  QUICK_SETUP,
  rematchSetup,
  type Scorecard,
  setFlagging,
  startGame,
} from '../../src';
import { gameIn, openGuest } from '../store/guest';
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
  [[3, 3, 3, 4, 4], [4]],
  [
    [20, 25, 22, 2500, 250],
    [4, 5],
  ],
  [
    [20, 25, 2500, 250],
    [3, 4],
  ],
  [
    [20, 25, 22, 250, 120, 24],
    [4, 5],
  ],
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

test('calling scores normal is remembered for that game type, and for a quick game once it has a name', async () => {
  const { library } = await openGuest();
  const start = async (gameType: GameType | null) =>
    (await gameIn(library, startGame(library, { ...QUICK_SETUP, gameType }))) as Scorecard;
  const flags = async (gameType: GameType | null) => (await start(gameType)).detail.flagging;
  const [canasta, hearts] = [builtInType('canasta')!, builtInType('hearts')!];
  setFlagging(library, await start(canasta), false);
  const quick = await start(null);
  setFlagging(library, quick, false);
  expect([await flags(canasta), await flags(hearts), await flags(null)]).toEqual([false, true, true]);

  await finishGame(library, await gameIn(library, quick.id), { name: 'Big Two' });
  expect(await flags(rematchSetup(await gameIn(library, quick.id)).gameType)).toBe(false);
  setFlagging(library, await start(canasta), true);
  expect(await flags(canasta)).toBe(true);
});
