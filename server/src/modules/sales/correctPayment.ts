import {type correctPaymentSchema, type Sale, serializeAmount, toDecimal} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently} from '../../db/idempotency';
import {ConflictError} from '../../errors';
import {getLocalDate} from '../../localDate';
import {incrementRollups} from '../reports/incrementRollups';
import {incrementShiftTotals} from '../shifts/incrementShiftTotals';
import {createShiftNotOpenError, lockShifts} from '../shifts/lockShifts';
import {getSale, lockSale} from './getSale';
import {assertPaymentValid} from './saleDraft';
import {paymentCorrections, sales} from './tables';

export async function correctPayment(
  context: MemberContext,
  saleId: string,
  input: z.output<typeof correctPaymentSchema>,
): Promise<Sale> {
  const {member, now} = context;
  const payment = {paidCash: input.paidCash, paidCard: input.paidCard};

  async function create(tx: Transaction, id: string): Promise<Sale> {
    const sale = await lockSale(tx, member, saleId);
    const [shift] = (await lockShifts(tx, member, sale.shiftId ? [sale.shiftId] : [])).values();
    if (!shift || shift.closedAt) {
      throw createShiftNotOpenError(sale.shiftId);
    }
    if (sale.status !== 'completed') {
      throw new ConflictError('sale_has_returns', `saleId ${saleId} has status ${sale.status}`);
    }
    assertPaymentValid(sale.total, payment);

    await tx.update(sales).set(payment).where(eq(sales.id, saleId));
    await tx.insert(paymentCorrections).values({
      ...payment,
      id,
      businessId: member.businessId,
      saleId,
      shiftId: shift.id,
      memberId: member.id,
      previousPaidCash: sale.paidCash,
      previousPaidCard: sale.paidCard,
      createdAt: now,
    });
    const cardDelta = serializeAmount(toDecimal(payment.paidCard).minus(sale.paidCard));
    const cashDelta = serializeAmount(toDecimal(cardDelta).neg());
    const {branchId, memberId} = sale;
    const date = getLocalDate(sale.soldAt, shift.branch.timeZone);
    await incrementShiftTotals(tx, [{id: shift.id, cashSales: cashDelta, cardSales: cardDelta}]);
    await incrementRollups(tx, context, {
      totals: [{branchId, date, memberId, cashTotal: cashDelta, cardTotal: cardDelta}],
      variantTotals: [],
    });
    return getSale(tx, member, saleId);
  }

  const {entity} = await createIdempotently(context, {
    id: input.id,
    entityName: 'payment correction',
    content: [saleId, input],
    load: tx => getSale(tx, member, saleId),
    create,
  });
  return entity;
}
