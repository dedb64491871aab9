import { Refusal, type RouteInput, type RouteName } from '@game-night/core';
import Sqlite from 'better-sqlite3';

import { VirtualClock } from '../../../core/test/store/fakes';
import { SqliteDatabase } from '../../src/db/sqlite';
import { Service } from '../../src/service';
import { Dice } from './dice';
import { Phone } from './phone';

export interface Person {
  id: string;
  name: string;
  credentials: { email: string; password: string };
}

/** An entry that a phone told its user was saved. */
export interface SavedEntry {
  logId: string;
  isGame: boolean;
  entryId: string;
  kind: string;
  person: Person;
  phone: Phone;
}

let emptyDatabase: Buffer | undefined;

/** The real server and some real apps, joined by a made-up network and clock. */
export class World {
  readonly dice: Dice;
  readonly clock: VirtualClock;
  readonly people: Person[] = [];
  readonly phones: Phone[] = [];
  readonly saved: SavedEntry[] = [];
  /** Games that someone deleted on purpose, and `group/user` for each membership that was ended. */
  readonly ended = new Set<string>();
  /** `group/user` for each invite used. */
  readonly joined = new Set<string>();
  /** Each game that was never put into a group, and whose it is. */
  readonly privateGames = new Map<string, Person>();
  readonly failures: unknown[] = [];
  service!: Service;
  backup: Buffer | undefined;
  wasRestored = false;
  private database!: SqliteDatabase;

  constructor(
    seed: number,
    private readonly isTraced: boolean,
  ) {
    this.dice = new Dice(seed);
    this.clock = new VirtualClock(undefined, this.dice.fraction);
  }

  async start(): Promise<void> {
    emptyDatabase ??= (await SqliteDatabase.open(':memory:')).file.serialize();
    await this.startServer(emptyDatabase);
    for (const name of ['ana', 'ben', 'cy']) {
      const credentials = { email: `${name}@example.com`, password: 'correct horse' };
      const body = { ...credentials, displayName: name };
      const { user } = await this.service.call('signUp', { body, address: 'phone' });
      this.people.push({ id: user.id, name, credentials });
    }
    for (const person of [...this.people, this.people[0]]) {
      const phone = new Phone(this, `phone${this.phones.length}`, person);
      this.phones.push(phone);
      await phone.start();
    }
  }

  takeBackup(): void {
    this.backup = this.database.file.serialize();
  }

  async restore(backup: Buffer, endsSessions: boolean): Promise<void> {
    for (const phone of this.phones) phone.network.severSockets();
    await this.stop();
    await this.startServer(backup);
    if (endsSessions) this.endSessions();
    this.wasRestored = true;
  }

  endSessions(person?: Person): void {
    for (const phone of this.phones) phone.network.severSockets();
    this.database.file
      .prepare('delete from sessions where userId = coalesce(?, userId)')
      .run(person?.id ?? null);
  }

  async stop(): Promise<void> {
    await this.service.stop();
    await this.database.close();
  }

  /** Reads the server as a person, past the network. */
  async readerFor(person: Person) {
    const { token } = await this.service.call('logIn', { body: person.credentials, address: 'phone' });
    return <Name extends RouteName>(name: Name, input: RouteInput<Name>) =>
      this.service.call(name, { ...input, token, address: 'phone' });
  }

  /** Each stored entry's author, by log and entry. */
  storedAuthors(): Map<string, string> {
    const rows = this.database.file
      .prepare('select logId, id, authorId from entries')
      .raw()
      .all() as string[][];
    return new Map(rows.map(([logId, id, authorId]) => [`${logId}/${id}`, authorId]));
  }

  /** Starts something that a user does. A refusal is an answer; any other error is a fault. */
  begin(action: () => unknown): void {
    (async () => action())().catch((error) => {
      if (error instanceof Refusal) this.trace('refused:', error.message);
      else this.failures.push(error);
    });
  }

  trace(...words: unknown[]): void {
    if (this.isTraced) console.log(this.clock.now() % 1e7, ...words.filter((word) => word !== undefined));
  }

  private async startServer(file: Buffer): Promise<void> {
    this.database = new SqliteDatabase(new Sqlite(file));
    this.service = await Service.start({
      database: this.database,
      clock: this.clock,
      random: this.dice.bytes,
      passwords: { hash: async (password) => password, verify: async (hash, password) => hash === password },
      serverInfo: () => ({ shareUrl: 'http://server', reach: 'computer' }),
      reportError: (error) => this.failures.push(error),
    });
  }
}
