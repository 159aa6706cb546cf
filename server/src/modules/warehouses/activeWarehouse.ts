import {and, eq, not} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {ValidationError} from '../../errors';
import {assertBranchActive} from '../branches/getBranch';
import {branches} from '../branches/tables';
import type {WarehouseRow} from './getWarehouse';
import {warehouses} from './tables';

// `key share` conflicts only with archiving and deletion, so it is exempt from the lock order.
const selectActiveWarehouse = prepareQuery((db, params: Placeholders<{id: string}>) =>
  db
    .select({branchArchived: branches.archived})
    .from(warehouses)
    .innerJoin(branches, eq(branches.id, warehouses.branchId))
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
  const [activeWarehouse] = await selectActiveWarehouse(tx, {id: warehouse.id});
  const {branchArchived} = activeWarehouse ?? warehouse;
  assertBranchActive({id: warehouse.branchId, archived: branchArchived});
  if (!activeWarehouse) {
    throw new ValidationError(
      {[fieldPath]: `${warehouse.name} is archived`},
      `warehouseId ${warehouse.id} is archived`,
    );
  }
}
