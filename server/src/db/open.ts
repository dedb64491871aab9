import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { PostgresDatabase } from './postgres';
import { SqliteDatabase } from './sqlite';

export function sqlitePathIn(dataDir: string): string {
  return join(dataDir, 'game-night.db');
}

function explained(what: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new Error(`${what}: ${error.message || error.code}`);
  };
}

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return PostgresDatabase.open(databaseUrl).catch(explained('Cannot open DATABASE_URL'));
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch(explained(`Cannot write to the data folder ${dataDir}`));
  return SqliteDatabase.open(sqlitePathIn(dataDir)).catch(explained(`Cannot open ${sqlitePathIn(dataDir)}`));
}
