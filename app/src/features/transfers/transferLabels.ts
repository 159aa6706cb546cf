import type {Transfer} from '@plumtill/domain';

import type {Status} from '../../components/ui';

export const TRANSFER_STATUS_CHIPS: Record<Transfer['status'], Status> = {
  draft: {label: 'Draft', icon: 'edit-note', tone: 'warning'},
  sent: {label: 'Sent', icon: 'local-shipping', tone: 'info'},
  received: {label: 'Received', icon: 'check-circle', tone: 'success'},
  cancelled: {label: 'Cancelled', icon: 'block', tone: 'neutral'},
};

/** The heading of a transfer's DocumentCard, as seen from branchId. */
export function getTransferHeading(transfer: Omit<Transfer, 'lines'>, branchId: string) {
  const status = TRANSFER_STATUS_CHIPS[transfer.status];
  if (transfer.fromBranchId === transfer.toBranchId) {
    return {
      status,
      label: `Within ${transfer.fromBranchName}`,
      title: `${transfer.fromWarehouseName} → ${transfer.toWarehouseName}`,
    };
  }
  return transfer.toBranchId === branchId
    ? {status, label: 'Incoming', title: `From ${transfer.fromBranchName}`}
    : {status, label: 'Outgoing', title: `To ${transfer.toBranchName}`};
}
