import * as z from 'zod';
import { byNewestPlayed } from '../game/summary';
import type { GameSummary } from '../model/game';
import { type Disk, readJson, Saver } from './disk';
import { Watchable } from './watchable';

export interface IndexRow {
  summary: GameSummary;
  /** The `head` of the server's own summary, once it has sent one. */
  serverHead?: number;
  /** What other groups last said of it. While a game moves, their changes can arrive in either order. */
  elsewhere?: GameSummary[];
}

const cursorSchema = z.object({ after: z.int(), afterId: z.string().optional() });
export type FeedCursor = z.infer<typeof cursorSchema>;

/** Rows are spread over buckets, so that one change rewrites a small part of a long history. */
const BUCKETS = 32;
const CURSORS_KEY = 'cursors';
/** Matches nothing on the server, so the group's changes are read again from the start. */
export const LOST_CURSOR: FeedCursor = { after: 1, afterId: 'lost' };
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
  private storedCursors = new Map<string, FeedCursor>();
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
    const cursors = (await readJson(disk, CURSORS_KEY, cursorsSchema.parse)) ?? [];
    index.storedCursors = new Map(cursors);
    const isWhole = !buckets.includes(undefined);
    for (const [groupId, cursor] of cursors) index.cursors.set(groupId, isWhole ? cursor : LOST_CURSOR);
    if (!isWhole) await index.commit();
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

  /** Takes in what a group's changes say of a game: its summary, or with null that it has left the group. */
  receive(groupId: string | null, gameId: string, latest: GameSummary | null): void {
    const row = this.rows.get(gameId);
    if (!latest && row?.summary.groupId !== groupId && !row?.elsewhere) return;
    const reported = row?.serverHead === undefined ? [] : [row.summary, ...(row.elsewhere ?? [])];
    const others = reported.filter((summary) => summary.groupId !== groupId);
    const [summary, ...elsewhere] = latest ? [latest, ...others] : others;
    this.set(
      gameId,
      summary && { summary, serverHead: summary.head, ...(elsewhere.length > 0 && { elsewhere }) },
    );
  }

  /** Forgets all that a group's changes said, except of the games whose logs are on the device. */
  forgetGroup(groupId: string | null, isHeld: (gameId: string) => boolean): void {
    for (const [gameId, { summary }] of this.rows) {
      if (!isHeld(gameId)) this.receive(groupId, gameId, null);
      else if (summary.groupId === groupId) this.set(gameId, { summary });
    }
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

  /** A cursor that is moving is stored as lost until its rows are in, since no write covers both. */
  private async write(): Promise<void> {
    const cursors = new Map(this.cursors);
    const buckets = new Map([...this.dirty].map((bucket): [number, IndexRow[]] => [bucket, []]));
    if (buckets.size > 0) for (const [gameId, row] of this.rows) buckets.get(bucketOf(gameId))?.push(row);
    this.dirty.clear();
    const isSettled = ([groupId, cursor]: [string, FeedCursor]): boolean =>
      JSON.stringify(cursor) === JSON.stringify(this.storedCursors.get(groupId));
    const meanwhile = [...cursors].map((pair) =>
      isSettled(pair) ? pair : ([pair[0], LOST_CURSOR] as const),
    );
    try {
      if (buckets.size > 0) await this.storeCursors(new Map(meanwhile));
      for (const [bucket, rows] of buckets) await this.disk.set(bucketKey(bucket), JSON.stringify(rows));
    } catch (error) {
      for (const bucket of buckets.keys()) this.dirty.add(bucket);
      throw error;
    }
    await this.storeCursors(cursors);
  }

  private async storeCursors(cursors: Map<string, FeedCursor>): Promise<void> {
    const text = JSON.stringify([...cursors]);
    if (text !== JSON.stringify([...this.storedCursors])) await this.disk.set(CURSORS_KEY, text);
    this.storedCursors = cursors;
  }
}
