import type {z} from 'zod';

import type {Creation} from './db/idempotency';

/** The `response` schemas of a creation: 201, or 200 for a repeat. */
export function describeCreation<Schema extends z.ZodType>(entitySchema: Schema) {
  return {200: entitySchema, 201: entitySchema};
}

export async function sendCreation<Entity>(
  reply: {code(statusCode: 200 | 201): unknown},
  creation: Promise<Creation<Entity>>,
): Promise<Entity> {
  const {entity, isCreated} = await creation;
  reply.code(isCreated ? 201 : 200);
  return entity;
}

export async function sendNoContent(
  reply: {code(statusCode: 204): unknown},
  operation: Promise<unknown>,
): Promise<void> {
  await operation;
  reply.code(204);
}
