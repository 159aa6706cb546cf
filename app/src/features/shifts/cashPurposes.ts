import type {CashMovementKind} from '@plumtill/domain';

export interface CashPurpose {
  label: string;
  description: string;
  kind: CashMovementKind;
  /** Prefills the reason when the purpose says everything. */
  defaultReason?: string;
  reasonPlaceholder?: string;
}

export const CASH_PURPOSES: Record<'in' | 'out', CashPurpose[]> = {
  in: [
    {
      label: 'From the safe',
      description: 'More change for the drawer',
      kind: 'deposit',
      defaultReason: 'Change from the safe',
    },
    {
      label: 'Other income',
      description: 'Money the shop earned outside a sale',
      kind: 'income',
      reasonPlaceholder: 'Where did it come from?',
    },
  ],
  out: [
    {
      label: 'Shop expense',
      description: 'Cleaning, postage, a repair',
      kind: 'expense',
      reasonPlaceholder: 'What was it spent on?',
    },
    {
      label: 'Pay a supplier',
      description: 'For a delivery recorded in Purchases',
      // Receiving the purchase writes its ledger entry, so an expense would book it twice.
      kind: 'withdrawal',
      reasonPlaceholder: 'Supplier and invoice number',
    },
    {
      label: 'To the safe',
      description: 'Or to the bank',
      kind: 'withdrawal',
      defaultReason: 'Taken to the safe',
    },
  ],
};
