import type { Cancel } from '@game-night/core';
import type { ServerClock } from '../store/store';
import type { Outgoing, Peer } from './peer';

/** A socket write takes about 0.01 ms, so this leaves three quarters of a core free under a burst. */
const REST_MS_PER_WATCHER = 0.03;
const SHORTEST_REST_MS = 15;
const LONGEST_REST_MS = 60;

/** Sends one board to many: the first change at once, and only the latest in a burst or to a slow reader. */
export class BoardFeed {
  private readonly watchers = new Set<Peer>();
  private readonly behind = new Set<Peer>();
  private latest: Outgoing | undefined;
  private isBusy = false;
  private isStale = false;
  private cancelRest: Cancel | undefined;

  /** `render` never rejects. It gives nothing when it has dealt with a failure itself. */
  constructor(
    private readonly clock: ServerClock,
    private readonly render: () => Promise<Outgoing | undefined>,
  ) {}

  add(peer: Peer): void {
    this.watchers.add(peer);
    if (this.latest) this.deliver(peer);
    else if (!this.isBusy) this.refresh();
  }

  remove(peer: Peer): void {
    this.behind.delete(peer);
    if (!this.watchers.delete(peer) || this.watchers.size > 0) return;
    this.latest = undefined;
    this.isStale = this.isBusy;
    if (!this.cancelRest) return;
    this.cancelRest();
    this.wake();
  }

  refresh(): void {
    this.isStale = true;
    if (!this.isBusy && this.watchers.size > 0) void this.flush();
  }

  private async flush(): Promise<void> {
    this.isBusy = true;
    this.isStale = false;
    const board = await this.render();
    const { size } = this.watchers;
    if (size === 0 || !board || board.text === this.latest?.text) return this.wake();
    const rest = Math.min(Math.max(size * REST_MS_PER_WATCHER, SHORTEST_REST_MS), LONGEST_REST_MS);
    this.latest = board;
    for (const peer of this.watchers) this.deliver(peer);
    // Counted from the last write, or a large crowd would leave no time to store the scores that wait.
    this.cancelRest = this.clock.after(Math.round(rest), () => this.wake());
  }

  private wake(): void {
    this.cancelRest = undefined;
    this.isBusy = false;
    if (this.isStale) this.refresh();
  }

  private deliver(peer: Peer): void {
    if (!peer.isBehind) {
      if (this.latest) peer.send(this.latest);
    } else if (!this.behind.has(peer)) {
      this.behind.add(peer);
      peer.onceCaughtUp(() => {
        if (this.behind.delete(peer)) this.deliver(peer);
      });
    }
  }
}
