import type { Clock } from '@game-night/core/live';

export const systemClock: Clock = {
  now: () => Date.now(),
  jitter: () => Math.random(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};
