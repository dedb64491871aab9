import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, NoticeListener } from './database';
import { migrate } from './migrations';
import type { Notice } from './notices';
import { withPipelining } from './pipeline';
import { prepared } from './prepared';
import type { Db, Tables } from './schema';

const CHANNEL = 'game_night';
export const LISTENER_NAME = 'game-night listener';
const NOTICE_BYTES = 7_999;
const ATTEMPTS = 5;
/** A deadlock, or a row that another node inserted first. Run again, the work sees how things now stand. */
const LOST_RACES = new Set(['40P01', '23505']);
const CONNECT_MS = 5_000;
const SILENCE_MS = 30_000;
const RELISTEN_MS = 500;
const PROBE_MS = 5_000;

function payloadOf(notice: Notice): string {
  const whole = JSON.stringify(notice);
  return Buffer.byteLength(whole) <= NOTICE_BYTES ? whole : JSON.stringify({ ...notice, entries: undefined });
}

/** pg's own query timeout would hand the connection back to the pool with its transaction still open. */
function socketThatGivesUp(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () => socket.destroy(new Error('PostgreSQL did not answer in time.')));
}

/** Takes the payloads as one JSON array. */
const publish = prepared((db, payloads: string) =>
  db.selectNoFrom(sql`pg_notify(${sql.lit(CHANNEL)}, json_array_elements_text(${payloads}))`.as('sent')),
);

export class PostgresDatabase implements Database {
  readonly locksRows = true;
  private readonly db: Db;
  private hearing: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;

  private constructor(private readonly config: pg.ClientConfig) {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({ ...config, types, pipeline: true, stream: socketThatGivesUp });
    // A broken connection fails its query. Unheard, the same error would also end the process.
    pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
    this.db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withPipelining(pool) }) });
  }

  static async open(connectionString: string): Promise<PostgresDatabase> {
    const database = new PostgresDatabase({
      connectionString,
      connectionTimeoutMillis: CONNECT_MS,
      keepAlive: true,
      // A node that vanishes must not keep a log locked.
      idle_in_transaction_session_timeout: SILENCE_MS,
    });
    await migrate(database.db).catch(async (error: unknown) => {
      await database.close();
      throw error;
    });
    return database;
  }

  read<T>(work: (db: Db) => Promise<T>): Promise<T> {
    return work(this.db);
  }

  async write<T>(work: (db: Db, notices: Notice[]) => Promise<T>): Promise<T> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.db.transaction().execute(async (db) => {
          const notices: Notice[] = [];
          const result = await work(db, notices);
          // This node hears its own notices the same way, so that all of them come in commit order.
          if (notices.length > 0) await publish(db, JSON.stringify(notices.map(payloadOf)));
          return result;
        });
      } catch (error) {
        const lostRace = error instanceof pg.DatabaseError && LOST_RACES.has(error.code ?? '');
        if (!lostRace || attempt === ATTEMPTS) throw error;
      }
    }
  }

  async listen(listener: NoticeListener): Promise<void> {
    const client = new pg.Client({
      ...this.config,
      application_name: LISTENER_NAME,
      query_timeout: PROBE_MS,
    });
    this.hearing = client;
    const lose = (): void => {
      if (this.hearing !== client) return;
      void this.stopHearing();
      listener.hearingChanged(false);
      this.timer = setTimeout(() => void this.listen(listener), RELISTEN_MS);
    };
    client.on('error', lose).on('end', lose);
    client.on('notification', ({ payload = '' }) => listener.notified(JSON.parse(payload) as Notice));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch {
      return lose();
    }
    if (this.hearing !== client) return;
    // A connection can die in silence.
    this.timer = setInterval(() => client.query('select 1').catch(lose), PROBE_MS);
    listener.hearingChanged(true);
  }

  /** PostgreSQL reclaims deleted rows in its own time. */
  async scrub(): Promise<void> {}

  async isServed(): Promise<boolean> {
    const { rows } = await sql`
      select 1 from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}
    `.execute(this.db);
    return rows.length > 0;
  }

  async close(): Promise<void> {
    await Promise.all([this.stopHearing(), this.db.destroy()]);
  }

  private async stopHearing(): Promise<void> {
    const client = this.hearing;
    this.hearing = undefined;
    clearTimeout(this.timer);
    await client?.end();
  }
}
