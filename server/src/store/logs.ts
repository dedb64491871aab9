import { formatNumber, isShelfId, isStampAllowed, LIMITS, nextStamp, Refusal } from '@game-night/core';
import type { Entry, StoredEntry } from '../db/notices';
import { prepared } from '../db/prepared';
import type { LogKind, LogRow } from '../db/schema';
import type { Reader, Writer } from './store';
import { newId } from './tokens';

/** A log is read whole, so it has to fit in memory. 50,000 usual entries take a quarter of this. */
export const LOG_SIZE_LIMIT = 32_000_000;

export interface Cursor {
  after?: number;
  afterId?: string;
  afterReceivedAt?: number;
  limit?: number;
}

export interface LogPage<Stored> {
  entries: Stored[];
  head: number;
  reset: boolean;
}

const selectLocked = prepared((db, id: string) =>
  db.selectFrom('logs').select('id').where('id', '=', id).forUpdate(),
);

/** Holds off every other writer of this log, on any node, until the transaction ends. Read after it. */
export async function lockLog({ db, locksRows }: Writer, id: string): Promise<void> {
  if (locksRows) await selectLocked(db, id);
}

function findLog({ db }: Reader, id: string): Promise<LogRow | undefined> {
  return db.selectFrom('logs').selectAll().where('id', '=', id).executeTakeFirst();
}

function deletedRefusal(kind: LogKind): Refusal {
  return new Refusal('deleted', `That ${kind} was deleted.`);
}

export async function absenceOf(reader: Reader, kind: LogKind, id: string): Promise<Refusal> {
  const log = await findLog(reader, id);
  if (log?.kind === kind && log.deleted) return deletedRefusal(kind);
  return new Refusal('not_found', `There is no ${kind} with that id.`);
}

export function idTaken(): Refusal {
  return new Refusal('id_taken', 'That id is already in use.');
}

/** Whether a log of this kind already has the id. Refuses an id that no new one could have. */
export async function isCreated(reader: Reader, kind: LogKind, id: string): Promise<boolean> {
  if (isShelfId(id)) throw new Refusal('invalid', 'Ids that start with "shelf-" are reserved.');
  const log = await findLog(reader, id);
  if (log?.deleted) throw deletedRefusal(log.kind);
  if (log && log.kind !== kind) throw idTaken();
  return log !== undefined;
}

export async function insertLog({ db }: Writer, kind: LogKind, id: string): Promise<void> {
  const log: LogRow = { id, kind, head: 0, headId: null, newestStamp: 0, size: 0, deleted: 0 };
  await db.insertInto('logs').values(log).execute();
}

export async function deleteLogs(writer: Writer, ids: string[]): Promise<void> {
  const emptied = { head: 0, headId: null, newestStamp: 0, size: 0, deleted: 1 } as const;
  await writer.db.updateTable('logs').set(emptied).where('id', 'in', ids).execute();
  await writer.db.deleteFrom('entries').where('logId', 'in', ids).execute();
  for (const logId of ids) {
    writer.logs.forget(logId);
    writer.notify({ type: 'readersChanged', logId });
  }
}

async function isStale({ logs }: Reader, log: LogRow, cursor: Cursor): Promise<boolean> {
  const { after = 0, afterId, afterReceivedAt } = cursor;
  if (after === 0 || afterId === undefined) return false;
  const [entry] = await logs.rangeOf(log, after - 1, after);
  // After a restore, a resent entry can land on its old seq behind different entries.
  return entry?.id !== afterId || (afterReceivedAt ?? entry.receivedAt) !== entry.receivedAt;
}

export async function readLog<Stored extends StoredEntry>(
  reader: Reader,
  log: LogRow,
  cursor: Cursor,
): Promise<LogPage<Stored>> {
  const { head } = log;
  const { after = 0, limit = head } = cursor;
  const reset = await isStale(reader, log, cursor);
  const from = reset ? 0 : after;
  const entries = await reader.logs.rangeOf(log, from, from + limit);
  return { entries: entries as Stored[], head, reset };
}

