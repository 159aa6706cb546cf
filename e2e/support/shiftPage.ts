import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import type {OfflineSale, Shift, Variant} from '@plumtill/domain';

import {expect} from './fixtures';
import {getButton, getGroup} from './locators';
import type {Shop, User} from './shop';

interface SaleOptions extends Partial<Pick<OfflineSale, 'paidCash' | 'paidCard' | 'soldAt'>> {
  lines: {variant: Variant; qty?: number; unitPrice?: string; lineDiscount?: string}[];
}

/** Each of figures is the accessible name of a row or card, such as "Total: £110.00". */
export async function expectFigures(page: Page, ...figures: string[]) {
  for (const figure of figures) {
    await expect(getGroup(page, figure)).toBeVisible();
  }
}

/** Screens under the top one stay in the DOM, but not in the accessibility tree. */
export async function expectTexts(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await expect(page.getByRole('main')).toContainText(text);
  }
}

export async function printDocument(page: Page) {
  await getButton(page, 'Print').click();
  return page.frameLocator('#print-frame').locator('body');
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
