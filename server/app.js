import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { fail } from '#core/errors.js';
import { guardRoutes } from './auth/guard.js';
import authRoutes from './auth/routes.js';
import booksRoutes from './books/routes.js';
import { currentCursor } from './db/commit.js';
import deviceRoutes from './devices/routes.js';
import { sendError } from './http/errors.js';
import { logRequests } from './http/logging.js';
import { publishOpenApi } from './http/openApi.js';
import { takeTurns } from './http/turns.js';
import webApp from './http/webApp.js';
import masterRoutes from './master/routes.js';
import recordRoutes from './records/routes.js';
import reportRoutes from './reports/routes.js';
import { refuseLostHistory } from './sync/restore.js';
import syncRoutes from './sync/routes.js';
import { VERSION } from './version.js';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

// Where Expo's development server shows the app.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const SAFE_HEADERS = new Map([
  ['cache-control', 'no-store'],
  ['referrer-policy', 'no-referrer'],
  ['x-content-type-options', 'nosniff'],
]);

async function healthRoute(app) {
  const schema = { summary: 'Whether the server and its database answer' };
  app.get('/health', { config: { public: true }, schema, logLevel: 'warn' }, async () => {
    await currentCursor(app.db);
    return { service: 'fuel-station', version: VERSION, status: 'ok' };
  });
}

const ROUTES = [
  healthRoute,
  authRoutes,
  deviceRoutes,
  masterRoutes,
  recordRoutes,
  syncRoutes,
  booksRoutes,
  reportRoutes,
];

/** The whole server, not yet listening. `now` gives milliseconds; other options are Fastify's. */
export function buildServer({ db, now = Date.now, webDir, allowedOrigins = [], ...options }) {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
    logController: new LogController({ disableRequestLogging: true }),
    ...options,
  });
  app.decorate('db', db).decorate('now', now);
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError).setNotFoundHandler(async () => fail('notFound'));
  app.addHook('onRequest', async (_request, reply) => {
    reply.raw.setHeaders(SAFE_HEADERS);
  });
  app.register(fastifyCors, {
    origin: [LOOPBACK_ORIGIN, ...allowedOrigins],
    methods: ['GET', 'POST', 'PUT'],
    maxAge: 7200,
  });
  app.register(fastifyCompress, { encodings: ['br', 'gzip'] });

  logRequests(app);
  guardRoutes(app);
  takeTurns(app);
  app.addHook('preHandler', refuseLostHistory);
  publishOpenApi(app);
  for (const routes of ROUTES) app.register(routes);
  if (webDir) app.register(webApp, { webDir });
  return app;
}
