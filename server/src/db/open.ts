import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { PostgresDatabase } from './postgres';
import { SqliteDatabase } from './sqlite';

export type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function sqlitePathIn(dataDir: string): string {
  return join(dataDir, 'game-night.sqlite');
}

export function reasonOf(error: unknown): string {
  // A host name with two addresses fails as an AggregateError that has no message of its own.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Never the URL, which may hold a password. */
export function describeLocation({ dataDir, databaseUrl }: Location): string {
  return databaseUrl ? 'PostgreSQL (DATABASE_URL)' : sqlitePathIn(dataDir);
}

export function prepareFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new Error(
      `The data folder ${dataDir} is not writable (${reasonOf(error)}). Choose another with --data-dir.`,
    );
  }
}

export async function openDatabase(location: Location): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  if (!databaseUrl) prepareFolder(dataDir);
  try {
    return await (databaseUrl
      ? PostgresDatabase.open(databaseUrl)
      : SqliteDatabase.open(sqlitePathIn(dataDir)));
  } catch (error) {
    throw new Error(`Cannot open ${describeLocation(location)}: ${reasonOf(error)}`);
  }
}

export async function withDatabase<T>(
  opening: Promise<Database>,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await opening;
  return work(database).finally(() => database.close());
}

/** For commands that a mistyped folder should stop, rather than give an empty database. */
export async function openExistingDatabase(location: Location): Promise<Database> {
  if (!location.databaseUrl && !existsSync(sqlitePathIn(location.dataDir))) {
    throw new Error(`There is no Game Night data in ${location.dataDir}. Name the folder with --data-dir.`);
  }
  return openDatabase(location);
}
