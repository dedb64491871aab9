import type { GameType } from '../model/gameType';

function shortLabel(type: GameType, round: number): string | undefined {
  return type.wildsByRound?.[(round - 1) % type.wildsByRound.length];
}

/** "5 · 7s" */
export function roundLabel(type: GameType, round: number): string {
  const label = shortLabel(type, round);
  return label ? `${round} · ${label}` : String(round);
}

export function hasHoles(type: GameType | undefined): boolean {
  return type?.roundCaption === 'hole {}';
}

/** "round 5 · 7s wild", or "hole 5". */
export function roundTitle(type: GameType, round: number): string {
  const label = shortLabel(type, round);
  const caption = type.roundCaption?.replace('{}', () => label ?? String(round)) ?? label;
  return [!hasHoles(type) && `round ${round}`, caption].filter(Boolean).join(' · ');
}
