import { randomBytes } from 'node:crypto';
import { type Clock, Refusal } from '@game-night/core';
import type { Database } from '../db/database';
import type { EntriesNotice, Notice } from '../db/notices';
import type { Db } from '../db/schema';
import { LogCache, type LogView } from './logCache';
import type { RandomBytes } from './tokens';

export type ServerClock = Pick<Clock, 'now' | 'after'>;

export interface Reader {
  db: Db;
  now: number;
  logs: LogView;
}

export interface Writer extends Reader {
  locksRows: boolean;
  random: RandomBytes;
  /** Reaches the sockets if this transaction commits. */
  notify(notice: Notice): void;
}

export interface StoreOptions {
  database: Database;
  clock?: ServerClock;
  random?: RandomBytes;
  reportError?(error: unknown): void;
}

const systemClock: ServerClock = {
  now: Date.now,
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds).unref();
    return () => clearTimeout(timer);
  },
};

function logError(error: unknown): void {
  // Not the whole object: a database error also carries the values of its row.
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : error);
}

/** Runs work against the database, and turns a failure there into a refusal that clients retry. */
export class Store {
  readonly clock: ServerClock;
  readonly reportError: (error: unknown) => void;
  private readonly cache = new LogCache();

  constructor(private readonly options: StoreOptions) {
    this.clock = options.clock ?? systemClock;
    this.reportError = options.reportError ?? logError;
  }

  read<T>(work: (reader: Reader) => Promise<T>): Promise<T> {
    return this.options.database.read((db) => work(this.readerFor(db))).catch(this.refuse);
  }

  async write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const { database, random = randomBytes } = this.options;
    try {
      const { result, logs } = await database.write(async (db, notices) => {
        const notify = (notice: Notice): void => void notices.push(notice);
        const writer = { ...this.readerFor(db), locksRows: database.locksRows, random, notify };
        return { result: await work(writer), logs: writer.logs };
      });
      logs.committed();
      return result;
    } catch (error) {
      // Writes that share a commit see each other's entries, and may have cached ones that are now lost.
      if (!(error instanceof Refusal)) this.cache.clear();
      return this.refuse(error);
    }
  }

  /** A write whose deletions must leave no trace. */
  async erase(work: (writer: Writer) => Promise<void>): Promise<void> {
    await this.write(work);
    await this.options.database.scrub().catch(this.reportError);
  }

  /** Takes committed entries from their notice, which saves reading them back. */
  entriesAdded(notice: EntriesNotice): void {
    this.cache.extend(notice);
  }

  private readerFor(db: Db): Reader {
    return { db, now: Math.floor(this.clock.now()), logs: this.cache.viewFor(db) };
  }

  private readonly refuse = (error: unknown): never => {
    if (error instanceof Refusal) throw error;
    this.reportError(error);
    throw new Refusal('unavailable', 'The server cannot use its database just now. Try again shortly.');
  };
}
