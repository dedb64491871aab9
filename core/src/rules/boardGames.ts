import type { GameType } from '../model/gameType';
import { builtIn } from './builtIn';
import type { RulesKey } from './registry';

type Numbers = Pick<GameType, 'rounds' | 'targetScore' | 'options'>;

function sideline(name: string, rulesKey: RulesKey, numbers: Numbers): GameType {
  return builtIn(name, 'high', { category: 'sideline', rulesKey, ...numbers });
}

function yard(name: string, rulesKey: RulesKey, numbers: Numbers): GameType {
  return builtIn(name, 'high', { category: 'yard', rulesKey, ...numbers });
}

function countdown(start: number): GameType {
  const options = { start, doubleOut: true };
  return builtIn(String(start), 'low', { category: 'darts', rulesKey: 'countdown', options });
}

/** The dice, sideline, yard and darts games. */
export const BOARD_GAMES: GameType[] = [
  builtIn('Yahtzee', 'high', { category: 'dice', rulesKey: 'yahtzee' }),
  builtIn('Bank', 'high', { category: 'dice', rulesKey: 'bank', rounds: 10 }),
  builtIn('Left Right Center', 'high', { category: 'dice', rulesKey: 'chips' }),

  sideline('Volleyball', 'sets', { targetScore: 25, options: { bestOf: 5 } }),
  sideline('Beach Volleyball', 'sets', { targetScore: 21, options: { bestOf: 3 } }),
  sideline('Basketball', 'periods', { rounds: 4, options: { maxPoints: 3, overtime: true } }),
  sideline('Soccer', 'periods', { rounds: 2 }),
  sideline('Baseball', 'innings', { rounds: 9 }),
  sideline('Softball', 'innings', { rounds: 7 }),

  yard('Cornhole', 'cornhole', { targetScore: 21 }),
  yard('Kan Jam', 'kanJam', { targetScore: 21 }),
  yard('Pickleball', 'race', { targetScore: 11, options: { winBy: 2 } }),
  yard('Horseshoes', 'race', { targetScore: 21, options: { winBy: 2, ringer: 3 } }),
  builtIn('Frisbee Golf', 'low', { category: 'yard', rounds: 18, roundCaption: 'hole {}' }),
  yard('Pool', 'race', { targetScore: 5 }),
  yard('Foosball', 'race', { targetScore: 10 }),
  yard('Air Hockey', 'race', { targetScore: 7 }),

  countdown(501),
  countdown(301),
  builtIn('Cricket', 'high', { category: 'darts', rulesKey: 'cricket' }),
  builtIn('Around the Clock', 'high', { category: 'darts', rulesKey: 'clock' }),
];
