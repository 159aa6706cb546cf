import {randomUUID} from 'node:crypto';

import {
  type Attribute,
  type CatalogItem,
  generateCombinations,
  normalizeBarcode,
  normalizeSku,
  serializeAmount,
  serializeCost,
} from '@plumtill/domain';

import type {ApiClient} from '../../src/services/api/apiClient';
import {createPage, getEntity, toVariantReference} from './fakeResponses';
import type {FakeState, FakeVariant} from './fakeState';

export interface FakeProductInput {
  name: string;
  price: string;
  cost?: string;
  /** The quantity of each variant. */
  stock?: number;
  attributes?: Attribute[];
  /** sku and barcode apply to the first variant. */
  sku?: string;
  barcode?: string;
  categoryId?: string;
  taxable?: boolean;
  trackStock?: boolean;
}

function toCatalogItem({qty, avgCost, lastCost, ...variant}: FakeVariant): CatalogItem {
  return {...variant, availableQty: qty};
}

export function addFakeProduct(state: FakeState, input: FakeProductInput): CatalogItem[] {
  const productId = randomUUID();
  return generateCombinations(input.attributes ?? []).map((attrs, position) => {
    const codes = position === 0 ? input : undefined;
    const serialNumber = state.variants.size + 1;
    const variant = {
      variantId: randomUUID(),
      productId,
      productName: input.name,
      categoryId: input.categoryId ?? null,
      attrs,
      position,
      sku: codes?.sku ?? `SKU-${String(serialNumber).padStart(6, '0')}`,
      barcode: codes?.barcode ?? String(2_000_000_000_000 + serialNumber),
      price: serializeAmount(input.price),
      taxable: input.taxable ?? true,
      trackStock: input.trackStock ?? true,
      qty: input.stock ?? 0,
      avgCost: serializeCost(input.cost ?? 0),
      lastCost: null,
    };
    state.variants.set(variant.variantId, variant);
    return toCatalogItem(variant);
  });
}

function hasCode({sku, barcode}: FakeVariant, code: string): boolean {
  return (
    normalizeSku(sku) === normalizeSku(code) ||
    normalizeBarcode(barcode ?? '') === normalizeBarcode(code)
  );
}

export function createFakeStockApi(state: FakeState): Partial<ApiClient> {
  return {
    async listCatalog({code, productId, variantIds, ...query}) {
      const variants = [...state.variants.values()].filter(
        variant =>
          (!code || hasCode(variant, code)) &&
          (!productId || variant.productId === productId) &&
          (!variantIds || variantIds.includes(variant.variantId)),
      );
      return createPage(variants.map(toCatalogItem), query);
    },

    async getVariant(id) {
      const {productId, productName, sku, barcode, attrs, price, avgCost, lastCost} = getEntity(
        state.variants,
        id,
      );
      const variant = {id, productId, productName, sku, barcode, attrs, price, avgCost, lastCost};
      return {...variant, lowStockLevel: 0, archived: false};
    },

    async listStock({variantId, productId, lowStock, ...query}) {
      const levels = [...state.variants.values()]
        .filter(
          variant =>
            variant.trackStock &&
            (!variantId || variant.variantId === variantId) &&
            (!productId || variant.productId === productId) &&
            (!lowStock || variant.qty === 0),
        )
        .map(variant => ({
          ...toVariantReference(variant),
          productId: variant.productId,
          branchId: state.branch.id,
          warehouseId: state.warehouse.id,
          warehouseName: state.warehouse.name,
          qty: variant.qty,
          reservedQty: 0,
          lowStockLevel: 0,
          lowStock: variant.qty === 0,
        }));
      return createPage(levels, query);
    },
  };
}
