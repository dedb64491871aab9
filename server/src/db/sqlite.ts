import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, NoticeListener } from './database';
import { migrate } from './migrations';
import type { Notice } from './notices';
import type { Db, Tables } from './schema';

interface Write {
  /** Returns what answers the caller, to be run after the commit. */
  run(db: Db, notices: Notice[]): Promise<() => void>;
  fail(error: unknown): void;
}

const WRITES_PER_COMMIT = 100;

function kyselyFor(file: Sqlite.Database): Db {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    maxSize: 200_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => file.prepare(text),
  });
  const database = {
    prepare: (text: string): Sqlite.Statement => statements.memo(text),
    close: (): void => void file.close(),
    get inTransaction(): boolean {
      return file.inTransaction;
    },
  };
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

export class SqliteDatabase implements Database {
  readonly locksRows = false;
  private readonly db: Db;
  private readonly waiting: Write[] = [];
  private draining: Promise<void> | undefined;
  private listener: NoticeListener | undefined;

  /** Takes a file that is already in the present format. */
  constructor(readonly file: Sqlite.Database) {
    file.pragma('journal_mode = WAL');
    // Not stored in the file: a reopened WAL database would fall back to NORMAL, which a power cut can undo.
    file.pragma('synchronous = FULL');
    file.pragma('secure_delete = ON');
    this.db = kyselyFor(file);
  }

  static async open(path: string): Promise<SqliteDatabase> {
    const database = new SqliteDatabase(new Sqlite(path));
    // Kysely leaves SQLite's migrations outside a transaction, where a crash would leave half of one.
    await database.write(migrate);
    return database;
  }

  read<T>(work: (db: Db) => Promise<T>): Promise<T> {
    return this.db.connection().execute(work);
  }

  write<T>(work: (db: Db, notices: Notice[]) => Promise<T>): Promise<T> {
    return new Promise((resolve, fail) => {
      const run: Write['run'] = async (db, notices) => {
        const result = await work(db, notices);
        return () => resolve(result);
      };
      this.waiting.push({ run, fail });
      this.draining ??= this.drain();
    });
  }

  async listen(listener: NoticeListener): Promise<void> {
    this.listener = listener;
    listener.hearingChanged(true);
  }

  scrub(): Promise<void> {
    return this.read(async () => void this.file.pragma('wal_checkpoint(TRUNCATE)'));
  }

  async isServed(): Promise<boolean> {
    try {
      this.file.exec('pragma busy_timeout = 0; pragma locking_mode = EXCLUSIVE; begin exclusive; commit');
      return false;
    } catch (error) {
      if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return true;
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.draining;
    await this.db.destroy();
    this.file.close();
  }

  /** Lets answers go out and more writes arrive. In memory there is no fsync for them to share. */
  private async pause(): Promise<void> {
    if (!this.file.memory) await setImmediate();
  }

  private async drain(): Promise<void> {
    await this.pause();
    while (this.waiting.length > 0) {
      const writes = this.waiting.splice(0, WRITES_PER_COMMIT);
      const notices = await this.read((db) => this.commit(db, writes)).catch((error: unknown) => {
        for (const write of writes) write.fail(error);
        return [];
      });
      await this.pause();
      for (const notice of notices) this.listener?.notified(notice);
    }
    this.draining = undefined;
  }

  /** Writes that arrived together share one commit. A refusal takes back only its own. */
  private async commit(db: Db, writes: Write[]): Promise<Notice[]> {
    const { file } = this;
    const answers: (() => void)[] = [];
    const published: Notice[][] = [];
    try {
      file.exec('begin immediate');
      for (const write of writes) {
        const notices: Notice[] = [];
        file.exec('savepoint write');
        try {
          answers.push(await write.run(db, notices));
          published.push(notices);
        } catch (error) {
          // After some failures, a full disk among them, SQLite has dropped the whole transaction.
          if (!file.inTransaction) throw error;
          file.exec('rollback to write');
          answers.push(() => write.fail(error));
        }
        file.exec('release write');
      }
      file.exec('commit');
    } finally {
      if (file.inTransaction) file.exec('rollback');
    }
    for (const answer of answers) answer();
    return published.flat();
  }
}
