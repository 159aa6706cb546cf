import {type Branch, createBranchSchema, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {RemovalActions} from '../../../components/common/RemovalActions';
import {Screen} from '../../../components/common/Screen';
import {FormTextField, useApiForm} from '../../../components/form';
import {Button, FilterChips} from '../../../components/ui';
import {useApi} from '../../../services/appServices';
import {useOptionalBranch} from '../../../store/sessionStore';
import {getDeviceTimeZone} from '../../../utils/formatDate';
import {SPACING} from '../../../utils/theme';

const CURRENCY_SUGGESTIONS = ['USD', 'EUR', 'GBP', 'SAR', 'AED', 'EGP', 'INR', 'CAD', 'AUD'].map(
  code => ({value: code, label: code}),
);

export function BranchForm({branch}: {branch?: Branch}) {
  const api = useApi();
  const navigation = useNavigation();
  const activeBranch = useOptionalBranch();
  // A further branch usually trades in the same currency and at the same tax rate.
  const template = branch ?? activeBranch;
  const {control, submit, isPending, setValue, allowLeaving} = useApiForm({
    schema: createBranchSchema,
    values: {
      name: branch?.name ?? '',
      currency: template?.currency ?? '',
      taxRatePct: template ? toDecimal(template.taxRatePct).toFixed() : '',
      timeZone: branch?.timeZone ?? getDeviceTimeZone(),
    },
    request: (input, id) =>
      branch ? api.updateBranch(branch.id, input) : api.createBranch({...input, id}),
    successMessage: 'Branch saved',
    onSuccess: () => navigation.goBack(),
  });
  const currency = useWatch({control, name: 'currency'});

  return (
    <Screen
      title={branch ? 'Edit branch' : 'New branch'}
      footer={<Button label="Save branch" isLoading={isPending} onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="storefront"
        placeholder="e.g. High Street"
        autoCapitalize="words"
      />
      <View style={styles.currency}>
        <FormTextField
          control={control}
          name="currency"
          label="Currency"
          kind="code"
          icon="payments"
          placeholder="Any three-letter code"
          autoCapitalize="characters"
        />
        <FilterChips
          label="Common codes"
          options={CURRENCY_SUGGESTIONS}
          value={currency.toUpperCase()}
          onChange={code => setValue('currency', code, {shouldDirty: true, shouldValidate: true})}
        />
      </View>
      <FormTextField
        control={control}
        name="taxRatePct"
        label="Tax rate"
        kind="decimal"
        icon="receipt-long"
        suffix="%"
        hint="Added on top of the price of taxable products. Enter 0 for none."
      />
      <FormTextField
        control={control}
        name="timeZone"
        label="Time zone"
        kind="code"
        icon="public"
        hint="Decides when this branch's day starts and ends."
      />
      {branch && (
        <RemovalActions
          record={branch}
          archiveMessage="Nobody can work in an archived branch. Its records are kept, and you can restore it."
          deleteMessage="Its warehouses are deleted too. This can't be undone."
          setArchived={archived => api.updateBranch(branch.id, {archived})}
          deleteRecord={() => api.deleteBranch(branch.id)}
          onSuccess={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({currency: {gap: SPACING.xs}});
