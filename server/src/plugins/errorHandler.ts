import type {FieldErrors} from '@plumtill/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import {getDatabaseError, isDatabaseUnavailable, SQL_STATES, unwrapQueryError} from '../db/errors';
import {ConflictError, HttpError, NotFoundError, ValidationError} from '../errors';

/** What the user sees when a value violates the unique constraint of this name. */
const UNIQUE_FIELD_ERRORS: Record<string, FieldErrors> = {
  auth_users_email_unique: {email: 'This e-mail address already has an account'},
  members_email_unique: {email: 'This e-mail address is already on your team'},
  variants_sku_unique: {sku: 'Another item already has this SKU'},
  variants_barcode_unique: {barcode: 'Another item already has this barcode'},
};

function convertDatabaseError(error: unknown, method: string): HttpError | undefined {
  const {code, constraint = ''} = getDatabaseError(error) ?? {};
  const message = `the request violates constraint ${constraint}`;
  switch (code) {
    case SQL_STATES.uniqueViolation: {
      const fieldErrors = UNIQUE_FIELD_ERRORS[constraint];
      if (fieldErrors) {
        return new ValidationError(fieldErrors, message);
      }
      return constraint.endsWith('_pkey') ? new ConflictError('id_conflict', message) : undefined;
    }
    case SQL_STATES.foreignKeyViolation:
      // Other than in a deletion, the referenced row was deleted after the use case had read it.
      return method === 'DELETE'
        ? new ConflictError('has_records', message)
        : new ValidationError({root: 'Something you chose has just been deleted'}, message);
    case SQL_STATES.numericOverflow:
      return new ValidationError(
        {root: 'A quantity or total is too large'},
        'a computed value exceeds the range of its column',
      );
    default:
      return undefined;
  }
}

function convertError(error: FastifyError, method: string): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'payload_too_large' : 'malformed_request';
    return new HttpError(error.statusCode, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'service_unavailable', 'the database is unavailable');
  }
  return (
    convertDatabaseError(error, method) ??
    new HttpError(500, 'internal_error', 'the request failed; the server log has the cause')
  );
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const httpError = convertError(error, request.method);
  if (httpError.statusCode >= 500) {
    request.log.error({err: unwrapQueryError(error)}, httpError.code);
  }
  void reply.code(httpError.statusCode).send(httpError.toBody());
}

export const errorHandlerPlugin = fastifyPlugin((server, _options, done) => {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(request => {
    throw new NotFoundError(`no route matches this ${request.method} request`);
  });
  done();
});
