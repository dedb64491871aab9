import { unreachable } from '../api/client';
import { LIMITS } from '../model/limits';
import type { LogCursor, Stamped, Stored } from '../model/log';
import { Refusal } from '../model/refusal';
import type { Log } from '../store/log';

export interface LogPage<Entry, Info> {
  entries: Stored<Entry>[];
  head: number;
  reset: boolean;
  info: Info;
}

/** The two calls that a game or a group offers for its log. */
export interface LogEndpoint<Entry, Info> {
  push(entries: Entry[]): Promise<unknown>;
  pull(query: LogCursor & { limit: number }): Promise<LogPage<Entry, Info>>;
  /** Whether the refusal of one entry holds for a later one too, which then needs no request of its own. */
  sharesRefusal?(refusal: Refusal, refused: Entry, later: Entry): boolean;
}

const PAGE_ENTRIES = 2_000;
/** No character takes more than three bytes for each unit of a string's length. */
const BATCH_LENGTH = LIMITS.bodyBytes / 4;

function nextBatch<Entry>(unsent: Iterable<Entry>): Entry[] {
  const batch: Entry[] = [];
  let length = 0;
  for (const entry of unsent) {
    length += JSON.stringify(entry).length;
    if (batch.length === LIMITS.batchEntries || (length > BATCH_LENGTH && batch.length > 0)) break;
    batch.push(entry);
  }
  return batch;
}

/** The entry that a refusal names, and the run after it that shares its cause. Throws one that names none. */
function refusedIn<Entry extends Stamped, Info>(
  batch: readonly Entry[],
  refusal: Refusal,
  endpoint: LogEndpoint<Entry, Info>,
): Entry[] {
  const named = batch.find(({ id }) => id === refusal.entryId);
  if (!named) throw refusal;
  const rest = batch.slice(batch.indexOf(named));
  const end = rest.findIndex((later) => later !== named && !endpoint.sharesRefusal?.(refusal, named, later));
  return end === -1 ? rest : rest.slice(0, end);
}

/** Says whether the server turned out to have lost entries. */
async function pull<Entry extends Stamped, Info>(
  log: Log<Entry, Info>,
  endpoint: LogEndpoint<Entry, Info>,
): Promise<boolean> {
  let wasReset = false;
  for (;;) {
    const page = await endpoint.pull({ ...log.cursor, limit: PAGE_ENTRIES });
    if (page.reset) void log.record([{ reset: true }]);
    wasReset ||= page.reset;
    log.receiveInfo(page.info);
    if (!log.receive(page.entries)) throw unreachable();
    if (log.cursor.after >= page.head) return wasReset;
  }
}

/**
 * Makes a log and the server's agree. An entry stays unsent until it comes back with its `seq`, so no lost
 * request or reply can lose it.
 */
export async function exchange<Entry extends Stamped, Info>(
  log: Log<Entry, Info>,
  endpoint: LogEndpoint<Entry, Info>,
): Promise<void> {
  do {
    const batch = nextBatch(log.unsent.values());
    let refused: { refuse: string; reason: string }[] = [];
    try {
      if (batch.length > 0) await endpoint.push(batch);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused = refusedIn(batch, error, endpoint).map(({ id }) => ({ refuse: id, reason: error.message }));
    }
    // A restored server may refuse an entry only because it lacks an earlier one, which goes next.
    const wasReset = await pull(log, endpoint);
    if (refused.length > 0 && !wasReset) void log.record(refused);
  } while (log.unsent.size > 0);
}
