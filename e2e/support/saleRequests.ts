import {randomUUID} from 'node:crypto';

import type {OfflineSale, Shift, Variant} from '@plumtill/domain';

import type {Shop, User} from './shop';

interface SaleOptions extends Partial<Pick<OfflineSale, 'paidCash' | 'paidCard' | 'soldAt'>> {
  lines: {variant: Variant; qty?: number; unitPrice?: string; lineDiscount?: string}[];
}

function buildSale(shift: Shift, {lines, ...fields}: SaleOptions): OfflineSale {
  return {
    id: randomUUID(),
    branchId: shift.branchId,
    shiftId: shift.id,
    soldAt: new Date().toISOString(),
    taxRatePct: '10',
    paidCash: '0',
    paidCard: '0',
    ...fields,
    lines: lines.map(({variant, ...line}) => ({
      variantId: variant.id,
      qty: 1,
      unitPrice: variant.price,
      lineDiscount: '0',
      taxable: true,
      ...line,
    })),
  };
}

export function postSale(user: User, shift: Shift, options: SaleOptions) {
  return user.api.createSale(buildSale(shift, options));
}

export async function syncSale(user: User, shift: Shift, options: SaleOptions) {
  const sale = buildSale(shift, options);
  await user.api.syncSales([sale]);
  return user.api.getSale(sale.id);
}

/** "kind amount" of each entry other than a purchase, oldest first. */
export async function listLedgerEntries({owner, branch}: Shop) {
  const {items} = await owner.api.listLedgerEntries({branchId: branch.id});
  return items
    .filter(({kind}) => kind !== 'purchase')
    .map(({kind, amount}) => `${kind} ${amount}`)
    .reverse();
}
