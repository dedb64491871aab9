import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { optional } from '../optional';
import { showToast } from '../toast';

/** A tool's state. It belongs to the device and not to an account, and outlives its screen and a restart. */
export class KeptValue<Value> {
  private readonly listeners = new Set<() => void>();
  private changed = false;

  constructor(
    private readonly key: string,
    schema: ZodType<Value>,
    private value: Value,
  ) {
    optional(this.restore(schema));
  }

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  update(change: (value: Value) => Value): void {
    this.changed = true;
    this.show(change(this.value));
    AsyncStorage.setItem(this.key, JSON.stringify(this.value)).catch(() =>
      showToast('Couldn’t save the toolbox. It will start afresh when the app closes.'),
    );
  }

  private async restore(schema: ZodType<Value>): Promise<void> {
    const stored = await AsyncStorage.getItem(this.key);
    if (stored !== null && !this.changed) this.show(schema.parse(JSON.parse(stored)));
  }

  private show(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
