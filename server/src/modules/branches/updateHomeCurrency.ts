import {and, eq, isNull, type SQL} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {businesses} from '../business/tables';
import {products} from '../products/tables';
import {branches} from './tables';

/**
 * Keeps the home currency equal to that of the first branch. Products follow it, as when a
 * mistyped currency is corrected, unless another branch still sells them in the previous one.
 */
export async function updateHomeCurrency(tx: Transaction, businessId: string): Promise<void> {
  const isBusiness = eq(businesses.id, businessId);
  const [business] = await tx.select().from(businesses).where(isBusiness).for('no key update');
  const businessBranches = await tx
    .select({currency: branches.currency})
    .from(branches)
    .where(eq(branches.businessId, businessId))
    .orderBy(branches.sequence);
  const previousCurrency = business?.homeCurrency ?? null;
  const homeCurrency = businessBranches[0]?.currency ?? null;
  if (homeCurrency === previousCurrency) {
    return;
  }

  const setProductCurrency = (currency: string | null, condition: SQL) =>
    tx
      .update(products)
      .set({currency})
      .where(and(eq(products.businessId, businessId), condition));
  await tx.update(businesses).set({homeCurrency}).where(isBusiness);
  if (businessBranches.some(branch => branch.currency === previousCurrency)) {
    await setProductCurrency(previousCurrency, isNull(products.currency));
  }
  if (homeCurrency) {
    await setProductCurrency(null, eq(products.currency, homeCurrency));
  }
}
