import type {updateWarehouseSchema, Warehouse} from '@plumtill/domain';
import {and, eq, gt, or} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {ConflictError, ValidationError} from '../../errors';
import {assertNoSentTransfers} from '../branches/archivalChecks';
import {stockLevels} from '../stock/tables';
import {lockWarehouse, setDefaultSalesWarehouse} from './defaultSalesWarehouse';
import {getWarehouse} from './getWarehouse';
import {warehouses} from './tables';

async function assertWarehouseEmpty(tx: Transaction, id: string): Promise<void> {
  const hasStock = or(gt(stockLevels.qty, 0), gt(stockLevels.reservedQty, 0));
  const levelCount = await tx.$count(stockLevels, and(eq(stockLevels.warehouseId, id), hasStock));
  if (levelCount > 0) {
    throw new ConflictError('has_stock', `warehouseId ${id} holds stock of ${levelCount} variants`);
  }
}

export function updateWarehouse(
  {db, member}: MemberContext,
  id: string,
  input: z.output<typeof updateWarehouseSchema>,
): Promise<Warehouse> {
  return runTransaction(db, async tx => {
    const {warehouse, siblings} = await lockWarehouse(tx, member, id);
    const {name, archived, isDefaultSales} = {...warehouse, ...input};
    if (warehouse.isDefaultSales && (archived || !isDefaultSales)) {
      throw new ValidationError({
        [archived ? 'archived' : 'isDefaultSales']: 'Choose another warehouse to sell from first',
      });
    }
    if (archived && isDefaultSales) {
      throw new ValidationError({isDefaultSales: 'Restore this warehouse before selling from it'});
    }
    if (archived && !warehouse.archived) {
      // Waits for the transactions that have called lockActiveWarehouse, and blocks later ones.
      await tx.select().from(warehouses).where(eq(warehouses.id, id)).for('update');
      await assertWarehouseEmpty(tx, id);
      await assertNoSentTransfers(tx, member.businessId, eq(warehouses.id, id));
    }
    await tx.update(warehouses).set({name, archived}).where(eq(warehouses.id, id));
    if (isDefaultSales || (!archived && !siblings.some(sibling => sibling.isDefaultSales))) {
      await setDefaultSalesWarehouse(tx, warehouse);
    }
    return getWarehouse(tx, member, id);
  });
}
