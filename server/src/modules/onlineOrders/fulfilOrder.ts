import {calculateSaleTotals, type OnlineOrder, serializeAmount, toDecimal} from '@plumtill/domain';

import type {MemberContext} from '../../context';
import {claimGeneratedId} from '../../db/idempotency';
import {assertBranchActive, getBranch} from '../branches/getBranch';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {createSales} from '../sales/createSales';
import {SALE_ENTITY_NAME} from '../sales/saleDraft';
import {assertStockAvailable} from '../stock/stockWriter';
import {releaseReservation} from './reservations';
import {transitionOrder} from './transitionOrder';

export function fulfilOrder(context: MemberContext, id: string): Promise<OnlineOrder> {
  return transitionOrder(context, id, ['accepted'], async (tx, order) => {
    const branch = await getBranch(tx, context.member, order.branchId);
    assertBranchActive(branch);
    const stock = await releaseReservation(tx, context, order);
    assertStockAvailable(stock.getLevel, stock.variants, stock.trackedLines, {
      includeReserved: true,
    });

    const saleId = await claimGeneratedId(tx, order.businessId, SALE_ENTITY_NAME);
    const totals = calculateSaleTotals(stock.lines, branch.taxRatePct);
    await createSales(tx, context, [
      {
        id: saleId,
        source: 'online',
        branch,
        warehouseId: stock.warehouseId,
        shift: null,
        soldAt: context.now,
        taxRatePct: branch.taxRatePct,
        totals,
        paidCash: '0.00',
        paidCard: serializeAmount(totals.total),
        reviewReasons: [],
        lines: stock.lines,
      },
    ]);

    const difference = toDecimal(order.storeTotal ?? totals.total).minus(totals.total);
    if (!difference.eq(0)) {
      await appendLedgerEntries(tx, context, [
        {
          branchId: branch.id,
          kind: difference.gt(0) ? 'income' : 'expense',
          amount: serializeAmount(difference),
          refId: id,
          note: `Online order ${order.externalId}: difference from the store's total`,
        },
      ]);
    }
    return {status: 'fulfilled', saleId};
  });
}
