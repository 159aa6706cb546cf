import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {ItemList} from '../../../components/common/ItemList';
import {Screen} from '../../../components/common/Screen';
import {Button, Notice, SegmentedTabs, Spinner} from '../../../components/ui';
import {useSaleQueue, useSaleQueueState} from '../../../services/saleQueue/hooks';
import {
  getSyncStatus,
  selectVisibleSales,
  type SyncStatus,
} from '../../../services/saleQueue/saleSelectors';
import {useMember} from '../../../store/sessionStore';
import {formatCount} from '../../../utils/formatNumber';
import {QueuedSaleCard} from '../components/QueuedSaleCard';
import {QueuedSaleSheet} from '../components/QueuedSaleSheet';
import {UnreadableSaleCard} from '../components/UnreadableSaleCard';
import {useSyncAction} from '../useSyncAction';

const TABS = [
  {value: 'queued', label: 'Queued'},
  {value: 'dismissed', label: 'Dismissed'},
];

export function QueuedSalesScreen() {
  const {syncSales} = useSaleQueue();
  const runSync = useSyncAction();
  const queueState = useSaleQueueState(state => state);
  const {sales, unreadableSales} = selectVisibleSales(queueState, useMember());
  const [tab, setTab] = useState('queued');
  const [openSaleId, setOpenSaleId] = useState<string | null>(null);

  const listSales = (status: SyncStatus) => sales.filter(sale => getSyncStatus(sale) === status);
  const pendingSales = listSales('pending');
  const dismissedSales = listSales('dismissed');
  const isDismissedTab = tab === 'dismissed';
  const hasDismissedSales =
    dismissedSales.length > 0 || unreadableSales.some(sale => sale.isDismissed);
  const unreadableSaleCards = unreadableSales
    .filter(sale => sale.isDismissed === isDismissedTab)
    .map(sale => <UnreadableSaleCard key={sale.id} sale={sale} />);
  const canSync = !isDismissedTab && pendingSales.length > 0;
  const emptyState = queueState.isLoaded ? (
    <EmptyState
      icon="cloud-done"
      tone="success"
      title="Nothing to sync"
      message="Sales made without a connection wait here, and sync by themselves when it is back."
    />
  ) : (
    <Spinner />
  );

  return (
    <Screen
      title="Queued sales"
      isScrollable={false}
      isUsableOffline
      toolbar={hasDismissedSales && <SegmentedTabs options={TABS} value={tab} onChange={setTab} />}
      footer={
        canSync && (
          <Button
            label="Sync now"
            icon="sync"
            isLoading={queueState.isSyncing}
            onPress={() => runSync(syncSales)}
          />
        )
      }>
      <ItemList
        items={isDismissedTab ? dismissedSales : [...listSales('rejected'), ...pendingSales]}
        getKey={sale => sale.id}
        renderItem={sale => <QueuedSaleCard sale={sale} onPress={() => setOpenSaleId(sale.id)} />}
        header={
          (canSync || unreadableSaleCards.length > 0) && (
            <>
              {canSync && (
                <Notice
                  icon="cloud-upload"
                  title={`${formatCount(pendingSales.length, 'sale')} waiting to sync`}
                  message="Sales are safe on this device, and sync by themselves when it is online."
                />
              )}
              {unreadableSaleCards}
            </>
          )
        }
        empty={<>{unreadableSaleCards.length === 0 && emptyState}</>}
        onRefresh={() => runSync(syncSales)}
      />
      {openSaleId && <QueuedSaleSheet saleId={openSaleId} onClose={() => setOpenSaleId(null)} />}
    </Screen>
  );
}
