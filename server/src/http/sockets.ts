import type { EventEmitter } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIMITS } from '@game-night/core';
import * as ws from 'ws';
import type { Connection } from '../realtime/connection';
import type { Outgoing, Peer } from '../realtime/peer';
import type { Service } from '../service';

// `ws` exports its framing, but its types leave it out.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };

const SWEEP_MS = 30_000;
/** A subscriber this far behind is dropped, and catches up by REST. */
const MAX_UNREAD_BYTES = 4_000_000;
/** Reading pauses while this many of a socket's messages wait to be handled. */
const MAX_WAITING = 32;

/** A socket as the service sees it. Its listeners are shared, since spectators come by the thousand. */
class PeerSocket extends ws.WebSocket {
  declare stream: Duplex;
  declare connection: Connection;
  wasHeard = true;
  waiting = 0;
}

class SocketPeer implements Peer {
  constructor(private readonly socket: PeerSocket) {}

  get isBehind(): boolean {
    return this.socket.stream.writableNeedDrain;
  }

  send(message: Outgoing): void {
    const { socket } = this;
    if (socket.readyState !== ws.WebSocket.OPEN) return;
    if (socket.stream.writableLength > MAX_UNREAD_BYTES) return socket.terminate();
    socket.stream.write(
      (message.frame ??= Buffer.concat(Sender.frame(Buffer.from(message.text), TEXT_FRAME))),
    );
  }

  onceCaughtUp(run: () => void): void {
    this.socket.stream.once('drain', run);
  }

  close(code: number): void {
    this.socket.close(code);
  }
}

async function onMessage(this: PeerSocket, data: ws.RawData): Promise<void> {
  this.wasHeard = true;
  if (++this.waiting === MAX_WAITING) this.pause();
  await this.connection.receive(String(data));
  if (--this.waiting === 0 && this.isPaused) this.resume();
}

function onPong(this: PeerSocket): void {
  this.wasHeard = true;
}

function onClose(this: PeerSocket): void {
  this.connection.closed();
}

/** `ws` closes the socket itself, with a code that names the fault. */
function onError(): void {}

function sweep(sockets: Iterable<PeerSocket>): void {
  for (const socket of sockets) {
    if (!socket.wasHeard) {
      socket.terminate();
      continue;
    }
    socket.wasHeard = false;
    // One that has not said hello gets no ping to answer, and so goes at the next sweep.
    if (socket.connection.hasSaidHello) socket.ping();
    void socket.connection.recheckSession();
  }
}

/** Serves /ws. Returns what cuts off the sockets that are still open. */
export function addSockets(
  server: Server,
  service: Service,
  addressOf: (request: IncomingMessage) => string,
): () => void {
  const sockets = new ws.WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.socketMessageBytes,
    WebSocket: PeerSocket,
  });
  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      socket.stream = stream;
      (socket as EventEmitter)
        .on('error', onError)
        .on('message', onMessage)
        .on('pong', onPong)
        .on('close', onClose);
      socket.connection = service.connect(new SocketPeer(socket), addressOf(request));
    });
  });
  const sweeper = setInterval(() => sweep(sockets.clients), SWEEP_MS).unref();
  return () => {
    clearInterval(sweeper);
    for (const socket of sockets.clients) socket.terminate();
  };
}
