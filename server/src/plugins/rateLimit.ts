import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

import {HttpError} from '../errors';

/** All /auth/* routes share one counter per client address. */
export const rateLimitPlugin = fastifyPlugin(async server => {
  await server.register(fastifyRateLimit, {
    global: false,
    max: server.config.authRateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, {max}) =>
      new HttpError(429, 'rate_limited', `the limit of ${max} requests per minute is exceeded`),
  });
  const limitRate = server.rateLimit();
  server.addHook('onRoute', route => {
    if (route.url.startsWith('/auth/')) {
      route.onRequest = [limitRate, route.onRequest ?? []].flat();
    }
  });
});
