// Usage: npm run simulate -- [--seeds 10000] [--from 1] [--jobs 2] [--only sync|results].
// --replay SEED prints one seed's story.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { simulateResults } from './results/evening';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '10000' },
    from: { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
    only: { type: 'string', default: '' },
    replay: { type: 'string' },
  },
});
const [seeds, from, jobs] = [values.seeds, values.from, values.jobs].map(Number);

/** Each seed is two evenings: one that tries to lose entries, and one whose results are also kept on paper. */
async function run(seed: number, isTraced = false) {
  const { savedEntries = 0 } = values.only === 'results' ? {} : await simulate(seed, isTraced);
  const { results = 0 } = values.only === 'sync' ? {} : await simulateResults(seed, isTraced);
  return { savedEntries, results };
}

async function runHere(): Promise<void> {
  let [failed, entries, results] = [0, 0, 0];
  for (let seed = from; seed < from + seeds; seed++) {
    try {
      const checked = await run(seed);
      entries += checked.savedEntries;
      results += checked.results;
    } catch (error) {
      failed += 1;
      console.log(`Seed ${seed}: ${String(error).split('\n')[0]}`);
    }
  }
  const checked = `${entries} saved entries and ${results} results checked`;
  console.log(`Seeds ${from} to ${from + seeds - 1}: ${failed} failed, ${checked}.`);
  if (failed > 0) process.exitCode = 1;
}

async function shareOut(): Promise<void> {
  const share = Math.ceil(seeds / jobs);
  const exits = [];
  for (let first = from; first < from + seeds; first += share) {
    const count = Math.min(share, from + seeds - first);
    exits.push(
      once(
        fork(process.argv[1], [`--from=${first}`, `--seeds=${count}`, `--only=${values.only}`, '--jobs=1']),
        'exit',
      ),
    );
  }
  if ((await Promise.all(exits)).some(([code]) => code !== 0)) process.exitCode = 1;
}

if (values.replay) console.log(await run(Number(values.replay), true));
else await (jobs > 1 ? shareOut() : runHere());
