import type { GameEntry, GameEntryOf } from '../model/gameEntries';
import type { LoggedGameEntry } from './types';

export function termOf({ term }: GameEntry): number {
  return term ?? 0;
}

/** Neither needs its author to be the keeper, so neither is ever late. */
export function isOutsideTerms({ kind }: GameEntry): boolean {
  return kind === 'takeover' || kind === 'claim';
}

/** As the server received them. Unsent entries come last, in the order given, as they will be sent. */
export function inArrivalOrder<Entry extends LoggedGameEntry>(entries: Iterable<Entry>): Entry[] {
  const arrivalOf = ({ seq }: Entry): number => seq ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort((a, b) => arrivalOf(a) - arrivalOf(b));
}

/** The entries that reached the server after a later term had begun. */
export function lateAmong(received: readonly LoggedGameEntry[]): Set<LoggedGameEntry> {
  const late = new Set<LoggedGameEntry>();
  let begun = 0;
  for (const entry of received) {
    if (entry.kind === 'takeover') begun = Math.max(begun, entry.term);
    else if (!isOutsideTerms(entry) && termOf(entry) < begun) late.add(entry);
  }
  return late;
}

/** A finish and the deletion of a round say what their keeper had seen of earlier terms, unless they do already. */
export function withSeen<Entry extends GameEntry>(entry: Entry, log: Iterable<GameEntry>): Entry {
  if ((entry.kind !== 'finish' && entry.kind !== 'deleteRound') || !entry.term || entry.seen) return entry;
  const newest = new Map<number, number>();
  for (const earlier of log) {
    const term = termOf(earlier);
    if (isOutsideTerms(earlier) || term >= entry.term) continue;
    newest.set(term, Math.max(newest.get(term) ?? 0, earlier.updatedAt));
  }
  return { ...entry, seen: [...newest].map(([term, updatedAt]) => ({ term, updatedAt })) };
}

/** Whether a later keeper wrote this without having seen a late entry. */
export function overlooked(later: GameEntryOf<'finish' | 'deleteRound'>, entry: GameEntry): boolean {
  const newest = later.seen?.find(({ term }) => term === termOf(entry));
  return (
    later.seen !== undefined && termOf(later) > termOf(entry) && entry.updatedAt > (newest?.updatedAt ?? -1)
  );
}
