import { hashSync, verifySync } from '@node-rs/argon2';
import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import { type Location, openDatabase } from '../../src/db/open';
import { type AppOptions, buildApp } from '../../src/http/app';
import { Service, type ServiceOptions } from '../../src/service';
import { Client } from './client';
import { type Engine, ENGINES, newLocation, type TestLocation } from './databases';

/** Real time, which can also jump ahead. */
class SkippingClock {
  private skipped = 0;
  private readonly timers = new Set<{ at: number; fire(): void }>();

  now() {
    return Date.now() + this.skipped;
  }

  after(milliseconds: number, run: () => void) {
    const cancel = () => {
      clearTimeout(timeout);
      this.timers.delete(timer);
    };
    const timer = { at: this.now() + milliseconds, fire: () => (cancel(), run()) };
    const timeout = setTimeout(timer.fire, milliseconds).unref();
    this.timers.add(timer);
    return cancel;
  }

  skipHours(hours: number) {
    this.skipped += hours * 3_600_000;
    for (const timer of [...this.timers]) if (timer.at <= this.now()) timer.fire();
  }
}

const cheapPasswords = {
  hash: async (password: string) => hashSync(password, { memoryCost: 8, timeCost: 1 }),
  verify: async (hash: string, password: string) => verifySync(hash, password),
};

const GENEROUS = { signupsPerHour: 100_000, wrongCodesPerMinute: 100_000, wrongPasswordsPerMinute: 100_000 };

type Options = Partial<ServiceOptions> & AppOptions;

/** The real server in this process, on a free port. */
export async function startServer(location: Location, options: Options = {}) {
  const database = await openDatabase(location);
  const clock = new SkippingClock();
  const failures: unknown[] = [];
  const service = await Service.start({
    database,
    clock,
    passwords: cheapPasswords,
    rates: GENEROUS,
    serverInfo: () => ({ shareUrl: url, reach: 'computer' }),
    reportError: (error) => failures.push(error),
    ...options,
  });
  const app = await buildApp(service, options);
  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  const stop = async () => {
    await app.close();
    await database.close();
  };
  return { url, app, database, clock, failures, stop, guest: new Client(url) };
}

export type TestServer = Awaited<ReturnType<typeof startServer>> & { location: TestLocation };

/** A server for the tests of one `describe`. A failure that it reports fails the test, unless the test takes it. */
export function serverForSuite(engine: Engine, options?: Options) {
  const server = {} as TestServer;
  beforeAll(async () => {
    server.location = await newLocation(engine);
    Object.assign(server, await startServer(server.location, options));
  });
  afterEach(() => expect(server.failures.splice(0)).toEqual([]));
  afterAll(async () => {
    await server.stop();
    await server.location.remove();
  });
  return server;
}

export function describeOnEachDatabase(title: string, tests: (server: TestServer) => void) {
  describe.each(ENGINES)(`${title} on %s`, (engine) => tests(serverForSuite(engine)));
}

export function signUp(server: { guest: Client }, ...names: string[]) {
  return Promise.all(names.map((name) => server.guest.signUp(name)));
}
