import swagger from '@fastify/swagger';
import { refusalSchema, type Route, type RouteName, ROUTES } from '@game-night/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Service } from '../service';
import { parseJson } from '../validation';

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
