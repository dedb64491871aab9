import { requireGame } from './games';
import { announceGame } from './gameWrites';
import { lockLog } from './logs';
import type { Store } from './store';

const AT_ONCE = 50;

function refresh(store: Store, gameId: string): Promise<void> {
  return store.write(async (writer) => {
    await lockLog(writer, gameId);
    // Another node may have got there first.
    const stale = writer.db.deleteFrom('staleSummaries').where('gameId', '=', gameId);
    if (!(await stale.returning('gameId').executeTakeFirst())) return;
    const held = writer.db.selectFrom('games').select('id').where('id', '=', gameId);
    if (await held.executeTakeFirst()) await announceGame(writer, await requireGame(writer, gameId));
  });
}

/** Summarizes again the games that a migration has marked. It can be cut short and run again. */
export async function refreshStaleSummaries(store: Store): Promise<void> {
  for (;;) {
    const stale = await store.read(({ db }) =>
      db.selectFrom('staleSummaries').selectAll().limit(AT_ONCE).execute(),
    );
    if (stale.length === 0) return;
    await Promise.all(stale.map(({ gameId }) => refresh(store, gameId)));
  }
}
