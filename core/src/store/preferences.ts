import * as z from 'zod';
import { type Disk, readJson, Saver } from './disk';
import { Watchable } from './watchable';

const KEY = 'preferences';

/** Small choices that stay on this device. */
export class Preferences {
  readonly values = new Watchable<ReadonlyMap<string, unknown>>(() => new Map(this.stored));
  private readonly saver: Saver;

  private constructor(
    disk: Disk,
    private readonly stored: Map<string, unknown>,
  ) {
    this.saver = new Saver(disk, () => disk.set(KEY, JSON.stringify([...stored])));
  }

  static async open(disk: Disk): Promise<Preferences> {
    const pairs = await readJson(disk, KEY, z.array(z.tuple([z.string(), z.unknown()])).parse);
    return new Preferences(disk, new Map(pairs));
  }

  get<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
    return schema.safeParse(this.stored.get(name)).data;
  }

  /** Undefined forgets the choice. */
  set(name: string, value: unknown): Promise<boolean> {
    if (value === undefined) this.stored.delete(name);
    else this.stored.set(name, value);
    this.values.invalidate();
    return this.saver.save();
  }
}
