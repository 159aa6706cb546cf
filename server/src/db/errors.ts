import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

export const SQL_STATES = {
  numericOverflow: '22003',
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
} as const;

// Connection and login failures, transaction timeouts and deadlocks, exhausted resources, shutdown,
// and a database that is missing, read-only or closed to connections.
const UNAVAILABLE_SQL_STATE = /^(08|28|40|53|57|25006|25P03|3D000|55000)/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^Query read timeout|is not queryable$|^timeout exceeded when trying to connect/;

/** Drizzle's wrapper lists the statement's parameters, so only its cause may reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(cause.code ?? '');
  }
  if (cause instanceof AggregateError) {
    return cause.errors.some(isDatabaseUnavailable);
  }
  return (
    cause instanceof Error && ('syscall' in cause || CONNECTION_ERROR_MESSAGE.test(cause.message))
  );
}
