import {homeQuerySchema, homeSchema, onboardingSchema} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {getHome} from './getHome';
import {getOnboarding} from './getOnboarding';

export const homeRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/onboarding',
    {config: {permission: 'member'}, schema: {response: {200: onboardingSchema}}},
    request => getOnboarding(request.context),
  );

  server.get(
    '/home',
    {
      config: {permission: 'member'},
      schema: {querystring: homeQuerySchema, response: {200: homeSchema}},
    },
    request => getHome(request.context, request.query.branchId),
  );
  done();
};
