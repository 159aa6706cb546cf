import {
  assignVariants,
  countCombinations,
  formatAttrs,
  LIMITS,
  type Product,
  type Variant,
  type VariantAttrs,
} from '@plumtill/domain';

import {type AttributeDraft, listValues, toEditedAttribute} from './attributeDrafts';

export interface VariantRow {
  /** Unique among the rows. */
  key: string;
  label: string;
  attrs: VariantAttrs;
  /** attrs by attribute key and original text, which no renaming changes. */
  stableAttrs: VariantAttrs;
  /** Undefined for a variant that saving will create. */
  variant?: Variant;
  /** False for the variant of a removed value that is added again, which saving restores. */
  isArchived: boolean;
  /** Addresses what the user typed in this row. */
  editKey: string;
}

interface VariantPlan {
  rows: VariantRow[];
  combinationCount: number;
  /** The active variants that saving will archive. */
  removedVariants: Variant[];
}

function toStableAttribute(draft: AttributeDraft) {
  const stableValues = new Set<string>();
  for (const {text, originalText} of listValues(draft)) {
    stableValues.add(stableValues.has(originalText) ? `${originalText}\n${text}` : originalText);
  }
  return {name: draft.key, values: [...stableValues]};
}

/**
 * Predicts the variants after saving, by the server's own rule. editedNewRows follow the same rule,
 * so a barcode typed for "M" moves to "M, Red" when colours are added afterwards.
 */
export function planVariantRows(
  product: Product | undefined,
  drafts: readonly AttributeDraft[],
  editedNewRows: readonly Pick<VariantRow, 'stableAttrs' | 'editKey'>[],
): VariantPlan {
  const filledDrafts = drafts.filter(draft => listValues(draft).length > 0);
  const attributes = filledDrafts.map(toEditedAttribute);
  const combinationCount = countCombinations(attributes);
  if (combinationCount > LIMITS.productVariantCount) {
    return {rows: [], combinationCount, removedVariants: []};
  }
  const saved = assignVariants(product ?? {attributes: [], variants: []}, attributes);
  const unsavedVariants = editedNewRows.map(row => ({
    ...row,
    attrs: row.stableAttrs,
    archived: false,
  }));
  const unsaved = assignVariants(
    {attributes: [], variants: unsavedVariants},
    filledDrafts.map(toStableAttribute),
  );
  const currentVariants = new Set(
    product?.variants.slice(0, countCombinations(product.attributes)),
  );
  const rows = unsaved.combinations.map(({attrs: stableAttrs, variant: editedRow}, index) => {
    const {attrs = {}, variant} = saved.combinations[index] ?? {};
    const key = JSON.stringify(stableAttrs);
    const editKey = variant?.id ?? editedRow?.editKey ?? key;
    const isArchived = Boolean(variant?.archived && currentVariants.has(variant));
    return {key, label: formatAttrs(attrs), attrs, stableAttrs, variant, isArchived, editKey};
  });
  return {
    rows,
    combinationCount,
    removedVariants: saved.removedVariants.filter(({archived}) => !archived),
  };
}
