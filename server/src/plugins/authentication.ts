import type {Permission} from '@plumtill/domain';
import type {FastifyRequest, FastifySchema} from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import {assertOwner, assertPermission} from '../access';
import type {MemberContext, PublicContext, StoreContext} from '../context';
import {authenticateSession} from '../modules/auth/sessions';
import {authenticateStoreKey} from '../modules/business/authenticateStoreKey';

/** An array admits a member who holds any one of its permissions; `member` admits every member. */
export type RoutePermission =
  Permission | readonly Permission[] | 'owner' | 'member' | 'store_key' | 'public';

interface DeclaredRoute {
  method: string;
  url: string;
  permission: RoutePermission;
  schema: FastifySchema | undefined;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    permission?: RoutePermission;
  }
  interface FastifyInstance {
    declaredRoutes: DeclaredRoute[];
  }
  interface FastifyRequest {
    /** Set on every route. */
    publicContext: PublicContext;
    /** Set on routes that need a member. */
    context: MemberContext;
    /** Set on `store_key` routes. */
    storeContext: StoreContext;
  }
}

export function getBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export const authenticationPlugin = fastifyPlugin((server, _options, done) => {
  server.decorate('declaredRoutes', []);
  server.decorateRequest('publicContext');
  server.decorateRequest('context');
  server.decorateRequest('storeContext');

  server.addHook('onRoute', ({method, url, config, schema}) => {
    const permission = config?.permission;
    if (!permission) {
      throw new Error(`route ${String(method)} ${url} declares no config.permission`);
    }
    server.declaredRoutes.push({method: String(method), url, permission, schema});
  });

  // onRequest runs before the body is read, so an anonymous client cannot make the server parse it.
  server.addHook('onRequest', async request => {
    const {permission} = request.routeOptions.config;
    const context = {db: server.db, now: server.clock.now().toISOString()};
    request.publicContext = context;
    // Only the not-found handler and the CORS preflight have no permission.
    if (!permission || permission === 'public') {
      return;
    }
    if (permission === 'store_key') {
      const storeKey = String(request.headers['x-store-key'] ?? '');
      request.storeContext = {
        ...context,
        businessId: await authenticateStoreKey(context, storeKey),
      };
      return;
    }
    const member = await authenticateSession(context, getBearerToken(request));
    if (permission === 'owner') {
      assertOwner(member);
    } else if (permission !== 'member') {
      assertPermission(member, ...[permission].flat());
    }
    request.context = {...context, member};
  });
  done();
});
