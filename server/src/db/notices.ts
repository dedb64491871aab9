import type { GameEntry, GroupEntry, Stored } from '@game-night/core';
import type { LogRow } from './schema';

export type Entry = GameEntry | GroupEntry;
export type StoredEntry = Stored<Entry>;

/** `headId` and `size` are the log's with these entries in it. */
export interface EntriesNotice extends Pick<LogRow, 'headId' | 'size'> {
  type: 'entries';
  logId: string;
  after: number;
  count: number;
  /** Left out where they would not fit into a PostgreSQL notification. */
  entries?: StoredEntry[];
  /** A tap made just now, which may make a sound. */
  freshId?: string;
}

/** What a committed transaction tells the sockets of every node, in commit order. */
export type Notice =
  | EntriesNotice
  | { type: 'logChanged'; logId: string }
  /** Who may read the log has changed, or it is gone. */
  | { type: 'readersChanged'; logId: string }
  /** Boards of the group's games may show other names or colours. */
  | { type: 'rosterChanged'; groupId: string }
  | { type: 'accountChanged'; userId: string }
  | { type: 'membershipEnded'; userId: string }
  | { type: 'sessionEnded'; tokenHash: string }
  /** It names another game, or expires at another time. */
  | { type: 'codeChanged'; code: string }
  | { type: 'codeEnded'; code: string };
