import {and, eq, sql} from 'drizzle-orm';

import type {AuthenticatedMember} from '../../context';
import {matchAny, matchWithoutIndex} from '../../db/conditions';
import type {Transaction} from '../../db/database';
import {type Placeholders, prepareQuery, prepareSql} from '../../db/statements';
import {ConflictError, createUnknownIdError, requireValue, ValidationError} from '../../errors';
import {businesses} from '../business/tables';
import {products, variants} from '../products/tables';

/** `no key update` before a change of avgCost, `share` before any other stock move. */
type VariantLockMode = 'share' | 'no key update';

type LockParams = {businessId: string; variantIds: string[]};

function matchVariants({businessId, variantIds}: Placeholders<LockParams>) {
  return and(matchAny(variants.id, variantIds), matchWithoutIndex(variants.businessId, businessId));
}

function prepareVariantLock(mode: VariantLockMode) {
  const acquireLocks = prepareSql<LockParams>(
    params => sql`select count(*) from (
      select from variants where ${matchVariants(params)} order by id for ${sql.raw(mode)}
    ) as locked_variants`,
  );
  const selectLockedRows = prepareQuery((db, params: Placeholders<LockParams>) =>
    db
      .select({
        variantId: variants.id,
        productId: variants.productId,
        productName: products.name,
        attrs: variants.attrs,
        sku: variants.sku,
        price: variants.price,
        avgCost: variants.avgCost,
        costVersion: variants.costVersion,
        taxable: products.taxable,
        trackStock: products.trackStock,
        currency: sql<string | null>`coalesce(${products.currency}, ${businesses.homeCurrency})`,
        archived: sql<boolean>`${variants.archived} or ${products.archived}`,
      })
      .from(variants)
      .innerJoin(products, eq(products.id, variants.productId))
      .innerJoin(businesses, eq(businesses.id, variants.businessId))
      .where(matchVariants(params))
      .orderBy(variants.id)
      .for(mode, {of: variants}),
  );
  return {acquireLocks, selectLockedRows};
}

const VARIANT_LOCKS = {
  share: prepareVariantLock('share'),
  'no key update': prepareVariantLock('no key update'),
};

export type LockedVariant = Awaited<
  ReturnType<typeof VARIANT_LOCKS.share.selectLockedRows>
>[number];
export type LockedVariants = ReadonlyMap<string, LockedVariant>;

function indexVariants(rows: LockedVariant[]): LockedVariants {
  return new Map(rows.map(row => [row.variantId, row]));
}

/** Returns the variants by id, without unknown ids and those of other businesses. */
export async function lockVariants(
  tx: Transaction,
  {businessId}: AuthenticatedMember,
  variantIds: string[],
  mode: VariantLockMode,
): Promise<LockedVariants> {
  // A statement that waited for a product edit still reads the product as it was before the edit.
  const {acquireLocks, selectLockedRows} = VARIANT_LOCKS[mode];
  const params = {businessId, variantIds};
  const [, rows] = await Promise.all([acquireLocks(tx, params), selectLockedRows(tx, params)]);
  return indexVariants(rows);
}

/** lockVariants in one statement: a sale adds no stock, so it may count as made before the edit. */
export async function lockSoldVariants(
  tx: Transaction,
  {businessId}: AuthenticatedMember,
  variantIds: string[],
): Promise<LockedVariants> {
  return indexVariants(await VARIANT_LOCKS.share.selectLockedRows(tx, {businessId, variantIds}));
}

/** For an id that is known to be valid, such as that of a stored line. */
export function getLockedVariant(lockedVariants: LockedVariants, variantId: string): LockedVariant {
  return requireValue(lockedVariants.get(variantId), `locked variant ${variantId}`);
}

/** The variant at fieldPath of a request body; 422 if unknown or in another currency. */
export function getFieldVariant(
  lockedVariants: LockedVariants,
  variantId: string,
  fieldPath: string,
  currency: string,
): LockedVariant {
  const variant = lockedVariants.get(variantId);
  if (!variant) {
    throw createUnknownIdError('item', variantId, fieldPath);
  }
  if (variant.currency !== currency) {
    throw new ValidationError(
      {[fieldPath]: `${variant.productName} is priced in ${variant.currency}, not ${currency}`},
      `variantId ${variantId} has currency ${variant.currency}, expected ${currency}`,
    );
  }
  return variant;
}

export function assertVariantActive({
  archived,
  variantId,
  productName,
  attrs,
}: LockedVariant): void {
  if (archived) {
    const details = {variantId, productName, attrs};
    throw new ConflictError('product_archived', `variantId ${variantId} is archived`, details);
  }
}

export function getLineVariant(
  lockedVariants: LockedVariants,
  variantId: string,
  lineIndex: number,
  currency: string,
): LockedVariant {
  return getFieldVariant(lockedVariants, variantId, `lines.${lineIndex}.variantId`, currency);
}
