import * as z from 'zod';
import { type Disk, Saver } from './disk';

const CHUNK_RECORDS = 64;
const PENDING = 'pending';
const chunkSchema = z.array(z.unknown());
const tailSchema = z.object({ chunks: z.int().min(0), records: chunkSchema });

export interface RecordCodec<Item> {
  pack(records: readonly Item[]): unknown[];
  /** Throws on anything that `pack` would not have made. */
  unpack(packed: unknown[]): Item[];
}

/** The ids that have a journal in a folder, and the keys left behind by a removal that was cut short. */
export function listJournals(disk: Disk, folder: string): { ids: string[]; orphans: string[] } {
  const keys = disk.keysUnder(`${folder}/`);
  const idOf = (key: string): string => key.split('/')[1] ?? '';
  return {
    ids: keys.filter((key) => key === `${folder}/${idOf(key)}`).map(idOf),
    orphans: keys.filter((key) => !disk.has(`${folder}/${idOf(key)}`)),
  };
}

export function isJournalPending(disk: Disk, key: string): boolean {
  return disk.has(`${key}/${PENDING}`);
}

/** The tail goes first, which removes the journal in one step. */
export async function removeJournal(disk: Disk, key: string): Promise<void> {
  await disk.remove([key, ...disk.keysUnder(`${key}/`)]);
}

/**
 * A list of records that only grows, stored as sealed chunks and a short tail, so that one more costs the
 * same however long it is. Only the tail's write makes a record count, so a crash leaves no half state.
 *
 * A journal is marked pending before it changes, and start-up reads only the pending ones.
 */
export class Journal<Item> {
  private chunks = 0;
  private tail: Item[] = [];
  private isDirty = false;
  private wantsPending: boolean;
  private isRemoved = false;
  private readonly saver: Saver;

  constructor(
    private readonly disk: Disk,
    private readonly key: string,
    private readonly codec: RecordCodec<Item>,
  ) {
    this.wantsPending = isJournalPending(disk, key);
    this.saver = new Saver(disk, () => this.write());
  }

  get isPending(): boolean {
    return this.wantsPending;
  }

  /** Gives nothing when the journal is damaged, after setting its data aside. */
  async read(): Promise<Item[] | undefined> {
    const tailText = await this.disk.get(this.key);
    if (tailText === null) return [];
    const chunkTexts: (string | null)[] = [];
    while (this.disk.has(`${this.key}/${chunkTexts.length}`)) {
      chunkTexts.push(await this.disk.get(`${this.key}/${chunkTexts.length}`));
    }
    try {
      const { chunks, records } = tailSchema.parse(JSON.parse(tailText));
      const sealed = z.array(z.string()).length(chunks).parse(chunkTexts.slice(0, chunks));
      const earlier = sealed.flatMap((text) => this.codec.unpack(chunkSchema.parse(JSON.parse(text))));
      this.tail = this.codec.unpack(records);
      this.chunks = chunks;
      return [...earlier, ...this.tail];
    } catch {
      await this.disk.setAside([this.key, ...this.disk.keysUnder(`${this.key}/`)]);
      this.wantsPending = false;
      return undefined;
    }
  }

  append(records: readonly Item[]): Promise<boolean> {
    for (const record of records) this.tail.push(record);
    this.isDirty ||= records.length > 0;
    return this.setPending(true);
  }

  setPending(isPending: boolean): Promise<boolean> {
    this.wantsPending = isPending;
    return this.saver.save();
  }

  /** Empties the journal. What is appended afterwards starts it anew. */
  clear(): Promise<boolean> {
    this.isRemoved = true;
    this.wantsPending = false;
    this.isDirty = false;
    this.tail = [];
    return this.saver.save();
  }

  private async write(): Promise<void> {
    const marker = `${this.key}/${PENDING}`;
    if (this.isRemoved) {
      await removeJournal(this.disk, this.key);
      await this.disk.removeAsideCopies(this.key);
      this.chunks = 0;
      this.isRemoved = false;
    }
    if ((this.wantsPending || this.isDirty) && !this.disk.has(marker)) await this.disk.set(marker, '1');
    if (this.isDirty) await this.writeRecords();
    if (!this.wantsPending && !this.isDirty) await this.disk.remove([marker]);
  }

  private async writeRecords(): Promise<void> {
    const { tail } = this;
    while (tail.length > CHUNK_RECORDS && !this.isRemoved) {
      const chunk = this.codec.pack(tail.slice(0, CHUNK_RECORDS));
      await this.disk.set(`${this.key}/${this.chunks}`, JSON.stringify(chunk));
      tail.splice(0, CHUNK_RECORDS);
      this.chunks += 1;
    }
    if (this.isRemoved) return;
    const written = tail.length;
    await this.disk.set(this.key, JSON.stringify({ chunks: this.chunks, records: this.codec.pack(tail) }));
    this.isDirty = this.tail.length > (this.tail === tail ? written : 0);
  }
}
