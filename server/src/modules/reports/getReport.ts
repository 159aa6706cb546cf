import type {Report, reportQuerySchema} from '@plumtill/domain';
import {and, desc, eq, ne, or, type SQL, sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import type {Database} from '../../db/database';
import {requireValue} from '../../errors';
import {branches} from '../branches/tables';
import {members} from '../members/tables';
import {products} from '../products/tables';
import {resolveReportScope} from './resolveReportScope';
import {sumAmounts, sumIntegers} from './sums';
import {dailyTotals, dailyVariantTotals} from './tables';

const TOP_PRODUCT_COUNT = 10;

const SALES_FIGURES = {
  saleCount: sumIntegers(dailyTotals.saleCount),
  salesTotal: sumAmounts(dailyTotals.salesTotal),
  profit: sumAmounts(
    sql`${dailyTotals.salesTotal} - ${dailyTotals.tax} - ${dailyTotals.costTotal}`,
  ),
};

const TOTAL_FIGURES = {
  ...SALES_FIGURES,
  cashTotal: sumAmounts(dailyTotals.cashTotal),
  cardTotal: sumAmounts(dailyTotals.cardTotal),
  onlineTotal: sumAmounts(dailyTotals.onlineTotal),
  refundTotal: sumAmounts(dailyTotals.refundTotal),
  tax: sumAmounts(dailyTotals.tax),
  costTotal: sumAmounts(dailyTotals.costTotal),
  qtySold: sumIntegers(dailyTotals.qtySold),
  qtyReceived: sumIntegers(dailyTotals.qtyReceived),
};

/** Excludes the rows that hold only received quantities. */
const HAS_SALES_ACTIVITY = or(
  ne(dailyTotals.saleCount, 0),
  ne(dailyTotals.salesTotal, '0'),
  ne(dailyTotals.costTotal, '0'),
);

/** The queries are small and run in sequence, so they occupy one connection of the pool. */
async function selectTotals(db: Database, condition: SQL | undefined) {
  const {date, branchId, memberId} = dailyTotals;
  const salesCondition = and(condition, HAS_SALES_ACTIVITY);
  const [totals] = await db.select(TOTAL_FIGURES).from(dailyTotals).where(condition);
  const byDay = await db
    .select({date, ...SALES_FIGURES})
    .from(dailyTotals)
    .where(salesCondition)
    .groupBy(date)
    .orderBy(date);
  const byBranch = await db
    .select({branchId: branches.id, name: branches.name, ...SALES_FIGURES})
    .from(dailyTotals)
    .innerJoin(branches, eq(branches.id, branchId))
    .where(salesCondition)
    .groupBy(branches.id)
    .orderBy(desc(SALES_FIGURES.salesTotal), branches.sequence);
  const byMember = await db
    .select({memberId: members.id, name: members.displayName, ...SALES_FIGURES})
    .from(dailyTotals)
    .leftJoin(members, eq(members.id, memberId))
    .where(salesCondition)
    .groupBy(members.id)
    .orderBy(desc(SALES_FIGURES.salesTotal), members.sequence);
  return {...requireValue(totals, 'aggregate row'), byDay, byBranch, byMember};
}

function selectTopProducts(db: Database, condition: SQL | undefined) {
  const {productId} = dailyVariantTotals;
  const qtySold = sumIntegers(dailyVariantTotals.qtySold);
  const netSales = sumAmounts(dailyVariantTotals.netSales);
  const top = db
    .select({productId, qtySold: qtySold.as('qty_sold'), netSales: netSales.as('net_sales')})
    .from(dailyVariantTotals)
    .where(condition)
    .groupBy(productId)
    .having(or(ne(qtySold, 0), ne(netSales, '0')))
    .orderBy(desc(netSales), productId)
    .limit(TOP_PRODUCT_COUNT)
    .as('top');
  return db
    .select({
      productId: products.id,
      name: products.name,
      qtySold: top.qtySold,
      netSales: top.netSales,
    })
    .from(top)
    .innerJoin(products, eq(products.id, top.productId))
    .orderBy(desc(top.netSales), products.id);
}

export async function getReport(
  context: MemberContext,
  query: z.output<typeof reportQuerySchema>,
): Promise<Report> {
  const {currency, matchRollup} = await resolveReportScope(context, query);
  const [totals, topProducts] = await Promise.all([
    selectTotals(context.db, matchRollup(dailyTotals)),
    selectTopProducts(context.db, matchRollup(dailyVariantTotals)),
  ]);
  return {...totals, currency, topProducts};
}
