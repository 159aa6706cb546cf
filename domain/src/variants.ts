export interface Attribute {
  name: string;
  values: string[];
}

/** Attribute name to value, in the order of the product's attributes. */
export type VariantAttrs = Record<string, string>;

export function countCombinations(attributes: readonly Attribute[]): number {
  return attributes.reduce((count, attribute) => count * attribute.values.length, 1);
}

/** The first attribute varies slowest. No attributes gives one empty combination. */
export function generateCombinations(attributes: readonly Attribute[]): VariantAttrs[] {
  return attributes.reduce<VariantAttrs[]>(
    (combinations, {name, values}) =>
      combinations.flatMap(attrs => values.map(value => ({...attrs, [name]: value}))),
    [{}],
  );
}

/** Equal for two attrs that differ only in key order or letter case. */
export function getCombinationKey(attrs: VariantAttrs): string {
  return Object.entries(attrs)
    .map(entry => JSON.stringify(entry).toLowerCase())
    .sort()
    .join();
}

/** "M, Blue" */
export function formatAttrs(attrs: VariantAttrs): string {
  return Object.values(attrs).join(', ');
}

/** "Linen shirt (M, Blue)" */
export function formatVariantName(variant: {productName: string; attrs: VariantAttrs}): string {
  const label = formatAttrs(variant.attrs);
  return label ? `${variant.productName} (${label})` : variant.productName;
}
