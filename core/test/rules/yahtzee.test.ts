import { describe, expect, it } from 'vitest';
import {
  LOWER_BOXES,
  UPPER_BOXES,
  YAHTZEE_BOX_RULES,
  YAHTZEE_BOXES,
  type YahtzeeBox,
  type YahtzeeDetail,
  yahtzeeOffers,
} from '../../src';
import { type GameDraft, TestGame } from '../support';

const diceOf = (digits: string) => [...digits].map(Number);
const roll = (box: YahtzeeBox, digits: string): GameDraft => ({
  kind: 'dice',
  columnId: 'ana',
  box,
  dice: diceOf(digits),
});
const write = (box: YahtzeeBox, value: number | null, columnId = 'ana'): GameDraft => ({
  kind: 'box',
  columnId,
  box,
  value,
});
const start = () => new TestGame<YahtzeeDetail>('yahtzee');
const sheetOf = (played: TestGame<YahtzeeDetail>) => played.detail.sheets.get('ana');

const ALL_ROLLS = Array.from({ length: 6 ** 5 }, (_, index) =>
  diceOf(index.toString(6).padStart(5, '0')).map((die) => die + 1),
);

describe('a roll', () => {
  it.each<[string, YahtzeeBox, number]>([
    ['33345', 'threeOfAKind', 18],
    ['33345', 'fourOfAKind', 0],
    ['33345', 'threes', 9],
    ['33345', 'chance', 18],
    ['66662', 'fourOfAKind', 26],
    ['25252', 'fullHouse', 25],
    ['55555', 'fullHouse', 0],
    ['55555', 'yahtzee', 50],
    ['43213', 'smallStraight', 30],
    ['12456', 'smallStraight', 0],
    ['65432', 'largeStraight', 40],
  ])('of %s in %s scores %i', (digits, box, value) => {
    expect(start().play(roll(box, digits)).totals[0]).toBe(value);
  });

  it.each<[YahtzeeBox, number]>([
    ['fullHouse', 300],
    ['smallStraight', 1_200],
    ['largeStraight', 240],
    ['threeOfAKind', 1_656],
    ['fourOfAKind', 156],
    ['yahtzee', 6],
  ])('fits %s %i times in 7,776', (box, count) => {
    expect(ALL_ROLLS.filter((dice) => yahtzeeOffers(new Map(), dice).get(box)! > 0)).toHaveLength(count);
  });

  it('can score exactly the values that may be picked without dice', () => {
    const offers = ALL_ROLLS.map((dice) => yahtzeeOffers(new Map(), dice));
    for (const box of YAHTZEE_BOXES) {
      expect(new Set(offers.map((offer) => offer.get(box)))).toEqual(new Set(YAHTZEE_BOX_RULES[box].values));
    }
  });

  it('cannot go in a filled box', () => {
    expect(start().play(roll('chance', '11112'), roll('chance', '66665')).totals[0]).toBe(6);
  });
});

describe('the sheet', () => {
  it('adds 35 from an upper sum of 63', () => {
    const played = start().play(...UPPER_BOXES.map((box, index) => write(box, (index + 1) * 3)));
    expect(sheetOf(played)).toMatchObject({ upperSum: 63, upperBonus: 35, total: 98 });
    expect(sheetOf(played.play(write('ones', 2)))).toMatchObject({ upperSum: 62, upperBonus: 0, total: 62 });
  });

  it('ignores a score that the box cannot hold, and clears a box', () => {
    const played = start().play(write('fours', 8), write('fours', 9));
    expect(played.totals[0]).toBe(8);
    expect(sheetOf(played.play(write('fours', null)))?.scores.size).toBe(0);
  });

  it('passes the turn, and is over when every sheet is full', () => {
    const fill = (id: string) => YAHTZEE_BOXES.map((box) => write(box, box === 'chance' ? 5 : 0, id));
    const played = start().play(...fill('ana'));
    expect(played.game).toMatchObject({ over: false, detail: { rollerId: 'ben' } });
    expect(played.play(...fill('ben')).game.over).toBe(true);
  });
});

describe('a joker', () => {
  it('must take its own upper box while that is open, and earns 100', () => {
    const played = start().play(write('yahtzee', 50), roll('largeStraight', '44444'));
    expect(played.totals[0]).toBe(50);
    expect(sheetOf(played.play(roll('fours', '44444')))).toMatchObject({ extraBonus: 100, total: 170 });
  });

  it('then takes any lower box at full value, but no other upper box', () => {
    const played = start().play(write('yahtzee', 50), write('fours', 0), roll('ones', '44444'));
    expect(played.play(roll('largeStraight', '44444'), roll('fullHouse', '44444')).totals[0]).toBe(315);
  });

  it('is a zero in another upper box once the lower ones are full', () => {
    const filled = new Map([...LOWER_BOXES, 'fours' as const].map((box) => [box, 0]));
    expect([...yahtzeeOffers(filled, diceOf('44444')).values()]).toEqual([0, 0, 0, 0, 0]);
  });

  it('earns no bonus after a zero in the Yahtzee box', () => {
    expect(start().play(write('yahtzee', 0), roll('fours', '44444')).totals[0]).toBe(20);
  });

  it('loses its bonus when its box is corrected', () => {
    expect(start().play(write('yahtzee', 50), roll('fours', '44444'), write('fours', 16)).totals[0]).toBe(66);
  });
});
