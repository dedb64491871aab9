import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { LIMITS, Refusal } from '@game-night/core';
import Fastify, { type FastifyError } from 'fastify';
import proxyAddress from 'proxy-addr';
import { version } from '../../../package.json';
import { openDatabase } from '../db/open';
import { Service, type ServiceOptions } from '../service';
import type { Settings } from '../settings';
import { shareAddress } from '../shareAddress';
import { addApi, refusalFor, refuse } from './api';
import { openApiDocument } from './openapi';
import { addPages } from './pages';
import { addSockets } from './sockets';

export interface RunningServer {
  port: number;
  /** Answers what has been received, then lets go of the port and the database. */
  stop(): Promise<void>;
}

const REQUEST_MS = 60_000;
const DRAIN_MS = 5_000;
/** Compressing a small reply takes longer than sending it. */
const COMPRESS_FROM_BYTES = 8_192;

const CONTENT_POLICY = {
  // A link to another server is followed there, so the app may connect anywhere; it still runs only our code.
  'connect-src': ['*', 'ws:', 'wss:', 'blob:', 'data:'],
  'img-src': ["'self'", 'blob:', 'data:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  // A home network has no HTTPS.
  'upgrade-insecure-requests': null,
};

/** Without `builtDir` it serves the API and the socket alone. */
export async function startServer(
  settings: Settings,
  builtDir?: string,
  overrides: Partial<ServiceOptions> = {},
): Promise<RunningServer> {
  const isTrusted = proxyAddress.compile(settings.trustedProxies);
  const database = overrides.database ?? (await openDatabase(settings));
  const port = (): number => (app.server.address() as AddressInfo).port;
  const serverInfo: ServiceOptions['serverInfo'] = () => shareAddress(settings, port());
  const service = await Service.start({ database, serverInfo, rates: settings.rates, ...overrides });

  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_MS,
    trustProxy: isTrusted,
    routerOptions: { maxParamLength: 1_000 },
    frameworkErrors: (error, _request, reply) => refuse(reply, refusalFor(error, service)),
  });
  app.setErrorHandler((error: FastifyError, _request, reply) => refuse(reply, refusalFor(error, service)));
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal('not_found', 'There is no such page or route.')),
  );
  await app.register(helmet, { contentSecurityPolicy: { directives: CONTENT_POLICY } });
  await app.register(async (api) => {
    await api.register(compress, {
      threshold: COMPRESS_FROM_BYTES,
      encodings: ['gzip'],
      globalDecompression: false,
    });
    addApi(api, service);
    let document: object | undefined;
    api.get('/openapi.json', async () => (document ??= openApiDocument(version)));
  });
  if (builtDir) await addPages(app, builtDir);
  const cutOffSockets = addSockets(app.server, service, (request) => proxyAddress(request, isTrusted));

  const stop = async (): Promise<void> => {
    const deadline = setTimeout(() => {
      cutOffSockets();
      app.server.closeAllConnections();
    }, DRAIN_MS);
    await Promise.all([app.close(), service.stop()]);
    clearTimeout(deadline);
    cutOffSockets();
    await database.close();
  };
  await app.listen({ port: settings.port, host: settings.host, backlog: 4_096 }).catch(async (error) => {
    await stop();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${settings.port} is already in use. Stop what is using it, or choose another with --port.`,
    );
  });
  return { port: port(), stop };
}
