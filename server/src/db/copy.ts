import { type Kysely, sql } from 'kysely';
import type { Db, Tables } from './schema';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** Each table's primary key, or null where its rows grant access and must not come back from a backup. */
const KEYS: { [Name in keyof Tables]: (keyof Tables[Name] & string)[] | null } = {
  users: ['id'],
  sessions: null,
  logs: ['id'],
  entries: ['logId', 'seq'],
  games: ['id'],
  groups: ['id'],
  members: ['groupId', 'userId'],
  summaries: ['groupId', 'gameId'],
  feedMarks: ['groupId', 'count'],
  broadcasts: null,
  codeClaims: ['gameId', 'userId'],
  staleSummaries: ['gameId'],
};

const PAGE = 500;

async function copyTable(from: AnyDb, to: AnyDb, table: string, key: string[]): Promise<void> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = from.selectFrom(table).selectAll().orderBy(columns).limit(PAGE);
  for (let rows = await first.execute(); rows.length > 0;) {
    await to.insertInto(table).values(rows).execute();
    const last = sql.join(key.map((column) => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
}

/** Replaces all of one database's data with another's as it stood at one moment, sessions and live codes aside. */
export async function copyData(source: Db, target: Db): Promise<void> {
  const [from, to] = [source, target] as unknown as [AnyDb, AnyDb];
  await from
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      for (const [table, key] of Object.entries(KEYS)) {
        await to.deleteFrom(table).execute();
        if (key) await copyTable(snapshot, to, table, key);
      }
    });
}
