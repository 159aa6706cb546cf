import type {OnlineOrder} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {unnestRows} from '../../db/unnest';
import {assertBranchActive, getBranch} from '../branches/getBranch';
import {assertVariantActive, getLineVariant} from '../stock/lockVariants';
import {applyStockMoves, assertStockAvailable} from '../stock/stockWriter';
import {getSalesWarehouseId} from '../warehouses/getWarehouse';
import {buildReservationMoves, lockOrderStock} from './reservations';
import {onlineOrderLines} from './tables';
import {transitionOrder} from './transitionOrder';

export function acceptOrder(context: MemberContext, id: string): Promise<OnlineOrder> {
  const {member} = context;
  return transitionOrder(context, id, ['new'], async (tx, order) => {
    const branch = await getBranch(tx, member, order.branchId);
    assertBranchActive(branch);
    const warehouseId = await getSalesWarehouseId(tx, branch.id);
    const stock = await lockOrderStock(tx, member, id, warehouseId);
    for (const {variantId, position} of stock.lines) {
      assertVariantActive(getLineVariant(stock.variants, variantId, position, branch.currency));
    }
    assertStockAvailable(stock.getLevel, stock.variants, stock.trackedLines);
    await applyStockMoves(tx, context, buildReservationMoves(stock.trackedLines, 1));

    const {position, variantId, isReserved, orderId} = onlineOrderLines;
    const acceptedLines = stock.lines.map(line => ({...line, isReserved: line.variant.trackStock}));
    const {source, columns} = unnestRows('input', acceptedLines, {position, variantId, isReserved});
    await tx
      .update(onlineOrderLines)
      .set({variantId: columns.variantId, isReserved: columns.isReserved})
      .from(source)
      .where(and(eq(orderId, id), eq(position, columns.position)));
    return {status: 'accepted', warehouseId};
  });
}
