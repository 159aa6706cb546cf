import {normalizeBarcode, normalizeSearchText, normalizeSku} from '@plumtill/domain';
import {and, eq, exists, inArray, or, type SQL, sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import {matchSearch} from '../../db/search';
import {products, variants} from '../products/tables';
import {saleLines, sales} from './tables';

/**
 * Up to this many matching variants are passed to the sales query by id, which tells the planner
 * how rare they are. With more, matching sales are frequent enough to be found in date order.
 */
const MAX_LISTED_VARIANT_COUNT = 200;

/** Matches search as a sale number or a receipt code, either with an optional `#`. */
export function matchSaleReference(search: string): SQL | undefined {
  const reference = normalizeSearchText(search).replace(/^#\s*/, '').toUpperCase();
  return or(
    /^\d{1,9}$/.test(reference) ? eq(sales.number, Number(reference)) : undefined,
    eq(sales.receiptCode, reference),
  );
}

/** Digits alone must be a whole word of the name, or "12" would match most barcodes. */
function matchVariantWords(search: string): SQL | undefined {
  const text = normalizeSearchText(search);
  const wholeWordCondition = sql`exists (select from ${products}
    where ${products.id} = ${variants.productId} and ${products.sortName} ~ ${`\\m${text}\\M`})`;
  return and(
    matchSearch(variants.searchText, search),
    /^\d+$/.test(text) ? wholeWordCondition : undefined,
  );
}

/** Matches the sales with a line whose variant has search as its barcode, SKU or words. */
export async function matchSoldItem({db, member}: MemberContext, search: string): Promise<SQL> {
  const variantCondition = and(
    eq(variants.businessId, member.businessId),
    or(
      eq(variants.normalizedBarcode, normalizeBarcode(search)),
      eq(variants.normalizedSku, normalizeSku(search)),
      matchVariantWords(search),
    ),
  );
  const selectVariantIds = () =>
    db.select({id: variants.id}).from(variants).where(variantCondition);
  const rows = await selectVariantIds().limit(MAX_LISTED_VARIANT_COUNT + 1);
  const variantIds = rows.map(row => row.id);
  const lineCondition =
    variantIds.length > MAX_LISTED_VARIANT_COUNT
      ? inArray(saleLines.variantId, selectVariantIds())
      : matchAny(saleLines.variantId, variantIds);
  return exists(
    db
      .select({id: saleLines.id})
      .from(saleLines)
      .where(and(eq(saleLines.saleId, sales.id), lineCondition)),
  );
}
