import {createLedgerEntrySchema} from '@plumtill/domain';
import {useWatch} from 'react-hook-form';

import {Screen} from '../../../components/common/Screen';
import {FormSelect, FormTextField, useApiForm} from '../../../components/form';
import {Button, Notice} from '../../../components/ui';
import {useBranchOptions} from '../../../hooks/useBranchOptions';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {useApi} from '../../../services/appServices';
import {useActiveBranch, useBranches} from '../../../store/sessionStore';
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
  const branchId = useWatch({control, name: 'branchId'});
  const currency = useBranches().find(branch => branch.id === branchId)?.currency;

  return (
    <Screen
      title={`New ${label.toLowerCase()}`}
      footer={<Button label="Save" isLoading={form.isPending} onPress={form.submit} />}>
      {branchOptions.length > 1 && (
        <FormSelect control={control} name="branchId" label="Branch" options={branchOptions} />
      )}
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        kind="decimal"
        suffix={currency}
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
