/* eslint-disable @typescript-eslint/no-explicit-any -- tests read messages as the JSON that they are */
import { once } from 'node:events';
import { serverMessageSchema } from '@game-night/core';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export function eventually<T>(check: () => T | Promise<T>) {
  return vi.waitFor(check, { timeout: 20_000, interval: 5 });
}

/** A real socket that keeps what it hears. */
export class TestSocket {
  readonly texts: string[] = [];
  readonly closed: Promise<number>;
  private readonly unread: any[] = [];

  private constructor(readonly ws: WebSocket) {
    this.closed = new Promise((resolve) => ws.on('close', resolve));
    ws.on('error', () => {});
    ws.on('message', (data) => {
      const message = JSON.parse(String(data));
      serverMessageSchema.parse(message);
      this.texts.push(String(data));
      this.unread.push(message);
    });
  }

  static async open(url: string, hello?: object, headers?: Record<string, string>) {
    const socket = new TestSocket(new WebSocket(`${url.replace('http', 'ws')}/ws`, { headers }));
    await once(socket.ws, 'open');
    if (hello) socket.send({ type: 'hello', ...hello });
    return socket;
  }

  send(message: unknown) {
    this.ws.send(JSON.stringify(message));
  }

  /** All of a type heard so far. */
  all(type: string): any[] {
    return this.texts.map((text) => JSON.parse(text)).filter((message) => message.type === type);
  }

  /** Waits for the first unread message of one of the types that passes the test. */
  next(types: string | string[], test: (message: any) => boolean = () => true) {
    return eventually(() => {
      const index = this.unread.findIndex(
        (message) => [types].flat().includes(message.type) && test(message),
      );
      if (index < 0) throw new Error(`No such ${types} among: ${this.texts.slice(-10).join('\n')}`);
      return this.unread.splice(index, 1)[0];
    });
  }

  async boardWith(totals: number[]) {
    const matches = ({ board }: any) =>
      String(board.columns.map(({ total }: any) => total)) === String(totals);
    return (await this.next('board', matches)).board;
  }

  /** Resolves once all that the server had written to this socket has arrived. */
  async flush() {
    this.send({ type: 'ping' });
    await this.next('pong');
  }
}
