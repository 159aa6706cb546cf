import {
  calculateSupplierCredit,
  type correctCostSchema,
  type Purchase,
  type PurchaseLine,
  serializeAmount,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently} from '../../db/idempotency';
import {replayCosts} from '../costs/replayCosts';
import {lockVariants} from '../stock/lockVariants';
import {getPurchase, lockPurchase, matchPurchaseLines} from './getPurchase';
import {calculateCheckedTotal, postPurchase, updatePurchaseLines} from './purchaseWriter';
import {costCorrections, purchases} from './tables';

/** Goods that went back to the supplier were credited at the cost they were debited at. */
function excludeReturnedQty<Line extends PurchaseLine>(lines: Line[]): Line[] {
  return lines.map(line => ({...line, qty: line.qty - line.returnedQty}));
}

export async function correctCost(
  context: MemberContext,
  purchaseId: string,
  request: z.output<typeof correctCostSchema>,
): Promise<Purchase> {
  const {member, now} = context;
  const {reason} = request;
  const {entity} = await createIdempotently(context, {
    id: request.id,
    entityName: 'cost correction',
    content: [purchaseId, request],
    load: tx => getPurchase(tx, member, purchaseId),
    create: async (tx, id) => {
      const purchase = await lockPurchase(tx, member, purchaseId, 'received');
      const correctedLines = matchPurchaseLines(purchase, request.lines).map(({line, input}) => ({
        ...line,
        previousUnitCost: line.unitCost,
        unitCost: input.unitCost,
      }));
      const correctedLinesById = new Map(correctedLines.map(line => [line.id, line]));
      const lines = purchase.lines.map(line => correctedLinesById.get(line.id) ?? line);
      const total = calculateCheckedTotal(lines, purchase.otherCharges);
      const ledgerAmount = serializeAmount(calculateSupplierCredit(purchase.lines, correctedLines));

      const variantIds = correctedLines.map(line => line.variantId);
      await lockVariants(tx, member, variantIds, 'no key update');
      await updatePurchaseLines(tx, {lines: correctedLines});
      await tx.update(purchases).set({total}).where(eq(purchases.id, purchaseId));
      const costVariance = await replayCosts(
        tx,
        context,
        {purchaseId, reason},
        excludeReturnedQty(correctedLines),
      );
      await tx.insert(costCorrections).values({
        id,
        businessId: member.businessId,
        purchaseId,
        reason,
        ledgerAmount,
        costVariance,
        lines: correctedLines.map(({id: purchaseLineId, previousUnitCost, unitCost}) => ({
          purchaseLineId,
          previousUnitCost,
          unitCost,
        })),
        memberId: member.id,
        createdAt: now,
      });
      await postPurchase(tx, context, purchase, {
        movedLines: [],
        ledgerAmount,
        notePrefix: 'Cost corrected: ',
        costVariance,
      });
      return getPurchase(tx, member, purchaseId);
    },
  });
  return entity;
}
