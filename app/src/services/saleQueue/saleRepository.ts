import type {Sale} from '@plumtill/domain';
import {createStore} from 'zustand/vanilla';

import {memoizeTask} from '../asyncTasks';
import type {RecordStorage} from '../recordStorage';
import type {LocalSale} from './localSale';
import {saleRecordSchema, toSaleRecord} from './saleRecord';

const SALE_KEY_PREFIX = 'sale:';
const LAST_SALE_KEY_PREFIX = 'last-sale:';
/** An unreadable record is never rewritten, so its dismissal has a key of its own. */
const DISMISSAL_KEY_PREFIX = 'dismissed-sale:';

export interface UnreadableSale {
  id: string;
  businessId: string;
  text: string;
  isDismissed: boolean;
}

export interface SaleQueueState {
  isLoaded: boolean;
  /** The pending and rejected sales of every member who used this device, oldest first. */
  sales: LocalSale[];
  /** Sales that the server has confirmed, whose receipts may still be on screen. */
  confirmedSales: LocalSale[];
  /** Confirmed sales whose records are still stored, so a restart queues them again. */
  retainedSaleIds: string[];
  unreadableSales: UnreadableSale[];
  isSyncing: boolean;
  /** Why the last sync stopped, or null if it did not fail. */
  syncError: unknown;
}

export type SaleRepository = ReturnType<typeof createSaleRepository>;

// The key names the business, so that even an unreadable record is shown to no other.
const getSaleKey = (sale: LocalSale) => `${SALE_KEY_PREFIX}${sale.businessId}:${sale.id}`;
const getLastSaleKey = (sale: LocalSale) =>
  `${LAST_SALE_KEY_PREFIX}${sale.memberId}:${sale.branchId}`;
const compareSequences = (first: LocalSale, second: LocalSale) => first.sequence - second.sequence;

/** Keeps each sale under its own storage key, and mirrors them in a store. */
export function createSaleRepository(storage: RecordStorage) {
  const store = createStore<SaleQueueState>(() => ({
    isLoaded: false,
    sales: [],
    confirmedSales: [],
    retainedSaleIds: [],
    unreadableSales: [],
    isSyncing: false,
    syncError: null,
  }));
  /** The highest sequence per getLastSaleKey. */
  const lastSaleSequences = new Map<string, number>();
  let lastSequence = 0;

  async function readSales(keyPrefix: string) {
    const keys = await storage.listKeys(keyPrefix);
    return Promise.all(
      keys.map(async key => ({key, ...(await storage.readRecord(key, saleRecordSchema))})),
    );
  }

  const load = memoizeTask(async () => {
    const [records, lastSaleRecords, dismissalKeys] = await Promise.all([
      readSales(SALE_KEY_PREFIX),
      readSales(LAST_SALE_KEY_PREFIX),
      storage.listKeys(DISMISSAL_KEY_PREFIX),
    ]);
    const sales = records.flatMap(record => record.value ?? []).sort(compareSequences);
    const confirmedSales = lastSaleRecords.flatMap(record => record.value ?? []);
    const unreadableSales = records.flatMap(record => {
      const [, businessId = '', id = ''] = record.key.split(':');
      const isDismissed = dismissalKeys.includes(DISMISSAL_KEY_PREFIX + id);
      return record.status === 'unreadable' ? {id, businessId, text: record.text, isDismissed} : [];
    });
    confirmedSales.forEach(sale => lastSaleSequences.set(getLastSaleKey(sale), sale.sequence));
    lastSequence = Math.max(sales.at(-1)?.sequence ?? 0, ...lastSaleSequences.values());
    store.setState({isLoaded: true, sales, confirmedSales, unreadableSales});
  });

  function findSale(saleId: string): LocalSale | undefined {
    const {sales, confirmedSales} = store.getState();
    const hasId = (sale: LocalSale) => sale.id === saleId;
    return confirmedSales.find(hasId) ?? sales.findLast(hasId);
  }

  async function addSale(fields: Omit<LocalSale, 'sequence' | 'number'>): Promise<LocalSale> {
    const sale = {...fields, sequence: ++lastSequence, number: null};
    await storage.writeRecord(getSaleKey(sale), toSaleRecord(sale));
    store.setState(state => ({
      sales: [...state.sales, sale],
      confirmedSales: state.confirmedSales.filter(
        confirmed => confirmed.sequence === lastSaleSequences.get(getLastSaleKey(confirmed)),
      ),
    }));
    return sale;
  }

  async function setRejection(sale: LocalSale, rejection: LocalSale['rejection']): Promise<void> {
    const updatedSale = {...sale, rejection};
    await storage.writeRecord(getSaleKey(sale), toSaleRecord(updatedSale));
    store.setState(state => ({
      sales: state.sales.map(other => (other.id === sale.id ? updatedSale : other)),
    }));
  }

  async function dismissUnreadableSale(saleId: string): Promise<void> {
    await storage.writeRecord(DISMISSAL_KEY_PREFIX + saleId, null);
    store.setState(state => ({
      unreadableSales: state.unreadableSales.map(sale =>
        sale.id === saleId ? {...sale, isDismissed: true} : sale,
      ),
    }));
  }

  async function removeSale(sale: LocalSale): Promise<void> {
    await storage.removeRecords([getSaleKey(sale)]);
    store.setState(state => ({sales: state.sales.filter(({id}) => id !== sale.id)}));
  }

  /**
   * The stored cart may still hold the id of its till's last sale. That sale stays in storage
   * after its confirmation, or a restart would offer the paid cart again.
   * Returns the sales whose queue records can be removed.
   */
  async function storeLastSales(confirmedSales: readonly LocalSale[]): Promise<LocalSale[]> {
    const removableSales = new Set(confirmedSales);
    for (const [key, sale] of new Map(confirmedSales.map(sale => [getLastSaleKey(sale), sale]))) {
      if (sale.sequence > (lastSaleSequences.get(key) ?? 0)) {
        await storage.writeRecord(key, toSaleRecord(sale)).then(
          () => lastSaleSequences.set(key, sale.sequence),
          () => removableSales.delete(sale),
        );
      }
    }
    return [...removableSales];
  }

  /** Never rejects: a record that outlives its confirmation is only sent again as a duplicate. */
  async function confirmSales(serverSales: readonly Sale[]): Promise<void> {
    const serverSalesById = new Map(serverSales.map(sale => [sale.id, sale]));
    const confirmedSales = store.getState().sales.flatMap(sale => {
      const serverSale = serverSalesById.get(sale.id);
      return serverSale ? {...sale, number: serverSale.number, soldAt: serverSale.soldAt} : [];
    });
    const removableSales = await storeLastSales(confirmedSales);
    const removedSales = await storage.removeRecords(removableSales.map(getSaleKey)).then(
      () => removableSales,
      (): LocalSale[] => [],
    );
    const retainedSales = confirmedSales.filter(sale => !removedSales.includes(sale));
    store.setState(state => ({
      retainedSaleIds: [...state.retainedSaleIds, ...retainedSales.map(sale => sale.id)],
      sales: state.sales.filter(sale => !serverSalesById.has(sale.id)),
      confirmedSales: [...state.confirmedSales, ...confirmedSales],
    }));
  }

  return {
    store,
    load,
    findSale,
    addSale,
    setRejection,
    dismissUnreadableSale,
    removeSale,
    confirmSales,
  };
}
