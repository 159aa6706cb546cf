import {
  calculateNetCash,
  isLargeDiscount,
  serializeAmount,
  type Shift,
  type ShiftReport,
} from '@plumtill/domain';
import {and, arrayContains, eq, gt} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import type {Executor} from '../../db/database';
import {listCashMovements} from '../shifts/cashMovements';
import {getShift} from '../shifts/getShift';
import {cashMovements} from '../shifts/tables';
import {listPaymentCorrections, listSaleReturns} from './saleAmendments';
import {isSoldAfterClose} from './saleEffects';
import {saleLines, sales} from './tables';

async function listLargeDiscounts(db: Executor, shiftId: string) {
  const lines = await db
    .select({
      saleId: sales.id,
      saleNumber: sales.number,
      productName: saleLines.productName,
      attrs: saleLines.attrs,
      qty: saleLines.qty,
      unitPrice: saleLines.unitPrice,
      lineDiscount: saleLines.lineDiscount,
    })
    .from(sales)
    .innerJoin(saleLines, eq(saleLines.saleId, sales.id))
    .where(and(eq(sales.shiftId, shiftId), gt(sales.discount, '0')))
    .orderBy(sales.number, saleLines.position);
  return lines.filter(isLargeDiscount);
}

async function listLateSales(db: Executor, shift: Shift) {
  const rows = await db
    .select()
    .from(sales)
    .where(and(eq(sales.shiftId, shift.id), arrayContains(sales.reviewReasons, ['shift_closed'])))
    .orderBy(sales.number);
  return rows.map(sale => ({
    saleId: sale.id,
    saleNumber: sale.number,
    soldAt: sale.soldAt,
    total: sale.total,
    netCash: serializeAmount(calculateNetCash(sale.total, sale)),
    isSoldAfterClose: isSoldAfterClose(sale.soldAt, shift.closedAt),
  }));
}

export async function getShiftReport(
  {db, member}: MemberContext,
  id: string,
): Promise<ShiftReport> {
  const shift = await getShift(db, member, id);
  return {
    shift,
    cashMovements: await listCashMovements(db, eq(cashMovements.shiftId, id)),
    paymentCorrections: await listPaymentCorrections(db, 'shiftId', [id]),
    largeDiscounts: await listLargeDiscounts(db, id),
    returns: await listSaleReturns(db, 'shiftId', [id]),
    lateSales: await listLateSales(db, shift),
  };
}
