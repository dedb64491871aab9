import type { GameDraft } from './testGame';

export const NEXT: GameDraft = { kind: 'next' };

export function point(columnId: string, value = 1): GameDraft {
  return { kind: 'point', columnId, value };
}

export function dart(segment: number, multiplier = 1): GameDraft {
  return { kind: 'dart', segment, multiplier };
}

export function repeat(count: number, ...drafts: GameDraft[]): GameDraft[] {
  return Array.from({ length: count }, () => drafts).flat();
}
