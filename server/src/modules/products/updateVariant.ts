import {formatAttrs, type Variant} from '@plumtill/domain';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {ValidationError} from '../../errors';
import {getVariant, lockProduct} from './getProduct';
import {buildVariantDraft, saveVariants, type VariantInput} from './saveVariants';

export function updateVariant(
  context: MemberContext,
  id: string,
  input: VariantInput,
): Promise<Variant> {
  const {db, member} = context;
  return runTransaction(db, async tx => {
    const {productId} = await getVariant(tx, member, id);
    await lockProduct(tx, member, productId, id);
    const variant = await getVariant(tx, member, id);
    if (input.archived === false && variant.combinationKey === null) {
      throw new ValidationError(
        {archived: `Add ${formatAttrs(variant.attrs)} to the product's options to restore it`},
        `attrs of variantId ${id} are not a combination of the product's attributes`,
      );
    }
    await saveVariants(tx, context, [buildVariantDraft(variant, input)], [variant]);
    return getVariant(tx, member, id);
  });
}
