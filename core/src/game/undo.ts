import type { LoggedGameEntry } from './types';

/** Drops undone entries, and the undos that found their target. An undo cannot itself be undone. */
export function withoutUndone(entries: readonly LoggedGameEntry[]): LoggedGameEntry[] {
  const targets = new Set(entries.flatMap((entry) => (entry.kind === 'undo' ? [entry.target] : [])));
  if (targets.size === 0) return [...entries];
  const found = new Set<string>();
  const kept = entries.filter((entry) => {
    const target = targets.has(entry.id) ? entry.id : entry.step;
    if (entry.kind === 'undo' || target === undefined || !targets.has(target)) return true;
    found.add(target);
    return false;
  });
  return kept.filter((entry) => entry.kind !== 'undo' || !found.has(entry.target));
}
