import { YAHTZEE_DICE, type YahtzeeBox, yahtzeeBoxSchema } from './moves';

export interface YahtzeeBoxRule {
  label: string;
  /** How it scores, for the sheet's guide column. */
  guide: string;
  /** Every score that it can hold. */
  values: readonly number[];
  /** What dice that fit the box are worth. */
  worth(dice: readonly number[]): number;
  fits(dice: readonly number[]): boolean;
}

/** One column's filled boxes. */
export type YahtzeeScores = ReadonlyMap<YahtzeeBox, number>;

export const YAHTZEE_BOXES = yahtzeeBoxSchema.options;
export const UPPER_BOXES = YAHTZEE_BOXES.slice(0, 6);
export const LOWER_BOXES = YAHTZEE_BOXES.slice(6);
export const YAHTZEE_SCORE = 50;
export const UPPER_BONUS = { from: 63, worth: 35 } as const;
export const EXTRA_YAHTZEE_BONUS = 100;

const DICE_SUMS = Array.from({ length: 26 }, (_, index) => index + 5);

function sum(dice: readonly number[]): number {
  return dice.reduce((total, die) => total + die, 0);
}

/** How many show each face that appears, most first. */
function groupsOf(dice: readonly number[]): number[] {
  return [...new Set(dice)].map((face) => dice.filter((die) => die === face).length).sort((a, b) => b - a);
}

function alike(count: number): YahtzeeBoxRule['fits'] {
  return (dice) => (groupsOf(dice)[0] ?? 0) >= count;
}

function run(length: number): YahtzeeBoxRule['fits'] {
  return (dice) =>
    dice.some((low) => Array.from({ length }, (_, step) => low + step).every((face) => dice.includes(face)));
}

function upper(label: string, face: number): YahtzeeBoxRule {
  return {
    label,
    guide: `Add the ${face}s`,
    values: Array.from({ length: YAHTZEE_DICE + 1 }, (_, count) => count * face),
    worth: (dice) => sum(dice.filter((die) => die === face)),
    fits: () => true,
  };
}

function allDice(label: string, count: number): YahtzeeBoxRule {
  return { label, guide: 'Add all dice', values: [0, ...DICE_SUMS], worth: sum, fits: alike(count) };
}

function fixed(label: string, score: number, fits: YahtzeeBoxRule['fits']): YahtzeeBoxRule {
  return { label, guide: `Score ${score}`, values: [0, score], worth: () => score, fits };
}

export const YAHTZEE_BOX_RULES: Record<YahtzeeBox, YahtzeeBoxRule> = {
  ones: upper('Ones', 1),
  twos: upper('Twos', 2),
  threes: upper('Threes', 3),
  fours: upper('Fours', 4),
  fives: upper('Fives', 5),
  sixes: upper('Sixes', 6),
  threeOfAKind: allDice('3 of a kind', 3),
  fourOfAKind: allDice('4 of a kind', 4),
  fullHouse: fixed('Full house', 25, (dice) => groupsOf(dice).join() === '3,2'),
  smallStraight: fixed('Small straight', 30, run(4)),
  largeStraight: fixed('Large straight', 40, run(5)),
  yahtzee: fixed('Yahtzee', YAHTZEE_SCORE, alike(YAHTZEE_DICE)),
  chance: { ...allDice('Chance', 1), values: DICE_SUMS },
};

export function isJoker(scores: YahtzeeScores, dice: readonly number[]): boolean {
  return scores.has('yahtzee') && YAHTZEE_BOX_RULES.yahtzee.fits(dice);
}

/** A joker must take its own upper box, else a lower one, and only then another upper box. */
function jokerBoxes(open: readonly YahtzeeBox[], face: number): readonly YahtzeeBox[] {
  const own = open.filter((box) => box === UPPER_BOXES[face - 1]);
  const lower = open.filter((box) => LOWER_BOXES.includes(box));
  return [own, lower].find((boxes) => boxes.length > 0) ?? open;
}

/** The boxes that five dice may go in, and what each would score. */
export function yahtzeeOffers(scores: YahtzeeScores, dice: readonly number[]): YahtzeeScores {
  const open = YAHTZEE_BOXES.filter((box) => !scores.has(box));
  const joker = isJoker(scores, dice);
  return new Map(
    (joker ? jokerBoxes(open, dice[0] ?? 0) : open).map((box) => {
      const { fits, worth } = YAHTZEE_BOX_RULES[box];
      return [box, joker || fits(dice) ? worth(dice) : 0];
    }),
  );
}
