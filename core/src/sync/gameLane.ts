import { isOutsideTerms } from '../game/terms';
import type { GameEntry } from '../model/gameEntries';
import { isRefusal, type Refusal } from '../model/refusal';
import type { GameLog } from '../store/gameLog';
import { releaseGame } from '../store/handover';
import { isFinalRefusal, type SyncContext } from './context';
import { exchange } from './exchange';

async function waitForGroup({ library, lanes }: SyncContext, groupId: string | null): Promise<void> {
  if (groupId !== null && library.groupLogs.get(groupId)?.state.uploaded !== true)
    await lanes.finish(groupId);
}

async function sendDeletion({ library, call }: SyncContext, log: GameLog): Promise<void> {
  try {
    await call('deleteGame', { params: { id: log.id } });
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
  }
  await library.games.forget(log);
}

async function sendMove(context: SyncContext, log: GameLog): Promise<void> {
  const { move, info } = log.state;
  if (!move || !info) return;
  await waitForGroup(context, move.groupId);
  let moved = { ...info, ...move };
  try {
    await context.call('moveGame', { params: { id: log.id }, body: move });
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    context.library.notify(`A game could not be moved. ${error.message}`);
    moved = info;
  }
  void log.record([{ state: { info: moved, move: log.state.move === move ? null : log.state.move } }]);
}

/** Only a term's keeper can score in it. Anyone can claim, and a take-over is judged by itself. */
function sharesRefusal({ code }: Refusal, refused: GameEntry, later: GameEntry): boolean {
  return code === 'not_keeper' && refused.term === later.term && ![refused, later].some(isOutsideTerms);
}

/** An answer may arrive after the game has left this device, and must not bring it back. */
function whileHeld({ library, lanes, call }: SyncContext, log: GameLog): SyncContext {
  const checkHeld = (): void => {
    if (log.gone) throw new Error('The game has left this device.');
  };
  return { library, lanes, call: (name, input) => call(name, input).finally(checkHeld) };
}

async function send(context: SyncContext, log: GameLog): Promise<void> {
  const { call } = context;
  const { info, uploaded } = log.state;
  const params = { id: log.id };
  if (info && !uploaded) {
    await waitForGroup(context, info.groupId);
    if (!log.state.info) return;
    await call('createGame', { body: info });
    void log.record([{ state: { uploaded: true } }]);
  }
  await exchange(log, {
    push: (entries) => call('appendGameEntries', { params, body: { entries } }),
    pull: (query) => call('readGameEntries', { params, query }),
    sharesRefusal,
  });
  await sendMove(context, log);
}

async function answerRefusal(context: SyncContext, log: GameLog, refusal: Refusal): Promise<void> {
  const { library, lanes } = context;
  const { info, uploaded } = log.state;
  // With no log here there is only a summary, which its group's changes keep or remove.
  if (!info) return log.park(refusal.message);
  if (refusal.code === 'not_found' && uploaded && info.createdBy === library.user.id) {
    // The server was restored from before the game began.
    void log.record([{ reset: true }, { state: { uploaded: false } }]);
    return lanes.kick(log.id);
  }
  const isOutOfReach = refusal.code === 'forbidden' || refusal.code === 'deleted';
  const holdsUnsent = log.unsent.size > 0 || log.refused.size > 0;
  if (!isOutOfReach || (refusal.code === 'deleted' && holdsUnsent)) {
    void log.doubt();
    return log.park(refusal.message);
  }
  if (await releaseGame(library, log, refusal.code === 'forbidden')) {
    library.notify('A game that you were scoring left its group. You keep a copy of it.');
  }
}

/** One pass of a game's lane. */
export async function syncGame(context: SyncContext, id: string): Promise<void> {
  const log = await context.library.games.load(id);
  if (log.gone) return;
  if (log.state.deleted) return sendDeletion(context, log);
  const held = whileHeld(context, log);
  try {
    await send(held, log).catch(async (error: unknown) => {
      const groupId = log.state.info?.groupId;
      if (!groupId || !isRefusal(error, 'forbidden', 'deleted', 'not_found')) throw error;
      // The cause may be the group's: its lane keeps copies of this user's games, or sends it again.
      await context.lanes.finish(groupId);
      if (!log.gone) await send(held, log);
    });
    log.park(undefined);
    log.isChecked = true;
    context.library.games.settleSoon(log);
  } catch (error) {
    if (log.gone) return;
    if (!isFinalRefusal(error)) throw error;
    await answerRefusal(context, log, error);
  }
}
