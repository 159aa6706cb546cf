import type {createWarehouseSchema, Warehouse} from '@plumtill/domain';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {assertBranchActive} from '../branches/getBranch';
import {lockBranch} from '../branches/lockBranch';
import {listBranchWarehouses, setDefaultSalesWarehouse} from './defaultSalesWarehouse';
import {getWarehouse} from './getWarehouse';
import {warehouses} from './tables';

export function createWarehouse(
  context: MemberContext,
  input: z.output<typeof createWarehouseSchema>,
): Promise<Creation<Warehouse>> {
  const {member} = context;
  const {branchId, name} = input;
  return createIdempotently(context, {
    id: input.id,
    entityName: 'warehouse',
    content: input,
    load: (tx, id) => getWarehouse(tx, member, id),
    create: async (tx, id) => {
      assertBranchActive(await lockBranch(tx, member, branchId, 'branchId'));
      const siblings = await listBranchWarehouses(tx, branchId);
      await tx
        .insert(warehouses)
        .values({id, businessId: member.businessId, branchId, name, isDefaultSales: false});
      if (input.isDefaultSales || !siblings.some(sibling => sibling.isDefaultSales)) {
        await setDefaultSalesWarehouse(tx, {id, branchId});
      }
      return getWarehouse(tx, member, id);
    },
  });
}
