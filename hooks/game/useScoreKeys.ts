import type { ScoreKey } from '@game-night/core';

import { useHardwareKeys } from '@/hooks/useHardwareKeys';

import type { ScoreEntry } from './ScoreEntry';

const KEYS = new Map<string, ScoreKey>([
  ...(['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '+', '-', '.', ','] as const).map(
    (key) => [key, key] as const,
  ),
  ['Backspace', 'back'],
  ['Delete', 'clear'],
]);

const ARROWS = new Map([
  ['ArrowLeft', { columns: -1, rounds: 0 }],
  ['ArrowRight', { columns: 1, rounds: 0 }],
  ['ArrowUp', { columns: 0, rounds: -1 }],
  ['ArrowDown', { columns: 0, rounds: 1 }],
]);

/** Lets a browser's keyboard do all that the keypad does. */
export function useScoreKeys(entry: ScoreEntry, enabled: boolean): void {
  useHardwareKeys((pressed) => {
    const key = KEYS.get(pressed);
    const arrow = ARROWS.get(pressed);
    if (key) entry.press(key);
    else if (arrow) entry.move(arrow);
    else if (pressed === 'Enter') entry.next();
    else return pressed === 'Escape' && entry.discard();
    return true;
  }, enabled);
}
