import { LRUCache } from 'lru-cache';
import type { EntriesNotice, StoredEntry } from '../db/notices';
import { prepared } from '../db/prepared';
import type { Db, LogRow } from '../db/schema';

/** In bytes of JSON: about 250,000 usual entries, and some 100 MB of heap with their replays. */
const CACHE_SIZE = 40_000_000;
/** Stands for the replay that even a short log carries. */
const SIZE_OF_EMPTY_LOG = 2_000;

interface Held {
  entries: StoredEntry[];
  size: number;
}

const selectBodies = prepared((db, logId: string, after: number, last: number) =>
  db
    .selectFrom('entries')
    .select('body')
    .where('logId', '=', logId)
    .where('seq', '>', after)
    .where('seq', '<=', last)
    .orderBy('seq'),
);

export async function selectEntries(
  db: Db,
  logId: string,
  after: number,
  last?: number,
): Promise<StoredEntry[]> {
  const rows = await selectBodies(db, logId, after, last ?? Number.MAX_SAFE_INTEGER);
  return rows.map(({ body }) => JSON.parse(body) as StoredEntry);
}

function isCurrent({ entries }: Held, log: LogRow): boolean {
  return entries.length === log.head && (entries.at(-1)?.id ?? null) === log.headId;
}

/** One reader's or one transaction's way to the cache. */
export class LogView {
  /** Logs that this transaction wrote to. Others must not see their entries before the commit. */
  private readonly own = new Map<string, Held | undefined>();

  constructor(
    private readonly db: Db,
    private readonly shared: LRUCache<string, Held>,
  ) {}

  /**
   * All of a log's entries. It is the same array for as long as the log only grows, so what was derived from
   * it can be kept in a WeakMap. Use it before the next query: a writer may add to it meanwhile.
   */
  async entriesOf(log: LogRow): Promise<readonly StoredEntry[]> {
    const held = this.own.get(log.id) ?? this.shared.get(log.id);
    if (held && isCurrent(held, log)) return held.entries;

    const known = held?.entries.length ?? 0;
    const lastId = held?.entries.at(-1)?.id;
    const tail = await selectEntries(this.db, log.id, known - 1);
    if (held !== (this.own.get(log.id) ?? this.shared.peek(log.id))) return this.entriesOf(log);
    if (known > 0 && tail[0]?.id !== lastId) {
      this.forget(log.id);
      return this.entriesOf(log);
    }
    const entries = held?.entries ?? [];
    for (const entry of tail) if (entry.seq > entries.length) entries.push(entry);
    const grown = { entries, size: log.size + SIZE_OF_EMPTY_LOG };
    if (this.own.has(log.id)) {
      this.shared.delete(log.id);
      this.own.set(log.id, grown);
    } else {
      this.shared.set(log.id, grown);
    }
    return entries;
  }

  /** Part of a log, without reading the rest of it into the cache. */
  async rangeOf(log: LogRow, after: number, last: number): Promise<StoredEntry[]> {
    const held = this.shared.get(log.id);
    if (held && isCurrent(held, log)) return held.entries.slice(after, last);
    return selectEntries(this.db, log.id, after, Math.min(last, log.head));
  }

  wrote(logId: string): void {
    if (!this.own.has(logId)) this.own.set(logId, undefined);
  }

  forget(logId: string): void {
    this.shared.delete(logId);
    if (this.own.has(logId)) this.own.set(logId, undefined);
  }

  committed(): void {
    for (const [logId, held] of this.own) if (held) this.shared.set(logId, held);
  }
}

/** The logs in use, parsed. Each use checks the copy against the log's row and reads only what it lacks. */
export class LogCache {
  private readonly shared = new LRUCache<string, Held>({
    maxSize: CACHE_SIZE,
    sizeCalculation: (held) => held.size,
  });

  viewFor(db: Db): LogView {
    return new LogView(db, this.shared);
  }

  extend({ logId, after, entries, size }: EntriesNotice): void {
    const held = this.shared.peek(logId);
    if (!entries || held?.entries.length !== after) return;
    held.entries.push(...entries);
    this.shared.set(logId, { entries: held.entries, size: size + SIZE_OF_EMPTY_LOG });
  }

  clear(): void {
    this.shared.clear();
  }
}
