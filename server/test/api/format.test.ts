import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { FORMAT } from '../../src/db/migrations';
import { openDatabase, sqlitePathIn, withDatabase } from '../../src/db/open';
import { ENGINES, locationForTest, PASSWORD, score, startServer, times } from '../support';

async function signInTo(sample: string) {
  const location = await locationForTest();
  const dump = readFileSync(join(import.meta.dirname, `../samples/${sample}.sql`), 'utf8');
  new Sqlite(sqlitePathIn(location.dataDir)).exec(dump).close();
  const { guest, stop } = await startServer(location);
  onTestFinished(stop);
  return Object.assign(
    guest,
    await guest.call('logIn', { body: { email: 'ana@example.com', password: PASSWORD } }),
  );
}

// A new migration fails here until it has a sample. An old sample is never edited.
test.each(times(FORMAT, (index) => index + 1))(
  'a database in format %i opens to the same scores',
  async (format) => {
    const ana = await signInTo(`format-${format}`);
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

test('the results of format 1 are summarized again: all stand, but for one with no scores', async () => {
  const ana = await signInTo('format-1-results');
  const { games } = await ana.call('listGames', { query: {} });
  expect(games.map(({ id, headline }) => `${id}: ${headline}`).sort()).toEqual([
    'empty: No result',
    'late: a won',
    'teams: Sharks won',
  ]);
  expect(games.find(({ id }) => id === 'teams')?.placings[0]).toMatchObject({ teamName: 'Sharks' });
  expect(await ana.totals('late')).toEqual([100, 5]);
});

test('format 2 keeps inserted and deleted rounds', async () => {
  expect(await (await signInTo('format-2')).totals('rounds')).toEqual([8, 5]);
});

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
