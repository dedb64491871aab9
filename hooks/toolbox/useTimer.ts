import { countdownLeft, countdownOf, startCountdown, stopCountdown } from '@game-night/core';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { timer } from '@/services/toolbox/timer';

interface Timer {
  lengthMs: number;
  leftMs: number;
  running: boolean;
  start: () => void;
  pause: () => void;
  /** Stops the timer and winds it to this length. */
  setLength: (lengthMs: number) => void;
}

const TICK_MS = 200;

export function useTimer(): Timer {
  const countdown = useSyncExternalStore(timer.subscribe, timer.get);
  const [now, setNow] = useState(Date.now);
  const running = countdown.endsAt !== null;

  useEffect(() => {
    if (!running) return undefined;
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, [running]);

  return {
    lengthMs: countdown.lengthMs,
    leftMs: countdownLeft(countdown, now),
    running,
    start: () => timer.update((current) => startCountdown(current, Date.now())),
    pause: () => timer.update((current) => stopCountdown(current, Date.now())),
    setLength: (lengthMs) => timer.update(() => countdownOf(lengthMs)),
  };
}
