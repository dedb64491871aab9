import { type Cancel, type Clock, retryDelay } from '../live/channel';

export interface LaneWork {
  /** Rejects when it should be tried again later. */
  run(id: string): Promise<void>;
  /** An urgent lane does not queue behind a backlog. */
  isUrgent(id: string): boolean;
}

const BACKLOG_LANES = 4;

/** Runs each lane one pass at a time, and retries failed ones for ever. */
export class Lanes {
  private readonly running = new Map<string, Promise<void>>();
  private readonly queued = new Set<string>();
  private readonly failed = new Set<string>();
  private failures = 0;
  private cancelRetry: Cancel | undefined;
  private isStopped = false;

  constructor(
    private readonly work: LaneWork,
    private readonly clock: Clock,
  ) {}

  isIdle(id: string): boolean {
    return !this.running.has(id) && !this.queued.has(id) && !this.failed.has(id);
  }

  /** Asks for another pass. A lane that has failed waits for its retry. */
  kick(id: string): void {
    if (this.failed.has(id) || this.isStopped) return;
    const hasRoom = this.running.size < BACKLOG_LANES || this.work.isUrgent(id);
    if (hasRoom && !this.running.has(id)) void this.start(id);
    else this.queued.add(id);
  }

  /** Settles as the first pass that starts after this call does. */
  async finish(id: string): Promise<void> {
    await this.running.get(id)?.catch(() => undefined);
    return this.running.get(id) ?? this.start(id);
  }

  /** Cancels every wait. */
  wake(): void {
    this.failures = 0;
    this.cancelRetry?.();
    this.cancelRetry = undefined;
    const failed = [...this.failed];
    this.failed.clear();
    for (const id of failed) this.kick(id);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private start(id: string): Promise<void> {
    this.queued.delete(id);
    this.failed.delete(id);
    // Deferred, so that the lane counts as running before its work can kick it.
    const pass = Promise.resolve().then(() => this.work.run(id));
    this.running.set(id, pass);
    pass.then(
      () => this.ended(id, true),
      () => this.ended(id, false),
    );
    return pass;
  }

  private ended(id: string, hasPassed: boolean): void {
    this.running.delete(id);
    if (this.isStopped) return;
    if (hasPassed) {
      this.wake();
    } else {
      this.queued.delete(id);
      this.failed.add(id);
      this.retryLater();
    }
    if (this.queued.delete(id)) this.kick(id);
    for (const next of this.queued) {
      if (this.running.size >= BACKLOG_LANES) break;
      if (!this.running.has(next)) void this.start(next);
    }
  }

  /** Lanes take turns to try, and the first to get through releases the rest. */
  private retryLater(): void {
    this.cancelRetry ??= this.clock.after(retryDelay(this.failures++, this.clock), () => {
      this.cancelRetry = undefined;
      const [next] = this.failed;
      if (next !== undefined) void this.start(next);
    });
  }
}
