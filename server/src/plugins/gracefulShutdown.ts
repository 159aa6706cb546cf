import fastifyPlugin from 'fastify-plugin';

/**
 * server.close() waits for open requests, but their keep-alive connections would then delay it
 * until they time out.
 */
export const gracefulShutdownPlugin = fastifyPlugin((server, _options, done) => {
  let isClosing = false;
  server.addHook('preClose', next => {
    isClosing = true;
    next();
  });
  server.addHook('onSend', (_request, reply, payload, next) => {
    if (isClosing) {
      void reply.header('connection', 'close');
    }
    next(null, payload);
  });
  done();
});
