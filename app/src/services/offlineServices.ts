import type {Member} from '@plumtill/domain';

import type {ApiClient} from './api/apiClient';
import {type BranchCatalog, createBranchCatalog} from './catalog/branchCatalog';
import {createOpenShiftCache, type OpenShiftCache} from './openShift/openShiftCache';
import type {RecordStorage} from './recordStorage';
import type {LocalSale} from './saleQueue/localSale';
import {createSaleQueue} from './saleQueue/saleQueue';

/** Above this, one whole refresh takes fewer requests than lookups by id. */
const MAX_LOOKUP_VARIANT_COUNT = 500;

type SaleOutcome = 'confirmed' | 'refused' | 'synced';

interface OfflineServicesOptions {
  api: ApiClient;
  storage: RecordStorage;
  getMember: () => Member | undefined;
  getActiveBranchId: () => string | null;
  isOnline: () => boolean;
  /** The device's time, corrected by its offset from the server. */
  getTime: () => Date;
  /** Called when sales from this device may have changed what the server reports. */
  onServerDataChanged: (outcome: SaleOutcome) => void;
}

export type OfflineServices = ReturnType<typeof createOfflineServices>;

/** Everything that lets the till sell without a connection. It imports nothing of React Native. */
export function createOfflineServices(options: OfflineServicesOptions) {
  const catalogs = new Map<string, BranchCatalog>();
  const openShiftCaches = new Map<string, OpenShiftCache>();
  const saleQueue = createSaleQueue({
    ...options,
    getCatalog,
    onSaleAnswered: refreshSaleFigures,
    onSalesSynced: sales => {
      refreshSaleFigures('synced');
      void refreshSoldVariants(sales);
    },
  });

  function getCatalog(branchId: string): BranchCatalog {
    const catalog =
      catalogs.get(branchId) ??
      createBranchCatalog({
        ...options,
        branchId,
        loadQueuedSales: saleQueue.load,
        listRetainedSaleIds: () => saleQueue.store.getState().retainedSaleIds,
        listQueuedSales: () =>
          saleQueue.store
            .getState()
            .sales.filter(sale => sale.branchId === branchId && !sale.rejection),
      });
    catalogs.set(branchId, catalog);
    return catalog;
  }

  function getOpenShiftCache(memberId: string, branchId: string): OpenShiftCache {
    const key = `${memberId}:${branchId}`;
    const cache =
      openShiftCaches.get(key) ?? createOpenShiftCache({...options, memberId, branchId});
    openShiftCaches.set(key, cache);
    return cache;
  }

  /** Undefined while no member is signed in at a branch. */
  function getActiveCaches() {
    const member = options.getMember();
    const branchId = options.getActiveBranchId();
    return member && branchId
      ? {catalog: getCatalog(branchId), openShift: getOpenShiftCache(member.id, branchId)}
      : undefined;
  }

  function refreshSaleFigures(outcome: SaleOutcome): void {
    options.onServerDataChanged(outcome);
    void getActiveCaches()?.openShift.refresh();
  }

  async function refreshSoldVariants(sales: readonly LocalSale[]): Promise<void> {
    const catalog = getActiveCaches()?.catalog;
    const variantIds = new Set(sales.flatMap(sale => sale.lines.map(line => line.variantId)));
    await (variantIds.size > MAX_LOOKUP_VARIANT_COUNT
      ? catalog?.refresh()
      : catalog?.refreshVariants([...variantIds]));
  }

  return {saleQueue, getCatalog, getOpenShiftCache, getActiveCaches};
}
