import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIMITS } from '@game-night/core';
import { type RawData, Sender, WebSocket, WebSocketServer } from 'ws';
import type { Connection } from '../realtime/connection';
import type { Outgoing, Peer } from '../realtime/peer';
import type { Service } from '../service';

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true };
/** A subscriber this far behind is dropped, and catches up by REST when it returns. */
const LARGEST_BACKLOG = 4 * LIMITS.bodyBytes;
const LONGEST_QUEUE = 16;
/** Sockets are checked in this many shifts, so that ten thousand pings never go out together. */
const SHIFTS = 120;
const SHIFT_MS = 250;

/** Carries its own state, so that all sockets share the listeners below and none needs a closure. */
class PeerSocket extends WebSocket {
  stream!: Duplex;
  connection!: Connection;
  shift!: Set<PeerSocket>;
  unanswered = 0;
  missedChecks = 0;
}

class StreamPeer implements Peer {
  constructor(private readonly socket: PeerSocket) {}

  get isBehind(): boolean {
    return this.socket.stream.writableNeedDrain;
  }

  /** Writes past ws, which would frame the message anew for each socket. Without compression it queues nothing. */
  send(message: Outgoing): void {
    const { socket } = this;
    if (socket.readyState !== WebSocket.OPEN) return;
    if (socket.stream.writableLength > LARGEST_BACKLOG) return socket.terminate();
    message.frame ??= Buffer.concat(Sender.frame(Buffer.from(message.text), TEXT_FRAME));
    socket.stream.write(message.frame);
  }

  onceCaughtUp(run: () => void): void {
    this.socket.stream.once('drain', run);
  }

  close(code: number): void {
    this.socket.close(code);
  }
}

async function onMessage(this: WebSocket, data: RawData): Promise<void> {
  const socket = this as PeerSocket;
  if (++socket.unanswered === LONGEST_QUEUE) socket.pause();
  await socket.connection.receive(data.toString());
  if (--socket.unanswered === 0) socket.resume();
}

function onPong(this: WebSocket): void {
  const socket = this as PeerSocket;
  if (socket.connection.hasSaidHello) socket.missedChecks = 0;
}

function onClose(this: WebSocket): void {
  const socket = this as PeerSocket;
  socket.shift.delete(socket);
  socket.connection.closed();
}

/** ws closes the socket after an error, and an unheard one would end the process. */
function ignore(): void {}

function check(socket: PeerSocket): void {
  if (socket.missedChecks++ > 0) return socket.terminate();
  socket.ping();
  void socket.connection.recheckSession();
}

/** Serves /ws. Returns what cuts off the sockets that are still open. */
export function serveSockets(
  server: Server,
  service: Service,
  addressOf: (request: IncomingMessage) => string,
): () => void {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    WebSocket: PeerSocket,
    maxPayload: LIMITS.socketMessageBytes,
    clientTracking: false,
  });
  /** The first is checked next, and newcomers join the last. */
  const shifts = Array.from({ length: SHIFTS }, () => new Set<PeerSocket>());
  const timer = setInterval(() => {
    const due = shifts.splice(0, 1);
    for (const shift of due) shift.forEach(check);
    shifts.push(...due);
  }, SHIFT_MS).unref();

  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      socket.stream = stream;
      socket.shift = (shifts.at(-1) as Set<PeerSocket>).add(socket);
      socket.on('message', onMessage).on('pong', onPong).on('close', onClose).on('error', ignore);
      socket.connection = service.connect(new StreamPeer(socket), addressOf(request));
    });
  });

  return () => {
    clearInterval(timer);
    for (const shift of shifts) for (const socket of shift) socket.terminate();
  };
}
