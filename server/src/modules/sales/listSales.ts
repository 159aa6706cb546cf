import {
  canViewAllSales,
  type Page,
  PREVIEW_LINE_COUNT,
  type saleQuerySchema,
  type SaleSummary,
} from '@plumtill/domain';
import {and, eq, getTableColumns, lt, or, type SQL} from 'drizzle-orm';
import type {z} from 'zod';

import {groupBy} from '../../collections';
import type {MemberContext} from '../../context';
import {matchAny, matchDateRange, matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {matchBranchScope} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {members} from '../members/tables';
import {getBranchShift} from '../shifts/getShift';
import {getChange} from './getSale';
import {matchSaleReference, matchSoldItem} from './saleSearch';
import {saleLines, sales} from './tables';

type SaleQuery = z.output<typeof saleQuerySchema>;

const KEY_COLUMNS = {soldAt: sales.soldAt, sequence: sales.sequence};
const keyset = defineKeyset('desc', KEY_COLUMNS);

const selectPreviewLines = prepareQuery((db, params: Placeholders<{saleIds: string[]}>) =>
  db
    .select({
      saleId: saleLines.saleId,
      productName: saleLines.productName,
      attrs: saleLines.attrs,
      qty: saleLines.qty,
    })
    .from(saleLines)
    .where(
      and(matchAny(saleLines.saleId, params.saleIds), lt(saleLines.position, PREVIEW_LINE_COUNT)),
    )
    .orderBy(saleLines.position),
);

/** Each branch's sales are matched against the days of its own time zone. */
async function matchSaleDates(
  {db, member}: MemberContext,
  query: SaleQuery,
): Promise<SQL | undefined> {
  const queriedBranches = await db
    .select({id: branches.id, timeZone: branches.timeZone})
    .from(branches)
    .where(
      and(eq(branches.businessId, member.businessId), matchOptional(branches.id, query.branchId)),
    );
  return or(
    ...queriedBranches.map(({id, timeZone}) =>
      and(eq(sales.branchId, id), matchDateRange(sales.soldAt, query, timeZone)),
    ),
  );
}

async function matchFilters(context: MemberContext, query: SaleQuery): Promise<SQL | undefined> {
  const {db, member} = context;
  if (query.shiftId) {
    await getBranchShift(db, member, query.shiftId);
  }
  return and(
    await matchBranchScope(context, sales, query.branchId),
    canViewAllSales(member) ? undefined : eq(sales.memberId, member.id),
    matchOptional(sales.shiftId, query.shiftId),
    matchOptional(sales.total, query.total),
    matchOptional(sales.needsReview, query.needsReview),
    query.from || query.to ? await matchSaleDates(context, query) : undefined,
  );
}

/** The item matches of the page are resolved first, because no index serves `… OR EXISTS (…)`. */
async function matchSaleSearch(
  context: MemberContext,
  filters: SQL | undefined,
  {search, cursor, limit}: SaleQuery,
): Promise<SQL | undefined> {
  if (!search) {
    return undefined;
  }
  const {items} = await keyset.fetchPage(
    context.db.select({id: sales.id, ...KEY_COLUMNS}).from(sales),
    and(filters, await matchSoldItem(context, search)),
    {cursor, limit: limit + 1},
  );
  const saleIds = items.map(sale => sale.id);
  return or(matchSaleReference(search), matchAny(sales.id, saleIds));
}

export async function listSales(
  context: MemberContext,
  query: SaleQuery,
): Promise<Page<SaleSummary>> {
  const {db} = context;
  const filters = await matchFilters(context, query);
  const {items, nextCursor} = await keyset.fetchPage(
    db
      .select({...getTableColumns(sales), memberName: members.displayName})
      .from(sales)
      .innerJoin(members, eq(members.id, sales.memberId)),
    and(filters, await matchSaleSearch(context, filters, query)),
    query,
  );
  const lines = await selectPreviewLines(db, {saleIds: items.map(sale => sale.id)});
  const linesBySaleId = groupBy(lines, line => line.saleId);
  return {
    items: items.map(sale => ({
      ...sale,
      change: getChange(sale),
      previewLines: linesBySaleId.get(sale.id) ?? [],
    })),
    nextCursor,
  };
}
