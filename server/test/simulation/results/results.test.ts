import { expect, it } from 'vitest';

import { simulateResults } from './evening';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

it.each(SEEDS)('saves the results that the table saw on the evening of seed %i', async (seed) => {
  await expect(simulateResults(seed)).resolves.toHaveProperty('results');
});
