// Usage: npm run simulate -- [--seeds 10000] [--from 1] [--jobs 2], or --replay SEED to print one run's story.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '10000' },
    from: { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
    replay: { type: 'string' },
  },
});
const [seeds, from, jobs] = [values.seeds, values.from, values.jobs].map(Number);

async function runHere(): Promise<void> {
  let [failed, entries] = [0, 0];
  for (let seed = from; seed < from + seeds; seed++) {
    try {
      entries += (await simulate(seed)).savedEntries;
    } catch (error) {
      failed += 1;
      console.log(`Seed ${seed}: ${String(error).split('\n')[0]}`);
    }
  }
  console.log(`Seeds ${from} to ${from + seeds - 1}: ${failed} failed, ${entries} saved entries checked.`);
  if (failed > 0) process.exitCode = 1;
}

async function shareOut(): Promise<void> {
  const share = Math.ceil(seeds / jobs);
  const exits = [];
  for (let first = from; first < from + seeds; first += share) {
    const count = Math.min(share, from + seeds - first);
    exits.push(once(fork(process.argv[1], [`--from=${first}`, `--seeds=${count}`, '--jobs=1']), 'exit'));
  }
  if ((await Promise.all(exits)).some(([code]) => code !== 0)) process.exitCode = 1;
}

if (values.replay) console.log(await simulate(Number(values.replay), true));
else await (jobs > 1 ? shareOut() : runHere());
