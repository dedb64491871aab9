import { type Route, type RouteName, Refusal, ROUTES } from '@game-night/core';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Service } from '../service';
import { bodyOf, parseJson } from '../validation';

export function refuse(reply: FastifyReply, refusal: Refusal): FastifyReply {
  return reply.status(refusal.status).type('application/json').send(bodyOf(refusal));
}

export function refusalFor(error: FastifyError, service: Service): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'A request body holds at most 1 MB.');
  if ((error.statusCode ?? 500) < 500)
    return new Refusal('invalid', `The request is malformed: ${error.message}.`);
  service.reportError(error);
  return new Refusal('unavailable', 'The server failed to answer. Try again shortly.');
}

export function addApi(app: FastifyInstance, service: Service): void {
  // Every body is JSON, whatever it is labelled, and an empty one is none.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request: unknown, text: string) =>
    text === '' ? undefined : parseJson(text),
  );

  for (const [name, { method, path }] of Object.entries<Route>(ROUTES)) {
    app.route({
      method,
      url: path,
      handler: ({ params, query, body, headers, ip }, reply) => {
        const token = /^Bearer +(\S+)/i.exec(headers.authorization ?? '')?.[1];
        reply.header('cache-control', 'no-store');
        // The web app of another server may be given a link to a game here.
        if (name === 'getLive') reply.header('access-control-allow-origin', '*');
        return service.call(name as RouteName, { params, query, body, token, address: ip });
      },
    });
  }
}
