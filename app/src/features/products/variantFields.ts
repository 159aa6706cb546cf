import {
  followsBaseCost,
  followsBasePrice,
  type Product,
  type UpdateVariantInput,
  type Variant,
} from '@plumtill/domain';

import {formatDecimalInput} from '../../utils/formatNumber';

export const VARIANT_FIELDS = {
  price: {label: 'Price', kind: 'decimal', placeholder: '0.00'},
  cost: {label: 'Cost', kind: 'decimal', placeholder: '0.00'},
  barcode: {label: 'Barcode', kind: 'code', placeholder: 'Scan or type'},
  sku: {label: 'SKU', kind: 'code', placeholder: 'Automatic'},
  lowStockLevel: {label: 'Low stock', kind: 'integer', placeholder: '0'},
} as const;

export type VariantField = keyof typeof VARIANT_FIELDS;
export const VARIANT_FIELD_NAMES = Object.keys(VARIANT_FIELDS) as VariantField[];

/** Only what the user changed, so that saving overwrites nobody else's edit of another field. */
export type VariantEdit = Partial<Record<VariantField, string>> & {archived?: boolean};
export type VariantErrors = Partial<Record<VariantField, {message?: string}>>;

export interface BaseAmounts {
  basePrice: string;
  baseCost: string;
}

/** The text of each field that the user has not changed, given the form's base amounts. */
export function getDefaultTexts(
  product: Product | undefined,
  variant: Variant | undefined,
  {basePrice, baseCost}: BaseAmounts,
): Record<VariantField, string> {
  if (!product || !variant) {
    return {price: basePrice, cost: baseCost, barcode: '', sku: '', lowStockLevel: ''};
  }
  return {
    price: followsBasePrice(variant, product.basePrice) ? basePrice : variant.price,
    cost: followsBaseCost(variant, product.baseCost ?? '0')
      ? baseCost
      : formatDecimalInput(variant.avgCost ?? 0),
    barcode: variant.barcode ?? '',
    sku: variant.sku,
    lowStockLevel: String(variant.lowStockLevel),
  };
}

/** A cleared price returns to basePrice. A cleared or retyped cost leaves the average cost alone. */
export function buildVariantInput(
  edit: VariantEdit,
  defaultCost: string,
  basePrice: string,
): UpdateVariantInput {
  const {price, cost, lowStockLevel} = edit;
  return {
    ...edit,
    price: price?.trim() === '' ? basePrice : price,
    cost: cost?.trim() === '' || cost === defaultCost ? undefined : cost,
    lowStockLevel: lowStockLevel?.trim() === '' ? 0 : lowStockLevel,
  };
}
