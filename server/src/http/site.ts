import { join } from 'node:path';
import fastifyStatic, { type FastifyStaticOptions } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Metro puts 32 hex digits in a name. The live page's assets are all named by their content. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]|[\\/]live[\\/]assets[\\/]/;

const FILES: Omit<FastifyStaticOptions, 'root'> = {
  preCompressed: true,
  cacheControl: false,
  setHeaders(response, path) {
    response.setHeader('vary', 'accept-encoding');
    response.setHeader(
      'cache-control',
      NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  },
};

/** Serves the web app and the live page from the build's folder. */
export async function serveSite(app: FastifyInstance, distDir: string): Promise<void> {
  const [web, live] = [join(distDir, 'web'), join(distDir, 'live')];
  await app.register(fastifyStatic, { ...FILES, root: web });
  await app.register(fastifyStatic, {
    ...FILES,
    root: join(live, 'assets'),
    prefix: '/live/assets/',
    decorateReply: false,
  });
  const pages = { '/': web, '/app': web, '/app/*': web, '/live': live, '/live/': live };
  for (const [path, root] of Object.entries(pages)) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html', root));
  }
}
