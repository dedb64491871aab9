import type { entryFields } from './fields';
import { LIMITS } from './limits';

export interface Stamped {
  id: string;
  updatedAt: number;
}

/** An entry in a log. It has no `seq` until the server has stored it. */
export type Logged<Entry> = Entry & { authorId: string; seq?: number; receivedAt?: number };
export type Stored<Entry> = Logged<Entry> & { seq: number };

/**
 * How far a log has been read: the last entry's `seq`, id and `receivedAt`. After a restore the same entry
 * can be sent again and land on the same `seq` behind different ones, which only the time tells apart.
 */
export interface LogCursor {
  after: number;
  afterId?: string;
  afterReceivedAt?: number;
}

/** What an entry says, before the device stamps it. */
export type Draft<Entry> = Entry extends unknown ? Omit<Entry, keyof typeof entryFields> : never;

export function inReplayOrder(a: Stamped, b: Stamped): number {
  return a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** Outranks all that the device has seen, so a wrong clock cannot beat a later correction. */
export function nextStamp(now: number, newestStamp: number): number {
  return Math.max(Math.min(Math.floor(now), LIMITS.stamp), newestStamp + 1);
}

export function isStampAllowed(stamp: number, newestStamp: number): boolean {
  return stamp <= Math.max(LIMITS.stamp, newestStamp + 1);
}
