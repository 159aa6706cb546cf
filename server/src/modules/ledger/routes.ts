import {
  createLedgerEntrySchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  ledgerQuerySchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {createLedgerEntry} from './createLedgerEntry';
import {listLedgerEntries} from './listLedgerEntries';

export const ledgerRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/ledger',
    {
      config: {permission: 'view_finance'},
      schema: {querystring: ledgerQuerySchema, response: {200: ledgerPageSchema}},
    },
    request => listLedgerEntries(request.context, request.query),
  );

  server.post(
    '/ledger',
    {
      config: {permission: 'view_finance'},
      schema: {body: createLedgerEntrySchema, response: describeCreation(ledgerEntrySchema)},
    },
    (request, reply) => sendCreation(reply, createLedgerEntry(request.context, request.body)),
  );
  done();
};
