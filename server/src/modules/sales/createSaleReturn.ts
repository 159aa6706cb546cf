import {type SaleReturn, serializeAmount} from '@plumtill/domain';
import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {prepareSql} from '../../db/statements';
import {buildInsert, unnestRows} from '../../db/unnest';
import {requireValue} from '../../errors';
import {getLocalDate} from '../../localDate';
import {applyCostLines} from '../costs/costWriter';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {incrementRollups, type RollupIncrements} from '../reports/incrementRollups';
import {incrementShiftTotals} from '../shifts/incrementShiftTotals';
import {
  assertCashAvailable,
  assertShiftAtBranch,
  lockOpenShift,
  lockOwnOpenShift,
} from '../shifts/lockShifts';
import {getLockedVariant, type LockedVariants, lockVariants} from '../stock/lockVariants';
import {applyStockMoves, lockStockLevels} from '../stock/stockWriter';
import {lockActiveWarehouse} from '../warehouses/activeWarehouse';
import {getSale, lockSale, type SaleLineRow, type SaleRow, selectSaleLines} from './getSale';
import {planSaleReturn, type SaleReturnInput, type SaleReturnPlan} from './planSaleReturn';
import {listSaleReturns} from './saleAmendments';
import {saleLines, saleReturnLines, saleReturns} from './tables';

const insertReturn = prepareSql<{
  saleId: string;
  status: SaleRow['status'];
  saleLines: SaleLineRow[];
  returns: (typeof saleReturns.$inferInsert)[];
  returnLines: (typeof saleReturnLines.$inferInsert)[];
}>(params => {
  const {id, returnedQty, restockedQty} = saleLines;
  return sql`
    with updated_sale as (
      update sales set status = ${params.status} where id = ${params.saleId}
    ), updated_lines as (
      update sale_lines set returned_qty = input.returned_qty, restocked_qty = input.restocked_qty
      from ${unnestRows('input', params.saleLines, {id, returnedQty, restockedQty}).source}
      where sale_id = ${params.saleId} and sale_lines.id = input.id
        and sale_lines.returned_qty <> input.returned_qty
    ), inserted_return as (${buildInsert(saleReturns, params.returns)})
    ${buildInsert(saleReturnLines, params.returnLines)}`;
});

async function lockReturnedVariants(
  tx: Transaction,
  {member}: MemberContext,
  saleId: string,
  input: SaleReturnInput,
): Promise<LockedVariants> {
  const lineIds = new Set(input.lines.map(line => line.saleLineId));
  const lines = await selectSaleLines(tx, {saleIds: [saleId]});
  const variantIds = lines.filter(line => lineIds.has(line.id)).map(line => line.variantId);
  return lockVariants(tx, member, variantIds, 'no key update');
}

async function restockGoods(
  tx: Transaction,
  context: MemberContext,
  {id: saleId, warehouseId}: Pick<SaleRow, 'id' | 'warehouseId'>,
  variants: LockedVariants,
  plan: SaleReturnPlan,
): Promise<void> {
  const lines = plan.lines.flatMap(({restock, saleLineId, qty, saleLine}) => {
    const {variantId, trackStock, restockCost: unitCost} = saleLine;
    return restock && trackStock && variants.get(variantId)?.trackStock
      ? [{id: saleLineId, warehouseId, variantId, qty, unitCost}]
      : [];
  });
  if (lines.length === 0) {
    return;
  }
  await applyCostLines(tx, context, {kind: 'sale_return', saleId}, lines);
  await lockStockLevels(tx, context.member, lines);
  await applyStockMoves(
    tx,
    context,
    lines.map(line => ({...line, kind: 'return', delta: line.qty, refId: saleId})),
  );
}

