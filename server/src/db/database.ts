import type { Notice } from './notices';
import type { Db } from './schema';

export interface NoticeListener {
  notified(notice: Notice): void;
  /** While this is false, notices may be missed. */
  hearingChanged(isHearing: boolean): void;
}

/** What differs between SQLite and PostgreSQL. The SQL does not. */
export interface Database {
  /** False where writers run one at a time. */
  readonly locksRows: boolean;
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Resolves once the work is on disk, then publishes its notices. The work may be run again. */
  write<T>(work: (db: Db, notices: Notice[]) => Promise<T>): Promise<T>;
  listen(listener: NoticeListener): Promise<void>;
  /** Wipes what deleted rows left behind in the database's files, as far as it can. */
  scrub(): Promise<void>;
  /** Whether a running server has this database open. If none has, SQLite keeps them out until `close`. */
  isServed(): Promise<boolean>;
  close(): Promise<void>;
}
