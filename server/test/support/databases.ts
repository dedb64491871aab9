import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export type Engine = 'SQLite' | 'PostgreSQL';

const ADMIN_URL = process.env.TEST_DATABASE_URL;
export const HAS_POSTGRES = Boolean(ADMIN_URL);
export const ENGINES: Engine[] = HAS_POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** Runs a statement on the test cluster, outside any test's own database. */
export async function administer(statement: string) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty data folder and, for PostgreSQL, an empty database. */
export async function newLocation(engine: Engine, parent = tmpdir()) {
  const dataDir = await mkdtemp(join(parent, 'game-night-test-'));
  const name = `game_night_test_${randomBytes(8).toString('hex')}`;
  let databaseUrl: string | undefined;
  if (engine === 'PostgreSQL') {
    await administer(`create database ${name}`);
    databaseUrl = Object.assign(new URL(ADMIN_URL!), { pathname: name }).href;
  }
  const remove = async () => {
    await rm(dataDir, { recursive: true, force: true });
    if (databaseUrl) await administer(`drop database ${name} with (force)`);
  };
  return { dataDir, databaseUrl, name, remove };
}

export type TestLocation = Awaited<ReturnType<typeof newLocation>>;
