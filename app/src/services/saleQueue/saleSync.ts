import {type ErrorCode, LIMITS, type Member, type Sale, type SyncResult} from '@plumtill/domain';

import type {ApiClient} from '../api/apiClient';
import {ApiError} from '../api/ApiError';
import {serializeTask} from '../asyncTasks';
import {type LocalSale, toOfflineSale} from './localSale';
import {selectPendingSales} from './saleSelectors';
import type {SaleRepository} from './saleRepository';

/** Holds a sale with the most lines permitted, and is below the 1 MB default of common proxies. */
const MAX_BATCH_LENGTH = 500_000;
const BATCH_GROWTH_FACTOR = 10;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After this many failures in a batch of its own, a sale is sent behind the others. */
const MAX_IN_ORDER_FAILURE_COUNT = 3;
/** Statuses that the content of a batch can cause. */
const BATCH_FAILURE_STATUSES = [400, 413, 422, 500];
const ACCESS_ERROR_CODES: ErrorCode[] = ['permission_denied', 'branch_access_denied'];

export interface SaleSyncOptions {
  api: Pick<ApiClient, 'syncSales'>;
  repository: SaleRepository;
  getMember: () => Member | undefined;
  isPostInFlight: (saleId: string) => boolean;
  confirmSales: (sales: Sale[]) => Promise<void>;
  /** Called after a run in which the server confirmed or rejected sales. */
  onSalesSynced: (sales: LocalSale[]) => void;
}

function takeBatch(sales: readonly LocalSale[], maxSaleCount: number): LocalSale[] {
  let length = 0;
  return sales.slice(0, maxSaleCount).filter((sale, index) => {
    length += JSON.stringify(toOfflineSale(sale)).length;
    return index === 0 || length <= MAX_BATCH_LENGTH;
  });
}

export function createSaleSync(options: SaleSyncOptions) {
  const {api, repository} = options;
  const failureCounts = new Map<string, number>();
  let maxSaleCount: number = LIMITS.syncSaleCount;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRetryEnabled = false;

  function listSendableSales(): LocalSale[] {
    const getRank = (sale: LocalSale) =>
      Math.floor((failureCounts.get(sale.id) ?? 0) / MAX_IN_ORDER_FAILURE_COUNT);
    return selectPendingSales(repository.store.getState().sales, options.getMember())
      .filter(sale => !options.isPostInFlight(sale.id))
      .sort(
        (first, second) => getRank(first) - getRank(second) || first.sequence - second.sequence,
      );
  }

  /** A failure shrinks the next batch, which suits a slow link and isolates a faulty sale. */
  async function postBatch(batch: LocalSale[]): Promise<SyncResult[]> {
    try {
      const {results} = await api.syncSales(batch.map(toOfflineSale));
      maxSaleCount = Math.min(maxSaleCount * BATCH_GROWTH_FACTOR, LIMITS.syncSaleCount);
      return results;
    } catch (error) {
      maxSaleCount = 1;
      const isBatchAtFault =
        error instanceof ApiError && BATCH_FAILURE_STATUSES.includes(error.status);
      if (isBatchAtFault && batch.length === 1) {
        batch.forEach(({id}) => failureCounts.set(id, (failureCounts.get(id) ?? 0) + 1));
      }
      throw error;
    }
  }

  /** Returns the sales that are no longer pending. */
  async function syncBatch(batch: LocalSale[]): Promise<LocalSale[]> {
    const senderId = options.getMember()?.id;
    const results = await postBatch(batch);
    await options.confirmSales(
      results.flatMap(result => (result.status === 'rejected' ? [] : result.sale)),
    );
    const settledSales: LocalSale[] = [];
    for (const [index, sale] of batch.entries()) {
      const result = results[index];
      if (result?.status === 'rejected') {
        // The sender lost a permission; the sale's own member can still deliver it.
        if (sale.memberId !== senderId && ACCESS_ERROR_CODES.includes(result.error.code)) {
          continue;
        }
        await repository.setRejection(sale, {error: result.error});
      }
      settledSales.push(sale);
    }
    return settledSales;
  }

  function scheduleRetry(): void {
    if (isRetryEnabled && retryTimer === undefined && listSendableSales().length > 0) {
      retryTimer = setTimeout(() => void syncSales(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  /** Sends each pending sale once, oldest first, and stops at the first failure. Never rejects. */
  const syncSales = serializeTask(async () => {
    cancelRetry();
    const sentIds = new Set<string>();
    const settledSales: LocalSale[] = [];
    let syncError: unknown = null;
    try {
      await repository.load();
      for (;;) {
        const unsentSales = listSendableSales().filter(sale => !sentIds.has(sale.id));
        const batch = takeBatch(unsentSales, maxSaleCount);
        if (batch.length === 0) {
          break;
        }
        repository.store.setState({isSyncing: true});
        batch.forEach(sale => sentIds.add(sale.id));
        settledSales.push(...(await syncBatch(batch)));
      }
    } catch (error) {
      syncError = error;
    }
    repository.store.setState({isSyncing: false, syncError});
    if (settledSales.length > 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      options.onSalesSynced(settledSales);
    }
    scheduleRetry();
  });

  /** Syncs now, and retries with backoff until the returned function is called. */
  function startSync(): () => void {
    isRetryEnabled = true;
    void syncSales();
    return () => {
      isRetryEnabled = false;
      cancelRetry();
    };
  }

  return {syncSales, scheduleRetry, startSync};
}
