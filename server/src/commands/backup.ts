import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { counted } from '@game-night/core';
import Sqlite from 'better-sqlite3';
import { copyData } from '../db/copy';
import type { Database } from '../db/database';
import {
  describeLocation,
  type Location,
  openDatabase,
  openExistingDatabase,
  prepareFolder,
  reasonOf,
  withDatabase,
} from '../db/open';
import type { Db } from '../db/schema';
import { SqliteDatabase } from '../db/sqlite';
import { newToken } from '../store/tokens';

// A backup is a SQLite database, whichever kind it came from or goes to.

async function countOf(db: Db, table: 'users' | 'games'): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select((select) => select.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function contentsOf(db: Db): Promise<string> {
  return `${counted(await countOf(db, 'users'), 'account')} and ${counted(await countOf(db, 'games'), 'game')}`;
}

/** The file appears only once it is whole. */
async function writeBackup(source: Database, file: string): Promise<string> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    // It holds password hashes and invites.
    await writeFile(partial, '', { mode: 0o600, flag: 'wx' });
    const contents = await withDatabase(SqliteDatabase.open(partial), async (backup) => {
      await backup.write((to) => source.read((from) => copyData(from, to)));
      return backup.read(contentsOf);
    });
    await rename(partial, file);
    return `Saved ${contents} to ${file}`;
  } catch (error) {
    await rm(partial, { force: true });
    throw new Error(`Cannot write ${file}: ${reasonOf(error)}`);
  }
}

export function backUp(location: Location, file: string): Promise<string> {
  return withDatabase(openExistingDatabase(location), (database) => writeBackup(database, file));
}

/** Opens a copy, since bringing an older format up to date must not change the backup itself. */
async function openBackup(file: string, copy: string): Promise<Database> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  try {
    const original = new Sqlite(file);
    try {
      original.prepare('select 1 from kysely_migration, logs');
      await original.backup(copy);
    } finally {
      original.close();
    }
  } catch (error) {
    throw new Error(`${file} is not a Game Night backup: ${reasonOf(error)}`);
  }
  return SqliteDatabase.open(copy);
}

/** Members who were removed since the backup are back in it, and may have passed its invites on. */
async function replaceInvites(db: Db): Promise<void> {
  const groups = await db.selectFrom('groups').select('id').where('inviteToken', 'is not', null).execute();
  for (const { id } of groups) {
    await db
      .updateTable('groups')
      .set({ inviteToken: newToken(randomBytes) })
      .where('id', '=', id)
      .execute();
  }
}

async function load(
  backup: Database,
  target: Database,
  location: Location,
  replace: boolean,
): Promise<string> {
  const place = describeLocation(location);
  if (await target.isServed()) throw new Error(`A server is using ${place}. Stop it, then restore.`);
  const report: string[] = [];
  if ((await target.read((db) => countOf(db, 'users'))) > 0) {
    if (!replace) {
      throw new Error(
        `${place} already holds ${await target.read(contentsOf)}. Add --replace to replace them.`,
      );
    }
    prepareFolder(location.dataDir);
    const time = new Date().toISOString().replace(/[:.]/g, '-');
    report.push(await writeBackup(target, join(location.dataDir, `before-restore-${time}.sqlite`)));
  }
  await target.write(async (to) => {
    await backup.read((from) => copyData(from, to));
    await replaceInvites(to);
  });
  report.push(
    `Restored ${await target.read(contentsOf)} to ${place}`,
    'Everyone has to sign in again. Live codes have ended, and each group has a new invite.',
  );
  return report.join('\n');
}

export async function restore(location: Location, file: string, replace: boolean): Promise<string> {
  const scratch = await mkdtemp(join(tmpdir(), 'game-night-restore-'));
  return withDatabase(openBackup(file, join(scratch, 'backup.sqlite')), (backup) =>
    withDatabase(openDatabase(location), (target) => load(backup, target, location, replace)),
  ).finally(() => rm(scratch, { recursive: true }));
}
