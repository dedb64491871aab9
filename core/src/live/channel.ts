import type { ClientMessage } from '../api/messages';

export type Cancel = () => void;

export interface Clock {
  now(): number;
  after(milliseconds: number, run: () => void): Cancel;
  /** From 0 up to 1; it only spreads retries out. */
  jitter(): number;
}

export interface SocketEvents {
  opened(): void;
  received(text: string): void;
  closed(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface ChannelOptions {
  clock: Clock;
  openSocket(events: SocketEvents): Socket;
  hello: ClientMessage;
  received(text: string): void;
  /** The code is absent when the socket went silent. The channel reconnects unless it is stopped. */
  lost(code: number | undefined): void;
}

const QUIET_MS = 10_000;
const ANSWER_MS = 5_000;
const FIRST_RETRY_MS = 500;
/** Short, because nothing tells a phone that the server, rather than its own network, is back. */
const LONGEST_RETRY_MS = 4_000;

export function retryDelay(failures: number, clock: Clock): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return ceiling * (0.5 + clock.jitter() / 2);
}

/** A socket that says hello, notices silence and reconnects for ever. */
export class Channel {
  private socket: Socket | undefined;
  private isOpen = false;
  private isStopped = false;
  private isProbing = false;
  private failures = 0;
  private cancelTimer: Cancel | undefined;

  constructor(private readonly options: ChannelOptions) {
    this.connect();
  }

  send(message: ClientMessage): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  /** The network or the foreground is back: skip any wait, and doubt a socket that looks open. */
  wake(): void {
    if (this.isStopped) return;
    this.failures = 0;
    if (this.isOpen) this.probe();
    else this.connect();
  }

  /** The network has gone. What the socket still holds must not arrive later as if it were fresh. */
  abandon(): void {
    if (this.socket) this.lose(undefined);
  }

  stop(): void {
    this.isStopped = true;
    this.drop();
  }

  private connect(): void {
    this.drop();
    // A replaced socket may still report events, long after.
    const socket: Socket = this.options.openSocket({
      opened: () => {
        if (this.socket !== socket) return;
        this.isOpen = true;
        this.send(this.options.hello);
      },
      received: (text) => {
        if (this.socket !== socket) return;
        this.failures = 0;
        this.isProbing = false;
        this.schedule(QUIET_MS, () => this.probe());
        this.options.received(text);
      },
      closed: (code) => {
        if (this.socket === socket) this.lose(code);
      },
    });
    this.socket = socket;
    this.schedule(QUIET_MS, () => this.lose(undefined));
  }

  /** Phones keep dead sockets open for many minutes, so silence has to be questioned. */
  private probe(): void {
    if (this.isProbing) return;
    this.isProbing = true;
    this.send({ type: 'ping' });
    this.schedule(ANSWER_MS, () => this.lose(undefined));
  }

  private lose(code: number | undefined): void {
    this.drop();
    this.schedule(retryDelay(this.failures++, this.options.clock), () => this.connect());
    this.options.lost(code);
  }

  private drop(): void {
    const { socket } = this;
    this.socket = undefined;
    this.isOpen = false;
    this.isProbing = false;
    this.cancelTimer?.();
    socket?.close();
  }

  private schedule(milliseconds: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.after(milliseconds, run);
  }
}
