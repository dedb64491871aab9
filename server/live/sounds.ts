import type { Sound } from '@game-night/core/live';

import bust from '../../assets/sounds/bust.wav';
import double from '../../assets/sounds/double.wav';

let players: Record<Sound, HTMLAudioElement> | undefined;

function load(file: unknown): HTMLAudioElement {
  const player = new Audio(String(file));
  player.load();
  return player;
}

/** Switch on from a tap: Safari lets a page play only what it loaded during one. */
export function setSoundOn(isOn: boolean): void {
  players = isOn ? { bust: load(bust), double: load(double) } : undefined;
}

export function playSound(sound: Sound): void {
  const player = players?.[sound];
  if (!player) return;
  player.currentTime = 0;
  player.play().catch(() => undefined);
}
