import {
  canAccessBranch,
  hasPermission,
  type MemberAccess,
  type OfflineSale,
  REVIEW_REASONS,
  type ReviewReason,
} from '@plumtill/domain';

import {assertBranchAccess, assertPermission} from '../../access';
import type {AuthenticatedMember, MemberContext} from '../../context';
import {createUnknownIdError, requireValue} from '../../errors';
import {assertShiftAtBranch, type LockedShift} from '../shifts/lockShifts';
import type {LockedVariants} from '../stock/lockVariants';
import type {LockedStockLevel, StockLevelLookup} from '../stock/stockWriter';
import {findPriceMismatch} from './findPriceMismatch';
import {calculateValidTotals, hasDiscount, listStockLines, type SaleDraft} from './saleDraft';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** The rows that a batch refers to, by id. */
export interface SyncReferences {
  shifts: ReadonlyMap<string, LockedShift>;
  sellers: ReadonlyMap<string, MemberAccess & {active: boolean}>;
  variants: LockedVariants;
}

/** A member's own sale already happened, so it is accepted even after access was withdrawn. */
export function assertCanSync(
  member: AuthenticatedMember,
  sellerId: string,
  branchId: string,
): void {
  if (sellerId !== member.id) {
    assertPermission(member, 'close_others_shift');
    assertBranchAccess(member, branchId);
  }
}

/** Throws HttpError for a malformed, underpaid or foreign sale, and flags any other finding. */
export function buildOfflineSaleDraft(
  {member, now}: MemberContext,
  references: SyncReferences,
  input: OfflineSale,
): SaleDraft {
  const shift = references.shifts.get(input.shiftId);
  if (!shift) {
    throw createUnknownIdError('shift', input.shiftId, 'shiftId');
  }
  const {branch} = shift;
  assertCanSync(member, shift.memberId, branch.id);
  assertShiftAtBranch(shift, input.branchId);
  const lines = input.lines.map(({variantId, qty, unitPrice, lineDiscount, taxable}, index) => {
    const variant = references.variants.get(variantId);
    if (!variant) {
      throw createUnknownIdError('item', variantId, `lines.${index}.variantId`);
    }
    return {variant, qty, unitPrice, lineDiscount, taxable};
  });

  const seller = requireValue(references.sellers.get(shift.memberId), 'member of shift');
  const deviceTimeMs = Date.parse(input.soldAt);
  const soldAtMs = Math.min(Math.max(deviceTimeMs, Date.parse(shift.openedAt)), Date.parse(now));
  const findings: Partial<Record<ReviewReason, boolean>> = {
    price_mismatch: findPriceMismatch(branch, input.taxRatePct, lines) !== null,
    discount_not_permitted: !hasPermission(seller, 'discount') && hasDiscount(lines),
    sell_not_permitted:
      !seller.active || !hasPermission(seller, 'sell') || !canAccessBranch(seller, branch.id),
    product_archived: lines.some(line => line.variant.archived),
    shift_closed: shift.closedAt !== null,
    clock_skew: Math.abs(soldAtMs - deviceTimeMs) > MAX_CLOCK_SKEW_MS,
  };
  return {
    id: input.id,
    source: 'pos',
    branch,
    warehouseId: shift.salesWarehouseId,
    shift,
    soldAt: new Date(soldAtMs).toISOString(),
    taxRatePct: input.taxRatePct,
    totals: calculateValidTotals(lines, input.taxRatePct, input),
    paidCash: input.paidCash,
    paidCard: input.paidCard,
    reviewReasons: REVIEW_REASONS.filter(reason => findings[reason]),
    lines,
  };
}

/** Takes stock for drafts in their order, and records each conflict and shortfall on its draft. */
export function flagStockConflicts(drafts: SaleDraft[], getLevel: StockLevelLookup): void {
  const remainingQtys = new Map<LockedStockLevel, number>();
  for (const draft of drafts) {
    let hasConflict = false;
    for (const stockLine of listStockLines(draft)) {
      const level = getLevel(stockLine);
      const remainingQty = (remainingQtys.get(level) ?? level.qty) - stockLine.qty;
      hasConflict ||= remainingQty < level.reservedQty;
      stockLine.line.shortfallQty = Math.max(-remainingQty, 0);
      remainingQtys.set(level, Math.max(remainingQty, 0));
    }
    if (hasConflict) {
      draft.reviewReasons.unshift('stock_conflict');
    }
  }
}
