import {
  cashMovementSchema,
  closeShiftSchema,
  createCashMovementSchema,
  createPageSchema,
  idParamsSchema,
  openShiftSchema,
  shiftQuerySchema,
  shiftSchema,
} from '@plumtill/domain';
import type {FastifyPluginCallbackZod} from 'fastify-type-provider-zod';

import {describeCreation, sendCreation} from '../../replies';
import {createCashMovement} from './cashMovements';
import {closeShift} from './closeShift';
import {getShift} from './getShift';
import {listShifts} from './listShifts';
import {openShift} from './openShift';

export const shiftRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    '/shifts',
    {
      config: {permission: 'member'},
      schema: {querystring: shiftQuerySchema, response: {200: createPageSchema(shiftSchema)}},
    },
    request => listShifts(request.context, request.query),
  );

  server.get(
    '/shifts/:id',
    {
      config: {permission: 'member'},
      schema: {params: idParamsSchema, response: {200: shiftSchema}},
    },
    request => getShift(server.db, request.context.member, request.params.id),
  );

  server.post(
    '/shifts/open',
    {
      config: {permission: 'sell'},
      schema: {body: openShiftSchema, response: describeCreation(shiftSchema)},
    },
    (request, reply) => sendCreation(reply, openShift(request.context, request.body)),
  );

  server.post(
    '/shifts/:id/cash-movements',
    {
      config: {permission: ['sell', 'close_others_shift']},
      schema: {
        params: idParamsSchema,
        body: createCashMovementSchema,
        response: describeCreation(cashMovementSchema),
      },
    },
    (request, reply) =>
      sendCreation(reply, createCashMovement(request.context, request.params.id, request.body)),
  );

  server.post(
    '/shifts/:id/close',
    {
      // A member who has lost `sell` can still close their own shift.
      config: {permission: 'member'},
      schema: {params: idParamsSchema, body: closeShiftSchema, response: {200: shiftSchema}},
    },
    request => closeShift(request.context, request.params.id, request.body),
  );
  done();
};
