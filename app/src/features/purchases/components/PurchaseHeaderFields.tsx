import {
  amountInputSchema,
  nameSchema,
  updatePurchaseSchema,
  type Warehouse,
} from '@plumtill/domain';
import {type Control, useController, useWatch} from 'react-hook-form';
import {z} from 'zod';

import {GuardedFormField} from '../../../components/common/lineEditor';
import {FormSelect} from '../../../components/form';
import {Chip, ChipRow, Columns, Notice} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {getWarehouseOptions} from '../../../hooks/useWarehouses';

const SUGGESTION_COUNT = 8;

export const purchaseHeaderSchema = updatePurchaseSchema.omit({lines: true}).extend({
  otherCharges: z
    .string()
    .transform((text): z.input<typeof amountInputSchema> => text.trim() || '0')
    .pipe(amountInputSchema),
});

export type PurchaseHeaderControl = Control<
  z.input<typeof purchaseHeaderSchema>,
  unknown,
  z.output<typeof purchaseHeaderSchema>
>;

interface PurchaseHeaderFieldsProps {
  control: PurchaseHeaderControl;
  warehouses: Warehouse[];
  purchaseId?: string;
}

function SupplierSuggestions({control}: {control: PurchaseHeaderControl}) {
  const {field} = useController({control, name: 'supplierName'});
  const search = useDebouncedValue(nameSchema.safeParse(field.value).data);
  const {data} = usePagedQuery('listSuppliers', [{search, limit: SUGGESTION_COUNT}]);
  const names = data?.pages[0]?.items.map(({name}) => name) ?? [];
  return names.length === 0 || names.includes(field.value) ? null : (
    <ChipRow role="group" aria-label="Earlier suppliers">
      {names.map(name => (
        <Chip key={name} icon="history" label={name} onPress={() => field.onChange(name)} />
      ))}
    </ChipRow>
  );
}

function RepeatedInvoiceNotice({
  control,
  purchaseId,
}: Omit<PurchaseHeaderFieldsProps, 'warehouses'>) {
  const format = useBranchFormat();
  const [supplierText, invoiceText] = useWatch({control, name: ['supplierName', 'invoiceNumber']});
  const supplierName = useDebouncedValue(nameSchema.safeParse(supplierText).data);
  const invoiceNumber = useDebouncedValue(nameSchema.safeParse(invoiceText).data);
  // One of two matches may be the purchase that is being edited.
  const {data} = useApiQuery('listPurchases', [{supplierName, invoiceNumber, limit: 2}], {
    enabled: Boolean(supplierName && invoiceNumber),
  });
  const original = data?.items.find(({id}) => id !== purchaseId);
  return original ? (
    <Notice
      tone="warning"
      message={`Invoice ${original.invoiceNumber} from ${original.supplierName} was already entered on ${format.formatDate(original.createdAt)}.`}
    />
  ) : null;
}

export function PurchaseHeaderFields({control, warehouses, purchaseId}: PurchaseHeaderFieldsProps) {
  return (
    <>
      <GuardedFormField
        control={control}
        name="supplierName"
        label="Supplier"
        icon="local-shipping"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SupplierSuggestions control={control} />
      <Columns>
        <GuardedFormField
          control={control}
          name="invoiceNumber"
          label="Invoice number"
          kind="code"
          placeholder="Optional"
        />
        <GuardedFormField
          control={control}
          name="otherCharges"
          label="Other charges"
          kind="decimal"
          placeholder="Tax, shipping"
        />
      </Columns>
      <RepeatedInvoiceNotice control={control} purchaseId={purchaseId} />
      <FormSelect
        control={control}
        name="warehouseId"
        label="Warehouse"
        icon="warehouse"
        options={getWarehouseOptions(warehouses)}
      />
    </>
  );
}
