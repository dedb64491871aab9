import {
  type ApiRequest,
  Refusal,
  type RouteName,
  ROUTES,
  type Socket,
  type SocketEvents,
  type Transport,
} from '@game-night/core';

import type { World } from './world';

const TIMEOUT_MS = 12_000;
const ABNORMAL_CLOSE = 1006;

const PATTERNS = Object.entries(ROUTES).map(([name, { method, path }]) => ({
  name: name as RouteName,
  method,
  pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

const overTheWire = <Value>(value: Value): Value => value && JSON.parse(JSON.stringify(value));

/** One phone's way to the server, with all that can go wrong on it. */
export class Network {
  /** How often a request or a reply is lost, doubled or held back. */
  unreliability = 0;
  isDown = false;
  /** Added to each HTTP reply, so that the socket's news comes first. */
  replyLag = 0;
  private readonly sockets = new Set<{ isSilent: boolean; sever(): void }>();

  constructor(
    private readonly world: World,
    private readonly name: string,
  ) {}

  /** Open sockets stop carrying anything, and say nothing of it. */
  silenceSockets(): void {
    for (const socket of this.sockets) socket.isSilent = true;
  }

  severSockets(): void {
    for (const socket of [...this.sockets]) socket.sever();
  }

  /** Nothing reaches the app once `isAlive` is false. */
  transport(isAlive: () => boolean): Transport {
    return {
      request: (request) =>
        new Promise((resolve, reject) => {
          if (!isAlive()) return;
          const { clock } = this.world;
          const sent = overTheWire(request);
          const cancel = clock.after(
            this.isDown ? 5 : TIMEOUT_MS,
            () => isAlive() && reject(new Error('No answer')),
          );
          const deliver = async () => {
            const answer = await this.answer(sent);
            if (this.isDown || this.goesWrong()) return;
            clock.after(this.delay() + this.replyLag, () => isAlive() && (cancel(), resolve(answer)));
          };
          if (this.isDown || this.goesWrong()) return;
          clock.after(this.delay(), deliver);
          // HTTP stacks resend on a broken connection. Only the sync engine's calls promise to bear that.
          const isRepeatable = /\/entries$|^\/(games|groups)$/.test(sent.path);
          if (isRepeatable && this.goesWrong()) clock.after(this.delay(), () => void this.answer(sent));
        }),
      openSocket: (_server, events) => this.openSocket(events, isAlive),
    };
  }

  private goesWrong(): boolean {
    return this.world.dice.chance(this.unreliability);
  }

  private delay(): number {
    return 5 + this.world.dice.below(this.goesWrong() ? 5_000 : 60);
  }

  private async answer({ method, path, query, body, token }: ApiRequest) {
    const route = PATTERNS.find((route) => route.method === method && route.pattern.test(path))!;
    const params = route.pattern.exec(path)?.groups;
    try {
      const reply = await this.world.service.call(route.name, {
        params,
        query,
        body,
        token,
        address: 'phone',
      });
      this.world.trace(
        this.name,
        route.name,
        params?.id ?? (body as { id?: string })?.id,
        query && JSON.stringify(query),
        'ok',
      );
      return { status: 200, body: overTheWire(reply) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.world.trace(
        this.name,
        route.name,
        params?.id ?? (body as { id?: string })?.id,
        error.code,
        error.message,
      );
      return {
        status: error.status,
        body: { error: error.code, message: error.message, entryId: error.entryId },
      };
    }
  }

  private openSocket(events: SocketEvents, isAlive: () => boolean): Socket {
    const { clock, service } = this.world;
    // Each direction keeps its order, as TCP does.
    const pipe = () => {
      let freeAt = 0;
      return (arrive: () => unknown) => {
        freeAt = Math.max(freeAt, clock.now() + this.delay());
        clock.after(freeAt - clock.now(), () => socket.isSilent || arrive());
      };
    };
    const [up, down] = [pipe(), pipe()];
    const closeWith = (code: number) => {
      this.sockets.delete(socket);
      connection.closed();
      down(() => isAlive() && events.closed(code));
    };
    const socket = { isSilent: false, sever: () => closeWith(ABNORMAL_CLOSE) };
    const connection = service.connect(
      {
        isBehind: false,
        onceCaughtUp: (run) => run(),
        send: ({ text }) => down(() => isAlive() && events.received(text)),
        close: (code) => down(() => closeWith(code)),
      },
      'phone',
    );
    this.sockets.add(socket);
    if (this.isDown || !isAlive()) socket.sever();
    else down(() => isAlive() && events.opened());
    return {
      send: (text) => isAlive() && up(() => connection.receive(text)),
      close: () => up(() => socket.sever()),
    };
  }
}
