import type {Page, productQuerySchema, ProductSummary} from '@plumtill/domain';
import {and, eq, exists, getTableColumns, type SQL, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {matchSearch} from '../../db/search';
import {getCategory, matchCategorySubtree} from '../categories/categoryTree';
import {products, variants} from './tables';

const keyset = defineKeyset('asc', {sortName: products.sortName, id: products.id});

function aggregateActiveVariants<Result>(aggregate: SQL): SQL<Result> {
  return sql`(
    select ${aggregate} from variants where product_id = products.id and not variants.archived
  )`;
}

/** search matches the name, and the attribute values, SKU and barcode of any one variant. */
export async function listProducts(
  {db, member}: MemberContext,
  query: z.output<typeof productQuerySchema>,
): Promise<Page<ProductSummary>> {
  const category = query.categoryId ? await getCategory(db, member, query.categoryId) : undefined;
  const searchCondition = matchSearch(variants.searchText, query.search);
  const select = db
    .select({
      ...getTableColumns(products),
      variantCount: aggregateActiveVariants<number>(sql`count(*)::integer`),
      minPrice: aggregateActiveVariants<string>(sql`coalesce(min(price), products.base_price)`),
      maxPrice: aggregateActiveVariants<string>(sql`coalesce(max(price), products.base_price)`),
    })
    .from(products);
  const matchingVariants = db
    .select({id: variants.id})
    .from(variants)
    .where(and(eq(variants.productId, products.id), searchCondition));
  const condition = and(
    eq(products.businessId, member.businessId),
    matchOptional(products.archived, query.archived ?? (query.includeArchived ? undefined : false)),
    category && matchCategorySubtree(products.categoryId, category.id),
    searchCondition && exists(matchingVariants),
  );
  return keyset.fetchPage(select, condition, query);
}
