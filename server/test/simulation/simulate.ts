import assert from 'node:assert/strict';

import {
  checkGameAgrees,
  checkListsAgree,
  checkNothingCrossed,
  checkNothingLost,
  checkQueues,
} from './checks';
import { FAULTS } from './faults';
import type { Phone } from './phone';
import { type Action, join, makeGroup, USER_ACTIONS } from './userActions';
import { type Person, World } from './world';

const STEPS = 80;
/** Long enough for a request to time out, a dead socket to be noticed, and both to be tried again. */
const HEALING_MS = 40_000;
const SIGN_IN_MS = 3_000;

const DECK = Object.entries({ ...USER_ACTIONS, ...FAULTS }).flatMap(([name, [weight, action]]) =>
  Array.from({ length: weight }, () => ({ name, action })),
);

function act(world: World, phone: Phone, name: string, action: Action): void {
  const { library } = phone;
  if (!library) return;
  world.trace('>', phone.name, library.user.displayName, name);
  world.begin(() => action(world, phone, library));
}

/** Most runs begin with a group that everyone is in. The last phone begins as a guest. */
async function gather(world: World): Promise<void> {
  const members = world.phones.slice(0, -1);
  for (const phone of members) world.begin(() => phone.signIn());
  await world.clock.advance(500);
  act(world, members[0], 'makeGroup', makeGroup);
  await world.clock.advance(500);
  for (const phone of members.slice(1)) act(world, phone, 'join', join);
  await world.clock.advance(500);
}

/** Has every phone signed in as each of its people in turn, all phones at once. */
async function asEveryone(world: World, visit: (present: [Phone, Person][]) => Promise<void>): Promise<void> {
  const queues = world.phones.map((phone) => [...new Set([phone.person, ...phone.people])]);
  for (let turn = 0; turn < Math.max(...queues.map((queue) => queue.length)); turn++) {
    const present = world.phones.map((phone, index): [Phone, Person] => [
      phone,
      queues[index][turn] ?? queues[index][0],
    ]);
    for (const [phone, person] of present) world.begin(() => phone.signIn(person));
    await world.clock.advance(SIGN_IN_MS);
    await visit(present);
  }
}

async function healAndCheck(world: World): Promise<void> {
  world.trace('--- healing');
  for (const phone of world.phones) {
    Object.assign(phone, { isFull: false, writesToLive: Infinity });
    Object.assign(phone.network, { isDown: false, unreliability: 0 });
  }
  // No phone is told that things are better: each has to find out.
  await world.clock.advance(HEALING_MS);
  for (const phone of world.phones) {
    if (phone.device?.state.get().mode === 'signedIn') checkQueues(world, phone, phone.library!);
  }

  // Twice round, since what one person sends may be what another was waiting for.
  await asEveryone(world, async () => undefined);
  const keptOnPhones = new Set<string>();
  await asEveryone(world, async (present) => {
    for (const [phone, person] of present) {
      assert.equal(phone.library?.user.id, person.id, `${phone.name} could not sign in`);
      for (const entryId of checkQueues(world, phone, phone.library)) keptOnPhones.add(entryId);
    }
  });
  checkNothingLost(world, keptOnPhones);
  checkNothingCrossed(world);

  world.trace('--- comparing');
  await asEveryone(world, async (present) => {
    const lists = [];
    for (const [phone, person] of present) lists.push(await checkListsAgree(world, phone, person));
    const stops = present.flatMap(([phone], index) => lists[index].map((id) => phone.library!.watchGame(id)));
    await world.clock.advance(1_000);
    for (const [index, [phone, person]] of present.entries()) {
      for (const id of lists[index]) await checkGameAgrees(world, phone, person, id);
    }
    for (const stop of stops) stop();
  });
}

/** Plays one seeded evening full of faults, heals it, and throws if any promise was broken. */
export async function simulate(seed: number, isTraced = false): Promise<{ savedEntries: number }> {
  const world = new World(seed, isTraced);
  const { dice, clock } = world;
  await world.start();
  try {
    await gather(world);
    for (let step = 0; step < STEPS; step++) {
      const { name, action } = dice.pick(DECK)!;
      act(world, dice.pick(world.phones)!, name, action);
      await clock.advance(dice.below(dice.pick([30, 300, 1_500])!));
    }
    await healAndCheck(world);
    if (world.failures.length > 0) throw world.failures[0];
    return { savedEntries: world.saved.length };
  } finally {
    await world.stop();
  }
}