/** A return counts on its own date, against the member who made the sale. */
function buildReturnRollups(
  {branchId, memberId}: SaleRow,
  date: string,
  variants: LockedVariants,
  plan: SaleReturnPlan,
): RollupIncrements {
  const key = {branchId, date, memberId};
  return {
    totals: [
      {
        ...key,
        qtySold: -plan.qty,
        salesTotal: serializeAmount(plan.total.neg()),
        refundTotal: serializeAmount(plan.total),
        tax: serializeAmount(plan.tax.neg()),
        costTotal: serializeAmount(plan.costTotal.neg()),
      },
    ],
    variantTotals: plan.lines.map(({saleLine: {variantId}, qty, net}) => ({
      ...key,
      variantId,
      productId: getLockedVariant(variants, variantId).productId,
      qtySold: -qty,
      netSales: serializeAmount(net.neg()),
    })),
  };
}

async function insertSaleReturn(
  tx: Transaction,
  context: MemberContext,
  saleId: string,
  input: SaleReturnInput & {id: string},
): Promise<SaleReturn> {
  const {member, now} = context;
  const sale = await lockSale(tx, member, saleId);
  const {businessId, branchId} = sale;
  const shift = input.shiftId
    ? await lockOpenShift(tx, member, input.shiftId, 'shiftId')
    : await lockOwnOpenShift(tx, member, branchId);
  assertShiftAtBranch(shift, branchId);
  const variants = await lockReturnedVariants(tx, context, saleId, input);

  // The lines are read again under the variant locks: a cost correction changes restockCost.
  const lines = await selectSaleLines(tx, {saleIds: [saleId]});
  const returns = sale.status === 'completed' ? [] : await listSaleReturns(tx, 'saleId', [saleId]);
  const plan = planSaleReturn({...sale, lines, returns}, input);
  if (plan.refundCash.gt(0)) {
    assertCashAvailable(shift, plan.refundCash);
  }

  const isWarehouseActive = await lockActiveWarehouse(tx, sale.warehouseId);
  const warehouseId = isWarehouseActive ? sale.warehouseId : shift.salesWarehouseId;
  await restockGoods(tx, context, {id: saleId, warehouseId}, variants, plan);

  const saleReturn = {
    id: input.id,
    businessId,
    saleId,
    shiftId: shift.id,
    memberId: member.id,
    tax: serializeAmount(plan.tax),
    total: serializeAmount(plan.total),
    refundCash: serializeAmount(plan.refundCash),
    refundCard: input.refundCard,
    costTotal: serializeAmount(plan.costTotal),
    isCashRefundOfCardPayment: plan.isCashRefundOfCardPayment,
    reason: input.reason ?? null,
    createdAt: now,
  };
  const returnLines = plan.lines.map(({saleLine, ...line}, position) => ({
    ...saleLine,
    ...line,
    saleReturnId: input.id,
    position,
    net: serializeAmount(line.net),
  }));
  const status = plan.isFullyReturned ? 'returned' : 'partially_returned';
  const rollups = buildReturnRollups(
    sale,
    getLocalDate(now, shift.branch.timeZone),
    variants,
    plan,
  );
  const amount = serializeAmount(plan.total.neg());
  await Promise.all([
    insertReturn(tx, {
      saleId,
      status,
      saleLines: plan.updatedSaleLines,
      returns: [saleReturn],
      returnLines,
    }),
    incrementShiftTotals(tx, [
      {id: shift.id, cashRefunds: saleReturn.refundCash, cardRefunds: saleReturn.refundCard},
    ]),
    incrementRollups(tx, context, rollups),
    appendLedgerEntries(tx, context, [
      {branchId, kind: 'refund', amount, refId: saleId, note: saleReturn.reason},
    ]),
  ]);
  return {
    ...saleReturn,
    lines: returnLines,
    saleNumber: sale.number,
    memberName: member.displayName,
  };
}

export function createSaleReturn(
  context: MemberContext,
  saleId: string,
  input: SaleReturnInput,
): Promise<Creation<SaleReturn>> {
  return createIdempotently(context, {
    id: input.id,
    entityName: 'sale return',
    content: [saleId, input],
    create: (tx, id) => insertSaleReturn(tx, context, saleId, {...input, id}),
    load: async (tx, id) => {
      const {returns} = await getSale(tx, context.member, saleId);
      const original = returns.find(saleReturn => saleReturn.id === id);
      return requireValue(original, `sale return ${id}`);
    },
  });
}
