import {
  formatVariantName,
  type LinePreview,
  PREVIEW_LINE_COUNT,
  type VariantReference,
} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {ConflictError, ValidationError} from '../../errors';
import {products, variants} from '../products/tables';
import {
  getLineVariant,
  type LockedVariant,
  type LockedVariants,
  lockVariants,
} from './lockVariants';

/** Names the variant of a line or a stock row, in a query that joins variants and products. */
export const VARIANT_REFERENCE_COLUMNS = {
  productId: products.id,
  productName: products.name,
  attrs: variants.attrs,
  sku: variants.sku,
};

export function assertTracksStock(variant: LockedVariant, fieldPath: string): void {
  if (!variant.trackStock) {
    throw new ValidationError(
      {[fieldPath]: `Stock isn't tracked for ${formatVariantName(variant)}`},
      `variantId ${variant.variantId} has trackStock false`,
    );
  }
}

/** Locks the variants of a body's lines `share`; 422 unless each tracks stock and is in currency. */
export async function lockLineVariants(
  tx: Transaction,
  member: AuthenticatedMember,
  lines: readonly {variantId: string}[],
  currency: string,
): Promise<LockedVariants> {
  const variantIds = lines.map(line => line.variantId);
  const lockedVariants = await lockVariants(tx, member, variantIds, 'share');
  variantIds.forEach((variantId, index) => {
    const variant = getLineVariant(lockedVariants, variantId, index, currency);
    assertTracksStock(variant, `lines.${index}.variantId`);
  });
  return lockedVariants;
}

/** 422 on the second line that has the same value in field. */
export function assertDistinctLines<Field extends string>(
  lines: readonly Record<Field, string>[],
  field: Field,
): void {
  const seenIds = new Set<string>();
  lines.forEach((line, index) => {
    if (seenIds.has(line[field])) {
      throw new ValidationError(
        {[`lines.${index}.${field}`]: 'This item is listed twice'},
        `${field} ${line[field]} is repeated in lines`,
      );
    }
    seenIds.add(line[field]);
  });
}

/** 409 when requestedQty exceeds what is left to return of a sale line or a purchase line. */
export function assertReturnable(
  line: VariantReference & {id: string; qty: number; returnedQty: number},
  requestedQty: number,
): void {
  const {id, variantId, productName, attrs} = line;
  const returnableQty = line.qty - line.returnedQty;
  if (requestedQty > returnableQty) {
    throw new ConflictError(
      'return_qty_exceeded',
      `requestedQty ${requestedQty} exceeds returnableQty ${returnableQty} for line id ${id}`,
      {variantId, productName, attrs, requestedQty, returnableQty},
    );
  }
}

/** The LinePreview fields of a list with joins. foreignKey links a line to its documentId. */
export function selectLinePreview(foreignKey: PgColumn, documentId: PgColumn) {
  const documentLines = sql`${foreignKey.table} where ${foreignKey} = ${documentId}`;
  return {
    lineCount: sql<number>`(select count(*)::integer from ${documentLines})`,
    previewLines: sql<LinePreview['previewLines']>`(
      select json_agg(
        json_build_object('productName', products.name, 'attrs', variants.attrs, 'qty', line.qty)
        order by line.position
      )
      from (select * from ${documentLines} order by position limit ${PREVIEW_LINE_COUNT}) line
      join variants on variants.id = line.variant_id
      join products on products.id = variants.product_id
    )`,
  };
}
