import type {Product, Variant} from '@plumtill/domain';
import {and, eq, getTableColumns} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {createUnknownIdError} from '../../errors';
import {products, variants} from './tables';

export type ProductRow = typeof products.$inferSelect;
export type VariantRow = typeof variants.$inferSelect & Variant;
export type StoredProduct = ProductRow & Omit<Product, 'variants'> & {variants: VariantRow[]};

function selectVariants(db: Executor) {
  return db
    .select({...getTableColumns(variants), productName: products.name})
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId));
}

export async function getProduct(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<StoredProduct> {
  const [product] = await db.select().from(products).where(eq(products.id, id));
  if (product?.businessId !== member.businessId) {
    throw createUnknownIdError('product', id);
  }
  return {
    ...product,
    variants: await selectVariants(db).where(eq(variants.productId, id)).orderBy(variants.position),
  };
}

export async function getVariant(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
): Promise<VariantRow> {
  const [variant] = await selectVariants(db).where(eq(variants.id, id));
  if (variant?.businessId !== member.businessId) {
    throw createUnknownIdError('variant', id);
  }
  return variant;
}

/** Locks the product, which is the document of an edit, then variantId or else all its variants. */
export async function lockProduct(
  tx: Transaction,
  member: AuthenticatedMember,
  id: string,
  variantId?: string,
): Promise<void> {
  const [product] = await tx
    .select({id: products.id})
    .from(products)
    .where(and(eq(products.id, id), eq(products.businessId, member.businessId)))
    .for('no key update');
  if (!product) {
    throw createUnknownIdError('product', id);
  }
  await tx
    .select({id: variants.id})
    .from(variants)
    .where(variantId ? eq(variants.id, variantId) : eq(variants.productId, id))
    .orderBy(variants.id)
    .for('no key update');
}
