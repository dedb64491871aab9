import type { Cancel } from '../live/channel';

export class Signal<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Arguments) => void>();

  readonly subscribe = (listener: (...args: Arguments) => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(...args: Arguments): void {
    for (const listener of [...this.listeners]) listener(...args);
  }
}

/** A value that is worked out when read, and keeps its identity until it is invalidated. */
export class Watchable<Value> {
  private readonly changed = new Signal();
  private cached: { value: Value } | undefined;
  readonly subscribe = this.changed.subscribe;

  constructor(private readonly compute: () => Value) {}

  readonly get = (): Value => (this.cached ??= { value: this.compute() }).value;

  invalidate(): void {
    this.cached = undefined;
    this.changed.emit();
  }
}
