import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { FORMAT } from '../../src/db/migrations';
import { openDatabase, sqlitePathIn, withDatabase } from '../../src/db/open';
import { ENGINES, locationForTest, PASSWORD, score, startServer, times } from '../support';

// A new migration fails here until it has a sample. An old sample is never edited.
test.each(times(FORMAT, (index) => index + 1))(
  'a database in format %i opens to the same scores',
  async (format) => {
    const location = await locationForTest();
    const dump = readFileSync(join(import.meta.dirname, `../samples/format-${format}.sql`), 'utf8');
    new Sqlite(sqlitePathIn(location.dataDir)).exec(dump).close();
    const { guest: ana, stop } = await startServer(location);
    onTestFinished(stop);
    Object.assign(ana, await ana.call('logIn', { body: { email: 'ana@example.com', password: PASSWORD } }));

    expect(await ana.totals('hearts')).toEqual([17, 20, 15]);
    expect(await ana.totals('quick')).toEqual([21, -20]);
    expect((await ana.changes('friday')).changes).toMatchObject([
      { summary: { headline: 'Cy won', placings: [{ place: 2 }, { place: 3 }, { place: 1 }] } },
    ]);
    expect(await ana.group('friday')).toMatchObject({
      houseRules: 'Aces are high.',
      roster: [{ name: 'Cy' }, { name: 'Ana' }, { name: 'Ben' }],
      playlists: [{ gameTypeIds: ['hearts', 'spades'] }],
    });
    expect((await ana.tryAppend('deleted')).status).toBe(410);
    await ana.append('quick', score('a', 2, 1));
    expect(await ana.totals('quick')).toEqual([22, -20]);
  },
);

test.each(ENGINES)('a newer format on %s is refused', async (engine) => {
  const location = await locationForTest(engine);
  await withDatabase(openDatabase(location), (database) =>
    database.write((db) =>
      sql`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00.000Z')`.execute(db),
    ),
  );
  await expect(openDatabase(location)).rejects.toThrow(
    `A newer Game Night wrote this data (format ${FORMAT + 1};`,
  );
});
