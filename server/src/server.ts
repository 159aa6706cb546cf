import {LIMITS} from '@plumtill/domain';
import Fastify, {type FastifyInstance} from 'fastify';

import type {Clock} from './clock';
import type {Config} from './config';
import type {Database} from './db/database';
import type {Mailer} from './mailer';
import {MODULE_ROUTES} from './modules';
import {authenticationPlugin} from './plugins/authentication';
import {errorHandlerPlugin, sendError} from './plugins/errorHandler';
import {gracefulShutdownPlugin} from './plugins/gracefulShutdown';
import {createLoggerOptions, type LogStream} from './plugins/logging';
import {openApiPlugin} from './plugins/openApi';
import {rateLimitPlugin} from './plugins/rateLimit';
import {securityHeadersPlugin} from './plugins/securityHeaders';
import {serializationPlugin} from './plugins/serialization';
import {validationPlugin} from './plugins/validation';

export interface ServerOptions {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  config: Config;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
    mailer: Mailer;
    clock: Clock;
    config: Config;
  }
}

/** The caller migrates db beforehand, and closes it after the server. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const {db, mailer, clock, config, logStream} = options;
  const server = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    logger: createLoggerOptions(config.logLevel, logStream),
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  server.decorate('db', db);
  server.decorate('mailer', mailer);
  server.decorate('clock', clock);
  server.decorate('config', config);

  await server.register(errorHandlerPlugin);
  await server.register(gracefulShutdownPlugin);
  await server.register(securityHeadersPlugin);
  await server.register(rateLimitPlugin);
  await server.register(authenticationPlugin);
  await server.register(validationPlugin);
  await server.register(serializationPlugin);
  await server.register(openApiPlugin);
  for (const routes of MODULE_ROUTES) {
    await server.register(routes);
  }
  return server;
}
