import type {FastifyServerOptions} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * The serializers list what may be logged. They omit headers, bodies and query strings, which
 * carry tokens, and the `detail` of a database error, which quotes the row.
 */
export function createLoggerOptions(
  level: string,
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({method, url, ip}) => ({method, url: url.split(/[?#;&%]/)[0], remoteAddress: ip}),
      err: ({name, message, code, stack = ''}) => ({type: name, message, code, stack}),
    },
  };
}
