import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {type Option, SegmentedTabs} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {isOwner, type ScreenProps} from '../../../navigation/screenDefinition';
import {useActiveBranch, useMember} from '../../../store/sessionStore';
import {OnlineOrderSummary} from '../components/OnlineOrderSummary';

type InboxTab = 'pending' | 'fulfilled' | 'rejected';

const POLL_INTERVAL_MS = 30_000;

const TABS: Option<InboxTab>[] = [
  {value: 'pending', label: 'To do'},
  {value: 'fulfilled', label: 'Fulfilled'},
  {value: 'rejected', label: 'Rejected'},
];

const EMPTY_TEXTS: Record<InboxTab, {title: string; message: string}> = {
  pending: {title: 'No orders waiting', message: 'New orders from your online store appear here.'},
  fulfilled: {title: 'No fulfilled orders', message: 'An order moves here when it becomes a sale.'},
  rejected: {
    title: 'No rejected orders',
    message: 'Orders that you reject are kept here, with the reason.',
  },
};

export function OnlineOrderInboxScreen({navigation}: ScreenProps<'OnlineOrders'>) {
  const branch = useActiveBranch();
  const canConnectStore = isOwner(useMember());
  const [tab, setTab] = useState<InboxTab>('pending');
  const isPendingTab = tab === 'pending';
  const query = usePagedQuery(
    'listOnlineOrders',
    [{branchId: branch.id, ...(isPendingTab ? {pending: true} : {status: tab})}],
    {refetchInterval: isPendingTab ? POLL_INTERVAL_MS : undefined},
  );
  const storeConnection = useApiQuery('getStoreConnection', []).data;

  const emptyState =
    storeConnection?.keyCreatedAt === null ? (
      <EmptyState
        icon="link"
        title="No online store connected"
        message={`Orders arrive here once ${canConnectStore ? 'you give' : 'the owner gives'} your online store its key.`}
        action={
          canConnectStore && {
            label: 'Connect your store',
            onPress: () => navigation.navigate('Settings'),
          }
        }
      />
    ) : (
      <EmptyState icon="inbox" {...EMPTY_TEXTS[tab]} />
    );

  return (
    <Screen
      title="Online orders"
      subtitle={branch.name}
      isScrollable={false}
      toolbar={<SegmentedTabs options={TABS} value={tab} onChange={setTab} />}>
      <PagedList
        query={query}
        getKey={order => order.id}
        empty={emptyState}
        renderItem={order => (
          <OnlineOrderSummary
            order={order}
            onPress={() => navigation.navigate('OnlineOrderDetail', {orderId: order.id})}
          />
        )}
      />
    </Screen>
  );
}
