import {createLedgerEntrySchema} from '@plumtill/domain';
import {useWatch} from 'react-hook-form';

import {Screen} from '../../../components/common/Screen';
import {FormAmountField, FormSelect, FormTextField, useApiForm} from '../../../components/form';
import {Button, Notice} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {useBranchOptions} from '../../../hooks/useBranchOptions';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useActiveBranch} from '../../../store/sessionStore';
import {ENTRY_KINDS} from '../entryKinds';

const DRAWER_ADVICE = {
  expense:
    'Paid from a till? Use Cash out on that shift instead, so that the drawer still balances.',
  income: 'Put into a till? Use Cash in on that shift instead, so that the drawer still balances.',
};

export function LedgerEntryFormScreen({navigation, route}: ScreenProps<'LedgerEntryForm'>) {
  const api = useApi();
  const activeBranch = useActiveBranch();
  const branchOptions = useBranchOptions();
  const kind = route.params?.kind === 'income' ? 'income' : 'expense';
  const {label} = ENTRY_KINDS[kind];
  const form = useApiForm({
    schema: createLedgerEntrySchema,
    defaultValues: {
      branchId: route.params?.branchId ?? activeBranch.id,
      kind,
      amount: '',
      note: '',
    },
    request: (input, id) => api.createLedgerEntry({...input, id}),
    successMessage: `${label} saved`,
    onSuccess: () => navigation.goBack(),
  });
  const {control} = form;
  const {currency} = useBranch(useWatch({control, name: 'branchId'}));

  return (
    <Screen
      title={`New ${kind}`}
      footer={<Button label={`Save ${kind}`} isLoading={form.isPending} onPress={form.submit} />}>
      {branchOptions.length > 1 && (
        <FormSelect
          control={control}
          name="branchId"
          label="Branch"
          icon="storefront"
          options={branchOptions}
        />
      )}
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        currency={currency}
        autoFocus
      />
      <FormTextField
        control={control}
        name="note"
        label="What was it for?"
        kind="multiline"
        hint="A saved entry can't be changed. To undo one, add its opposite."
      />
      <Notice message={DRAWER_ADVICE[kind]} />
    </Screen>
  );
}
