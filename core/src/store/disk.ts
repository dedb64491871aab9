import type { Cancel, Clock } from '../live/channel';
import { Watchable } from './watchable';

export interface Storage {
  get(key: string): Promise<string | null>;
  /** Stores the whole value or none of it. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}

const DAMAGED = 'damaged/';
const RETRY_MS = 2_000;

/** One owner's part of the device's storage. */
export class Disk {
  /** True while something that the user entered is only in memory. */
  readonly isFailing = new Watchable(() => this.failing.size > 0);
  /** Frees space when a write fails. */
  makeRoom: (() => Promise<void>) | undefined;
  private readonly failing = new Map<Saver, Cancel>();
  private readonly writes = new Set<Promise<unknown>>();
  private isClosed = false;

  private constructor(
    private readonly storage: Storage,
    private readonly clock: Clock,
    private readonly prefix: string,
    private readonly present: Set<string>,
  ) {}

  static async open(storage: Storage, clock: Clock, prefix: string): Promise<Disk> {
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    return new Disk(storage, clock, prefix, new Set(keys.map((key) => key.slice(prefix.length))));
  }

  has(key: string): boolean {
    return this.present.has(key);
  }

  keysUnder(start: string): string[] {
    return [...this.present].filter((key) => key.startsWith(start));
  }

  async get(key: string): Promise<string | null> {
    return this.has(key) ? this.storage.get(this.prefix + key) : null;
  }

  async set(key: string, value: string): Promise<void> {
    const write = (): Promise<void> => this.storage.set(this.prefix + key, value);
    await write().catch(async (error: unknown) => {
      if (!this.makeRoom) throw error;
      await this.makeRoom();
      await write();
    });
    this.present.add(key);
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys.filter((key) => this.has(key))) {
      await this.storage.remove(this.prefix + key);
      this.present.delete(key);
    }
  }

  /** Moves values that cannot be read to where nothing will overwrite them. */
  async setAside(keys: readonly string[]): Promise<void> {
    const suffix = `@${this.clock.now()}`;
    for (const key of keys) await this.set(DAMAGED + key + suffix, (await this.get(key)) ?? '');
    await this.remove(keys);
  }

  /** Removes what was set aside from keys that start so. */
  async removeAsideCopies(start: string): Promise<void> {
    await this.remove(this.keysUnder(DAMAGED + start));
  }

  /** Runs a saver's write. A failure shows in `isFailing` and is tried again until it passes. */
  async attempt(saver: Saver, write: () => Promise<void>): Promise<boolean> {
    if (this.isClosed) return false;
    const outcome = write().then(
      () => true,
      () => false,
    );
    this.writes.add(outcome);
    const isSaved = await outcome;
    this.writes.delete(outcome);

    const wasFailing = this.failing.size > 0;
    this.failing.get(saver)?.();
    this.failing.delete(saver);
    if (!isSaved && !this.isClosed)
      this.failing.set(
        saver,
        this.clock.after(RETRY_MS, () => void saver.save()),
      );
    if (wasFailing !== this.failing.size > 0) this.isFailing.invalidate();
    return isSaved;
  }

  /** Waits for the writes under way, and starts no more. */
  async close(): Promise<void> {
    while (this.writes.size > 0) await Promise.all(this.writes);
    this.isClosed = true;
    for (const cancel of this.failing.values()) cancel();
  }
}

/** Writes one thing, one write at a time. Changes made during a write share the next. */
export class Saver {
  private running: Promise<boolean> | undefined;
  private next: Promise<boolean> | undefined;

  constructor(
    private readonly disk: Disk,
    private readonly write: () => Promise<void>,
  ) {}

  /** Says whether all changes made before the call are now stored. */
  save(): Promise<boolean> {
    if (this.running) {
      return (this.next ??= this.running.then(() => {
        this.next = undefined;
        return this.save();
      }));
    }
    this.running = this.disk.attempt(this, this.write).finally(() => (this.running = undefined));
    return this.running;
  }
}

/** Reads a stored JSON value. One that cannot be understood is set aside. */
export async function readJson<Value>(
  disk: Disk,
  key: string,
  parse: (json: unknown) => Value,
): Promise<Value | undefined> {
  const text = await disk.get(key);
  if (text === null) return undefined;
  try {
    return parse(JSON.parse(text));
  } catch {
    await disk.setAside([key]);
    return undefined;
  }
}
