import type {adjustStockSchema, countStockSchema, StockAdjustment} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {requireValue} from '../../errors';
import {assertWarehouseActive} from '../warehouses/activeWarehouse';
import {getWarehouse} from '../warehouses/getWarehouse';
import {assertDistinctLines, assertTracksStock, lockLineVariants} from './documentLines';
import {getFieldVariant, getLockedVariant, type LockedVariant, lockVariants} from './lockVariants';
import {applyStockMoves, assertStockAvailable, lockStockLevels} from './stockWriter';
import {stockAdjustments} from './tables';

/** Locks the variants and their stock levels, and returns the change of each. */
type DeltaResolver = (
  tx: Transaction,
  currency: string,
) => Promise<{variant: LockedVariant; delta: number}[]>;

function createAdjustment(
  context: MemberContext,
  input: {id?: string; warehouseId: string; reason: string},
  resolveDeltas: DeltaResolver,
): Promise<Creation<StockAdjustment>> {
  const {member, now} = context;
  const {warehouseId, reason} = input;
  return createIdempotently<StockAdjustment>(context, {
    id: input.id,
    entityName: 'stock adjustment',
    content: input,
    load: async (tx, id) => {
      await getWarehouse(tx, member, warehouseId, 'warehouseId');
      const [stored] = await tx.select().from(stockAdjustments).where(eq(stockAdjustments.id, id));
      return requireValue(stored, `stock adjustment ${id}`);
    },
    create: async (tx, id) => {
      const warehouse = await getWarehouse(tx, member, warehouseId, 'warehouseId');
      await assertWarehouseActive(tx, warehouse, 'warehouseId');
      const moves = (await resolveDeltas(tx, warehouse.currency))
        .filter(({delta}) => delta !== 0)
        .map(({variant: {variantId, avgCost}, delta}) => ({
          kind: 'adjust' as const,
          refId: id,
          warehouseId,
          variantId,
          delta,
          unitCost: avgCost,
          reason,
        }));
      await applyStockMoves(tx, context, moves);
      const lines = moves.map(({variantId, delta}) => ({variantId, delta}));
      const adjustment = {id, warehouseId, reason, lines, createdAt: now};
      await tx
        .insert(stockAdjustments)
        .values({...adjustment, businessId: member.businessId, createdBy: member.id});
      return adjustment;
    },
  });
}

/** May take reserved stock, because it records a change of physical stock that already happened. */
export function adjustStock(
  context: MemberContext,
  input: z.output<typeof adjustStockSchema>,
): Promise<Creation<StockAdjustment>> {
  const {warehouseId, variantId, delta} = input;
  return createAdjustment(context, input, async (tx, currency) => {
    const variants = await lockVariants(tx, context.member, [variantId], 'share');
    const variant = getFieldVariant(variants, variantId, 'variantId', currency);
    assertTracksStock(variant, 'variantId');
    const lines = [{warehouseId, variantId, qty: -delta}];
    const getLevel = await lockStockLevels(tx, context.member, lines);
    assertStockAvailable(getLevel, variants, lines, {includeReserved: true});
    return [{variant, delta}];
  });
}

/** Applies countedQty - expectedQty, so a sale made between counting and saving still counts. */
export function countStock(
  context: MemberContext,
  input: z.output<typeof countStockSchema>,
): Promise<Creation<StockAdjustment>> {
  assertDistinctLines(input.lines, 'variantId');
  const lines = input.lines.map(line => ({...line, warehouseId: input.warehouseId}));
  return createAdjustment(context, input, async (tx, currency) => {
    const variants = await lockLineVariants(tx, context.member, lines, currency);
    const getLevel = await lockStockLevels(tx, context.member, lines);
    return lines.map(line => {
      const {qty} = getLevel(line);
      return {
        variant: getLockedVariant(variants, line.variantId),
        delta: Math.max(line.countedQty - (line.expectedQty ?? qty), -qty),
      };
    });
  });
}
