import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

export const securityHeadersPlugin = fastifyPlugin(async server => {
  // A phone's HTTP cache would keep responses on disk after sign-out, and may serve them stale.
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  await server.register(fastifyHelmet);
  await server.register(fastifyCors, {
    origin: server.config.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    // The app corrects its clock from the Date header.
    exposedHeaders: ['Date'],
    maxAge: 7200,
  });
});
