import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal } from '@game-night/core';
import type { ConnectionError, FastifyError, FastifyReply } from 'fastify';
import type { Service } from '../service';
import { bodyOf } from '../validation';

export function refuse(reply: FastifyReply, refusal: Refusal): FastifyReply {
  return reply.code(refusal.status).send(bodyOf(refusal));
}

/** Words any failure, Fastify's own among them, as a refusal. */
export function refusalFor(error: FastifyError | Refusal, service: Service): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large', 'A request body holds at most 1 MB.');
  if (statusCode < 500) return new Refusal('invalid', `The request is malformed: ${error.message}`);
  service.reportError(error);
  return new Refusal('unavailable', 'The server failed to answer. Try again shortly.');
}

const UNREADABLE: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal('too_large', "A request's address and headers hold at most 16 KB."),
  // A client tries again after this one, as it should after an upload that stalled.
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal('unavailable', 'The request took too long to arrive. Try again.'),
};

/** Answers what Node's HTTP parser gave up on, for which there is no reply object. */
export function refuseUnreadable({ code }: ConnectionError, socket: Socket): void {
  const refusal = UNREADABLE[code] ?? new Refusal('invalid', 'The request is not valid HTTP.');
  const head = `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`;
  const headers = 'content-type: application/json\r\nconnection: close';
  if (socket.writable) socket.write(`${head}\r\n${headers}\r\n\r\n${JSON.stringify(bodyOf(refusal))}`);
  socket.destroySoon();
}
