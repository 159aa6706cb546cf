import {normalizeBarcode, normalizeSearchText, normalizeSku} from '@plumtill/domain';
import {and, eq, inArray, or, type SQL, sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {matchAny} from '../../db/conditions';
import {matchSearch} from '../../db/search';
import {products, variants} from '../products/tables';
import {saleLines, sales} from './tables';

/** Up to this many variants are listed by id, which lets the planner estimate their lines. */
const MAX_LISTED_VARIANT_COUNT = 200;
/** Up to this many lines are sorted by date. With more, reading sales by date fills a page sooner. */
const MAX_SORTED_LINE_COUNT = 6000;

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

function matchAnyLine(lineCondition: SQL): SQL {
  return sql`exists (select from ${saleLines} where sale_id = ${sales.id} and ${lineCondition})`;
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
  if (variantIds.length > MAX_LISTED_VARIANT_COUNT) {
    return matchAnyLine(inArray(saleLines.variantId, selectVariantIds()));
  }

  const lineCondition = matchAny(saleLines.variantId, variantIds);
  const lineCount = await db.$count(
    sql`(select from ${saleLines} where ${lineCondition} limit ${MAX_SORTED_LINE_COUNT + 1}) as lines`,
  );
  return lineCount > MAX_SORTED_LINE_COUNT
    ? matchAnyLine(lineCondition)
    : sql`${sales.id} = any(array(select sale_id from ${saleLines} where ${lineCondition}))`;
}
