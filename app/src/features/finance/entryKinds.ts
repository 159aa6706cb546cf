import type {LedgerEntryKind} from '@plumtill/domain';

import type {IconName} from '../../components/ui';

export const ENTRY_KINDS: Record<
  LedgerEntryKind,
  {label: string; filterLabel: string; icon: IconName}
> = {
  sale: {label: 'Sale', filterLabel: 'Sales', icon: 'receipt-long'},
  refund: {label: 'Refund', filterLabel: 'Refunds', icon: 'undo'},
  purchase: {label: 'Purchase', filterLabel: 'Purchases', icon: 'local-shipping'},
  expense: {label: 'Expense', filterLabel: 'Expenses', icon: 'north-east'},
  income: {label: 'Income', filterLabel: 'Income', icon: 'south-west'},
  cash_diff: {label: 'Cash difference', filterLabel: 'Cash differences', icon: 'point-of-sale'},
};
