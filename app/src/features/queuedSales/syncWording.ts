import type {ErrorBody} from '@plumtill/domain';

import type {Status} from '../../components/ui';
import type {SyncStatus} from '../../services/saleQueue/saleSelectors';
import {describeErrorBody} from '../../utils/errorMessages';

export const SYNC_STATUSES: Record<SyncStatus | 'unreadable', Status> = {
  pending: {label: 'Waiting', icon: 'schedule', tone: 'warning'},
  rejected: {label: 'Not accepted', icon: 'error-outline', tone: 'danger'},
  unreadable: {label: 'Damaged', icon: 'error-outline', tone: 'danger'},
  dismissed: {label: 'Dismissed', icon: 'archive', tone: 'neutral'},
};

/** The usual wording of these errors assumes a form that the user can still correct. */
export function describeRejection(error: ErrorBody): string {
  const [[path, fieldError] = ['', '']] = Object.entries(error.fieldErrors ?? {});
  if (error.code === 'id_conflict') {
    return 'A different sale is already recorded with this receipt code.';
  }
  if (path === 'shiftId' || path === 'branchId') {
    return "Its shift isn't in this business's records.";
  }
  if (path.endsWith('variantId')) {
    return 'One of its products has been deleted.';
  }
  if (path === 'paidCash' || path === 'paidCard') {
    return `The payment doesn't match the total. ${fieldError}.`;
  }
  return path ? 'Some of its details are not valid.' : describeErrorBody(error);
}
