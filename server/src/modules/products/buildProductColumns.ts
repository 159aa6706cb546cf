import {type createProductSchema, LIMITS, normalizeSearchText} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {AuthenticatedMember} from '../../context';
import type {Transaction} from '../../db/database';
import {getCategory} from '../categories/categoryTree';

/** The values that a creation and an update both write; 422 for an unknown category. */
export async function buildProductColumns(
  tx: Transaction,
  member: AuthenticatedMember,
  product: Omit<z.output<typeof createProductSchema>, 'variants'>,
) {
  const {name, categoryId, basePrice, baseCost, taxable, trackStock, currency = null} = product;
  if (categoryId) {
    await getCategory(tx, member, categoryId, 'categoryId');
  }
  return {
    name,
    // Decomposition can lengthen a name past the size limit of an index entry.
    sortName: [...normalizeSearchText(name)].slice(0, LIMITS.nameLength).join(''),
    categoryId,
    basePrice,
    baseCost,
    taxable,
    trackStock,
    currency: sql`nullif(
      ${currency}, (select home_currency from businesses where id = ${member.businessId})
    )`,
    attributes: product.attributes.map(attribute => ({
      name: attribute.name,
      values: attribute.values,
    })),
  };
}
