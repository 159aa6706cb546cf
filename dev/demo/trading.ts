import type {ApiClient} from '@plumtill/app/src/services/api/apiClient';
import {
  type Branch,
  calculatePercentage,
  calculateSaleTotals,
  type CatalogItem,
  hasPermission,
  LIMITS,
  type Member,
  type Sale,
  serializeAmount,
  type Shift,
  toDecimal,
} from '@plumtill/domain';

import type {Random} from './random';

export interface Till {
  client: ApiClient;
  member: Member;
  branch: Branch;
}

export async function createDemoSale(
  {client, member, branch}: Till,
  random: Random,
): Promise<Sale> {
  const {items} = await client.listCatalog({branchId: branch.id, limit: LIMITS.pageSize});
  const isSellable = (item: CatalogItem) => !item.trackStock || item.availableQty > 0;
  const isCafeSale = random.getInteger(1, 4) === 1;
  const candidates = items.filter(item => (isCafeSale ? !item.trackStock : isSellable(item)));
  const discountPct = hasPermission(member, 'discount') && random.getInteger(1, 8) === 1 ? 25 : 0;
  const lines = random.sampleItems(candidates, random.getInteger(1, 3)).map(item => ({
    variantId: item.variantId,
    qty: item.trackStock ? 1 : random.getInteger(1, 2),
    unitPrice: item.price,
    taxable: item.taxable,
    lineDiscount: serializeAmount(calculatePercentage(item.price, discountPct)),
  }));
  const {total} = calculateSaleTotals(lines, branch.taxRatePct);
  const payment = random.getInteger(0, 1)
    ? {paidCash: 0, paidCard: serializeAmount(total)}
    : {paidCash: serializeAmount(total.plus(5).round(-1)), paidCard: 0};
  return client.createSale({branchId: branch.id, lines, ...payment});
}

export async function returnDemoSale({client}: Till, sale: Sale): Promise<void> {
  await client.createSaleReturn(sale.id, {
    lines: sale.lines.map(line => ({saleLineId: line.id, qty: line.qty})),
    refundCard: sale.paidCard,
    reason: 'Customer changed their mind',
  });
}

export async function closeDemoShift({client}: Till, random: Random, shift: Shift): Promise<void> {
  if (random.getInteger(1, 4) === 1) {
    await client.createCashMovement(shift.id, {
      kind: 'expense',
      amount: random.getInteger(6, 24),
      reason: 'Milk for the café',
    });
  }
  const {expectedCash} = await client.getShift(shift.id);
  const difference = random.getInteger(1, 5) === 1 ? random.getInteger(-5, 2) : 0;
  await client.closeShift(shift.id, {
    countedCash: serializeAmount(toDecimal(expectedCash).plus(difference)),
    note: difference ? 'Wrong change given at lunchtime' : null,
  });
}
