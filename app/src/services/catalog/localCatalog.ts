import type {CatalogItem} from '@plumtill/domain';
import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';

import {memoizeTask, serializeTask, yieldToEventLoop} from '../asyncTasks';
import type {RecordStorage} from '../recordStorage';
import {listSubtreeIds} from './catalogCategories';
import {type CatalogChunk, encodeChunks, sortCatalogItems} from './catalogChunks';
import {createCatalogIndex} from './catalogIndex';
import {createCatalogStorage} from './catalogStorage';
import type {
  CatalogCategory,
  CatalogProductQuery,
  CatalogState,
  CatalogVariant,
  StockDeduction,
} from './catalogTypes';

const CHUNKS_PER_SLICE = 8;

export interface LocalCatalogOptions {
  branchId: string;
  storage: RecordStorage;
  /** Resolves once listQueuedSales includes the sales in storage. */
  loadQueuedSales: () => Promise<void>;
  /** The branch's sales that the server has not yet confirmed or rejected. */
  listQueuedSales: () => StockDeduction[];
  /** Confirmed sales that listQueuedSales would include again after a restart. */
  listRetainedSaleIds: () => string[];
}

/** Chooses the availableQty to keep for an item from the server. */
export type QtyResolver = (item: CatalogItem) => number;

/** One branch's catalog on this device. It makes no requests. */
export function createLocalCatalog(options: LocalCatalogOptions) {
  const {readCatalog, writeCatalog} = createCatalogStorage(options.storage, options.branchId);
  const store = createStore<CatalogState>(() => ({
    status: 'loading',
    categories: [],
    variantCount: 0,
    contentRevision: 0,
    stockRevision: 0,
    refreshedAt: 0,
  }));
  let index = createCatalogIndex([]);
  let availableQtys: number[] = [];

  function publishStock(): void {
    store.setState(state => ({stockRevision: state.stockRevision + 1}));
  }

  function publishContent(chunks: readonly CatalogChunk[], nextCategories: CatalogCategory[]) {
    const hasSameChunks =
      chunks.length === index.chunks.length &&
      chunks.every((chunk, chunkIndex) => chunk.text === index.chunks[chunkIndex]?.text);
    index = hasSameChunks ? index : createCatalogIndex(chunks);
    store.setState(state => {
      const categories = replaceEqualDeep(state.categories, nextCategories);
      const hasSameContent = hasSameChunks && categories === state.categories;
      return {
        categories,
        variantCount: index.variantCount,
        contentRevision: state.contentRevision + (hasSameContent ? 0 : 1),
        stockRevision: state.stockRevision + 1,
      };
    });
  }

  function changeStock(sales: readonly StockDeduction[], sign: 1 | -1): void {
    for (const {variantId, qty} of sales.flatMap(sale => sale.lines)) {
      const row = index.findRow(variantId);
      if (row?.variant.trackStock) {
        availableQtys[row.rowIndex] = (availableQtys[row.rowIndex] ?? 0) + sign * qty;
      }
    }
    publishStock();
  }

  const load = memoizeTask(async () => {
    const [stored] = await Promise.all([
      readCatalog(),
      options.loadQueuedSales().catch(() => undefined),
    ]);
    if (stored) {
      availableQtys = stored.availableQtys;
      publishContent(stored.chunks, stored.categories);
      const deductedSaleIds = new Set(stored.deductedSaleIds);
      const laterSales = options.listQueuedSales().filter(({id}) => !deductedSaleIds.has(id));
      changeStock(laterSales, -1);
      store.setState({status: 'ready', refreshedAt: stored.refreshedAt});
    }
  });

  const save = serializeTask(async () => {
    const {status, categories, refreshedAt} = store.getState();
    if (status === 'ready') {
      // With full storage the catalog still works from memory.
      await writeCatalog({
        chunks: index.chunks,
        categories,
        availableQtys: [...availableQtys],
        deductedSaleIds: [
          ...options.listQueuedSales().map(sale => sale.id),
          ...options.listRetainedSaleIds(),
        ],
        refreshedAt,
      }).catch(() => undefined);
    }
  });

  /** Null for a product that tracks no stock. */
  function getAvailableQty(variantId: string): number | null {
    const row = index.findRow(variantId);
    if (!row) {
      return 0;
    }
    return row.variant.trackStock ? Math.max(0, availableQtys[row.rowIndex] ?? 0) : null;
  }

  async function replaceItems(
    items: Iterable<CatalogItem>,
    resolveQty: QtyResolver,
    categories = store.getState().categories,
  ): Promise<void> {
    const sortedItems = sortCatalogItems(items);
    const chunks: CatalogChunk[] = [];
    for (const chunk of encodeChunks(sortedItems)) {
      if (chunks.push(chunk) % CHUNKS_PER_SLICE === 0) {
        await yieldToEventLoop();
      }
    }
    availableQtys = sortedItems.map(resolveQty);
    publishContent(chunks, categories);
  }

  /** Adds or updates items, and removes the variants of replacedIds that items lacks. */
  async function mergeItems(
    items: readonly CatalogItem[],
    replacedIds: readonly string[],
    resolveQty: QtyResolver,
  ): Promise<void> {
    const itemIds = new Set(items.map(item => item.variantId));
    const removedIds = new Set(replacedIds.filter(id => !itemIds.has(id) && index.findRow(id)));
    let hasContentChanges = removedIds.size > 0;
    for (const item of items) {
      const {availableQty, ...variant} = item;
      const row = index.findRow(item.variantId);
      if (row && replaceEqualDeep(row.variant, variant) === row.variant) {
        availableQtys[row.rowIndex] = resolveQty(item);
      } else {
        hasContentChanges = true;
      }
    }
    publishStock();
    if (hasContentChanges) {
      // One variant from the server also updates the fields that its whole product shares.
      const productFields = new Map(
        items.map(({productId, productName, categoryId, taxable, trackStock}) => [
          productId,
          {productName, categoryId, taxable, trackStock},
        ]),
      );
      const keptItems = [...index.generateMatches('')]
        .filter(({variantId}) => !itemIds.has(variantId) && !removedIds.has(variantId))
        .map(variant => ({...variant, ...productFields.get(variant.productId), availableQty: 0}));
      await replaceItems([...keptItems, ...items], item =>
        itemIds.has(item.variantId) ? resolveQty(item) : (getAvailableQty(item.variantId) ?? 0),
      );
    }
  }

  function listProducts({categoryId, search = '', limit}: CatalogProductQuery) {
    const categoryIds = categoryId
      ? listSubtreeIds(store.getState().categories, categoryId)
      : undefined;
    const productIds = new Set<string>();
    for (const variant of index.generateMatches(search, categoryIds)) {
      if (productIds.add(variant.productId).size > limit) {
        break;
      }
    }
    return {
      products: [...productIds].slice(0, limit).flatMap(id => index.getProduct(id) ?? []),
      hasMore: productIds.size > limit,
    };
  }

  function searchVariants(search: string, limit: number): CatalogVariant[] {
    const variants: CatalogVariant[] = [];
    for (const variant of index.generateMatches(search)) {
      if (variants.push(variant) >= limit) {
        break;
      }
    }
    return variants;
  }

  return {
    store,
    load,
    save,
    replaceItems,
    mergeItems,
    deductSale: (sale: StockDeduction) => changeStock([sale], -1),
    restoreSale: (sale: StockDeduction) => changeStock([sale], 1),
    indexNextChunk: () => index.indexNextChunk(),
    findByCode: (code: string) => index.findByCode(code),
    getVariant: (variantId: string) => index.findRow(variantId)?.variant,
    getProduct: (productId: string) => index.getProduct(productId),
    getAvailableQty,
    listProducts,
    searchVariants,
  };
}
