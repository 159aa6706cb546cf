import {normalizeSearchText, type PurchasePage, type purchaseQuerySchema} from '@plumtill/domain';
import {and, count, eq, getTableColumns, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {matchSearch} from '../../db/search';
import {matchBranchScope} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {selectLinePreview} from '../stock/documentLines';
import {warehouses} from '../warehouses/tables';
import {backorders} from './getPurchase';
import {purchaseLines, purchases} from './tables';

const keyset = defineKeyset('desc', {sequence: purchases.sequence});

export async function listPurchases(
  context: MemberContext,
  query: z.output<typeof purchaseQuerySchema>,
): Promise<PurchasePage> {
  const {db} = context;
  const {supplierName, invoiceNumber} = query;
  const condition = and(
    await matchBranchScope(context, purchases, query.branchId),
    matchOptional(purchases.status, query.status),
    matchSearch(purchases.searchText, query.search),
    matchOptional(
      purchases.normalizedSupplierName,
      supplierName && normalizeSearchText(supplierName),
    ),
    invoiceNumber ? sql`lower(${purchases.invoiceNumber}) = lower(${invoiceNumber})` : undefined,
  );
  const select = db
    .select({
      ...getTableColumns(purchases),
      ...selectLinePreview(purchaseLines.purchaseId, purchases.id),
      warehouseName: warehouses.name,
      backorderId: backorders.id,
    })
    .from(purchases)
    .innerJoin(warehouses, eq(warehouses.id, purchases.warehouseId))
    .leftJoin(backorders, eq(backorders.backorderOfId, purchases.id));
  const selectTotals = db
    .select({
      currency: branches.currency,
      purchaseCount: count(),
      total: sql<string>`sum(${purchases.total})`,
    })
    .from(purchases)
    .innerJoin(branches, eq(branches.id, purchases.branchId))
    .where(condition)
    .groupBy(branches.currency)
    .orderBy(branches.currency);
  const [page, totals] = await Promise.all([
    keyset.fetchPage(select, condition, query),
    selectTotals,
  ]);
  return {...page, totals};
}
