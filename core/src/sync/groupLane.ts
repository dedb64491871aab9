import { isShelfId } from '../model/group';
import type { Refusal } from '../model/refusal';
import { counted } from '../model/wording';
import type { GroupLog } from '../store/groupLog';
import { gamesHeldIn, releaseGroup } from '../store/handover';
import { ACCOUNT_LANE, isFinalRefusal, type SyncContext } from './context';
import { exchange } from './exchange';

const RECENT_GAMES = 50;
const LONGEST_PAGE = 500;

/** After a restore, each log held here is checked against the server's, and other summaries are read anew. */
async function distrustGames({ library, lanes }: SyncContext, groupId: string | null): Promise<void> {
  const { games } = library;
  games.index.forgetGroup(groupId, games.isHeld);
  for (const id of games.idsIn(groupId).filter(games.isHeld)) {
    await (await games.load(id)).doubt();
    lanes.kick(id);
  }
}

async function readChanges(context: SyncContext, id: string): Promise<void> {
  const { library, call, lanes } = context;
  const { games } = library;
  const { index } = games;
  const groupId = isShelfId(id) ? null : id;
  if (groupId !== null && !index.cursors.has(id)) {
    // Changes come oldest first, and a new member should not wait for years of them.
    const recent = await call('listGames', { query: { groupId, limit: RECENT_GAMES } });
    for (const summary of recent.games) if (!index.rows.has(summary.id)) index.set(summary.id, { summary });
    index.publish();
  }

  for (let more = true; more;) {
    const page = await call('readGameChanges', { params: { id }, query: index.cursors.get(id) ?? {} });
    if (page.reset) await distrustGames(context, groupId);
    for (const { gameId, summary } of page.changes) {
      if (summary) games.receiveSummary(summary);
      else if (!games.isHeld(gameId)) index.receive(groupId, gameId, null);

      // A held log is kept current, so that it reads true offline. Its own lane learns where it has gone.
      const isWanted = games.isHeld(gameId) || (games.opened.get(gameId)?.watchers ?? 0) > 0;
      if (isWanted) {
        if (games.isHeld(gameId)) await (await games.load(gameId)).doubt();
        lanes.kick(gameId);
      }
    }
    if (!page.more) games.dropUnconfirmed(groupId);
    index.cursors.set(id, page.cursor);
    await index.commit();
    more = page.more;
  }
}

/** A game that left the group while this device was not listening must be neither copied nor dropped with it. */
async function findMovedGames({ library, call, lanes }: SyncContext, lostId: string): Promise<void> {
  const { games } = library;
  const held = new Set(gamesHeldIn(library, lostId));
  for (let before: string | null | undefined; held.size > 0 && before !== null;) {
    const page = await call('listGames', { query: { before, limit: LONGEST_PAGE } });
    for (const { id, groupId } of page.games.filter((summary) => held.has(summary.id))) {
      const log = await games.load(id);
      if (log.state.info?.groupId !== lostId) continue;
      log.receiveInfo({ ...log.state.info, groupId });
      lanes.kick(id);
    }
    before = page.next;
  }
}

async function answerRefusal(context: SyncContext, log: GroupLog, refusal: Refusal): Promise<void> {
  const { library, lanes } = context;
  const { info, uploaded } = log.state;
  if (refusal.code === 'not_found' && uploaded && info?.ownerId === library.user.id) {
    // The server was restored from before the group began.
    void log.record([{ reset: true }, { state: { uploaded: false } }]);
    return lanes.kick(log.id);
  }
  if (refusal.code !== 'forbidden' && refusal.code !== 'deleted') return log.park(refusal.message);
  await findMovedGames(context, log.id);
  const kept = await releaseGroup(library, log);
  // The user may have joined again since the refusal.
  lanes.kick(ACCOUNT_LANE);
  const cause =
    refusal.code === 'deleted' ? `${info?.name} was deleted.` : `You are no longer in ${info?.name}.`;
  library.notify(kept > 0 ? `${cause} You keep ${counted(kept, 'game')} that you scored.` : cause);
}

/** One pass of a group's lane: its log, then its games' summaries. */
export async function syncGroup(context: SyncContext, log: GroupLog): Promise<void> {
  const { library, call, lanes } = context;
  const { info, uploaded } = log.state;
  if (!info) return;
  const params = { id: log.id };
  try {
    if (!uploaded) {
      const playerId = info.members.find((member) => member.userId === library.user.id)?.playerId;
      await call('createGroup', { body: { id: log.id, name: info.name, playerId } });
      void log.record([{ state: { uploaded: true } }]);
      for (const id of library.games.idsIn(log.id)) if (library.games.isHeld(id)) lanes.kick(id);
    }
    await exchange(log, {
      push: (entries) => call('appendGroupEntries', { params, body: { entries } }),
      pull: (query) => call('readGroupEntries', { params, query }),
    });
    await readChanges(context, log.id);
    log.park(undefined);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    await answerRefusal(context, log, error);
  }
}
