import swagger from '@fastify/swagger';
import { Refusal, refusalSchema, type Route, type RouteName, ROUTES } from '@game-night/core';
import type { FastifyError, FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Service } from '../service';
import { bodyOf, parseJson } from '../validation';

function schemaOf(name: string, { summary, open, params, query, body, reply }: Route): FastifySchema {
  return {
    operationId: name,
    summary,
    security: open ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: reply, default: refusalSchema },
  };
}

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

export async function serveApi(app: FastifyInstance, service: Service): Promise<void> {
  // The service checks each request itself. Here the schemas only feed the OpenAPI document.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request: unknown, text: string) =>
    text === '' ? undefined : parseJson(text),
  );

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Game Night', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  for (const [name, route] of Object.entries(ROUTES) as [RouteName, Route][]) {
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      handler: ({ params, query, body, headers, ip }, reply) => {
        const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
        reply.header('cache-control', 'no-store');
        return service.call(name, { params, query, body, token, address: ip });
      },
    });
  }
}
