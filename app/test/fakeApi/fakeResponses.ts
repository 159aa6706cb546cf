import {
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type FieldErrors,
  LIMITS,
  type LinePreview,
  type PageQuery,
  PREVIEW_LINE_COUNT,
  type VariantReference,
} from '@plumtill/domain';
import type {z} from 'zod';

import {ApiError} from '../../src/services/api/ApiError';
import type {FakeState} from './fakeState';

export function createApiError<Code extends ErrorCode>(
  status: number,
  code: Code,
  details?: ErrorDetails[Code],
  fieldErrors?: FieldErrors,
) {
  return new ApiError(status, {code, message: code, details, fieldErrors} as ErrorBody);
}

export function createValidationError(fieldErrors: FieldErrors) {
  return createApiError(422, 'validation_failed', undefined, fieldErrors);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      Object.fromEntries(result.error.issues.map(issue => [issue.path.join('.'), issue.message])),
    );
  }
  return result.data;
}

export function getEntity<Entity>(entities: Map<string, Entity>, id: string): Entity {
  const entity = entities.get(id);
  if (!entity) {
    throw createApiError(404, 'not_found');
  }
  return entity;
}

export function getLineVariant(state: FakeState, variantId: string, lineIndex: number) {
  const variant = state.variants.get(variantId);
  if (!variant) {
    throw createValidationError({[`lines.${lineIndex}.variantId`]: 'Choose one from the list'});
  }
  return variant;
}

export function createPage<Item>(items: Item[], {cursor, limit}: PageQuery) {
  const start = Number(cursor ?? 0);
  const end = start + Number(limit ?? LIMITS.defaultPageSize);
  return {items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null};
}

export function toVariantReference({variantId, productName, attrs, sku}: VariantReference) {
  return {variantId, productName, attrs, sku};
}

export function toLinePreview(lines: LinePreview['previewLines']): LinePreview {
  return {
    lineCount: lines.length,
    previewLines: lines
      .slice(0, PREVIEW_LINE_COUNT)
      .map(({productName, attrs, qty}) => ({productName, attrs, qty})),
  };
}
