import {randomUUID} from 'node:crypto';

import {calculateSaleTotals, serializeAmount} from '@plumtill/domain';

import type {CatalogVariant} from '../../src/services/catalog/catalogTypes';
import {createOfflineServices} from '../../src/services/offlineServices';
import {createRecordStorage} from '../../src/services/recordStorage';
import type {SaleDraft} from '../../src/services/saleQueue/localSale';
import {createFakeApi} from '../fakeApi';
import {createMemoryStore, type StoreOperation} from './memoryStore';

/** A draft that is paid exactly, in cash. */
export function createSaleDraft(
  shiftId: string,
  taxRatePct: string,
  quantities: [CatalogVariant, number][],
): SaleDraft {
  const lines = quantities.map(([{variantId, productName, attrs, sku, price, taxable}, qty]) => ({
    variantId,
    productName,
    attrs,
    sku,
    qty,
    unitPrice: price,
    lineDiscount: '0.00',
    taxable,
  }));
  const paidCash = serializeAmount(calculateSaleTotals(lines, taxRatePct).total);
  return {id: randomUUID(), shiftId, taxRatePct, paidCash, paidCard: '0.00', lines};
}

export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void;
  let reject: (error: Error) => void;
  const promise = new Promise<Value>((...callbacks) => ([resolve, reject] = callbacks));
  return {promise, resolve: resolve!, reject: reject!};
}

/** The real offline services on in-memory storage and the fake API, with an open shift. */
export async function createTestDevice(fake = createFakeApi()) {
  const shift = await fake.api.openShift({branchId: fake.branch.id, openingFloat: '100.00'});
  const device = {
    fake,
    shift,
    entries: new Map<string, string>(),
    isOnline: true,
    timeMs: Date.parse('2027-01-07T10:00:00Z'),
    /** Storage operations for which this returns true fail. */
    isFailing: (_operation: StoreOperation, _key: string): boolean => false,
  };
  const store = createMemoryStore(device.entries, (operation, key) => {
    if (device.isFailing(operation, key)) {
      throw new Error(`${operation} failed for key ${key}`);
    }
  });

  function createServices() {
    const services = createOfflineServices({
      api: fake.api,
      storage: createRecordStorage(store, async () => void device.entries.delete('cached-read')),
      getMember: () => fake.profile.member,
      getActiveBranchId: () => fake.branch.id,
      isOnline: () => device.isOnline,
      getTime: () => new Date(device.timeMs),
      onServerDataChanged: () => undefined,
    });
    return {
      queue: services.saleQueue,
      catalog: services.getCatalog(fake.branch.id),
      openShift: services.getOpenShiftCache(shift.memberId, fake.branch.id),
    };
  }

  const testDevice = Object.assign(device, createServices(), {
    async restart() {
      Object.assign(testDevice, createServices());
      await testDevice.catalog.load();
    },
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      fake.setFault(isOnline ? null : 'timeout');
    },
    submitDraft: (draft: SaleDraft) =>
      testDevice.queue.submitSale(draft, fake.profile, fake.branch),
    sellVariant: (variant: CatalogVariant, qty = 1, fields: Partial<SaleDraft> = {}) =>
      testDevice.submitDraft({
        ...createSaleDraft(shift.id, fake.branch.taxRatePct, [[variant, qty]]),
        ...fields,
      }),
    listKeys: (prefix: string) => [...device.entries.keys()].filter(key => key.startsWith(prefix)),
  });
  return testDevice;
}
