import type { GameEntryOf } from '../model/gameEntries';
import type { Logged } from '../model/log';
import { inArrivalOrder } from './terms';
import type { LoggedGameEntry } from './types';

export type Claim = Logged<GameEntryOf<'claim'>>;

/** Each column's claim: the first to reach the server wins, and a person holds one column. */
export function claimsByColumn(entries: readonly LoggedGameEntry[]): Map<string, Claim> {
  const claims = new Map<string, Claim>();
  const changes = entries.filter((entry) => entry.kind === 'claim' || entry.kind === 'unclaim');
  for (const change of inArrivalOrder(changes)) {
    if (change.kind === 'unclaim') {
      claims.delete(change.columnId);
      continue;
    }
    const holder = change.columnId === null ? undefined : claims.get(change.columnId);
    if (holder && holder.authorId !== change.authorId) continue;
    for (const [columnId, claim] of claims) if (claim.authorId === change.authorId) claims.delete(columnId);
    if (change.columnId !== null) claims.set(change.columnId, change);
  }
  return claims;
}
