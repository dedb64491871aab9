import { countdownLeft, countdownOf, countdownSchema, stopCountdown } from '@game-night/core';
import { AppState } from 'react-native';

import { outcomeFeedback } from '../haptics';
import { keepAwake } from '../keepAwake';
import { playSound } from '../sound';
import { showToast } from '../toast';
import { KeptValue } from './KeptValue';

/** Coming back to the app later than this finds the timer run out, without a startling buzz. */
const LATE_BUZZ_MS = 60_000;

/** The one timer. It runs on, and buzzes, whichever screen is in front. */
export const timer = new KeptValue('toolbox.timer', countdownSchema, countdownOf(60_000));

let stopWatching: (() => void) | undefined;

function ring(endsAt: number): void {
  timer.update((countdown) => stopCountdown(countdown, endsAt));
  if (Date.now() - endsAt > LATE_BUZZ_MS) return;
  playSound('buzzer');
  outcomeFeedback('warning');
  showToast('Time’s up!');
}

function watch(): void {
  stopWatching?.();
  stopWatching = undefined;
  const countdown = timer.get();
  const { endsAt } = countdown;
  if (endsAt === null) return;

  const timeout = setTimeout(() => ring(endsAt), countdownLeft(countdown, Date.now()));
  // Timeouts stand still while the app is in the background, so the wait is worked out again on return.
  const appState = AppState.addEventListener('change', (state) => state === 'active' && watch());
  const allowSleep = keepAwake();
  stopWatching = () => {
    clearTimeout(timeout);
    appState.remove();
    allowSleep();
  };
}

timer.subscribe(watch);
