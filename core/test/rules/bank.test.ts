import { expect, it } from 'vitest';
import { type BankDetail, LIMITS } from '../../src';
import { type GameDraft, repeat, TestGame, typeOf } from '../support';

const DOUBLES: GameDraft = { kind: 'doubles' };
const rolls = (...totals: number[]): GameDraft[] => totals.map((total) => ({ kind: 'roll', total }));
const bank = (columnId: string): GameDraft => ({ kind: 'bank', columnId });
const start = (rounds = 10) => new TestGame<BankDetail>(typeOf('bank', { rounds }), ['Ana', 'Ben', 'Cy']);

it('adds 70 for a 7 and face value for doubles in the three safe rolls', () => {
  const played = start().play(...rolls(7, 12), DOUBLES);
  expect(played.detail).toMatchObject({ pot: 82, roll: 3, phase: 'safe' });
  expect(played.play(...rolls(7)).detail).toMatchObject({ pot: 152, roll: 4, phase: 'danger' });
  expect(played.sound).toBeUndefined();
});

it.each([DOUBLES, ...rolls(2, 12)])('doubles the pot with a sound on %o in the danger zone', (draft) => {
  const played = start().play(...rolls(3, 4, 5), draft);
  expect(played.detail.pot).toBe(24);
  expect(played.sound).toBe('double');
});

it('busts on a later 7, and the next roller starts the next round', () => {
  const played = start().play(...rolls(3, 4, 5, 6, 7));
  expect(played.sound).toBe('bust');
  expect(played.detail).toMatchObject({ pot: 0, roll: 1, phase: 'safe', rollerId: 'cy' });
  expect(played.game.progress).toBe('Round 2 of 10');
  expect(played.undo().detail).toMatchObject({ pot: 18, roll: 5, rollerId: 'ben' });
});

it('lets two players bank the same pot, once each, and then skips them', () => {
  const played = start().play(...rolls(7), bank('ana'), bank('ben'), bank('ben'));
  expect(played.totals).toEqual([70, 70, 0]);
  expect(played.play(...rolls(5)).detail).toMatchObject({ pot: 75, rollerId: 'cy' });
  expect(played.game.columns.map((column) => column.note)).toEqual(['Banked 70', 'Banked 70', 'To roll']);
});

it('ends the round when all have banked, and a second tap banks nothing in the next', () => {
  const played = start().play(...rolls(7), bank('ana'), bank('ben'), bank('cy'), bank('cy'), ...rolls(4));
  expect(played.game.progress).toBe('Round 2 of 10');
  expect(played.detail.mayBank).toEqual(new Set(['ana', 'ben', 'cy']));
});

it('ends the round when the last player in sits out', () => {
  const played = start().play(...rolls(7), bank('ana'), bank('ben'));
  played.play({ kind: 'column', columnId: 'cy', sittingOut: true });
  expect(played.game.progress).toBe('Round 2 of 10');
  expect(played.play(...rolls(4)).detail.pot).toBe(4);
});

it('is over after its last round', () => {
  const played = start(1).play(...rolls(7), bank('ben'), ...rolls(3, 3, 7, 7), bank('ana'));
  expect(played.game).toMatchObject({ over: true, headline: 'Ben wins' });
  expect(played.totals).toEqual([0, 70, 0]);
});

it('keeps the pot within the limit on a score', () => {
  expect(start().play(...rolls(7, 7, 7), ...repeat(1_100, DOUBLES)).detail.pot).toBe(LIMITS.score);
});
