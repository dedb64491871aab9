import { refusalSchema, type Route, ROUTES } from '@game-night/core';
import * as z from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function asJson(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(fields: z.ZodObject | undefined, place: 'path' | 'query'): object[] {
  return Object.entries(fields?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: place === 'path',
    schema: jsonSchema(field, 'output'),
  }));
}

export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(ROUTES)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      security: route.open ? [] : [{ session: [] }],
      parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
      requestBody: route.body && { content: asJson(route.body, 'input') },
      responses: {
        200: { description: 'Done', content: asJson(route.reply, 'output') },
        default: { description: 'A refusal', content: asJson(refusalSchema, 'output') },
      },
    };
  }
  const components = { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } };
  return { openapi: '3.1.0', info: { title: 'Game Night', version }, components, paths };
}
