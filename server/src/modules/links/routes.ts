import {linkTokenSchema} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {LINK_KINDS} from './linkKinds';
import {findLinkRecipient} from './linkTokens';
import {renderExpiredLinkPage, renderLinkPage} from './renderLinkPage';
import {linkTokenKind} from './tables';

// A browser shows the response, so a malformed token gets the page too, and not a JSON error.
const linkQuerySchema = z.object({token: linkTokenSchema.catch('')});

export const linkRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  for (const kind of linkTokenKind.enumValues) {
    // Mail scanners open links, so a page never consumes its token.
    server.get(
      `/${LINK_KINDS[kind].path}`,
      {config: {permission: 'public'}, schema: {hide: true, querystring: linkQuerySchema}},
      async ({publicContext: {db, now}, query: {token}}, reply) => {
        const recipient = await findLinkRecipient(db, kind, token, now);
        const {publicUrl} = server.config;
        return reply
          .code(recipient ? 200 : 410)
          .type('text/html; charset=utf-8')
          .send(
            recipient
              ? renderLinkPage(kind, {...recipient, token, publicUrl})
              : renderExpiredLinkPage(kind),
          );
      },
    );
  }
  done();
};
