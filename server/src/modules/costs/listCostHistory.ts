import type {CostHistoryRecord, Page} from '@plumtill/domain';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {defineKeyset, type PageRequest} from '../../db/pagination';
import {assertBusinessRow} from '../../db/tenancy';
import {matchBranchScope} from '../branches/getBranch';
import {members} from '../members/tables';
import {variants} from '../products/tables';
import {purchases} from '../purchases/tables';
import {sales} from '../sales/tables';
import {costHistory} from './tables';

const keyset = defineKeyset('desc', {version: costHistory.version});

/** avgCost spans all branches, so every step is listed; its document needs access to the branch. */
export async function listCostHistory(
  context: MemberContext,
  variantId: string,
  query: PageRequest,
): Promise<Page<CostHistoryRecord>> {
  const {db, member} = context;
  await assertBusinessRow(db, member, variants, 'variant', variantId);
  const select = db
    .select({
      ...getTableColumns(costHistory),
      id: sql<string>`${costHistory.version}::text`,
      purchaseId: purchases.id,
      supplierName: purchases.supplierName,
      invoiceNumber: purchases.invoiceNumber,
      saleId: sales.id,
      saleNumber: sales.number,
      memberName: members.displayName,
    })
    .from(costHistory)
    .innerJoin(members, eq(members.id, costHistory.memberId))
    .leftJoin(
      purchases,
      and(eq(purchases.id, costHistory.purchaseId), await matchBranchScope(context, purchases)),
    )
    .leftJoin(sales, and(eq(sales.id, costHistory.saleId), await matchBranchScope(context, sales)));
  return keyset.fetchPage(select, eq(costHistory.variantId, variantId), query);
}
