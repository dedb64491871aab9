import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  BLANK_CALCULATION,
  type CalculatorKey,
  countdownLeft,
  countdownOf,
  countdownText,
  drawNamesProblem,
  drawTeams,
  pressCalculatorKey,
  splitNames,
  startCountdown,
  stepCounter,
  stopCountdown,
  throwDice,
  wheelStop,
} from '../../src/toolbox';

const calculate = (keys: string) =>
  ([...keys] as CalculatorKey[]).reduce(pressCalculatorKey, BLANK_CALCULATION);

describe('the calculator', () => {
  test.each([
    ['2+3×4=', '14'],
    ['100−20−5=', '75'],
    ['100÷5÷2=', '10'],
    ['.1+.2=', '0.3'],
    ['−5×−2=', '10'],
    ['3−10=×2=', '−14'],
    ['1÷3=', '0.33333333333'],
    ['1÷10000000=', '0.0000001'],
    ['0×−1=', '0'],
    ['50×2=', '100'],
    ['100000000000+0=', '100000000000'],
    ['7+×2=', '14'],
    ['7+=', '7'],
    ['1+1=5', '5'],
    ['007', '7'],
    ['1.2.3', '1.23'],
  ])('%s shows %s', (keys, shown) => expect(calculate(keys).sum).toBe(shown));

  test('a sum with no answer says why and can still be corrected', () => {
    expect(calculate('8÷0=')).toEqual({ sum: '8÷0', problem: 'Can’t divide by zero.' });
    expect(pressCalculatorKey(calculate('8÷0='), 'delete')).toEqual({ sum: '8÷' });
    expect(calculate('9999999×9999999=').problem).toMatch(/12 digits/);
  });

  test('no run of keys shows anything but a sum', () => {
    const keys = fc.array(fc.constantFrom(...'0019.+−×÷=', 'delete'), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(keys, (pressed) => {
        const { sum } = (pressed as CalculatorKey[]).reduce(pressCalculatorKey, BLANK_CALCULATION);
        expect(sum).toMatch(/^−?(\d+\.?\d*([+−]|[×÷]−?))*(\d+\.?\d*)?$/);
      }),
    );
  });
});

describe('the countdown', () => {
  const running = startCountdown(countdownOf(60_000), 1_000);

  test('follows the clock, however long nobody looked', () => {
    expect(countdownLeft(running, 46_000)).toBe(15_000);
    expect(countdownLeft(running, 9_000_000)).toBe(0);
  });

  test('keeps what was left over a pause, and starts over once it has run out', () => {
    expect(startCountdown(stopCountdown(running, 21_000), 500_000).endsAt).toBe(540_000);
    expect(startCountdown(stopCountdown(running, 99_000), 500_000).endsAt).toBe(560_000);
  });

  test('shows 0:00 only at the end', () => {
    expect([65_000, 59_001, 1, 0].map(countdownText)).toEqual(['1:05', '1:00', '0:01', '0:00']);
  });
});

describe('draws', () => {
  test('a die runs from 1 to its sides', () => {
    expect([throwDice(2, 6, () => 0), throwDice(1, 20, (bound) => bound - 1)]).toEqual([[1, 1], [20]]);
  });

  test('each of the 24 ways that chance can fall gives another order of four players', () => {
    const orders = Array.from({ length: 24 }, (_, outcome) =>
      drawTeams([...'abcd'], 4, (bound) => {
        const pick = outcome % bound;
        outcome = Math.floor(outcome / bound);
        return pick;
      }).join(),
    );
    expect(new Set(orders).size).toBe(24);
  });

  test('everyone is on one team, and teams are even', () => {
    const teams = drawTeams([...'abcdefg'], 3, (bound) => bound >> 1);
    expect(teams.map((team) => team.length)).toEqual([3, 2, 2]);
    expect(teams.flat().sort().join('')).toBe('abcdefg');
    expect(drawTeams(['a', 'b'], 5, () => 0)).toEqual([['a'], ['b']]);
  });

  test('the wheel turns forwards and stops on the chosen slice', () => {
    fc.assert(
      fc.property(fc.nat(9_999), fc.integer({ min: 2, max: 64 }), fc.nat(), (from, count, pick) => {
        const stop = wheelStop(from, pick % count, count);
        expect(stop).toBeGreaterThan(from + 360);
        expect(Math.floor(((360 - (stop % 360)) / 360) * count)).toBe(pick % count);
      }),
    );
  });

  test('a pasted list becomes names, within the limits', () => {
    expect(splitNames(' Ana,Mary  Jo ,\r\nZoë 🎲;')).toEqual(['Ana', 'Mary Jo', 'Zoë 🎲']);
    expect(drawNamesProblem(['Ana'], 499)).toBeUndefined();
    expect(drawNamesProblem(['Ana'], 500)).toMatch(/500 players/);
    expect(drawNamesProblem(['a'.repeat(81)], 0)).toMatch(/80 characters/);
  });
});

test('a counter steps alone, and stops at the score limit', () => {
  const counters = [
    { name: '', value: 0 },
    { name: '', value: 9_999_995 },
  ];
  expect(stepCounter(counters, 0, -5).map(({ value }) => value)).toEqual([-5, 9_999_995]);
  expect(stepCounter(counters, 1, 10).map(({ value }) => value)).toEqual([0, 9_999_999]);
});
