import type { GameEntryOf } from '../model/gameEntries';
import type { Logged } from '../model/log';
import type { LoggedGameEntry } from './types';

export type Takeover = Logged<GameEntryOf<'takeover'>>;

export interface EffectiveEntries {
  /** What counts, in the order that it counts. */
  effective: LoggedGameEntry[];
  awaitingReview: LoggedGameEntry[];
  hasLate: boolean;
}

/** Where an entry stands in the order that the server received them; an unsent one comes last. */
export function arrivalOf(entry: LoggedGameEntry): number {
  return entry.seq ?? Number.MAX_SAFE_INTEGER;
}

function isLate(entry: LoggedGameEntry, takeovers: readonly Takeover[]): boolean {
  if (entry.kind === 'takeover' || entry.kind === 'claim') return false;
  return takeovers.some(
    (takeover) => takeover.term > (entry.term ?? 0) && arrivalOf(takeover) < arrivalOf(entry),
  );
}

/** Drops undone entries, and the undos that found their target. An undo cannot itself be undone. */
function withoutUndone(entries: readonly LoggedGameEntry[]): LoggedGameEntry[] {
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

function cellOf({ columnId, round }: GameEntryOf<'score'>): string {
  return `${round}/${columnId}`;
}

/**
 * Decides which of a log's entries, given in replay order, count. An entry that reached the server after
 * someone took over may repeat what they re-entered, so it counts only if it fills a blank cell or they
 * accept it.
 */
export function effectiveEntries(
  ordered: readonly LoggedGameEntry[],
  takeovers: readonly Takeover[],
): EffectiveEntries {
  const late = new Set(ordered.filter((entry) => isLate(entry, takeovers)));
  if (late.size === 0) return { effective: withoutUndone(ordered), awaitingReview: [], hasLate: false };

  const timely = withoutUndone(ordered.filter((entry) => !late.has(entry)));
  const open = new Map(withoutUndone([...late]).map((entry) => [entry.id, entry]));
  const accepted = new Map<string, LoggedGameEntry[]>();
  const timelyScores = new Map<string, Logged<GameEntryOf<'score'>>>();
  for (const entry of timely) {
    if (entry.kind === 'score') timelyScores.set(cellOf(entry), entry);
    if (entry.kind !== 'review') continue;
    accepted.set(
      entry.id,
      entry.accept.flatMap((id) => open.get(id) ?? []),
    );
    for (const id of [...entry.accept, ...entry.dismiss]) open.delete(id);
  }

  const fills: LoggedGameEntry[] = [];
  const awaitingReview: LoggedGameEntry[] = [];
  for (const entry of open.values()) {
    if (entry.kind !== 'score') {
      awaitingReview.push(entry);
      continue;
    }
    const rival = timelyScores.get(cellOf(entry));
    if (!rival) fills.push(entry);
    else if (rival.value !== entry.value && !isCorrectedBy(entry, rival)) awaitingReview.push(entry);
  }

  const kept = new Set([...ordered.filter((entry) => !late.has(entry)), ...fills]);
  // An accepted entry takes effect where it was accepted, so that it outranks what it replaces.
  const counted = ordered
    .filter((entry) => kept.has(entry))
    .flatMap((entry) => [...(accepted.get(entry.id) ?? []), entry]);
  return { effective: withoutUndone(counted), awaitingReview, hasLate: true };
}

function isCorrectedBy(entry: LoggedGameEntry, rival: LoggedGameEntry): boolean {
  return arrivalOf(entry) < arrivalOf(rival) && entry.updatedAt < rival.updatedAt;
}
