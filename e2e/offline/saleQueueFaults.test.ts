import {expect, it, onTestFinished} from 'vitest';

import type {ApiClient} from '../../app/src/services/api/apiClient';
import {NetworkError} from '../../app/src/services/api/ApiError';
import {createOfflineServices} from '../../app/src/services/offlineServices';
import {createRecordStorage} from '../../app/src/services/recordStorage';
import {createApiError} from '../../app/test/fakeApi/fakeResponses';
import {createMemoryStore} from '../../app/test/support/memoryStore';
import {createDeferred, createSaleDraft} from '../../app/test/support/testDevice';
import {createRandom} from '../../dev/demo/random';
import {startBackend} from '../support/backend';
import {createShop, type User} from '../support/shop';

const SEED = Number(process.env.FAULT_SEED ?? 20_270_107);
const SALE_COUNT = 1000;
const INITIAL_QTY = 5000;
const PRICES_IN_CENTS = [350, 1005, 4790, 12_999];
const FAULT_PERCENTAGES = {
  droppedRequest: 10,
  droppedResponse: 10,
  errorBeforeCommit: 5,
  errorAfterCommit: 5,
  restartAtResponse: 2,
  restartAtStorageChange: 2,
  storageError: 1,
  connectionChange: 4,
};
type Fault = keyof typeof FAULT_PERCENTAGES;

/** A device whose storage outlives its processes, with faults in its network, storage and power. */
function createFaultyDevice(user: User, branchId: string) {
  const random = createRandom(SEED);
  const entries = new Map<string, string>();
  const device = {isOnline: true, hasFaults: false, injectedFaults: new Set<Fault>()};

  function sampleFault(fault: Fault): boolean {
    const isInjected = device.hasFaults && random.getInteger(1, 100) <= FAULT_PERCENTAGES[fault];
    if (isInjected) {
      device.injectedFaults.add(fault);
    }
    return isInjected;
  }

  function startProcess() {
    const exit = createDeferred<'killed'>();
    let isKilled = false;

    /** A killed process never gets past its next request or storage operation. */
    async function suspendIfKilled(fault?: Fault) {
      isKilled ||= fault !== undefined && sampleFault(fault);
      if (isKilled) {
        exit.resolve('killed');
        await new Promise(() => undefined);
      }
    }

    async function sendRequest(request: () => Promise<unknown>) {
      await suspendIfKilled();
      if (!device.isOnline || sampleFault('droppedRequest')) {
        throw new NetworkError('request dropped');
      }
      if (sampleFault('errorBeforeCommit')) {
        throw createApiError(500, 'internal_error');
      }
      const response = await request();
      await suspendIfKilled('restartAtResponse');
      if (sampleFault('droppedResponse')) {
        throw new NetworkError('response dropped');
      }
      if (sampleFault('errorAfterCommit')) {
        throw createApiError(500, 'internal_error');
      }
      return response;
    }

    const api = Object.fromEntries(
      Object.entries(user.api).map(([name, method]) => [
        name,
        (...parameters) => sendRequest(() => method(...parameters)),
      ]),
    ) as ApiClient;
    const store = createMemoryStore(entries, async (operation, key) => {
      await suspendIfKilled(operation === 'read' ? undefined : 'restartAtStorageChange');
      if (operation !== 'read' && sampleFault('storageError')) {
        throw new Error(`${operation} failed for key ${key}`);
      }
    });
    const {saleQueue, getCatalog} = createOfflineServices({
      api,
      storage: createRecordStorage(store, () => Promise.reject(new Error('nothing to evict'))),
      getMember: () => user.member,
      getActiveBranchId: () => branchId,
      isOnline: () => device.isOnline,
      getTime: () => new Date(),
      onServerDataChanged: () => undefined,
    });
    return {saleQueue, catalog: getCatalog(branchId), exit: exit.promise};
  }

  return Object.assign(device, {sampleFault, startProcess});
}

