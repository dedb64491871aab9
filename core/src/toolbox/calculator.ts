const OPERATORS = ['+', '−', '×', '÷'] as const;
const MAX_DIGITS = 12;
const MAX_LENGTH = 200;

type Operator = (typeof OPERATORS)[number];
export type CalculatorKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | Operator | '.' | '=' | 'clear' | 'delete';

export interface Calculation {
  /** What has been typed: "12+3×−4". */
  sum: string;
  /** The sum that `=` replaced with its answer, until the next key. */
  answered?: string;
  problem?: string;
}

export const BLANK_CALCULATION: Calculation = { sum: '' };

const TRAILING_OPERATORS = /[+−×÷]+$/;
const LAST_NUMBER = /[\d.]*$/;
// A minus that follows no digit is the number's sign.
const STEP = /([+−×÷]?)(−?[\d.]+)/g;

function valueOf(sum: string): number {
  let total = 0;
  let term = 0;
  for (const [, operator, digits = ''] of sum.matchAll(STEP)) {
    const value = Number(digits.replace('−', '-'));
    if (operator === '×') term *= value;
    else if (operator === '÷') term /= value;
    else [total, term] = [total + term, operator === '−' ? -value : value];
  }
  return total + term;
}

function answer({ sum }: Calculation): Calculation {
  const complete = sum.replace(TRAILING_OPERATORS, '');
  if (complete === '') return { sum };
  const value = valueOf(complete);
  if (!Number.isFinite(value)) return { sum, problem: 'Can’t divide by zero.' };
  if (Math.abs(value) >= 10 ** MAX_DIGITS)
    return { sum, problem: `The answer has more than ${MAX_DIGITS} digits.` };
  // Rounding to the display's digits hides binary fractions: 0.1 + 0.2 is 0.3.
  const wholeDigits = String(Math.trunc(Math.abs(value))).length;
  const digits = Math.abs(value)
    .toFixed(MAX_DIGITS - wholeDigits)
    .replace(/\.0*$|(\.\d*?)0+$/, '$1');
  return { sum: value < 0 && digits !== '0' ? `−${digits}` : digits, answered: complete };
}

function withOperator(sum: string, operator: Operator): string {
  if (operator === '−' && /(^|[×÷])$/.test(sum)) return sum + operator;
  return (sum.replace(TRAILING_OPERATORS, '') || '0') + operator;
}

function withDigit(sum: string, key: string): string {
  const number = LAST_NUMBER.exec(sum)?.[0] ?? '';
  if (number.replace('.', '').length >= MAX_DIGITS) return sum;
  if (key === '.') return number.includes('.') ? sum : sum + (number === '' ? '0.' : '.');
  return (number === '0' ? sum.slice(0, -1) : sum) + key;
}

/** × and ÷ bind tighter than + and −. After `=`, an operator carries on from the answer and a digit starts anew. */
export function pressCalculatorKey(calculation: Calculation, key: CalculatorKey): Calculation {
  const { sum, answered } = calculation;
  if (key === 'clear') return BLANK_CALCULATION;
  if (key === 'delete') return { sum: sum.slice(0, -1) };
  if (key === '=') return answered ? calculation : answer(calculation);
  if (sum.length >= MAX_LENGTH) return { sum, problem: 'That is as long as a sum can be. Press = to go on.' };
  const operator = OPERATORS.find((candidate) => candidate === key);
  return { sum: operator ? withOperator(sum, operator) : withDigit(answered ? '' : sum, key) };
}
