import {randomUUID} from 'node:crypto';

import {
  assignVariants,
  type EditedAttribute,
  followsBaseCost,
  followsBasePrice,
  getCombinationKey,
  type VariantAttrs,
} from '@plumtill/domain';

import {ValidationError} from '../../errors';
import type {ProductRow, StoredProduct, VariantRow} from './getProduct';
import {buildVariantDraft, type VariantDraft, type VariantInput} from './saveVariants';

type CombinationInput = VariantInput & {attrs: VariantAttrs};
type PreviousProduct = Pick<StoredProduct, 'basePrice' | 'baseCost' | 'attributes' | 'variants'>;
type EditedProduct = Pick<ProductRow, 'id' | 'name' | 'basePrice' | 'baseCost'> & {
  attributes: EditedAttribute[];
};

function indexInputs(inputs: readonly CombinationInput[], combinationKeys: ReadonlySet<string>) {
  const inputsByKey = new Map<string, {input: VariantInput; pathPrefix: string}>();
  inputs.forEach((input, index) => {
    const key = getCombinationKey(input.attrs);
    const pathPrefix = `variants.${index}.`;
    if (!combinationKeys.has(key)) {
      throw new ValidationError({
        [`${pathPrefix}attrs`]: "This isn't one of the product's variants",
      });
    }
    if (inputsByKey.has(key)) {
      throw new ValidationError({[`${pathPrefix}attrs`]: 'This variant is listed twice'});
    }
    inputsByKey.set(key, {input, pathPrefix});
  });
  return inputsByKey;
}

/** The state of every variant after the save, and the variants that this save removes. */
export function planVariants(
  previous: PreviousProduct,
  product: EditedProduct,
  inputs: readonly CombinationInput[] = [],
): {drafts: VariantDraft[]; newlyRemovedVariants: VariantRow[]} {
  const {id: productId, name: productName, basePrice, baseCost} = product;
  const {combinations, removedVariants} = assignVariants(previous, product.attributes);
  const inputsByKey = indexInputs(
    inputs,
    new Set(combinations.map(({attrs}) => getCombinationKey(attrs))),
  );

  const buildNewFields = () => ({
    id: randomUUID(),
    sku: '',
    barcode: null,
    price: basePrice,
    cost: baseCost,
    lowStockLevel: 0,
    archived: false,
  });
  const buildKeptFields = (variant: VariantRow) => ({
    ...variant,
    price: followsBasePrice(variant, previous.basePrice) ? basePrice : variant.price,
    cost:
      baseCost !== previous.baseCost && followsBaseCost(variant, previous.baseCost)
        ? baseCost
        : undefined,
    // Adding a removed value again restores its variants.
    archived: variant.archived && variant.combinationKey !== null,
  });

  const currentDrafts = combinations.map(({attrs, variant}, position) => {
    const combinationKey = getCombinationKey(attrs);
    const {input, pathPrefix} = inputsByKey.get(combinationKey) ?? {};
    const fields = variant ? buildKeptFields(variant) : buildNewFields();
    return buildVariantDraft(
      {...fields, productId, productName, attrs, combinationKey, position},
      input,
      pathPrefix,
    );
  });
  const removedDrafts = removedVariants.map((variant, index) =>
    buildVariantDraft({
      ...buildKeptFields(variant),
      productName,
      combinationKey: null,
      position: combinations.length + index,
      archived: true,
    }),
  );
  return {
    drafts: [...currentDrafts, ...removedDrafts],
    newlyRemovedVariants: removedVariants.filter(variant => variant.combinationKey !== null),
  };
}
