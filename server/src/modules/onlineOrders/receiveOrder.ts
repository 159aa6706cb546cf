import {type inboundOrderSchema, normalizeSku, type OnlineOrder} from '@plumtill/domain';
import {and, eq, not} from 'drizzle-orm';
import type {z} from 'zod';

import type {StoreContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {buildInsert} from '../../db/unnest';
import {createUnknownIdError, requireValue, ValidationError} from '../../errors';
import {assertBranchActive} from '../branches/getBranch';
import {branches} from '../branches/tables';
import {calculateBoundedTotals} from '../sales/saleDraft';
import {loadOrder, selectOrders} from './getOrder';
import {onlineOrderLines, onlineOrders} from './tables';

type InboundOrder = z.output<typeof inboundOrderSchema>;

async function resolveBranch(tx: Transaction, businessId: string, branchId: string | undefined) {
  const isCandidate = branchId ? eq(branches.id, branchId) : not(branches.archived);
  const [branch] = await tx
    .select()
    .from(branches)
    .where(and(eq(branches.businessId, businessId), isCandidate))
    .orderBy(branches.sequence)
    .limit(1)
    .for('key share');
  if (!branch) {
    throw branchId
      ? createUnknownIdError('branch', branchId, 'branchId')
      : new ValidationError({branchId: 'Add a branch first'}, 'the business has no active branch');
  }
  assertBranchActive(branch);
  return branch;
}

/** Returns false when a concurrent delivery stored the same externalId first. */
async function insertOrder(
  tx: Transaction,
  {businessId, now}: StoreContext,
  id: string,
  input: InboundOrder,
): Promise<boolean> {
  const branch = await resolveBranch(tx, businessId, input.branchId);
  // Checked with tax on every line, because a product's tax flag can change before fulfilment.
  const taxableLines = input.lines.map(line => ({...line, taxable: true}));
  calculateBoundedTotals(taxableLines, branch.taxRatePct);
  const {rowCount} = await tx
    .insert(onlineOrders)
    .values({
      ...input,
      id,
      businessId,
      branchId: branch.id,
      storeTotal: input.total,
      receivedAt: now,
    })
    .onConflictDoNothing({target: [onlineOrders.businessId, onlineOrders.externalId]});
  if (!rowCount) {
    return false;
  }
  const lines = input.lines.map((line, position) => ({
    ...line,
    orderId: id,
    position,
    businessId,
    normalizedSku: normalizeSku(line.sku),
  }));
  await tx.execute(buildInsert(onlineOrderLines, lines));
  return true;
}

export async function receiveOrder(
  context: StoreContext,
  input: InboundOrder,
): Promise<Creation<OnlineOrder>> {
  const hasExternalId = and(
    eq(onlineOrders.businessId, context.businessId),
    eq(onlineOrders.externalId, input.externalId),
  );
  async function loadResult(tx: Transaction, isCreated: boolean) {
    const [order] = await selectOrders(tx).where(hasExternalId);
    return {entity: await loadOrder(tx, requireValue(order, 'order')), isCreated};
  }

  // A delivery can repeat by externalId under an unused id, so each step reports isCreated itself.
  const {entity: result} = await createIdempotently(context, {
    id: input.id,
    entityName: 'online order',
    content: input,
    load: tx => loadResult(tx, false),
    create: async (tx, id) => {
      const isRepeat = (await tx.$count(onlineOrders, hasExternalId)) > 0;
      return loadResult(tx, !isRepeat && (await insertOrder(tx, context, id, input)));
    },
  });
  return result;
}
