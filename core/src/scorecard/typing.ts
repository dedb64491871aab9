import { LIMITS } from '../model/limits';
import { formatNumber } from '../model/wording';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
/** Only a keyboard has the point and the comma. */
export type ScoreKey = Digit | '+' | '-' | '.' | ',' | 'back' | 'clear';

export const WHOLE_NUMBERS_ONLY = 'Scores are whole numbers';

const MAX_DIGITS = String(LIMITS.score).length;
const MAX_LENGTH = 200;
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}(,\d{3})+)$/;
const ON_THE_WAY_TO_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})*,\d{0,2}$/;

/**
 * The text after a key. Undefined is nothing typed, which leaves the cell alone; empty text clears it.
 * A digit or minus replaces the cell's saved score, while plus and backspace start from it.
 */
export function typeKey(
  typed: string | undefined,
  key: ScoreKey,
  saved: number | undefined,
): string | undefined {
  const continues = key === '+' || key === 'back';
  const text = edit(typed ?? (continues ? String(saved ?? '') : ''), key);
  return text === '' && saved === undefined ? undefined : text;
}

function edit(text: string, key: ScoreKey): string {
  if (key === 'clear') return '';
  if (key === 'back') return text.slice(0, -1);
  if (text.length >= MAX_LENGTH) return text;
  if (key === '+' || key === '-') return (text.replace(/[+-]$/, '') + key).replace(/^\+/, '');
  if (key === '.' || key === ',') return text + key;
  const term = /[\d.,]*$/.exec(text)?.[0] ?? '';
  if (term === '0') return text.slice(0, -1) + key;
  return term.replace(/\D/g, '').length < MAX_DIGITS ? text + key : text;
}

function termsOf(text: string): string[] {
  return text.split(/[+-]/);
}

/**
 * What typed text adds up to. Null clears the cell, and a sign alone or a fraction is no score. A minus at
 * the end makes the last number negative.
 */
export function typedScore(text: string): number | null | undefined {
  if (text === '') return null;
  if (!termsOf(text).every((term) => WHOLE_NUMBER.test(term))) return undefined;
  const sum = text.replace(/,/g, '').replace(/[+-]?(\d+)-$/, '-$1');
  return sum.match(/[+-]?\d+/g)?.reduce((total, term) => total + Number(term), 0);
}

/** Why typed text cannot be stored. While it `mayGoOn`, "1,2" is not yet wrong. */
export function typingProblem(text: string, mayGoOn = false): string | undefined {
  const terms = termsOf(text);
  if (mayGoOn && ON_THE_WAY_TO_THOUSANDS.test(terms.at(-1) ?? '')) terms.pop();
  if (!terms.every((term) => WHOLE_NUMBER.test(term))) return WHOLE_NUMBERS_ONLY;
  const isTooLarge = Math.abs(typedScore(text) ?? 0) > LIMITS.score;
  return isTooLarge ? `The limit is ${formatNumber(LIMITS.score)}` : undefined;
}
