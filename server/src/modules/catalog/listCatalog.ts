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
import {variants} from '../products/tables';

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
  const variantCondition = and(
    eq(variants.businessId, member.businessId),
    not(variants.archived),
    matchOptional(variants.productId, query.productId),
    query.variantIds && matchAny(variants.id, query.variantIds),
    query.code ? matchCode(query.code) : undefined,
    keyset.buildCursorCondition(query.cursor),
  );
  // `offset 0` fixes the join order and makes each join a key lookup. With plain joins the plan is
  // quadratic while the statistics lag behind an import. The rows skip Drizzle's slower mapping.
  const {rows} = await db.execute<CatalogItem & {sequence: number}>(sql`
    select variant.sequence::float8, variant.id as "variantId", variant.product_id as "productId",
      product.name as "productName", product.category_id as "categoryId", variant.attrs,
      variant.position, variant.sku, variant.barcode, variant.price, product.taxable,
      product.track_stock as "trackStock",
      greatest(0, (
        select qty - reserved_qty from stock_levels
        where variant_id = variant.id and warehouse_id = (
          select id from warehouses where branch_id = ${branch.id} and is_default_sales
        )
      )) as "availableQty"
    from (select * from variants where ${variantCondition} order by sequence offset 0) variant,
      lateral (select * from products where id = variant.product_id offset 0) product
    where not product.archived and ${branch.currency} = coalesce(
      product.currency, (select home_currency from businesses where id = ${member.businessId})
    )
    order by variant.sequence
    limit ${query.limit + 1}`);
  return keyset.buildPage(rows, query.limit);
}
