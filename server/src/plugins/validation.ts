import fastifyPlugin from 'fastify-plugin';
import type {z} from 'zod';

import {convertZodError} from '../errors';

export const validationPlugin = fastifyPlugin((server, _options, done) => {
  // A missing body is validated as {}, so a POST without required fields needs none.
  server.setValidatorCompiler<z.ZodType>(({schema}) => (input: unknown) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? {value: result.data} : {error: convertZodError(result.error)};
  });

  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, next) => (body ? void parseJson(request, body, next) : next(null)),
  );
  done();
});
