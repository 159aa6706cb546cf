import {and, eq, not} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {ValidationError} from '../../errors';
import {assertBranchActive} from '../branches/getBranch';
import type {WarehouseRow} from './getWarehouse';
import {warehouses} from './tables';

// `key share` conflicts only with archiving and deletion, so it is exempt from the lock order.
const selectActiveWarehouse = prepareQuery((db, params: Placeholders<{id: string}>) =>
  db
    .select({id: warehouses.id})
    .from(warehouses)
    .where(and(eq(warehouses.id, params.id), not(warehouses.archived)))
    .for('key share'),
);

/** Returns false for an archived warehouse. An active one stays active until tx ends. */
export async function lockActiveWarehouse(tx: Transaction, id: string): Promise<boolean> {
  return (await selectActiveWarehouse(tx, {id})).length > 0;
}

export async function assertWarehouseActive(
  tx: Transaction,
  warehouse: WarehouseRow,
  fieldPath: string,
): Promise<void> {
  assertBranchActive({id: warehouse.branchId, archived: warehouse.branchArchived});
  if (!(await lockActiveWarehouse(tx, warehouse.id))) {
    throw new ValidationError(
      {[fieldPath]: `${warehouse.name} is archived`},
      `warehouseId ${warehouse.id} is archived`,
    );
  }
}
