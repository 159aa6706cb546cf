import {
  type CatalogItem,
  type catalogQuerySchema,
  normalizeBarcode,
  normalizeSku,
  type Page,
} from '@plumtill/domain';
import {and, eq, not, or, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchAny, matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {getBranch} from '../branches/getBranch';
import {products, variants} from '../products/tables';
import {stockLevels} from '../stock/tables';

// No edit changes sequence, so a client that reads page after page misses no variant.
const keyset = defineKeyset('asc', {sequence: variants.sequence});

function matchCode(code: string) {
  return or(
    eq(variants.normalizedBarcode, normalizeBarcode(code)),
    eq(variants.normalizedSku, normalizeSku(code)),
  );
}

/** A lookup that matches nothing gives an empty page, which tells a client to drop its copy. */
export async function listCatalog(
  {db, member}: MemberContext,
  query: z.output<typeof catalogQuerySchema>,
): Promise<Page<CatalogItem>> {
  const branch = await getBranch(db, member, query.branchId);
  const homeCurrency = sql`(select home_currency from businesses where id = ${member.businessId})`;
  const salesWarehouseId = sql`(
    select id from warehouses where branch_id = ${branch.id} and is_default_sales
  )`;
  const select = db
    .select({
      sequence: variants.sequence,
      variantId: variants.id,
      productId: variants.productId,
      productName: products.name,
      categoryId: products.categoryId,
      attrs: variants.attrs,
      position: variants.position,
      sku: variants.sku,
      barcode: variants.barcode,
      price: variants.price,
      taxable: products.taxable,
      trackStock: products.trackStock,
      availableQty: sql<number>`greatest(${stockLevels.qty} - ${stockLevels.reservedQty}, 0)`,
    })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .leftJoin(
      stockLevels,
      and(eq(stockLevels.variantId, variants.id), eq(stockLevels.warehouseId, salesWarehouseId)),
    );
  const condition = and(
    eq(variants.businessId, member.businessId),
    not(variants.archived),
    not(products.archived),
    sql`coalesce(${products.currency}, ${homeCurrency}) = ${branch.currency}`,
    matchOptional(variants.productId, query.productId),
    query.variantIds && matchAny(variants.id, query.variantIds),
    query.code ? matchCode(query.code) : undefined,
  );
  return keyset.fetchPage(select, condition, query);
}
