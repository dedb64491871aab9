import { type Route, type RouteName, type RouteReply, ROUTES } from '@game-night/core';
import { HANDLERS } from './handlers';
import type { Call, Tools } from './handlers/types';
import { argon2Passwords } from './passwords';
import { DEFAULT_RATES, RateLimits, type RateSettings } from './rateLimits';
import { Connection } from './realtime/connection';
import { Hub } from './realtime/hub';
import type { Peer } from './realtime/peer';
import { authenticate } from './store/accounts';
import { refreshStaleSummaries } from './store/staleSummaries';
import { Store, type StoreOptions } from './store/store';
import { hashToken } from './store/tokens';
import { parseInput } from './validation';

export interface ServiceOptions extends StoreOptions {
  passwords?: Tools['passwords'];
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

/** All that the server does, apart from HTTP and WebSocket framing. */
export class Service {
  readonly reportError: Store['reportError'];
  private readonly tools: Tools;
  private readonly hub: Hub;

  private constructor(options: ServiceOptions) {
    const { serverInfo, passwords = argon2Passwords } = options;
    const store = new Store(options);
    const { clock, reportError } = store;
    const limits = new RateLimits({ ...DEFAULT_RATES, ...options.rates });
    this.reportError = reportError;
    this.tools = { store, passwords, limits, serverInfo };
    this.hub = new Hub({ store, clock, limits, reportError });
  }

  static async start(options: ServiceOptions): Promise<Service> {
    const service = new Service(options);
    await options.database.listen(service.hub);
    await refreshStaleSummaries(service.tools.store);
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
