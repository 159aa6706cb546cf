import type {createSaleSchema, Sale} from '@plumtill/domain';
import type {z} from 'zod';

import {assertPermission} from '../../access';
import type {AuthenticatedMember, MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {assertBusinessRow} from '../../db/tenancy';
import {ConflictError, requireValue} from '../../errors';
import {createShiftNotOpenError, type LockedShift, lockOwnOpenShift} from '../shifts/lockShifts';
import {shifts} from '../shifts/tables';
import {
  assertVariantActive,
  getLineVariant,
  type LockedVariants,
  lockSoldVariants,
} from '../stock/lockVariants';
import {assertStockAvailable, lockSalesStockLevels} from '../stock/stockWriter';
import {createSales} from './createSales';
import {findPriceMismatch} from './findPriceMismatch';
import {getSale} from './getSale';
import {
  calculateValidTotals,
  getSaleContent,
  hasDiscount,
  listStockLines,
  SALE_ENTITY_NAME,
  type SaleDraft,
  type SaleDraftLine,
} from './saleDraft';

type SaleInput = z.output<typeof createSaleSchema>;

/** The lines at the server's prices; 409 if the client showed the customer other ones. */
function priceLines(
  input: SaleInput,
  branch: LockedShift['branch'],
  variants: LockedVariants,
): SaleDraftLine[] {
  const lines = input.lines.map((line, index) => {
    const variant = getLineVariant(variants, line.variantId, index, branch.currency);
    assertVariantActive(variant);
    const {qty, lineDiscount, unitPrice = variant.price, taxable = variant.taxable} = line;
    return {variant, qty, lineDiscount, unitPrice, taxable};
  });
  const mismatch = findPriceMismatch(branch, input.taxRatePct ?? branch.taxRatePct, lines);
  if (mismatch) {
    throw new ConflictError(
      'price_changed',
      'taxRatePct, unitPrice or taxable differs from the current value in details',
      mismatch,
    );
  }
  return lines;
}

async function lockSaleRows(tx: Transaction, member: AuthenticatedMember, input: SaleInput) {
  if (hasDiscount(input.lines)) {
    assertPermission(member, 'discount');
  }
  const variantIds = input.lines.map(line => line.variantId);
  const [shift, variants, getLevel] = await Promise.all([
    lockOwnOpenShift(tx, member, input.branchId),
    lockSoldVariants(tx, member, variantIds),
    lockSalesStockLevels(tx, member, input.branchId, variantIds),
  ]);
  return {shift, variants, getLevel};
}

async function insertPosSale(
  tx: Transaction,
  context: MemberContext,
  id: string,
  input: SaleInput,
  {shift, variants, getLevel}: Awaited<ReturnType<typeof lockSaleRows>>,
): Promise<Sale> {
  const {member, now} = context;
  if (input.shiftId && input.shiftId !== shift.id) {
    await assertBusinessRow(tx, member, shifts, 'shift', input.shiftId, 'shiftId');
    throw createShiftNotOpenError(input.shiftId);
  }
  const {branch} = shift;

  const lines = priceLines(input, branch, variants);
  const draft: SaleDraft = {
    id,
    source: 'pos',
    branch,
    warehouseId: shift.salesWarehouseId,
    shift,
    soldAt: now,
    taxRatePct: branch.taxRatePct,
    totals: calculateValidTotals(lines, branch.taxRatePct, input),
    paidCash: input.paidCash,
    paidCard: input.paidCard,
    reviewReasons: [],
    lines,
  };

  assertStockAvailable(getLevel, variants, listStockLines(draft));
  const [sale] = await createSales(tx, context, [draft]);
  return requireValue(sale, 'created sale');
}

export function createPosSale(context: MemberContext, input: SaleInput): Promise<Creation<Sale>> {
  return createIdempotently(context, {
    id: input.id,
    entityName: SALE_ENTITY_NAME,
    content: getSaleContent(input),
    load: (tx, id) => getSale(tx, context.member, id),
    lock: tx => lockSaleRows(tx, context.member, input),
    create: (tx, id, lockedRows) => insertPosSale(tx, context, id, input, lockedRows),
  });
}
