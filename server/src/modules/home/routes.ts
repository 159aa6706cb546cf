import {onboardingSchema} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {getOnboarding} from './getOnboarding';

export const homeRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/onboarding',
    {config: {permission: 'member'}, schema: {response: {200: onboardingSchema}}},
    request => getOnboarding(request.context),
  );
  done();
};
