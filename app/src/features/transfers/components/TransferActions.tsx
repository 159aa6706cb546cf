import {canAccessBranch, type Transfer} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {Button, Columns} from '../../../components/ui';
import {useApiAction} from '../../../hooks/useApiAction';
import {useApi} from '../../../services/appServices';
import {useMember} from '../../../store/sessionStore';

/** The next steps of a draft or sent transfer that the member's branches allow. */
export function TransferActions({transfer}: {transfer: Transfer}) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const isDraft = transfer.status === 'draft';
  const sending = useApiAction({
    request: () => api.sendTransfer(transfer.id),
    successMessage: 'Transfer sent',
  });
  const receipt = useApiAction({
    request: () => api.receiveTransfer(transfer.id),
    confirmation: {
      title: 'Has it all arrived?',
      message: `The goods will be added to ${transfer.toWarehouseName} at ${transfer.toBranchName}.`,
      confirmLabel: 'Mark received',
    },
    successMessage: 'Transfer received',
  });
  const cancellation = useApiAction({
    request: () => api.cancelTransfer(transfer.id),
    confirmation: {
      title: 'Cancel this transfer?',
      message: isDraft
        ? 'No stock has moved yet.'
        : `The goods will go back into ${transfer.fromWarehouseName} at ${transfer.fromBranchName}.`,
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    successMessage: 'Transfer cancelled',
  });

  const cancelButton = canAccessBranch(member, transfer.fromBranchId) && (
    <Button
      label="Cancel transfer"
      variant={isDraft ? 'text' : 'danger'}
      isLoading={cancellation.isPending}
      onPress={cancellation.run}
    />
  );

  return isDraft ? (
    <>
      {' '}
      <Columns>
        <Button
          label="Edit"
          icon="edit"
          variant="outlined"
          onPress={() => navigation.navigate('TransferForm', {transferId: transfer.id})}
        />
        <Button
          label="Send"
          icon="local-shipping"
          isLoading={sending.isPending}
          onPress={sending.run}
        />
      </Columns>
      {cancelButton}
    </>
  ) : (
    <Columns>
      {cancelButton}
      {canAccessBranch(member, transfer.toBranchId) && (
        <Button
          label="Receive"
          icon="move-to-inbox"
          isLoading={receipt.isPending}
          onPress={receipt.run}
        />
      )}
    </Columns>
  );
}
