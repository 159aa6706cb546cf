import type {AuthenticatedMember, MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {ConflictError, requireValue} from '../../errors';
import {getLockedVariant, lockVariants} from '../stock/lockVariants';
import {applyStockMoves, lockStockLevels, type NewStockMove} from '../stock/stockWriter';
import {type OrderRow, selectOrderLines} from './getOrder';

/** Locks the order's variants and their levels in warehouseId; 409 if a line has no variant. */
export async function lockOrderStock(
  tx: Transaction,
  member: AuthenticatedMember,
  orderId: string,
  warehouseId: string,
) {
  const orderLines = await selectOrderLines(tx, [orderId]);
  const variantIds = orderLines.flatMap(line => line.variantId ?? []);
  const variants = await lockVariants(tx, member, variantIds, 'share');
  const unmatchedLines = orderLines.filter(line => !variants.has(line.variantId ?? ''));
  if (unmatchedLines.length > 0) {
    const skus = [...new Set(unmatchedLines.map(line => line.sku))];
    throw new ConflictError('unmatched_sku', `no variant has sku ${skus[0]}`, {skus});
  }

  const lines = orderLines.map(line => {
    const variant = getLockedVariant(variants, line.variantId ?? '');
    return {...line, variant, variantId: variant.variantId, warehouseId};
  });
  const stockLines = lines.filter(line => line.variant.trackStock || line.isReserved);
  const getLevel = await lockStockLevels(tx, member, stockLines);
  return {lines, trackedLines: lines.filter(line => line.variant.trackStock), variants, getLevel};
}

type LockedOrderLine = Awaited<ReturnType<typeof lockOrderStock>>['lines'][number];

export function buildReservationMoves(lines: LockedOrderLine[], sign: 1 | -1): NewStockMove[] {
  return lines.map(({orderId, warehouseId, variantId, variant, qty}) => ({
    kind: 'order_reserve',
    refId: orderId,
    warehouseId,
    variantId,
    delta: sign * qty,
    unitCost: variant.avgCost,
  }));
}

/** order must be accepted. Its stock stays locked for the rest of the transaction. */
export async function releaseReservation(tx: Transaction, context: MemberContext, order: OrderRow) {
  const warehouseId = requireValue(order.warehouseId, `warehouseId of order ${order.id}`);
  const stock = await lockOrderStock(tx, context.member, order.id, warehouseId);
  const reservedLines = stock.lines.filter(line => line.isReserved);
  await applyStockMoves(tx, context, buildReservationMoves(reservedLines, -1));
  return {...stock, warehouseId};
}
