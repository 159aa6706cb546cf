import type {Product, updateProductSchema} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {AuthenticatedMember, MemberContext} from '../../context';
import {runTransaction, type Transaction} from '../../db/database';
import {hasRecords} from '../../db/references';
import {ConflictError, ValidationError} from '../../errors';
import {getCostStates} from '../costs/costStates';
import {buildProductColumns} from './buildProductColumns';
import {getProduct, lockProduct, type VariantRow} from './getProduct';
import {planVariants} from './planVariants';
import {saveVariants} from './saveVariants';
import {products} from './tables';

async function assertNoStock(
  tx: Transaction,
  member: AuthenticatedMember,
  variants: VariantRow[],
): Promise<void> {
  const variantIds = variants.map(variant => variant.id);
  const states = await getCostStates(tx, member, variantIds);
  const stockedIds = new Set(
    states.filter(state => state.businessQty > 0).map(state => state.variantId),
  );
  const stockedVariant = variants.find(variant => stockedIds.has(variant.id));
  if (stockedVariant) {
    const {id: variantId, productName, attrs} = stockedVariant;
    throw new ConflictError(
      'has_stock',
      `variantId ${variantId} has stock in a warehouse or in transit`,
      {variantId, productName, attrs},
    );
  }
}

export function updateProduct(
  context: MemberContext,
  id: string,
  {variants: variantInputs, ...input}: z.output<typeof updateProductSchema>,
): Promise<Product> {
  const {db, member} = context;
  return runTransaction(db, async tx => {
    await lockProduct(tx, member, id);
    const previous = await getProduct(tx, member, id);
    const product = {...previous, ...input};
    const {drafts, newlyRemovedVariants} = planVariants(previous, product, variantInputs);
    const stopsTracking = previous.trackStock && !product.trackStock;
    await assertNoStock(tx, member, stopsTracking ? previous.variants : newlyRemovedVariants);

    const [updatedRow] = await tx
      .update(products)
      .set({
        ...(await buildProductColumns(tx, member, product)),
        archived: product.archived,
        wasUntracked: previous.wasUntracked || !previous.trackStock,
      })
      .where(eq(products.id, id))
      .returning({currency: products.currency});
    if (updatedRow?.currency !== previous.currency && (await hasRecords(tx, products, id))) {
      throw new ValidationError(
        {currency: "This product has been stocked or sold, so its currency can't change"},
        `currency of productId ${id} is fixed by its records`,
      );
    }
    await saveVariants(tx, context, drafts, previous.variants);
    return getProduct(tx, member, id);
  });
}
