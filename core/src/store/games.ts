import { isOutdated, summarize } from '../game/summary';
import type { Cancel, Clock } from '../live/channel';
import { GUEST_ID } from '../model/account';
import type { GameSummary } from '../model/game';
import type { RosterOf } from '../stats/results';
import type { Disk } from './disk';
import { GAME_FOLDER, GameLog } from './gameLog';
import { isJournalPending, listJournals, removeJournal } from './journal';
import type { SummaryIndex } from './summaryIndex';

/** Summaries wait for a pause in the scoring, so that a tap writes its entry and nothing else. */
const SETTLE_MS = 400;
const EVICTED_AT_ONCE = 25;

/** The game logs on a device, and the index that follows them. Logs are read when first asked for. */
export class Games {
  /** Those asked for since start-up. */
  readonly opened = new Map<string, GameLog>();
  private readonly unsettled = new Set<GameLog>();
  private cancelSettle: Cancel | undefined;

  constructor(
    readonly index: SummaryIndex,
    private readonly disk: Disk,
    private readonly clock: Clock,
    private readonly userId: string,
    private readonly rosterOf: RosterOf,
  ) {
    if (userId !== GUEST_ID) disk.makeRoom = () => this.evict();
  }

  /** Reads the logs that were changing or unsent when the app last ran, and those with outdated summaries. */
  async resume(): Promise<void> {
    const { ids, orphans } = listJournals(this.disk, GAME_FOLDER);
    await this.disk.remove(orphans);
    // A crash can store a new game's summary but not the game.
    this.dropUnconfirmed();
    const isUnfinished = (id: string): boolean => {
      const row = this.index.rows.get(id);
      return isJournalPending(this.disk, `${GAME_FOLDER}/${id}`) || !row || isOutdated(row.summary);
    };
    // One log that storage will not give up must not stop the app.
    await Promise.allSettled(ids.filter(isUnfinished).map((id) => this.load(id)));
    void this.settle();
  }

  get storedIds(): string[] {
    return listJournals(this.disk, GAME_FOLDER).ids;
  }

  readonly isHeld = (id: string): boolean =>
    this.disk.has(`${GAME_FOLDER}/${id}`) || this.opened.get(id)?.state.info !== undefined;

  /** The log, whether or not it has been read yet. */
  log(id: string): GameLog {
    const known = this.opened.get(id);
    if (known) return known;
    const log = new GameLog(id, this.userId, this.disk, this.rosterOf);
    log.isLoaded = !this.isHeld(id);
    this.opened.set(id, log);
    let owedBefore = 0;
    log.changed.subscribe(() => {
      // With something new to send, what the server last reported no longer vouches for this log.
      const owed = log.unsent.size + (log.state.move ? 1 : 0);
      const row = this.index.rows.get(id);
      if (row?.serverHead && owed > owedBefore) this.index.set(id, { ...row, serverHead: 0 });
      owedBefore = owed;
      this.settleSoon(log);
    });
    return log;
  }

  async load(id: string): Promise<GameLog> {
    const log = this.log(id);
    await log.load();
    if (log.state.forgotten) await this.forget(log, log.gone?.replacedBy);
    return log;
  }

  /** The ids of a group's games, or for null of the user's own. */
  idsIn(groupId: string | null): string[] {
    for (const log of this.unsettled) this.summarize(log);
    return [...this.index.rows].filter(([, row]) => row.summary.groupId === groupId).map(([id]) => id);
  }

  /** Drops the summaries, of one group or of all, that neither a log here nor the server's changes back. */
  dropUnconfirmed(groupId?: string | null): void {
    for (const [id, { summary, serverHead }] of this.index.rows) {
      const isInScope = groupId === undefined || summary.groupId === groupId;
      if (serverHead === undefined && isInScope && !this.isHeld(id)) this.index.set(id, undefined);
    }
  }

  /** Takes in the server's summary, unless this device knows more. */
  receiveSummary(summary: GameSummary): void {
    this.index.receive(summary.groupId, summary.id, summary);
    const log = this.opened.get(summary.id);
    if (!log?.isLoaded) return;
    log.gone = undefined;
    this.summarize(log);
    this.settleSoon(log);
  }

  /** Removes a game from this device. */
  async forget(log: GameLog, replacedBy?: string): Promise<void> {
    log.gone = { replacedBy };
    // Marked first, so that a crash part of the way leaves a removal that start-up can finish.
    const marked = log.record([{ state: { forgotten: true } }]);
    this.index.set(log.id, undefined);
    this.index.publish();
    await marked;
    await this.index.commit();
    await log.erase();
  }

  /** Brings the index up to date, then clears the pending mark of each log that needs nothing more. */
  async settle(): Promise<void> {
    this.cancelSettle?.();
    this.cancelSettle = undefined;
    const logs = [...this.unsettled];
    this.unsettled.clear();
    for (const log of logs) this.summarize(log);
    if (!(await this.index.commit())) return;
    const settled = logs.filter(
      (log) => log.journal.isPending && !this.unsettled.has(log) && this.isAtRest(log),
    );
    await Promise.all(settled.map((log) => log.journal.setPending(false)));
  }

  settleSoon(log: GameLog): void {
    this.unsettled.add(log);
    this.cancelSettle?.();
    this.cancelSettle = this.clock.after(SETTLE_MS, () => void this.settle());
  }

  private summarize(log: GameLog): void {
    if (log.isRemoved) return this.index.set(log.id, undefined);
    const serverHead = this.index.rows.get(log.id)?.serverHead;
    const isBehind = !log.owesServer && (serverHead ?? 0) > log.cursor.after;
    const game = isBehind ? undefined : log.replay?.game();
    if (game) this.index.set(log.id, { summary: summarize(game), serverHead });
  }

  /**
   * A log stays pending until the group's changes report its game finished. From then on those
   * changes would expose a restored server; until then only the log's own cursor can.
   */
  private isAtRest(log: GameLog): boolean {
    if (log.isRemoved) return false;
    if (this.userId === GUEST_ID) return true;
    if (!log.isChecked || log.owesServer || log.refused.size > 0) return false;
    const row = this.index.rows.get(log.id);
    return row?.summary.status === 'finished' && row.serverHead === log.cursor.after;
  }

  /** Drops the oldest logs that the server holds whole. Their summaries stay. */
  private async evict(): Promise<void> {
    const isSpare = ({ id }: GameSummary): boolean =>
      this.isHeld(id) && !this.opened.has(id) && !isJournalPending(this.disk, `${GAME_FOLDER}/${id}`);
    for (const summary of this.index.summaries.get().filter(isSpare).slice(-EVICTED_AT_ONCE)) {
      if (isSpare(summary)) await removeJournal(this.disk, `${GAME_FOLDER}/${summary.id}`);
    }
  }
}
