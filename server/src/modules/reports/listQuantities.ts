import type {Page, quantitiesQuerySchema, VariantQuantities} from '@plumtill/domain';
import {eq, ne, or} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {defineKeyset} from '../../db/pagination';
import {products, variants} from '../products/tables';
import {VARIANT_REFERENCE_COLUMNS} from '../stock/documentLines';
import {resolveReportScope} from './resolveReportScope';
import {sumIntegers} from './sums';
import {dailyVariantTotals} from './tables';

// The subquery keeps the rollup's column names and types, so an alias of the table describes it.
const SUBQUERY_NAME = 'quantities';
const {qtySold, qtyReceived, variantId} = alias(dailyVariantTotals, SUBQUERY_NAME);
const keyset = defineKeyset('desc', {qtySold, qtyReceived, variantId});

export async function listQuantities(
  context: MemberContext,
  query: z.output<typeof quantitiesQuerySchema>,
): Promise<Page<VariantQuantities>> {
  const {db} = context;
  const {matchRollup} = await resolveReportScope(context, query);
  const quantities = db
    .select({
      variantId: dailyVariantTotals.variantId,
      qtySold: sumIntegers(dailyVariantTotals.qtySold).as('qty_sold'),
      qtyReceived: sumIntegers(dailyVariantTotals.qtyReceived).as('qty_received'),
    })
    .from(dailyVariantTotals)
    .where(matchRollup(dailyVariantTotals))
    .groupBy(dailyVariantTotals.variantId)
    .as(SUBQUERY_NAME);
  const select = db
    .select({
      variantId: variants.id,
      ...VARIANT_REFERENCE_COLUMNS,
      qtySold: quantities.qtySold,
      qtyReceived: quantities.qtyReceived,
    })
    .from(quantities)
    .innerJoin(variants, eq(variants.id, variantId))
    .innerJoin(products, eq(products.id, variants.productId));
  return keyset.fetchPage(select, or(ne(qtySold, 0), ne(qtyReceived, 0)), query);
}
