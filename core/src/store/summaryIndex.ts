import * as z from 'zod';
import { byNewestPlayed } from '../game/summary';
import type { GameSummary } from '../model/game';
import { type Disk, readJson, Saver } from './disk';
import { Watchable } from './watchable';

export interface IndexRow {
  summary: GameSummary;
  /** The `head` of the server's own summary, once it has sent one. */
  serverHead?: number;
}

const cursorSchema = z.object({ after: z.int(), afterId: z.string().optional() });
export type FeedCursor = z.infer<typeof cursorSchema>;

/** Rows are spread over buckets, so that one change rewrites a small part of a long history. */
const BUCKETS = 32;
const CURSORS_KEY = 'cursors';
const cursorsSchema = z.array(z.tuple([z.string(), cursorSchema]));
// A glance only: the full schema on thousands of rows would slow every start.
const bucketSchema = z.array(z.custom<IndexRow>((row) => Array.isArray((row as IndexRow).summary.placings)));

function bucketKey(bucket: number): string {
  return `summaries/${bucket}`;
}

function bucketOf(gameId: string): number {
  let sum = 0;
  for (let index = 0; index < gameId.length; index++) sum += gameId.charCodeAt(index);
  return sum % BUCKETS;
}

/** A summary of every game that the user can see, and how far each group's changes have been read. */
export class SummaryIndex {
  /** Newest day of play first. */
  readonly summaries = new Watchable(() =>
    [...this.rows.values()].map((row) => row.summary).sort(byNewestPlayed),
  );
  readonly rows = new Map<string, IndexRow>();
  readonly cursors = new Map<string, FeedCursor>();
  private readonly dirty = new Set<number>();
  private storedCursors = '[]';
  private isUnpublished = false;
  private readonly saver: Saver;

  private constructor(private readonly disk: Disk) {
    this.saver = new Saver(disk, () => this.write());
  }

  static async open(disk: Disk): Promise<SummaryIndex> {
    const index = new SummaryIndex(disk);
    const keys = disk.keysUnder('summaries/');
    const buckets = await Promise.all(keys.map((key) => readJson(disk, key, bucketSchema.parse)));
    for (const row of buckets.flatMap((rows) => rows ?? [])) index.rows.set(row.summary.id, row);
    // After losing a bucket, read every group's changes again from the start.
    if (buckets.includes(undefined)) await disk.remove([CURSORS_KEY]);
    const cursors = (await readJson(disk, CURSORS_KEY, cursorsSchema.parse)) ?? [];
    for (const [groupId, cursor] of cursors) index.cursors.set(groupId, cursor);
    index.storedCursors = JSON.stringify(cursors);
    return index;
  }

  /** Undefined removes the row. Screens see changes at the next `publish` or `commit`. */
  set(gameId: string, row: IndexRow | undefined): void {
    if (JSON.stringify(row) === JSON.stringify(this.rows.get(gameId))) return;
    if (row) this.rows.set(gameId, row);
    else this.rows.delete(gameId);
    this.dirty.add(bucketOf(gameId));
    this.isUnpublished = true;
  }

  publish(): void {
    if (!this.isUnpublished) return;
    this.isUnpublished = false;
    this.summaries.invalidate();
  }

  commit(): Promise<boolean> {
    this.publish();
    return this.saver.save();
  }

  /** Cursors go last, so that a crash repeats changes rather than skips them. */
  private async write(): Promise<void> {
    const cursors = JSON.stringify([...this.cursors]);
    const buckets = new Map([...this.dirty].map((bucket): [number, IndexRow[]] => [bucket, []]));
    if (buckets.size > 0) for (const [gameId, row] of this.rows) buckets.get(bucketOf(gameId))?.push(row);
    this.dirty.clear();
    try {
      for (const [bucket, rows] of buckets) await this.disk.set(bucketKey(bucket), JSON.stringify(rows));
    } catch (error) {
      for (const bucket of buckets.keys()) this.dirty.add(bucket);
      throw error;
    }
    if (cursors !== this.storedCursors) await this.disk.set(CURSORS_KEY, cursors);
    this.storedCursors = cursors;
  }
}
