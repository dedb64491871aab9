import { z } from 'zod';

import { LIMITS } from '../model/limits';

/** Quick Score's plus and minus counters, which belong to no game. */
export const countersSchema = z.array(z.object({ name: z.string(), value: z.int() }));

export type Counters = z.infer<typeof countersSchema>;

export const BLANK_COUNTER: Counters[number] = { name: '', value: 0 };

export function stepCounter(counters: Counters, index: number, step: number): Counters {
  return counters.map((counter, at) =>
    at === index
      ? { ...counter, value: Math.max(-LIMITS.score, Math.min(LIMITS.score, counter.value + step)) }
      : counter,
  );
}
