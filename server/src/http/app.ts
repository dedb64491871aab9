import { setTimeout } from 'node:timers/promises';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { LIMITS, Refusal } from '@game-night/core';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import proxyAddress from 'proxy-addr';
import type { Service } from '../service';
import { serveApi } from './api';
import { refusalFor, refuse, refuseUnreadable } from './refusals';
import { serveSite } from './site';
import { serveSockets } from './sockets';

/** Says whether the given hop, counted from this server, is a proxy whose X-Forwarded-For is believed. */
export type TrustProxy = (address: string, hop: number) => boolean;

export interface AppOptions {
  /** The folder that holds web/ and live/. Without it only the API is served. */
  distDir?: string;
  trustProxy?: TrustProxy;
}

const DRAIN_MS = 5_000;
const REQUEST_MS = 120_000;

/** Helmet's default would upgrade requests to https, which a server on the home Wi-Fi does not speak. */
const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    frameAncestors: ["'self'"],
  },
};

export async function buildApp(service: Service, options: AppOptions = {}): Promise<FastifyInstance> {
  const { distDir, trustProxy = () => false } = options;
  const fail = (error: FastifyError, _request: unknown, reply: FastifyReply): FastifyReply =>
    refuse(reply, refusalFor(error, service));
  const app = Fastify({
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_MS,
    // An overlong id or code should get its route's own refusal.
    routerOptions: { maxParamLength: 16_384 },
    return503OnClosing: false,
    frameworkErrors: fail,
    clientErrorHandler: refuseUnreadable,
  });
  let isClosing = false;
  app.addHook('onSend', async (_request, reply) => {
    // Kept alive, the connection of a request under way would hold up the exit.
    if (isClosing) reply.header('connection', 'close');
  });
  app.setErrorHandler(fail);
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal('not_found', 'There is nothing at that address.')),
  );

  await app.register(helmet, {
    contentSecurityPolicy: CONTENT_POLICY,
    // Whoever serves HTTPS decides this, and browsers complain of the other two on plain http.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  // Sessions are bearer tokens and never cookies, so another origin has nothing to borrow.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7_200 });
  await app.register(async (api) => {
    await api.register(compress, { encodings: ['gzip'], threshold: 2_048, globalDecompression: false });
    await serveApi(api, service);
  });
  if (distDir) await serveSite(app, distDir);

  const cutSockets = serveSockets(app.server, service, (request) => proxyAddress(request, trustProxy));
  app.addHook('preClose', async () => {
    isClosing = true;
    await service.stop();
    void setTimeout(DRAIN_MS, undefined, { ref: false }).then(() => {
      cutSockets();
      app.server.closeAllConnections();
    });
  });
  app.addHook('onClose', async () => cutSockets());
  return app;
}
