import type { LogCursor, Logged, Stamped, Stored } from '../model/log';
import type { Journal } from './journal';
import type { LogRecord, LogState } from './logRecords';
import { Signal } from './watchable';

export interface RefusedEntry<Entry> {
  entry: Logged<Entry>;
  reason: string;
}

/** How a log stands with the server. */
export interface LogSync<Entry> {
  waiting: number;
  /** Entries that the server would not take. They are kept, and count for nothing. */
  refused: RefusedEntry<Entry>[];
  /** Why the server refuses the whole log. Its data stays on the device. */
  parkedBecause: string | undefined;
}

/** A device's copy of one log: what the server confirmed, and what it has yet to. */
export abstract class Log<Entry extends Stamped, Info> {
  readonly changed = new Signal();
  readonly entries = new Map<string, Logged<Entry>>();
  readonly unsent = new Map<string, Logged<Entry>>();
  readonly refused = new Map<string, RefusedEntry<Entry>>();
  state: LogState<Info> = {};
  cursor: LogCursor = { after: 0 };
  newestStamp = 0;
  isLoaded = false;
  /** Its stored data could not be read, and was set aside. */
  wasDamaged = false;
  private parkedBecause: string | undefined;
  private loading: Promise<void> | undefined;

  constructor(
    readonly id: string,
    protected readonly userId: string,
    readonly journal: Journal<LogRecord<Entry, Info>>,
  ) {}

  /** Told of each entry added or acknowledged; with none, entries have gone. */
  protected abstract noticed(entry?: Logged<Entry>): void;

  load(): Promise<void> {
    if (this.isLoaded) return Promise.resolve();
    return (this.loading ??= this.journal
      .read()
      .then((records) => {
        for (const record of records ?? []) this.apply(record);
        this.wasDamaged = !records;
        this.isLoaded = true;
        this.changed.emit();
      })
      .finally(() => (this.loading = undefined)));
  }

  get sync(): LogSync<Entry> {
    return {
      waiting: this.unsent.size,
      refused: [...this.refused.values()],
      parkedBecause: this.parkedBecause,
    };
  }

  /** The server lacks something that only this device can give it. */
  get owesServer(): boolean {
    const { info, uploaded, move, deleted } = this.state;
    return this.unsent.size > 0 || Boolean((info && !uploaded) || move || deleted);
  }

  /** Takes effect at once; the promise says whether it is stored. */
  record(records: readonly LogRecord<Entry, Info>[]): Promise<boolean> {
    for (const record of records) this.apply(record);
    const saved = this.journal.append(records);
    this.changed.emit();
    return saved;
  }

  /** Takes in entries from the server. Says whether they followed on from those held, with no gap. */
  receive(stored: readonly Stored<Entry>[]): boolean {
    const fresh = stored.filter((entry) => entry.seq > this.cursor.after);
    if (fresh.some((entry, index) => entry.seq !== this.cursor.after + 1 + index)) return false;
    const isOwn = ({ id, authorId }: Stored<Entry>): boolean => this.unsent.get(id)?.authorId === authorId;
    const records = fresh.map((entry) =>
      isOwn(entry) ? { ack: entry.id, seq: entry.seq, at: entry.receivedAt } : { entry },
    );
    if (records.length > 0) void this.record(records);
    return true;
  }

  /** Notes what the server says of the game or group itself. */
  receiveInfo(info: Info): void {
    if (this.state.uploaded && JSON.stringify(info) === JSON.stringify(this.state.info)) return;
    void this.record([{ state: { info, uploaded: true } }]);
  }

  park(reason: string | undefined): void {
    if (reason === this.parkedBecause) return;
    this.parkedBecause = reason;
    this.changed.emit();
  }

  /** Forgets everything, here and in storage. */
  erase(): Promise<boolean> {
    for (const held of [this.entries, this.unsent, this.refused]) held.clear();
    this.state = {};
    this.cursor = { after: 0 };
    this.noticed();
    const erased = this.journal.clear();
    this.changed.emit();
    return erased;
  }

  private apply(record: LogRecord<Entry, Info>): void {
    if ('entry' in record) this.put(record.entry);
    else if ('state' in record) this.state = { ...this.state, ...record.state };
    else if ('reset' in record) this.keepOwnAsUnsent();
    else if ('discard' in record) this.refused.delete(record.discard);
    else if ('retry' in record) this.put(this.refused.get(record.retry)?.entry);
    else if ('refuse' in record) this.setAside(record.refuse, record.reason);
    else {
      const entry = this.unsent.get(record.ack);
      this.put(entry && { ...entry, seq: record.seq, receivedAt: record.at });
    }
  }

  private put(entry: Logged<Entry> | undefined): void {
    if (!entry) return;
    this.entries.set(entry.id, entry);
    this.refused.delete(entry.id);
    this.newestStamp = Math.max(this.newestStamp, entry.updatedAt);
    if (entry.seq === undefined) {
      this.unsent.set(entry.id, entry);
    } else {
      this.unsent.delete(entry.id);
      this.cursor = { after: entry.seq, afterId: entry.id, afterReceivedAt: entry.receivedAt };
    }
    this.noticed(entry);
  }

  private setAside(id: string, reason: string): void {
    const entry = this.unsent.get(id);
    if (!entry) return;
    this.entries.delete(id);
    this.unsent.delete(id);
    this.refused.set(id, { entry, reason });
    this.noticed();
  }

  /** Others' entries are theirs to send again: the server would store them under this user's name. */
  private keepOwnAsUnsent(): void {
    const held = [...this.entries.values(), ...[...this.refused.values()].map(({ entry }) => entry)];
    this.entries.clear();
    this.unsent.clear();
    this.cursor = { after: 0 };
    this.noticed();
    for (const entry of held) if (entry.authorId === this.userId) this.put({ ...entry, seq: undefined });
  }
}
