import {sql} from 'drizzle-orm';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';
import {z} from 'zod';

export const healthRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/health',
    {
      config: {permission: 'public'},
      schema: {response: {200: z.object({status: z.string()})}},
      // Every device polls this route.
      logLevel: server.config.logLevel === 'info' ? 'warn' : server.config.logLevel,
    },
    async () => {
      await server.db.execute(sql`select 1`);
      return {status: 'ok'};
    },
  );
  done();
};
