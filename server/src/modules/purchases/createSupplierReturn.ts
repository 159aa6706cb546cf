import {
  calculateSupplierCredit,
  type createSupplierReturnSchema,
  serializeAmount,
  type SupplierReturn,
} from '@plumtill/domain';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {requireValue} from '../../errors';
import {applyCostLines} from '../costs/costWriter';
import {assertReturnable} from '../stock/documentLines';
import {lockVariants} from '../stock/lockVariants';
import {assertStockAvailable, lockStockLevels} from '../stock/stockWriter';
import {getPurchase, lockPurchase, matchPurchaseLines} from './getPurchase';
import {postPurchase, updatePurchaseLines} from './purchaseWriter';
import {supplierReturns} from './tables';

export function createSupplierReturn(
  context: MemberContext,
  purchaseId: string,
  request: z.output<typeof createSupplierReturnSchema>,
): Promise<Creation<SupplierReturn>> {
  const {member, now} = context;
  const {reason} = request;
  return createIdempotently<SupplierReturn>(context, {
    id: request.id,
    entityName: 'supplier return',
    content: [purchaseId, request],
    load: async (tx, id) => {
      const {returns} = await getPurchase(tx, member, purchaseId);
      const storedReturn = returns.find(supplierReturn => supplierReturn.id === id);
      return requireValue(storedReturn, `supplier return ${id}`);
    },
    create: async (tx, id) => {
      const purchase = await lockPurchase(tx, member, purchaseId, 'received');
      const matches = matchPurchaseLines(purchase, request.lines);
      matches.forEach(({line, input}) => assertReturnable(line, input.qty));
      const {warehouseId} = purchase;
      const lines = matches.map(({line, input}) => ({...line, warehouseId, qty: input.qty}));

      const variantIds = lines.map(line => line.variantId);
      const variants = await lockVariants(tx, member, variantIds, 'no key update');
      assertStockAvailable(await lockStockLevels(tx, member, lines), variants, lines);
      const costVariance = await applyCostLines(
        tx,
        context,
        {kind: 'supplier_return', purchaseId, reason},
        lines,
      );

      const updatedLines = matches.map(({line, input}) => ({
        ...line,
        returnedQty: line.returnedQty + input.qty,
      }));
      const supplierReturn = {
        id,
        purchaseId,
        reason,
        costVariance,
        total: serializeAmount(calculateSupplierCredit(purchase.lines, updatedLines)),
        lines: lines.map(line => ({
          purchaseLineId: line.id,
          qty: line.qty,
          unitCost: line.unitCost,
        })),
        createdAt: now,
      };
      await tx
        .insert(supplierReturns)
        .values({...supplierReturn, businessId: member.businessId, memberId: member.id});
      await updatePurchaseLines(tx, {lines: updatedLines});
      await postPurchase(tx, context, purchase, {
        movedLines: lines.map(line => ({...line, qty: -line.qty})),
        ledgerAmount: supplierReturn.total,
        notePrefix: 'Returned to ',
        costVariance,
      });
      return {...supplierReturn, memberName: member.displayName};
    },
  });
}
