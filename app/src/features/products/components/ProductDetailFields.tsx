import type {Product} from '@plumtill/domain';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';

import {FormSelect, FormSwitchRow, FormTextField} from '../../../components/form';
import {Card, Columns, Divider} from '../../../components/ui';
import {useBranches} from '../../../store/sessionStore';
import type {ProductControl} from '../useProductForm';
import {CategoryField} from './CategoryField';

interface ProductDetailFieldsProps {
  control: ProductControl;
  product: Product | undefined;
}

export const ProductDetailFields = memo(function ProductDetailFields({
  control,
  product,
}: ProductDetailFieldsProps) {
  const currency = useWatch({control, name: 'currency'});
  const currencies = [...new Set([...useBranches().map(branch => branch.currency), currency])];
  const hasPurchases = product?.variants.some(variant => variant.lastCost);
  const amountProps = {control, kind: 'decimal', placeholder: '0.00', suffix: currency} as const;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="sell"
        placeholder="e.g. Linen shirt"
      />
      <CategoryField control={control} />
      {currencies.length > 1 && (
        <FormSelect
          control={control}
          name="currency"
          label="Currency"
          icon="payments"
          hint="Only branches with this currency sell it."
          options={currencies.map(code => ({value: code, label: code}))}
        />
      )}
      <Columns>
        <FormTextField {...amountProps} name="basePrice" label="Price" hint="Before tax" />
        <FormTextField
          {...amountProps}
          name="baseCost"
          label="Cost"
          hint={hasPurchases ? 'For new variants only' : 'What you pay for one'}
        />
      </Columns>
      <Card>
        <FormSwitchRow
          control={control}
          name="taxable"
          label="Charge tax"
          description="Adds the branch's tax at the till."
        />
        <Divider />
        <FormSwitchRow
          control={control}
          name="trackStock"
          label="Track stock"
          description="Turn off for things made to order."
        />
      </Card>
    </>
  );
});