const authorsByLog = new WeakMap<object, Map<string, string>>();

/** The entries that a locked log lacks, each once. */
export async function withoutRepeats<Given extends Entry>(
  { logs }: Writer,
  log: LogRow,
  authorId: string,
  entries: readonly Given[],
): Promise<Given[]> {
  const stored = await logs.entriesOf(log);
  const authors = authorsByLog.get(stored) ?? new Map<string, string>();
  for (const entry of stored.slice(authors.size)) authors.set(entry.id, entry.authorId);
  authorsByLog.set(stored, authors);
  const foreign = entries.find(({ id }) => (authors.get(id) ?? authorId) !== authorId);
  if (foreign) throw new Refusal('id_taken', "Someone else's entry has that id.", foreign.id);
  const seen = new Set<string>();
  return entries.filter(({ id }) => !authors.has(id) && !seen.has(id) && seen.add(id));
}

/** The fields of an entry that the server writes on someone's behalf. */
export function serverStamp(writer: Writer, log: LogRow): Pick<Entry, 'id' | 'updatedAt' | 'deviceId'> {
  return { id: newId(writer.random), updatedAt: nextStamp(writer.now, log.newestStamp), deviceId: 'server' };
}

function extend(log: LogRow, entry: Entry, size: number): void {
  const refusal = (message: string): Refusal => new Refusal('over_limit', message, entry.id);
  if (!isStampAllowed(entry.updatedAt, log.newestStamp)) {
    throw refusal('An entry cannot be dated after the year 2199.');
  }
  if (log.head >= LIMITS.logEntries) {
    throw refusal(`A ${log.kind} holds at most ${formatNumber(LIMITS.logEntries)} entries.`);
  }
  if (log.size + size > LOG_SIZE_LIMIT) {
    throw refusal(`A ${log.kind} holds at most ${LOG_SIZE_LIMIT / 1_000_000} MB of entries.`);
  }
  log.head += 1;
  log.headId = entry.id;
  log.newestStamp = Math.max(log.newestStamp, entry.updatedAt);
  log.size += size;
}

/** Takes each row as three values: its seq, its id and its body. */
const insertRows = prepared((db, logId: string, authorId: string, ...values: (string | number)[]) =>
  db.insertInto('entries').values(
    Array.from({ length: values.length / 3 }, (_, row) => {
      const [seq, id, body] = values.slice(row * 3, row * 3 + 3) as [number, string, string];
      return { logId, authorId, seq, id, body };
    }),
  ),
);

const updateHead = prepared(
  (db, id: string, head: number, headId: string | null, newestStamp: number, size: number) =>
    db.updateTable('logs').set({ head, headId, newestStamp, size }).where('id', '=', id),
);

/** Adds entries to a locked log, and brings the given row up to date. */
export async function insertEntries(
  writer: Writer,
  log: LogRow,
  authorId: string,
  given: readonly Entry[],
  isFresh = false,
): Promise<void> {
  if (given.length === 0) return;
  const { id: logId, head: after } = log;
  const entries = given.map((entry, index) => ({
    ...entry,
    seq: after + index + 1,
    authorId,
    receivedAt: writer.now,
  }));
  const rows = entries.flatMap((entry) => {
    const body = JSON.stringify(entry);
    extend(log, entry, Buffer.byteLength(body));
    return [entry.seq, entry.id, body];
  });
  writer.logs.wrote(logId);
  await insertRows(writer.db, logId, authorId, ...rows);
  const { head, headId, newestStamp, size } = log;
  await updateHead(writer.db, logId, head, headId, newestStamp, size);
  const freshId = isFresh ? entries[0]?.id : undefined;
  writer.notify({ type: 'entries', logId, after, count: entries.length, headId, size, entries, freshId });
}