it('neither loses nor doubles any of 1,000 sales under faults', {timeout: 300_000}, async () => {
  const backend = await startBackend();
  onTestFinished(backend.stop);
  const shop = await createShop(backend);
  const cashier = await shop.createMember('cashier');
  const shift = await shop.openShift(cashier, '100.00');
  const products = [];
  for (const cents of PRICES_IN_CENTS) {
    const {variants} = await shop.createProduct({basePrice: cents / 100, qty: INITIAL_QTY});
    products.push({variantId: variants[0].id, cents, expectedQty: INITIAL_QTY});
  }
  const random = createRandom(SEED + 1);
  const device = createFaultyDevice(cashier, shop.branch.id);
  let app = device.startProcess();
  await app.catalog.refresh();
  const receiptSaleIds: string[] = [];
  let cashCents = 10_000;
  let cardCents = 0;

  /** Resolves to undefined, after a restart, if the process is killed first. */
  async function waitOrRestart<Result>(task: Promise<Result>): Promise<Result | undefined> {
    const result = await Promise.race([task, app.exit]);
    if (result !== 'killed') {
      return result;
    }
    app = device.startProcess();
    await app.catalog.load();
  }

  device.hasFaults = true;
  while (receiptSaleIds.length < SALE_COUNT) {
    const lines = random
      .sampleItems(products, random.getInteger(1, 3))
      .map(product => ({product, qty: random.getInteger(1, 3)}));
    const netCents = lines.reduce((sum, line) => sum + line.product.cents * line.qty, 0);
    const totalCents = netCents + Math.round(netCents / 10);
    const paidCardCents = random.sampleItems([0, 0, 100, totalCents], 1)[0];
    const quantities = lines.map(line => [
      app.catalog.getVariant(line.product.variantId),
      line.qty,
    ]);
    const draft = {
      ...createSaleDraft(shift.id, shop.branch.taxRatePct, quantities),
      paidCard: (paidCardCents / 100).toFixed(2),
      paidCash: Math.ceil((totalCents - paidCardCents) / 100).toFixed(2),
    };

    const result = await waitOrRestart(app.saleQueue.submitSale(draft, cashier, shop.branch));

    // After a restart the till shows a receipt only if it finds the cart's id.
    if (result ? 'sale' in result : app.saleQueue.findSale(draft.id)) {
      receiptSaleIds.push(draft.id);
      cashCents += totalCents - paidCardCents;
      cardCents += paidCardCents;
      lines.forEach(({product, qty}) => (product.expectedQty -= qty));
    }
    device.isOnline = device.isOnline !== device.sampleFault('connectionChange');
    if (random.getInteger(1, 5) === 1) {
      void app.saleQueue.syncSales();
    }
  }
  device.hasFaults = false;
  device.isOnline = true;
  await waitOrRestart(app.saleQueue.syncSales());
  await app.saleQueue.syncSales();

  const firstPage = await cashier.api.listSales({limit: 500});
  const secondPage = await cashier.api.listSales({limit: 500, cursor: firstPage.nextCursor});
  const sales = [...firstPage.items, ...secondPage.items];
  expect(device.injectedFaults).toEqual(new Set(Object.keys(FAULT_PERCENTAGES)));
  expect(app.saleQueue.store.getState()).toMatchObject({sales: [], unreadableSales: []});
  expect(await cashier.api.getShift(shift.id)).toMatchObject({saleCount: 1000});
  expect(sales.map(sale => sale.id).sort()).toEqual(receiptSaleIds.sort());
  expect(Math.max(...sales.map(sale => sale.number))).toBe(1000);
  expect(sales.filter(sale => sale.needsReview)).toEqual([]);
  // A failed catalog write followed by a restart leaves availability stale until a refresh.
  await app.catalog.refresh();
  for (const {variantId, expectedQty} of products) {
    expect(await shop.getStockQty(variantId)).toBe(expectedQty);
    expect(app.catalog.getAvailableQty(variantId)).toBe(expectedQty);
  }
  const countedCash = (cashCents / 100).toFixed(2);
  expect(await cashier.api.closeShift(shift.id, {countedCash})).toMatchObject({
    cardSales: (cardCents / 100).toFixed(2),
    difference: '0.00',
  });
});
