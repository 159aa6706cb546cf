import type {ApiClient} from '@plumtill/app/src/services/api/apiClient';
import type {Warehouse} from '@plumtill/domain';

import {sendStoreOrder} from './onlineStore';
import type {Random} from './random';

const CUSTOMER_NAMES = ['Amara Okafor', 'Jonas Weber', 'Priya Shah', 'Lucy Brennan'];

async function listSurplusLevels(owner: ApiClient, warehouse: Warehouse) {
  const {items} = await owner.listStock({warehouseId: warehouse.id, limit: 200});
  return items.filter(level => level.qty >= 4);
}

/** Leaves one draft and one sent transfer. */
export async function createDemoTransfers(
  owner: ApiClient,
  random: Random,
  source: Warehouse,
  destination: Warehouse,
): Promise<void> {
  const levels = await listSurplusLevels(owner, source);
  const createTransfer = () =>
    owner.createTransfer({
      fromWarehouseId: source.id,
      toWarehouseId: destination.id,
      lines: random.sampleItems(levels, 3).map(({variantId}) => ({variantId, qty: 2})),
    });
  await owner.sendTransfer((await createTransfer()).id);
  await createTransfer();
}

/** Leaves a fulfilled, an accepted, a new and an unmatched order. */
export async function createDemoOrders(
  owner: ApiClient,
  random: Random,
  apiUrl: string,
  warehouse: Warehouse,
): Promise<void> {
  const {key} = await owner.createStoreKey();
  const levels = await listSurplusLevels(owner, warehouse);
  for (const [index, customerName] of CUSTOMER_NAMES.entries()) {
    const variants = await Promise.all(
      random.sampleItems(levels, 2).map(level => owner.getVariant(level.variantId)),
    );
    const lines = variants.map(({sku, price}) => ({sku, qty: 1, unitPrice: price}));
    if (index === 3) {
      lines.push({sku: 'SILK-SCARF', qty: 1, unitPrice: '35.00'});
    }
    const id = crypto.randomUUID();
    await sendStoreOrder(apiUrl, key, {
      id,
      externalId: `WEB-${1041 + index}`,
      customerName,
      branchId: warehouse.branchId,
      lines,
    });
    if (index <= 1) {
      await owner.acceptOnlineOrder(id);
    }
    if (index === 0) {
      await owner.fulfilOnlineOrder(id);
    }
  }
}
