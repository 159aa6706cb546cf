import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

/** The JSON Schema of a route's body or query string. */
export function getInputSchema(server: FastifyInstance, route: string): JsonSchema {
  const {schema} = server.declaredRoutes.find(({method, url}) => `${method} ${url}` === route);
  const inputSchema = schema?.documentedBody ?? schema?.body ?? schema?.querystring ?? z.object({});
  return z.toJSONSchema(inputSchema, {io: 'input'});
}

/** Paths such as "lines.0.variantId". */
export function listIdPaths(schema: JsonSchema, path: string[] = []): string[] {
  const children = schema.items ? {0: schema.items} : (schema.properties ?? {});
  return [
    ...(schema.format === 'uuid' ? [path.join('.')] : []),
    ...(schema.anyOf ?? []).flatMap(option => listIdPaths(option, path)),
    ...Object.entries(children).flatMap(([key, child]) => listIdPaths(child, [...path, key])),
  ];
}

export function getPathValue(root: unknown, path: string) {
  return path.split('.').reduce((parent, key) => parent?.[key], root);
}

export function replacePathValue(root: object, path: string, value: unknown) {
  const [key, ...remainingKeys] = path.split('.');
  const child =
    remainingKeys.length > 0 ? replacePathValue(root[key], remainingKeys.join('.'), value) : value;
  return Object.assign(Array.isArray(root) ? [...root] : {...root}, {[key]: child});
}
