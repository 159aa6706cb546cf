import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {ConflictError} from '../../errors';
import {shifts} from '../shifts/tables';
import {lockWarehouse, setDefaultSalesWarehouse} from './defaultSalesWarehouse';
import {warehouses} from './tables';

/** The oldest active sibling succeeds a deleted default sales warehouse. */
export function deleteWarehouse({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    const {warehouse, siblings} = await lockWarehouse(tx, member, id);
    await tx.delete(warehouses).where(eq(warehouses.id, id));
    if (!warehouse.isDefaultSales) {
      return;
    }
    const successor = siblings.find(sibling => !sibling.archived);
    if (successor) {
      await setDefaultSalesWarehouse(tx, successor);
    } else if ((await tx.$count(shifts, eq(shifts.branchId, warehouse.branchId))) > 0) {
      // A device may hold queued sales of those shifts, and syncing them needs a warehouse.
      throw new ConflictError(
        'has_records',
        `warehouseId ${id} is the last of a branch with shifts`,
      );
    }
  });
}
