import {
  type Purchase,
  type PurchaseLine,
  type receivePurchaseSchema,
  serializeAmount,
  toDecimal,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {claimGeneratedId} from '../../db/idempotency';
import {applyCostLines} from '../costs/costWriter';
import {assertTracksStock} from '../stock/documentLines';
import {assertVariantActive, getLockedVariant, lockVariants} from '../stock/lockVariants';
import {lockStockLevels} from '../stock/stockWriter';
import {assertWarehouseActive} from '../warehouses/activeWarehouse';
import {writeDraft} from './drafts';
import {type LockedPurchase, lockPurchase, matchPurchaseLines} from './getPurchase';
import {calculateCheckedTotal, postPurchase, updatePurchaseLines} from './purchaseWriter';
import {purchases} from './tables';

/** The rest of the order at the latest costs, which will have its own invoice and charges. */
async function createBackorder(
  tx: Transaction,
  context: MemberContext,
  {id: backorderOfId, branchId, warehouseId, supplierName}: LockedPurchase,
  receivedLines: PurchaseLine[],
): Promise<string | null> {
  const lines = receivedLines
    .map(line => ({...line, qty: line.orderedQty - line.qty}))
    .filter(line => line.qty > 0);
  if (lines.length === 0) {
    return null;
  }
  const id = await claimGeneratedId(tx, context.member.businessId, 'purchase');
  const header = {id, backorderOfId, branchId, warehouseId, supplierName, otherCharges: '0.00'};
  await writeDraft(tx, context, {...header, lines});
  return id;
}

export function receivePurchase(
  context: MemberContext,
  id: string,
  receipt: z.output<typeof receivePurchaseSchema>,
): Promise<Purchase> {
  const {db, member, now} = context;
  return runTransaction(db, async tx => {
    const purchase = await lockPurchase(tx, member, id, 'draft');
    const {warehouseId} = purchase;
    await assertWarehouseActive(tx, purchase.warehouse, 'root');
    const checkedLines = new Map(
      matchPurchaseLines(purchase, receipt.lines ?? []).map(({line, input}) => [
        line.id,
        {...line, qty: input.qty, unitCost: input.unitCost ?? line.unitCost},
      ]),
    );
    const lines = purchase.lines.map(line => checkedLines.get(line.id) ?? line);
    const arrivedLines = lines.filter(line => line.qty > 0);
    const total = calculateCheckedTotal(arrivedLines, purchase.otherCharges);

    const variantIds = lines.map(line => line.variantId);
    const stockKeys = arrivedLines.map(({variantId}) => ({variantId, warehouseId}));
    const [variants] = await Promise.all([
      lockVariants(tx, member, variantIds, 'no key update'),
      lockStockLevels(tx, member, stockKeys),
    ]);
    for (const {variantId} of arrivedLines) {
      const variant = getLockedVariant(variants, variantId);
      assertTracksStock(variant, 'root');
      assertVariantActive(variant);
    }

    await updatePurchaseLines(tx, {lines: [...checkedLines.values()]});
    const change = {status: 'received', total, receivedAt: now, receivedBy: member.id} as const;
    await tx.update(purchases).set(change).where(eq(purchases.id, id));
    const backorderId = receipt.createBackorder
      ? await createBackorder(tx, context, purchase, lines)
      : null;
    const costVariance = await applyCostLines(
      tx,
      context,
      {kind: 'purchase', purchaseId: id},
      arrivedLines,
    );
    await postPurchase(tx, context, purchase, {
      movedLines: arrivedLines,
      ledgerAmount: serializeAmount(toDecimal(total).neg()),
      costVariance,
    });
    return {
      ...purchase,
      ...change,
      lines,
      backorderId,
      warehouseName: purchase.warehouse.name,
      receivedByName: member.displayName,
      returns: [],
      costCorrections: [],
    };
  });
}
