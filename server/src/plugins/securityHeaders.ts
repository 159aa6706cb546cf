import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

export const securityHeadersPlugin = fastifyPlugin(async server => {
  await server.register(fastifyHelmet);
  await server.register(fastifyCors, {
    origin: server.config.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    // The app corrects its clock from the Date header.
    exposedHeaders: ['Date'],
    maxAge: 7200,
  });
});
