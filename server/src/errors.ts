import type {ErrorBody, ErrorCode, ErrorDetails, FieldErrors} from '@plumtill/domain';
import type {z} from 'zod';

/** details is required exactly for the codes that always carry it. */
type DetailsArgument<Code extends ErrorCode> = undefined extends ErrorDetails[Code]
  ? [details?: ErrorDetails[Code]]
  : [details: ErrorDetails[Code]];

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails[ErrorCode],
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    const {code, message, details, fieldErrors} = this;
    return {code, message, details, fieldErrors} as ErrorBody;
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: 'unauthenticated' | 'invalid_credentials', message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError<
  Code extends 'permission_denied' | 'branch_access_denied',
> extends HttpError {
  constructor(code: Code, message: string, ...[details]: DetailsArgument<Code>) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends HttpError {
  constructor(message: string) {
    super(404, 'not_found', message);
  }
}

export class ConflictError<Code extends ErrorCode> extends HttpError {
  constructor(code: Code, message: string, ...[details]: DetailsArgument<Code>) {
    super(409, code, message, details);
  }
}

export class ValidationError extends HttpError {
  /** fieldErrors is text for the user; message is technical. */
  constructor(fieldErrors: FieldErrors, message?: string) {
    const defaultMessage = `invalid fields: ${Object.keys(fieldErrors).slice(0, 10).join(', ')}`;
    super(422, 'validation_failed', message ?? defaultMessage, undefined, fieldErrors);
  }
}

/** 422 when the id came from the body field at fieldPath; 404 when from the path or query. */
export function createUnknownIdError(
  entityName: string,
  id: string,
  fieldPath?: string,
): HttpError {
  const message = `${entityName} ${id} does not exist`;
  return fieldPath
    ? new ValidationError({[fieldPath]: `This ${entityName} no longer exists`}, message)
    : new NotFoundError(message);
}

/** 409 unless the document's status is one of expectedStatuses. */
export function assertStatus<Status extends string>(
  entityName: string,
  {id, status}: {id: string; status: Status},
  expectedStatuses: readonly Status[],
): void {
  if (!expectedStatuses.includes(status)) {
    throw new ConflictError(
      'invalid_status',
      `${entityName}Id ${id} has status ${status}, expected ${expectedStatuses.join(' or ')}`,
      {status},
    );
  }
}

/** Returns a value that an invariant guarantees, such as the row of an INSERT ... RETURNING. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === undefined || value === null) {
    throw new TypeError(`${name} is missing`);
  }
  return value;
}

/** Keeps the first issue of each field. An issue with the whole input has the path `root`. */
export function convertZodError(error: z.ZodError): ValidationError {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.') || 'root'] ??= issue.message;
  }
  return new ValidationError(fieldErrors);
}
