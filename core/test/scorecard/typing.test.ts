import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS, type ScoreKey, typedScore, typeKey, typingProblem } from '../../src';

/** "<" is backspace. */
function typed(keys: string, saved?: number) {
  return [...keys].reduce<string | undefined>(
    (text, key) => typeKey(text, key === '<' ? 'back' : (key as ScoreKey), saved),
    undefined,
  );
}

test.each([
  ['-20', undefined, '-20', -20],
  ['12+11+7', undefined, '12+11+7', 30],
  ['007', undefined, '7', 7],
  ['-0', undefined, '-0', 0],
  ['+5', undefined, '5', 5],
  ['5+-3', undefined, '5-3', 2],
  ['5+', undefined, '5+', 5],
  ['123456789', undefined, '1234567', 1234567],
  ['21', 12, '21', 21],
  ['-4', 12, '-4', -4],
  ['+4', 12, '12+4', 16],
  ['<', 12, '1', 1],
  ['<<', 12, '', null],
  ['-', 12, '-', undefined],
  ['20-', undefined, '20-', -20],
  ['-20-', undefined, '-20-', -20],
  ['12+5-', undefined, '12+5-', 7],
  ['1,250', undefined, '1,250', 1250],
  ['1,250,005-1,000', undefined, '1,250,005-1,000', 1_249_005],
])('%s over %s reads %s and scores %s', (keys, saved, text, score) => {
  expect(typed(keys, saved)).toBe(text);
  expect(typedScore(text)).toBe(score);
});

test.each(['1.5', '0,5', '1,25', '.5', '1.250', '0,500', '12,5000', '3+1,5', '5.'])(
  '%s is no score',
  (keys) => {
    expect([typedScore(typed(keys)!), typingProblem(typed(keys)!)]).toEqual([
      undefined,
      'Scores are whole numbers',
    ]);
  },
);

test('a comma is not yet wrong while thousands may follow', () => {
  expect(['1,', '1,25', '0,', '1.'].map((text) => typingProblem(text, true) !== undefined)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('erasing what was typed in a blank cell leaves nothing to save', () => {
  expect(typed('1<<')).toBeUndefined();
});

test('any terms add up', () => {
  const term = fc.integer({ min: -LIMITS.score, max: LIMITS.score });
  fc.assert(
    fc.property(fc.array(term, { minLength: 1, maxLength: 20 }), (terms) => {
      const keys = terms.map((value) => (value < 0 ? value : `+${value}`)).join('');
      expect(typedScore(typed(keys)!)).toBe(terms.reduce((sum, value) => sum + value, 0));
    }),
  );
});

test('no run of keys makes anything but a sum of whole numbers', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0019+-<'), maxLength: 60 }),
      fc.option(fc.integer({ min: -99, max: 99 }), { nil: undefined }),
      (keys, saved) => {
        expect(typed(keys, saved) ?? '').toMatch(/^(-?((0|[1-9]\d{0,6})[+-])*(0|[1-9]\d{0,6})?)$/);
      },
    ),
  );
});
