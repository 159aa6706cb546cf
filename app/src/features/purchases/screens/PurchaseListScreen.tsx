import type {Purchase, PurchaseSummary} from '@plumtill/domain';
import {useState} from 'react';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {type Option, SearchField, SegmentedTabs, ValueRow} from '../../../components/ui';
import {usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useSearch} from '../../../hooks/useSearch';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useActiveBranch} from '../../../store/sessionStore';
import {formatCount} from '../../../utils/formatNumber';
import {getPurchaseLabel, PURCHASE_STATUS_CHIPS} from '../purchaseLabels';

const STATUS_TABS: Option<Purchase['status']>[] = [
  {value: 'draft', label: 'Draft'},
  {value: 'received', label: 'Received'},
];

const EMPTY_STATES = {
  draft: {
    title: 'No deliveries waiting',
    message: 'Enter what you ordered from a supplier, then receive it to add it to your stock.',
  },
  received: {
    title: 'Nothing received yet',
    message: 'A purchase appears here once you have received its delivery.',
  },
};

export function PurchaseListScreen({navigation}: ScreenProps<'Purchases'>) {
  const format = useBranchFormat();
  const [status, setStatus] = useState<Purchase['status']>('draft');
  const {search, searchFieldProps} = useSearch();
  const query = usePagedQuery('listPurchases', [{branchId: useActiveBranch().id, status, search}]);
  const totals = query.data?.pages[0]?.totals[0];
  const isDraftTab = status === 'draft';
  const openForm = () => navigation.navigate('PurchaseForm');

  function renderPurchase(purchase: PurchaseSummary) {
    const time = format.formatRelativeDateTime(purchase.receivedAt ?? purchase.createdAt);
    return (
      <DocumentCard
        label={getPurchaseLabel(purchase)}
        title={purchase.supplierName}
        status={PURCHASE_STATUS_CHIPS[purchase.status]}
        preview={purchase}
        caption={`${time} · ${purchase.warehouseName}`}
        amount={format.formatAmount(purchase.total)}
        onPress={() => navigation.navigate('PurchaseDetail', {purchaseId: purchase.id})}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      actions={[{icon: 'add', label: 'New purchase', caption: 'New', onPress: openForm}]}
      toolbar={
        <>
          <SegmentedTabs options={STATUS_TABS} value={status} onChange={setStatus} />
          <SearchField label="Search supplier or invoice" {...searchFieldProps} />
        </>
      }>
      <PagedList
        key={status}
        query={query}
        getKey={purchase => purchase.id}
        renderItem={renderPurchase}
        header={
          totals && (
            <ValueRow
              label={formatCount(totals.purchaseCount, isDraftTab ? 'draft' : 'purchase')}
              value={format.formatAmount(totals.total)}
            />
          )
        }
        empty={
          search ? (
            <EmptyState
              icon="search-off"
              title="No purchases match"
              message={`No ${status} purchase has that supplier or invoice number.`}
              action={{
                label: isDraftTab ? 'Search received' : 'Search drafts',
                onPress: () => setStatus(isDraftTab ? 'received' : 'draft'),
              }}
            />
          ) : (
            <EmptyState
              icon="local-shipping"
              {...EMPTY_STATES[status]}
              action={{label: 'Add a purchase', onPress: openForm}}
            />
          )
        }
      />
    </Screen>
  );
}
