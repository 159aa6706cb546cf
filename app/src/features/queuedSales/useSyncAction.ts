import {useSaleQueue} from '../../services/saleQueue/hooks';
import {showErrorToast, showToast} from '../../store/overlayStore';
import {formatCount} from '../../utils/formatNumber';

/** Returns a function that runs a sync that the user asked for, and reports its outcome. */
export function useSyncAction() {
  const {store} = useSaleQueue();
  return async function runSync(syncSales: () => Promise<void>): Promise<void> {
    const previousSaleCount = store.getState().sales.length;
    await syncSales().catch(showErrorToast);
    const {sales, syncError} = store.getState();
    if (syncError) {
      showErrorToast(syncError);
    } else if (sales.length < previousSaleCount) {
      showToast(`${formatCount(previousSaleCount - sales.length, 'sale')} synced`);
    }
  };
}
