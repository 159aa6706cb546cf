import {type Transfer, TRANSFER_STATUSES} from '@plumtill/domain';
import {useState} from 'react';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, FilterChips, type Option} from '../../../components/ui';
import {hasItems, usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useActiveBranch} from '../../../store/sessionStore';
import {getTransferHeading, TRANSFER_STATUS_CHIPS} from '../transferLabels';

type StatusFilter = Transfer['status'] | 'all';

const STATUS_FILTERS: Option<StatusFilter>[] = [
  {value: 'all', label: 'All'},
  ...TRANSFER_STATUSES.map(value => ({value, label: TRANSFER_STATUS_CHIPS[value].label})),
];

export function TransferListScreen({navigation}: ScreenProps<'Transfers'>) {
  const branch = useActiveBranch();
  const format = useBranchFormat();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = usePagedQuery('listTransfers', [{branchId: branch.id, status}]);
  const addAction = {label: 'Add a transfer', onPress: () => navigation.navigate('TransferForm')};
  return (
    <Screen
      title="Transfers"
      subtitle={branch.name}
      isScrollable={false}
      toolbar={
        <FilterChips label="Status" options={STATUS_FILTERS} value={filter} onChange={setFilter} />
      }
      footer={hasItems(query) && <Button icon="add" {...addAction} />}>
      <PagedList
        key={filter}
        query={query}
        getKey={transfer => transfer.id}
        renderItem={transfer => (
          <DocumentCard
            {...getTransferHeading(transfer, branch.id)}
            preview={transfer}
            caption={`${format.formatRelativeDateTime(transfer.createdAt)} · ${transfer.createdByName}`}
            onPress={() => navigation.navigate('TransferDetail', {transferId: transfer.id})}
          />
        )}
        empty={
          <EmptyState
            icon="swap-horiz"
            title={status ? `No ${status} transfers` : 'No transfers yet'}
            message="A transfer moves stock to another warehouse or branch."
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
