import type { Cancel, Clock, Storage } from '../../src';

/** Lets every promise that can settle do so. */
export function drainPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Time that moves only when told to. */
export class VirtualClock implements Clock {
  private timers: { at: number; run: () => void }[] = [];

  constructor(
    private time = Date.UTC(2027, 0, 1),
    readonly jitter: () => number = () => 0.5,
  ) {}

  now(): number {
    return this.time;
  }

  after(milliseconds: number, run: () => void): Cancel {
    const timer = { at: this.time + milliseconds, run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => void (this.timers = this.timers.filter((other) => other !== timer));
  }

  async advance(milliseconds: number, settle = drainPromises): Promise<void> {
    const until = this.time + milliseconds;
    await settle();
    for (let timer = this.timers[0]; timer && timer.at <= until; timer = this.timers[0]) {
      this.timers.shift();
      this.time = timer.at;
      timer.run();
      await settle();
    }
    this.time = until;
  }
}

export class MemoryStorage implements Storage {
  /** Decides each write's fate. `hang` is the app being killed at that write. */
  fault: (key: string, value: string | null) => 'fail' | 'hang' | undefined = () => undefined;
  bytesWritten = 0;
  readonly keysRead: string[] = [];

  constructor(readonly values = new Map<string, string>()) {}

  async get(key: string): Promise<string | null> {
    this.keysRead.push(key);
    return this.values.get(key) ?? null;
  }

  async keys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  set(key: string, value: string): Promise<void> {
    return this.write(key, value);
  }

  remove(key: string): Promise<void> {
    return this.write(key, null);
  }

  private async write(key: string, value: string | null): Promise<void> {
    const fault = this.fault(key, value);
    if (fault === 'hang') await new Promise(() => undefined);
    if (fault === 'fail') throw new Error('The disk is full.');
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
    this.bytesWritten += value?.length ?? 0;
  }
}
