import {
  calculatePurchaseTotal,
  type CostedQty,
  exceedsAmountLimit,
  LIMITS,
  type PurchaseLine,
  serializeAmount,
  sumQty,
  toDecimal,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {type Placeholders, prepareQuery} from '../../db/statements';
import {unnestRows} from '../../db/unnest';
import {ValidationError} from '../../errors';
import {getLocalDate} from '../../localDate';
import {appendLedgerEntries} from '../ledger/appendLedgerEntries';
import {incrementRollups} from '../reports/incrementRollups';
import {applyStockMoves} from '../stock/stockWriter';
import type {LockedPurchase} from './getPurchase';
import {purchaseLines} from './tables';

/** The effects of a receipt, a supplier return or a cost correction. */
interface PurchasePosting {
  /** qty is the change of stock, so it is negative in a return. */
  movedLines: PurchaseLine[];
  ledgerAmount: string;
  /** Precedes the supplier and the invoice number in the ledger note. */
  notePrefix?: string;
  costVariance: string;
}

export const updatePurchaseLines = prepareQuery(
  (db, params: Placeholders<{lines: readonly PurchaseLine[]}>) => {
    const {id, qty, returnedQty, unitCost} = purchaseLines;
    const {source, columns} = unnestRows('input', params.lines, {id, qty, returnedQty, unitCost});
    const {id: inputId, ...values} = columns;
    return db.update(purchaseLines).set(values).from(source).where(eq(id, inputId));
  },
);

export function calculateCheckedTotal(lines: readonly CostedQty[], otherCharges: string): string {
  const total = serializeAmount(calculatePurchaseTotal(lines, otherCharges));
  if (exceedsAmountLimit(total)) {
    throw new ValidationError(
      {lines: `The total can't be more than ${LIMITS.amount}. Check the quantities and costs`},
      `total ${total} exceeds the limit of ${LIMITS.amount}`,
    );
  }
  return total;
}

/** Writes stock, rollups and the ledger, in lock order. The stock levels must be locked. */
export async function postPurchase(
  tx: Transaction,
  context: MemberContext,
  purchase: LockedPurchase,
  {movedLines, ledgerAmount, notePrefix = '', costVariance}: PurchasePosting,
): Promise<void> {
  const {id: refId, branchId, warehouseId, supplierName, invoiceNumber} = purchase;
  const date = getLocalDate(context.now, purchase.warehouse.timeZone);
  const rollupKey = {branchId, date, memberId: context.member.id};
  const moves = movedLines.map(({variantId, qty, unitCost}) => ({
    kind: 'purchase' as const,
    refId,
    warehouseId,
    variantId,
    delta: qty,
    unitCost,
  }));
  const totals = [
    ...(movedLines.length > 0 ? [{...rollupKey, qtyReceived: sumQty(movedLines)}] : []),
    ...(toDecimal(costVariance).eq(0)
      ? []
      : [{...rollupKey, memberId: null, costTotal: costVariance}]),
  ];
  const variantTotals = movedLines.map(({variantId, productId, qty}) => ({
    ...rollupKey,
    variantId,
    productId,
    qtyReceived: qty,
  }));
  const note = notePrefix + [supplierName, invoiceNumber].filter(Boolean).join(', ');
  await Promise.all([
    applyStockMoves(tx, context, moves),
    incrementRollups(tx, context, {totals, variantTotals}),
    appendLedgerEntries(tx, context, [
      {kind: 'purchase', branchId, refId, amount: ledgerAmount, note},
    ]),
  ]);
}
