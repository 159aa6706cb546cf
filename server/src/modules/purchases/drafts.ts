import {
  type createPurchaseSchema,
  normalizeSearchText,
  type Purchase,
  type updatePurchaseSchema,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {buildSearchText} from '../../db/search';
import {buildInsert} from '../../db/unnest';
import {lockLineVariants} from '../stock/documentLines';
import {assertVariantActive} from '../stock/lockVariants';
import {assertWarehouseActive} from '../warehouses/activeWarehouse';
import {getWarehouse} from '../warehouses/getWarehouse';
import {getPurchase, lockPurchase} from './getPurchase';
import {calculateCheckedTotal} from './purchaseWriter';
import {purchaseLines, purchases} from './tables';

type DraftInput = z.output<typeof updatePurchaseSchema>;

/** Inserts the draft, or replaces the content of the draft with its id. */
export async function writeDraft(
  tx: Transaction,
  {member: {businessId}, now}: MemberContext,
  draft: DraftInput & {id: string; branchId: string; backorderOfId?: string},
): Promise<void> {
  const {id, backorderOfId, lines, invoiceNumber = null, ...fields} = draft;
  const content = {
    ...fields,
    invoiceNumber,
    normalizedSupplierName: normalizeSearchText(fields.supplierName),
    searchText: buildSearchText(fields.supplierName, invoiceNumber),
    total: calculateCheckedTotal(lines, fields.otherCharges),
  };
  await tx
    .insert(purchases)
    .values({...content, id, businessId, backorderOfId, createdAt: now})
    .onConflictDoUpdate({target: purchases.id, set: content});
  await tx.delete(purchaseLines).where(eq(purchaseLines.purchaseId, id));
  const lineRows = lines.map(({variantId, qty, unitCost}, position) => ({
    businessId,
    purchaseId: id,
    position,
    variantId,
    qty,
    orderedQty: qty,
    unitCost,
  }));
  await tx.execute(buildInsert(purchaseLines, lineRows));
}

async function saveDraft(
  tx: Transaction,
  context: MemberContext,
  id: string,
  input: DraftInput,
): Promise<Purchase> {
  const {member} = context;
  const warehouse = await getWarehouse(tx, member, input.warehouseId, 'warehouseId');
  await assertWarehouseActive(tx, warehouse, 'warehouseId');
  const variants = await lockLineVariants(tx, member, input.lines, warehouse.currency);
  variants.forEach(assertVariantActive);
  await writeDraft(tx, context, {...input, id, branchId: warehouse.branchId});
  return getPurchase(tx, member, id);
}

export function createPurchase(
  context: MemberContext,
  input: z.output<typeof createPurchaseSchema>,
): Promise<Creation<Purchase>> {
  return createIdempotently(context, {
    id: input.id,
    entityName: 'purchase',
    content: input,
    load: (tx, id) => getPurchase(tx, context.member, id),
    create: (tx, id) => saveDraft(tx, context, id, input),
  });
}

export function updatePurchase(
  context: MemberContext,
  id: string,
  input: DraftInput,
): Promise<Purchase> {
  return runTransaction(context.db, async tx => {
    await lockPurchase(tx, context.member, id, 'draft');
    return saveDraft(tx, context, id, input);
  });
}

export function deletePurchase({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    await lockPurchase(tx, member, id, 'draft');
    await tx.delete(purchases).where(eq(purchases.id, id));
  });
}
