import type { GameType } from '../model/gameType';

/** A custom type can carry any options, so anything but a positive number reads as the fallback. */
export function numberOption(type: GameType, key: string, fallback: number): number {
  const value = type.options?.[key];
  return typeof value === 'number' && value > 0 ? value : fallback;
}

export function switchOption(type: GameType, key: string): boolean {
  return type.options?.[key] === true;
}

export function withOption(type: GameType, key: string, value: number | boolean): GameType {
  return { ...type, options: { ...type.options, [key]: value } };
}
