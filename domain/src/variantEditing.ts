import {type DecimalSource, toDecimal} from './money';
import {
  type Attribute,
  generateCombinations,
  getCombinationKey,
  type VariantAttrs,
} from './variants';

export interface EditedAttribute extends Attribute {
  /** Without an entry here, a changed value counts as one removed and one added. */
  renamedValues?: {from: string; to: string}[];
}

interface VariantAssignment<Variant> {
  /** In the order of generateCombinations. variant is undefined for a new combination. */
  combinations: {attrs: VariantAttrs; variant: Variant | undefined}[];
  /** The variants that no combination keeps. */
  removedVariants: Variant[];
}

// A comma separates values, except in a half size: "38,5", or "7,5" in a list that has spaces.
const VALUE_SEPARATOR = /(?!(?<=\d\d),5(?!\w))[,;،，、\n\t]/;
const SPACED_VALUE_SEPARATOR = /(?!(?<=\d),5(?!\d))[,;،，、\n\t]/;

/** Reads a typed list of attribute values, such as "S, M, L". */
export function splitAttributeValues(text: string): string[] {
  return text
    .split(/[,;]\s+\S/.test(text) ? SPACED_VALUE_SEPARATOR : VALUE_SEPARATOR)
    .map(value => value.trim())
    .filter(Boolean);
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Maps each previous value, in lower case, to the value that succeeds it. */
function mapSuccessorValues({values, renamedValues = []}: EditedAttribute): Map<string, string> {
  return new Map([
    ...values.map(value => [value.toLowerCase(), value] as const),
    ...renamedValues.map(({from, to}) => [from.toLowerCase(), to] as const),
  ]);
}

/** An added attribute that shares a value with a removed one is that attribute, renamed. */
function createAttrsConverter(
  previousAttributes: readonly Attribute[],
  attributes: readonly EditedAttribute[],
): (attrs: VariantAttrs) => VariantAttrs {
  const includesName = (list: readonly Attribute[], name: string) =>
    list.some(attribute => isSameName(attribute.name, name));
  let removedAttributes = previousAttributes.filter(({name}) => !includesName(attributes, name));
  const conversions = attributes.map(attribute => {
    const successors = mapSuccessorValues(attribute);
    const predecessor = includesName(previousAttributes, attribute.name)
      ? undefined
      : removedAttributes.find(({values}) =>
          values.some(value => successors.has(value.toLowerCase())),
        );
    removedAttributes = removedAttributes.filter(removed => removed !== predecessor);
    return {...attribute, successors, previousName: (predecessor ?? attribute).name};
  });
  return attrs =>
    Object.fromEntries(
      conversions.map(({name, values: [firstValue = ''], successors, previousName}) => {
        const value = Object.entries(attrs).find(([key]) => isSameName(key, previousName))?.[1];
        return [name, value ? (successors.get(value.toLowerCase()) ?? value) : firstValue];
      }),
    );
}

/**
 * Decides which existing variant each combination of attributes keeps. When several variants
 * collapse into one combination, as after the removal of an attribute, the first active one stays.
 */
export function assignVariants<Variant extends {attrs: VariantAttrs; archived: boolean}>(
  product: {attributes: readonly Attribute[]; variants: readonly Variant[]},
  attributes: readonly EditedAttribute[],
): VariantAssignment<Variant> {
  const convertAttrs = createAttrsConverter(product.attributes, attributes);
  const variantsByKey = new Map<string, Variant>();
  for (const variant of product.variants) {
    const key = getCombinationKey(convertAttrs(variant.attrs));
    const earlierVariant = variantsByKey.get(key);
    if (!earlierVariant || (earlierVariant.archived && !variant.archived)) {
      variantsByKey.set(key, variant);
    }
  }
  const combinations = generateCombinations(attributes).map(attrs => ({
    attrs,
    variant: variantsByKey.get(getCombinationKey(attrs)),
  }));
  const keptVariants = new Set(combinations.map(combination => combination.variant));
  return {
    combinations,
    removedVariants: product.variants.filter(variant => !keptVariants.has(variant)),
  };
}

/** True when a change of the product's basePrice also changes the variant's price. */
export function followsBasePrice(variant: {price: DecimalSource}, basePrice: string): boolean {
  return toDecimal(variant.price).eq(basePrice);
}

/** The same for baseCost. Once a variant has been purchased, its avgCost is its own. */
export function followsBaseCost(
  variant: {avgCost?: DecimalSource; lastCost?: DecimalSource | null},
  baseCost: string,
): boolean {
  return variant.lastCost === null && toDecimal(variant.avgCost ?? 0).eq(baseCost);
}
