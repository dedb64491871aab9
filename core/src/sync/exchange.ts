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
    let refused: { refuse: string; reason: string } | undefined;
    try {
      if (batch.length > 0) await endpoint.push(batch);
    } catch (error) {
      if (!(error instanceof Refusal) || !batch.some(({ id }) => id === error.entryId)) throw error;
      refused = { refuse: error.entryId ?? '', reason: error.message };
    }
    // A restored server may refuse an entry only because it lacks an earlier one, which goes next.
    const wasReset = await pull(log, endpoint);
    if (refused && !wasReset) void log.record([refused]);
  } while (log.unsent.size > 0);
}
