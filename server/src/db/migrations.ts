import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator, sql } from 'kysely';
import type { Db } from './schema';

type Column = ColumnDefinitionBuilder;
const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.primaryKey().notNull();
const unique = (column: Column): Column => column.notNull().unique();

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const statements = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', unique)
      .addColumn('passwordHash', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('color', 'text', required),
    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    schema.createIndex('sessionsByUser').on('sessions').column('userId'),
    schema
      .createTable('logs')
      .addColumn('id', 'text', key)
      .addColumn('kind', 'text', required)
      .addColumn('head', 'bigint', required)
      .addColumn('headId', 'text')
      .addColumn('newestStamp', 'bigint', required)
      .addColumn('size', 'bigint', required)
      .addColumn('deleted', 'integer', required),
    schema
      .createTable('entries')
      .addColumn('logId', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('id', 'text', required)
      .addColumn('authorId', 'text', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('entriesKey', ['logId', 'seq'])
      .addUniqueConstraint('entriesById', ['logId', 'id']),
    schema
      .createTable('games')
      .addColumn('id', 'text', key)
      .addColumn('homeId', 'text', required)
      .addColumn('createdBy', 'text', required)
      .addColumn('gameType', 'text', required)
      .addColumn('season', 'text')
      .addColumn('playedAt', 'bigint', required)
      .addColumn('deviceId', 'text')
      .addColumn('finished', 'integer', required),
    schema.createIndex('gamesByHome').on('games').column('homeId'),
    schema
      .createTable('groups')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('ownerId', 'text', required)
      .addColumn('inviteToken', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('changeCount', 'bigint', required),
    schema
      .createTable('members')
      .addColumn('groupId', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('playerId', 'text', required)
      .addColumn('joinedAt', 'bigint', required)
      .addPrimaryKeyConstraint('membersKey', ['groupId', 'userId']),
    schema.createIndex('membersByUser').on('members').column('userId'),
    schema
      .createTable('summaries')
      .addColumn('groupId', 'text', required)
      .addColumn('gameId', 'text', required)
      .addColumn('count', 'bigint', required)
      .addColumn('playedAt', 'bigint', required)
      .addColumn('body', 'text')
      .addPrimaryKeyConstraint('summariesKey', ['groupId', 'gameId']),
    schema.createIndex('summariesByCount').on('summaries').columns(['groupId', 'count']),
    schema.createIndex('summariesByDay').on('summaries').columns(['groupId', 'playedAt', 'gameId']),
    schema
      .createTable('feedMarks')
      .addColumn('groupId', 'text', required)
      .addColumn('count', 'bigint', required)
      .addColumn('id', 'text', required)
      .addPrimaryKeyConstraint('feedMarksKey', ['groupId', 'count']),
    schema
      .createTable('broadcasts')
      .addColumn('code', 'text', key)
      .addColumn('gameId', 'text', unique)
      .addColumn('startedBy', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    schema.createIndex('broadcastsByStarter').on('broadcasts').column('startedBy'),
    schema
      .createTable('codeClaims')
      .addColumn('gameId', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('publicId', 'text', unique)
      .addColumn('dismissed', 'integer', required)
      .addPrimaryKeyConstraint('codeClaimsKey', ['gameId', 'userId']),
    schema.createIndex('codeClaimsByUser').on('codeClaims').column('userId'),
  ];
  for (const statement of statements) await statement.execute();
}

/** Summaries gained fields, and a game without scores lost its result. The server refreshes them as it starts. */
async function markSummariesStale(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('staleSummaries').addColumn('gameId', 'text', key).execute();
  await sql`insert into "staleSummaries" select id from games`.execute(db);
}

/** Add to the end and never edit: the same statements run on SQLite and PostgreSQL. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-tables': { up: createTables },
  '0002-summaries': { up: markSummariesStale },
};

/** A database's format is the number of migrations that it has had. */
export const FORMAT = Object.keys(MIGRATIONS).length;

async function formatOf(db: Db): Promise<number> {
  const { rows } = await sql`select name from kysely_migration`.execute(db);
  return rows.length;
}

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const format = await formatOf(db).catch(() => 0);
  if (format <= FORMAT) throw error;
  throw new Error(
    `A newer Game Night wrote this data (format ${format}; this release reads up to ${FORMAT}). Upgrade to open it.`,
  );
}
