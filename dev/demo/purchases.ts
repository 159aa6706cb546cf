import type {ApiClient} from '@plumtill/app/src/services/api/apiClient';
import {calculatePercentage, type Product, type Purchase, serializeAmount} from '@plumtill/domain';

import type {Random} from './random';

const SUPPLIER_NAMES = ['Northfield Textiles', 'Alder & Co. Wholesale', 'Porto Trading'];

export function createDemoPurchase(
  client: ApiClient,
  random: Random,
  warehouseId: string,
  products: Product[],
): Promise<Purchase> {
  const lines = products.flatMap(product => {
    const unitCost = serializeAmount(
      calculatePercentage(product.baseCost ?? 0, random.getInteger(94, 108)),
    );
    return product.variants.map(variant => ({
      variantId: variant.id,
      qty: random.getInteger(4, 7),
      unitCost,
    }));
  });
  return client.createPurchase({
    warehouseId,
    supplierName: random.sampleItems(SUPPLIER_NAMES, 1).join(),
    invoiceNumber: `INV-${random.getInteger(10_000, 99_999)}`,
    otherCharges: random.getInteger(0, 3) * 12,
    lines,
  });
}
