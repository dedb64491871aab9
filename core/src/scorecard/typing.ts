import { LIMITS } from '../model/limits';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type ScoreKey = Digit | '+' | '-' | 'back' | 'clear';

const MAX_DIGITS = String(LIMITS.score).length;
const MAX_LENGTH = 200;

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
  const term = /\d*$/.exec(text)?.[0] ?? '';
  if (term === '0') return text.slice(0, -1) + key;
  return term.length < MAX_DIGITS ? text + key : text;
}

/** What typed text adds up to: null clears the cell, and a sign alone is no score yet. */
export function typedScore(text: string): number | null | undefined {
  if (text === '') return null;
  return text.match(/[+-]?\d+/g)?.reduce((sum, term) => sum + Number(term), 0);
}
