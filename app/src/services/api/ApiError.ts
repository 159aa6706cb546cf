import type {ErrorBody} from '@plumtill/domain';

/** The server answered with an error body. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

/** No response came from the server, so a write may or may not have been applied. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}
