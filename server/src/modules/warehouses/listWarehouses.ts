import type {Page, Warehouse, warehouseQuerySchema} from '@plumtill/domain';
import {and, not} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {defineKeyset} from '../../db/pagination';
import {matchBranchScope} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {selectWarehouses} from './getWarehouse';
import {warehouses} from './tables';

const keyset = defineKeyset('asc', {sequence: warehouses.sequence});

export async function listWarehouses(
  context: MemberContext,
  query: z.output<typeof warehouseQuerySchema>,
): Promise<Page<Warehouse>> {
  const condition = and(
    await matchBranchScope(context, warehouses, query.branchId),
    query.includeArchived ? undefined : and(not(warehouses.archived), not(branches.archived)),
  );
  return keyset.fetchPage(selectWarehouses(context.db), condition, query);
}
