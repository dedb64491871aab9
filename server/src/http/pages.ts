import { join } from 'node:path';
import fastifyStatic, { type FastifyStaticOptions } from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** A name that holds its content's hash never changes. */
const HASHED = /[.-]([0-9a-f]{32}|[0-9A-Z]{8})(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the web app and the live page from the folder that the build fills. */
export async function addPages(app: FastifyInstance, builtDir: string): Promise<void> {
  const [web, live] = [join(builtDir, 'web'), join(builtDir, 'live')];
  const files: Omit<FastifyStaticOptions, 'root'> = {
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  };
  await app.register(fastifyStatic, { ...files, root: web });
  await app.register(fastifyStatic, {
    ...files,
    root: join(live, 'assets'),
    prefix: '/live/assets/',
    decorateReply: false,
  });
  const page = (root: string) => (_request: unknown, reply: FastifyReply) =>
    reply.sendFile('index.html', root);
  for (const path of ['/app', '/app/*']) app.get(path, page(web));
  for (const path of ['/live', '/live/']) app.get(path, page(live));
}
