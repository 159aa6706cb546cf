import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';

import {useActiveBranch, useBusiness, useMember, useSessionStore} from '../../store/sessionStore';
import {useOfflineServices} from '../OfflineProvider';
import type {LocalSale, SaleDraft} from './localSale';
import {getSyncStatus, selectPendingSales, selectVisibleSales} from './saleSelectors';
import type {SaleQueue} from './saleQueue';
import type {SaleQueueState} from './saleRepository';

export function useSaleQueue(): SaleQueue {
  return useOfflineServices().saleQueue;
}

export function useSaleQueueState<Value>(selectValue: (state: SaleQueueState) => Value): Value {
  return useStore(useSaleQueue().store, selectValue);
}

export function useSubmitSale() {
  const {submitSale} = useSaleQueue();
  const member = useMember();
  const business = useBusiness();
  const branch = useActiveBranch();
  return useCallback(
    (draft: SaleDraft) => submitSale(draft, {member, business}, branch),
    [submitSale, member, business, branch],
  );
}

export function useLocalSale(saleId: string): LocalSale | undefined {
  const {findSale} = useSaleQueue();
  return useSaleQueueState(() => findSale(saleId));
}

/** The sales that the signed-in member has yet to send. */
export function useQueuedSaleCount(): number {
  const member = useSessionStore(state => state.profile?.member);
  const sales = useSaleQueueState(state => state.sales);
  return useMemo(() => selectPendingSales(sales, member).length, [sales, member]);
}

/** The rejected and unreadable sales that no manager has dismissed. */
export function useFailedSaleCount(): number {
  const member = useSessionStore(state => state.profile?.member);
  const sales = useSaleQueueState(state => state.sales);
  const unreadableSales = useSaleQueueState(state => state.unreadableSales);
  return useMemo(() => {
    const visible = selectVisibleSales({sales, unreadableSales}, member);
    return (
      visible.sales.filter(sale => getSyncStatus(sale) === 'rejected').length +
      visible.unreadableSales.filter(sale => !sale.isDismissed).length
    );
  }, [sales, unreadableSales, member]);
}

function describeBlock(saleCount: number, action: string): string | null {
  if (saleCount === 0) {
    return null;
  }
  return saleCount === 1
    ? `1 sale is saved only on this device. Let it sync before you ${action}.`
    : `${saleCount} sales are saved only on this device. Let them sync before you ${action}.`;
}

export function useSignOutBlockReason(): string | null {
  return describeBlock(useQueuedSaleCount(), 'sign out');
}

export function useShiftCloseBlockReason(shiftId: string): string | null {
  const saleCount = useSaleQueueState(
    state => state.sales.filter(sale => sale.shiftId === shiftId && !sale.rejection).length,
  );
  return describeBlock(saleCount, 'close the shift');
}
