import {type CatalogItem, type CatalogQuery, LIMITS} from '@plumtill/domain';

import type {ApiClient} from '../api/apiClient';
import {fetchAllPages} from '../api/fetchAllPages';
import {createTaskQueue, serializeTask, waitWithTimeout} from '../asyncTasks';
import {selectUsedCategories} from './catalogCategories';
import type {CatalogVariant, StockDeduction} from './catalogTypes';
import {createLocalCatalog, type LocalCatalogOptions, type QtyResolver} from './localCatalog';

/** Small enough to parse without a visible pause, and to arrive within the request timeout. */
const PAGE_SIZE = 2000;
/** 3 seconds for 200 variants, 5 minutes for 20,000. */
const MAX_AGE_MS_PER_VARIANT = 15;
/** How long a cashier waits for the server to check a code or a shortage. */
const LOOKUP_TIMEOUT_MS = 2000;

interface BranchCatalogOptions extends LocalCatalogOptions {
  api: Pick<ApiClient, 'listCatalog' | 'listCategories'>;
  isOnline: () => boolean;
  getTime: () => Date;
}

export type BranchCatalog = ReturnType<typeof createBranchCatalog>;

/** A local catalog that refreshes itself from the server. No refresh rejects. */
export function createBranchCatalog(options: BranchCatalogOptions) {
  const {api, branchId} = options;
  const {replaceItems, mergeItems, ...local} = createLocalCatalog(options);
  /** Per fetch in progress: the sales that the server's figures may or may not include. */
  const uncertainSaleLists = new Set<StockDeduction[]>();
  /** Lookups that ended during the current whole refresh, and so may be newer than its pages. */
  const newerItems = new Map<string, CatalogItem | undefined>();
  const enqueueUpdate = createTaskQueue();
  let refreshCount = 0;

  /**
   * The server's figure includes none, some or all of uncertainSales. The local figure has
   * subtracted each exactly once, so it stands wherever the server's figure allows it.
   */
  function createQtyResolver(uncertainSales: readonly StockDeduction[]): QtyResolver {
    const soldQtys = new Map<string, number>();
    let countedSaleCount = 0;
    return ({variantId, availableQty}) => {
      for (; countedSaleCount < uncertainSales.length; countedSaleCount++) {
        for (const line of uncertainSales[countedSaleCount]?.lines ?? []) {
          soldQtys.set(line.variantId, (soldQtys.get(line.variantId) ?? 0) + line.qty);
        }
      }
      const soldQty = soldQtys.get(variantId);
      if (soldQty === undefined) {
        return availableQty;
      }
      const localQty = local.getAvailableQty(variantId) ?? 0;
      return Math.min(availableQty, Math.max(availableQty - soldQty, localQty));
    };
  }

  /** Fetches run in parallel; their results are applied one at a time. */
  async function updateFromServer<Result>(
    fetchResult: () => Promise<Result>,
    applyResult: (result: Result, resolveQty: QtyResolver) => Promise<void>,
  ): Promise<void> {
    await local.load();
    const uncertainSales = options.listQueuedSales();
    uncertainSaleLists.add(uncertainSales);
    const result = await fetchResult().catch(() => undefined);
    if (result) {
      await enqueueUpdate(() => applyResult(result, createQtyResolver(uncertainSales)));
      await local.save();
    }
    uncertainSaleLists.delete(uncertainSales);
  }

  function fetchItems(query: Partial<CatalogQuery> = {}): Promise<CatalogItem[]> {
    return fetchAllPages(cursor => api.listCatalog({...query, branchId, limit: PAGE_SIZE, cursor}));
  }

  const runRefresh = serializeTask(async () => {
    newerItems.clear();
    await updateFromServer(
      () =>
        Promise.all([
          fetchItems(),
          fetchAllPages(cursor => api.listCategories({limit: LIMITS.pageSize, cursor})),
        ]),
      async ([fetchedItems, categories], resolveQty) => {
        const itemsById = new Map<string, CatalogItem | undefined>(
          fetchedItems.map(item => [item.variantId, item]),
        );
        newerItems.forEach((item, variantId) => itemsById.set(variantId, item));
        const items = [...itemsById.values()].filter(item => item !== undefined);
        await replaceItems(items, resolveQty, selectUsedCategories(categories, items));
        local.store.setState({status: 'ready', refreshedAt: options.getTime().getTime()});
      },
    );
    if (local.store.getState().status === 'loading') {
      local.store.setState({status: 'unavailable'});
    }
  });

  async function refresh(): Promise<void> {
    refreshCount++;
    await runRefresh();
    refreshCount--;
  }

  async function refreshIfStale(): Promise<void> {
    await local.load();
    const {refreshedAt, variantCount} = local.store.getState();
    const ageMs = Math.abs(options.getTime().getTime() - refreshedAt);
    if (refreshCount === 0 && ageMs >= variantCount * MAX_AGE_MS_PER_VARIANT) {
      await refresh();
    }
  }

  /** A variant of replacedIds that no query returns has left the catalog. */
  async function lookUpItems(queries: Partial<CatalogQuery>[], replacedIds: readonly string[]) {
    if (!options.isOnline()) {
      return;
    }
    const update = updateFromServer(
      async () => (await Promise.all(queries.map(fetchItems))).flat(),
      (items, resolveQty) => {
        replacedIds.forEach(variantId => newerItems.set(variantId, undefined));
        items.forEach(item => newerItems.set(item.variantId, item));
        return mergeItems(items, replacedIds, resolveQty);
      },
    );
    await waitWithTimeout(update, LOOKUP_TIMEOUT_MS);
  }

  function refreshVariants(variantIds: readonly string[]): Promise<void> {
    const queries: Partial<CatalogQuery>[] = [];
    for (let start = 0; start < variantIds.length; start += LIMITS.catalogLookupIdCount) {
      const ids = variantIds.slice(start, start + LIMITS.catalogLookupIdCount);
      queries.push({variantIds: ids.join()});
    }
    return lookUpItems(queries, variantIds);
  }

  function refreshProduct(productId: string): Promise<void> {
    const variantIds = local.getProduct(productId)?.variants.map(({variantId}) => variantId);
    return lookUpItems([{productId}], variantIds ?? []);
  }

  async function lookUpCode(code: string): Promise<CatalogVariant | undefined> {
    await local.load();
    if (!local.findByCode(code)) {
      await lookUpItems([{code}], []);
    }
    return local.findByCode(code);
  }

  function deductSale(sale: StockDeduction): void {
    uncertainSaleLists.forEach(sales => sales.push(sale));
    local.deductSale(sale);
  }

  return {
    ...local,
    deductSale,
    refresh,
    refreshIfStale,
    refreshVariants,
    refreshProduct,
    lookUpCode,
  };
}
