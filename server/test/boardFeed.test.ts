import { expect, test } from 'vitest';
import { VirtualClock } from '../../core/test/store/fakes';
import { BoardFeed } from '../src/realtime/boardFeed';
import type { Outgoing } from '../src/realtime/peer';

class Watcher {
  readonly got: Outgoing[] = [];
  readonly waiting: (() => void)[] = [];
  isBehind = false;
  send = (message: Outgoing) => void this.got.push(message);
  onceCaughtUp = (run: () => void) => void this.waiting.push(run);
  close() {}

  get texts() {
    return this.got.map(({ text }) => text);
  }
}

async function feedFor(...watchers: Watcher[]) {
  const clock = new VirtualClock();
  let text = 'start';
  const feed = new BoardFeed(clock, async () => ({ text }));
  for (const watcher of watchers) feed.add(watcher);
  await clock.advance(1_000);
  const change = (to: string) => {
    text = to;
    feed.refresh();
    return clock.advance(0);
  };
  return { feed, clock, change };
}

test('the first change goes out at once, and of a burst only the latest follows', async () => {
  const [first, second] = [new Watcher(), new Watcher()];
  const { clock, change } = await feedFor(first, second);
  for (const text of ['1', '2', '3']) await change(text);
  expect(first.texts).toEqual(['start', '1']);
  await clock.advance(1_000);
  await change('3');
  expect(first.texts).toEqual(['start', '1', '3']);
  expect(second.got[2]).toBe(first.got[2]);
});

test('a larger audience gets fewer boards of the same burst', async () => {
  const boardsTo = async (size: number) => {
    const watchers = Array.from({ length: size }, () => new Watcher());
    const { clock, change } = await feedFor(...watchers);
    for (let tap = 0; tap < 100; tap++) await change(String(tap)).then(() => clock.advance(10));
    return watchers[0].got.length;
  };
  expect(await boardsTo(5)).toBeGreaterThan(60);
  expect(await boardsTo(2_000)).toBeLessThan(20);
});

test('a slow reader waits once, then gets only the latest', async () => {
  const slow = new Watcher();
  const { clock, change } = await feedFor(slow);
  slow.isBehind = true;
  for (const text of ['1', '2', '3']) await change(text).then(() => clock.advance(1_000));
  expect(slow.waiting).toHaveLength(1);
  slow.isBehind = false;
  slow.waiting[0]();
  expect(slow.texts).toEqual(['start', '3']);
});

test('someone who comes after everyone has left is not shown the old board', async () => {
  const [leaver, newcomer] = [new Watcher(), new Watcher()];
  const { feed, clock, change } = await feedFor(leaver);
  await change('1');
  feed.remove(leaver);
  await change('2');
  feed.add(newcomer);
  await clock.advance(0);
  expect(newcomer.texts).toEqual(['2']);
});
