import type {Page, transferQuerySchema, TransferSummary, Warehouse} from '@plumtill/domain';
import {and, eq, inArray, not, or} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchOptional, matchOptionalFlag} from '../../db/conditions';
import {defineKeyset, type PageRequest} from '../../db/pagination';
import {matchBranchScope} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {selectWarehouses} from '../warehouses/getWarehouse';
import {warehouses} from '../warehouses/tables';
import {fromWarehouses, selectTransfers, toWarehouses} from './getTransfer';
import {transfers} from './tables';

export const isPendingTransfer = inArray(transfers.status, ['draft', 'sent']);

const transferKeyset = defineKeyset('desc', {sequence: transfers.sequence});
const destinationKeyset = defineKeyset('asc', {sequence: warehouses.sequence});

export async function listTransfers(
  context: MemberContext,
  query: z.output<typeof transferQuerySchema>,
): Promise<Page<TransferSummary>> {
  const condition = and(
    eq(transfers.businessId, context.member.businessId),
    or(
      await matchBranchScope(context, fromWarehouses, query.branchId),
      await matchBranchScope(context, toWarehouses, query.branchId),
    ),
    matchOptional(transfers.status, query.status),
    matchOptionalFlag(isPendingTransfer, query.pending),
  );
  return transferKeyset.fetchPage(selectTransfers(context.db), condition, query);
}

/** Every active warehouse of the business: sending needs no access to the destination branch. */
export function listTransferDestinations(
  {db, member}: MemberContext,
  query: PageRequest,
): Promise<Page<Warehouse>> {
  const condition = and(
    eq(warehouses.businessId, member.businessId),
    not(warehouses.archived),
    not(branches.archived),
  );
  return destinationKeyset.fetchPage(selectWarehouses(db), condition, query);
}
