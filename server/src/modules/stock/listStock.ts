import type {
  Page,
  StockLevel,
  StockMove,
  stockMoveQuerySchema,
  stockQuerySchema,
} from '@plumtill/domain';
import {and, eq, getTableColumns, gt, inArray, or, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {matchSearch} from '../../db/search';
import {assertBusinessRow} from '../../db/tenancy';
import {matchBranchScope} from '../branches/getBranch';
import {members} from '../members/tables';
import {products, variants} from '../products/tables';
import {getWarehouse} from '../warehouses/getWarehouse';
import {warehouses} from '../warehouses/tables';
import {VARIANT_REFERENCE_COLUMNS} from './documentLines';
import {stockLevels, stockMoves} from './tables';

const isActiveLevel = sql`(${products.trackStock}
  and not ${products.archived} and not ${variants.archived} and not ${warehouses.archived})`;

/** For a query that joins stockLevels, variants, products and warehouses. */
export const isLowStock = sql<boolean>`(${isActiveLevel} and ${stockLevels.isLow})`;

const levelKeyset = defineKeyset('asc', {
  sortName: products.sortName,
  productId: products.id,
  position: variants.position,
  warehouseSequence: warehouses.sequence,
});
const moveKeyset = defineKeyset('desc', {sequence: stockMoves.sequence});

async function matchStockScope(
  context: MemberContext,
  table: typeof stockLevels | typeof stockMoves,
  {branchId, warehouseId, variantId}: {branchId?: string; warehouseId?: string; variantId?: string},
) {
  const {db, member} = context;
  if (warehouseId) {
    await getWarehouse(db, member, warehouseId);
  }
  await assertBusinessRow(db, member, variants, 'variant', variantId);
  // As a join filter, the scope is estimated at one row for a new business, which misleads the plan.
  const scopedWarehouses = await db
    .select({id: warehouses.id})
    .from(warehouses)
    .where(
      and(
        await matchBranchScope(context, warehouses, branchId),
        matchOptional(warehouses.id, warehouseId),
      ),
    );
  const warehouseIds = scopedWarehouses.map(warehouse => warehouse.id);
  return and(inArray(table.warehouseId, warehouseIds), matchOptional(table.variantId, variantId));
}

/** By product name. An empty level of an archived variant is listed only when asked for by id. */
export async function listStockLevels(
  context: MemberContext,
  query: z.output<typeof stockQuerySchema>,
): Promise<Page<StockLevel>> {
  const {db, member} = context;
  await assertBusinessRow(db, member, products, 'product', query.productId);
  const select = db
    .select({
      ...getTableColumns(stockLevels),
      ...VARIANT_REFERENCE_COLUMNS,
      sortName: products.sortName,
      position: variants.position,
      lowStock: isLowStock,
      branchId: warehouses.branchId,
      warehouseName: warehouses.name,
      warehouseSequence: warehouses.sequence,
    })
    .from(stockLevels)
    .innerJoin(variants, eq(variants.id, stockLevels.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(warehouses, eq(warehouses.id, stockLevels.warehouseId));
  const condition = and(
    eq(products.businessId, member.businessId),
    await matchStockScope(context, stockLevels, query),
    matchOptional(products.id, query.productId),
    matchSearch(variants.searchText, query.search),
    query.lowStock ? isLowStock : undefined,
    query.variantId ? undefined : or(isActiveLevel, gt(stockLevels.qty, 0)),
  );
  return levelKeyset.fetchPage(select, condition, query);
}

export async function listStockMoves(
  context: MemberContext,
  query: z.output<typeof stockMoveQuerySchema>,
): Promise<Page<StockMove>> {
  const select = context.db
    .select({
      ...getTableColumns(stockMoves),
      ...VARIANT_REFERENCE_COLUMNS,
      id: sql<string>`${stockMoves.sequence}::text`,
      warehouseName: warehouses.name,
      createdByName: members.displayName,
    })
    .from(stockMoves)
    .innerJoin(variants, eq(variants.id, stockMoves.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(warehouses, eq(warehouses.id, stockMoves.warehouseId))
    .innerJoin(members, eq(members.id, stockMoves.createdBy));
  const condition = and(
    eq(stockMoves.businessId, context.member.businessId),
    await matchStockScope(context, stockMoves, query),
  );
  return moveKeyset.fetchPage(select, condition, query);
}
