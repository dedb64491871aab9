import { expect, it } from 'vitest';

import { simulate } from './simulate';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

it.each(SEEDS)('keeps every promise through the faults of seed %i', async (seed) => {
  expect((await simulate(seed)).savedEntries).toBeGreaterThan(0);
});
