import { randomBytes } from 'node:crypto';
import { type Route, type RouteName, type RouteReply, ROUTES } from '@game-night/core';
import { HANDLERS } from './handlers';
import type { Call, Tools } from './handlers/types';
import { argon2Passwords } from './passwords';
import { DEFAULT_RATES, RateLimits, type RateSettings } from './rateLimits';
import { Connection } from './realtime/connection';
import { Hub } from './realtime/hub';
import type { Peer } from './realtime/peer';
import { authenticate } from './store/accounts';
import { type ServerClock, Store, type StoreOptions } from './store/store';
import { hashToken } from './store/tokens';
import { parseInput } from './validation';

export interface ServiceOptions extends Partial<StoreOptions>, Partial<Pick<Tools, 'passwords'>> {
  database: StoreOptions['database'];
  serverInfo: Tools['serverInfo'];
  rates?: Partial<RateSettings>;
}

/** A request as it arrived, unchecked. */
export interface ApiRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  token?: string;
  address: string;
}

const systemClock: ServerClock = {
  now: Date.now,
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds).unref();
    return () => clearTimeout(timer);
  },
};

function logError(error: unknown): void {
  // Not the whole object: a database error also carries the values of its row.
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : error);
}

/** All that the server does, apart from HTTP and WebSocket framing. */
export class Service {
  readonly reportError: StoreOptions['reportError'];
  private readonly tools: Tools;
  private readonly hub: Hub;

  private constructor(options: ServiceOptions) {
    const { database, serverInfo, clock = systemClock, random = randomBytes } = options;
    const { passwords = argon2Passwords, reportError = logError } = options;
    const store = new Store({ database, clock, random, reportError });
    const limits = new RateLimits({ ...DEFAULT_RATES, ...options.rates });
    this.reportError = reportError;
    this.tools = { store, passwords, limits, serverInfo };
    this.hub = new Hub({ store, clock, limits, reportError });
  }

  static async start(options: ServiceOptions): Promise<Service> {
    const service = new Service(options);
    await options.database.listen(service.hub);
    return service;
  }

  /** Answers a route, or throws a Refusal. */
  async call<Name extends RouteName>(name: Name, request: ApiRequest): Promise<RouteReply<Name>> {
    const route: Route = ROUTES[name];
    const session = route.open ? {} : await authenticate(this.tools.store, hashToken(request.token ?? ''));
    const call = {
      ...this.tools,
      ...session,
      address: request.address,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query ?? {}),
      body: route.body && parseInput(route.body, request.body),
    };
    return HANDLERS[name](call as unknown as Call<Name>);
  }

  connect(peer: Peer, address: string): Connection {
    return new Connection(this.hub, peer, address);
  }

  /** Answers the socket messages already received, then closes every socket. */
  stop(): Promise<void> {
    return this.hub.stop();
  }
}
