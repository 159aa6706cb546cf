import {canAccessBranch, formatVariantName, type Transfer} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {ItemList} from '../../../components/common/ItemList';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {Screen} from '../../../components/common/Screen';
import {Divider, ListCard, ListRow, Section, ValueRow} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {refreshQueries} from '../../../services/queryClient';
import {useActiveBranch, useMember} from '../../../store/sessionStore';
import {formatLineCount, formatQty} from '../../../utils/formatNumber';
import {TransferActions} from '../components/TransferActions';
import {getTransferHeading} from '../transferLabels';

export function TransferDetailScreen({navigation, route}: ScreenProps<'TransferDetail'>) {
  return (
    <QueryScreen title="Transfer" query={useApiQuery('getTransfer', [route.params.transferId])}>
      {transfer => <TransferDetail transfer={transfer} onDeleted={() => navigation.goBack()} />}
    </QueryScreen>
  );
}

function TransferDetail({transfer, onDeleted}: {transfer: Transfer; onDeleted: () => void}) {
  const api = useApi();
  const format = useBranchFormat();
  const branch = useActiveBranch();
  const isEditable =
    canAccessBranch(useMember(), transfer.fromBranchId) && transfer.status === 'draft';
  const deletion = useApiAction({
    request: () => api.deleteTransfer(transfer.id),
    confirmation: {
      title: 'Delete this draft?',
      message: 'No stock has moved yet.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    successMessage: 'Draft deleted',
    onSuccess: onDeleted,
  });
  const timesByLabel = {
    Created: transfer.createdAt,
    Sent: transfer.sentAt,
    Received: transfer.receivedAt,
  };

  return (
    <Screen
      title="Transfer"
      isScrollable={false}
      actions={[
        isEditable && {icon: 'delete-outline', label: 'Delete draft', onPress: deletion.run},
      ]}
      footer={
        (isEditable || transfer.status === 'sent') && <TransferActions transfer={transfer} />
      }>
      <ItemList
        items={transfer.lines}
        getKey={line => line.id}
        onRefresh={refreshQueries}
        renderItem={line => (
          <ListCard>
            <ListRow
              title={formatVariantName(line)}
              subtitle={line.sku}
              value={formatQty(line.qty)}
            />
          </ListCard>
        )}
        header={
          <>
            <DocumentCard {...getTransferHeading(transfer, branch.id)}>
              <Divider />
              <ValueRow
                label="From"
                value={`${transfer.fromWarehouseName} · ${transfer.fromBranchName}`}
              />
              <ValueRow
                label="To"
                value={`${transfer.toWarehouseName} · ${transfer.toBranchName}`}
              />
              <ValueRow label="Made by" value={transfer.createdByName} />
              {Object.entries(timesByLabel).map(
                ([label, time]) =>
                  time !== null && (
                    <ValueRow
                      key={label}
                      label={label}
                      value={format.formatRelativeDateTime(time)}
                    />
                  ),
              )}
            </DocumentCard>
            <Section title={formatLineCount(transfer.lines)} />
          </>
        }
      />
    </Screen>
  );
}
