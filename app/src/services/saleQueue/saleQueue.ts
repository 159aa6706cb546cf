import type {Branch, Profile, Sale} from '@plumtill/domain';

import type {ApiClient} from '../api/apiClient';
import {ApiError} from '../api/ApiError';
import {waitWithTimeout} from '../asyncTasks';
import type {BranchCatalog} from '../catalog/branchCatalog';
import type {RecordStorage} from '../recordStorage';
import {type LocalSale, type SaleDraft, toOfflineSale} from './localSale';
import {createSaleRepository} from './saleRepository';
import {createSaleSync, type SaleSyncOptions} from './saleSync';

/** After this the receipt shows as pending, and the sale can no longer be refused. */
const REFUSAL_TIMEOUT_MS = 2000;
const REFUSAL_STATUSES = [403, 409, 422];

export type SubmitResult =
  | {status: 'confirmed' | 'pending'; sale: LocalSale}
  | {status: 'refused'; error: ApiError}
  | {status: 'storage_failed'};

interface SaleQueueOptions extends Pick<SaleSyncOptions, 'getMember' | 'onSalesSynced'> {
  api: Pick<ApiClient, 'createSale' | 'syncSales'>;
  storage: RecordStorage;
  getCatalog: (branchId: string) => BranchCatalog;
  isOnline: () => boolean;
  /** The device's time, corrected by its offset from the server. */
  getTime: () => Date;
  /** Called with the answer of POST /sales. */
  onSaleAnswered: (outcome: 'confirmed' | 'refused') => void;
}

export type SaleQueue = ReturnType<typeof createSaleQueue>;

export function createSaleQueue(options: SaleQueueOptions) {
  const {api, getCatalog} = options;
  const repository = createSaleRepository(options.storage);
  const submissions = new Map<string, Promise<SubmitResult>>();
  const postedSaleIds = new Set<string>();
  const {scheduleRetry, ...sync} = createSaleSync({
    ...options,
    repository,
    confirmSales,
    isPostInFlight: saleId => submissions.has(saleId) || postedSaleIds.has(saleId),
  });

  /** The stored availability must include a sale before its record leaves storage. */
  async function confirmSales(sales: Sale[]): Promise<void> {
    for (const branchId of new Set(sales.map(sale => sale.branchId))) {
      await getCatalog(branchId).load();
      await getCatalog(branchId).save();
    }
    await repository.confirmSales(sales);
  }

  async function storeSale(draft: SaleDraft, {member, business}: Profile, branch: Branch) {
    const catalog = getCatalog(branch.id);
    const sale = await repository.addSale({
      ...draft,
      businessId: business.id,
      businessName: business.name,
      branchId: branch.id,
      branchName: branch.name,
      currency: branch.currency,
      timeZone: branch.timeZone,
      memberId: member.id,
      memberName: member.displayName,
      soldAt: options.getTime().toISOString(),
      lines: draft.lines.map(line => ({
        ...line,
        availableQty: catalog.getAvailableQty(line.variantId),
      })),
    });
    catalog.deductSale(sale);
    return sale;
  }

  /** Resolves to the refusal, if the server sent one. */
  async function postSale(sale: LocalSale): Promise<ApiError | undefined> {
    postedSaleIds.add(sale.id);
    try {
      await confirmSales([await api.createSale(toOfflineSale(sale))]);
      options.onSaleAnswered('confirmed');
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        return error;
      }
    } finally {
      postedSaleIds.delete(sale.id);
      scheduleRetry();
    }
    return undefined;
  }

  /** False if the record is still stored: it would sync after a restart, so the sale stands. */
  async function withdrawSale(sale: LocalSale): Promise<boolean> {
    try {
      await repository.removeSale(sale);
    } catch {
      return false;
    }
    getCatalog(sale.branchId).restoreSale(sale);
    options.onSaleAnswered('refused');
    return true;
  }

  function getStoredResult(storedSale: LocalSale): SubmitResult {
    const sale = repository.findSale(storedSale.id) ?? storedSale;
    return {status: sale.number === null ? 'pending' : 'confirmed', sale};
  }

  async function runSubmission(
    draft: SaleDraft,
    profile: Profile,
    branch: Branch,
  ): Promise<SubmitResult> {
    let sale: LocalSale;
    try {
      await Promise.all([repository.load(), getCatalog(branch.id).load()]);
      const earlierSale = repository.findSale(draft.id);
      if (earlierSale) {
        return getStoredResult(earlierSale);
      }
      sale = await storeSale(draft, profile, branch);
    } catch {
      return {status: 'storage_failed'};
    }
    if (options.isOnline() && options.getMember()?.id === sale.memberId) {
      const refusal = await waitWithTimeout(postSale(sale), REFUSAL_TIMEOUT_MS);
      if (refusal && (await withdrawSale(sale))) {
        return {status: 'refused', error: refusal};
      }
    }
    return getStoredResult(sale);
  }

  /** Stores the sale, then posts it. Never rejects, and a repeated draft.id makes no second sale. */
  function submitSale(draft: SaleDraft, profile: Profile, branch: Branch): Promise<SubmitResult> {
    const submission =
      submissions.get(draft.id) ??
      runSubmission(draft, profile, branch).finally(() => {
        submissions.delete(draft.id);
        scheduleRetry();
      });
    submissions.set(draft.id, submission);
    return submission;
  }

  async function dismissRejection(sale: LocalSale, dismissedByName: string): Promise<void> {
    if (sale.rejection) {
      const dismissedAt = options.getTime().toISOString();
      await repository.setRejection(sale, {...sale.rejection, dismissedAt, dismissedByName});
    }
  }

  async function resendSale(sale: LocalSale): Promise<void> {
    await repository.setRejection(sale, undefined);
    await sync.syncSales();
  }

  const {store, load, findSale, dismissUnreadableSale} = repository;
  return {
    ...sync,
    store,
    load,
    findSale,
    submitSale,
    dismissRejection,
    dismissUnreadableSale,
    resendSale,
  };
}
