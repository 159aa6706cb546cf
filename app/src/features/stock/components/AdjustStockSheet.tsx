import {qtyInputSchema, reasonSchema} from '@plumtill/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

import {ReasonField} from '../../../components/common/ReasonField';
import {FormSheet, FormTextField, useApiForm} from '../../../components/form';
import {type Option, SegmentedTabs} from '../../../components/ui';
import {useApi} from '../../../services/appServices';
import {describeErrorBody} from '../../../utils/errorMessages';
import {formatQty} from '../../../utils/formatNumber';

type Direction = 'remove' | 'add';

const DIRECTION_TABS: Option<Direction>[] = [
  {value: 'remove', label: 'Remove', icon: 'remove'},
  {value: 'add', label: 'Add', icon: 'add'},
];
const REASONS = {
  remove: ['Damaged', 'Missing', 'Expired', 'Own use'],
  add: ['Found', 'Miscounted'],
};
const adjustmentFormSchema = z.object({qty: qtyInputSchema, reason: reasonSchema});

interface AdjustStockSheetProps {
  warehouseId: string;
  variantId: string;
  variantName: string;
  currentQty: number;
  onClose: () => void;
}

export function AdjustStockSheet({
  warehouseId,
  variantId,
  variantName,
  currentQty,
  onClose,
}: AdjustStockSheetProps) {
  const api = useApi();
  const [direction, setDirection] = useState<Direction>(currentQty > 0 ? 'remove' : 'add');
  const sign = direction === 'add' ? 1 : -1;
  const form = useApiForm({
    schema: adjustmentFormSchema,
    defaultValues: {qty: '', reason: ''},
    request: ({qty, reason}, id) =>
      api.adjustStock({id, warehouseId, variantId, delta: sign * qty, reason}),
    successMessage: 'Stock adjusted',
    onSuccess: onClose,
    onRefusal: (body): boolean => {
      const isShortage = body.code === 'insufficient_stock';
      if (isShortage) {
        form.setError('qty', {message: describeErrorBody(body)});
      }
      return isShortage;
    },
  });
  const {data: qty = 0} = qtyInputSchema.safeParse(useWatch({control: form.control, name: 'qty'}));
  const newQty = currentQty + sign * qty;

  return (
    <FormSheet
      form={form}
      title="Adjust stock"
      subtitle={variantName}
      submitLabel="Save adjustment"
      onClose={onClose}>
      <SegmentedTabs options={DIRECTION_TABS} value={direction} onChange={setDirection} />
      <FormTextField
        autoFocus
        control={form.control}
        name="qty"
        label="Quantity"
        kind="integer"
        hint={`${formatQty(currentQty)} in stock${qty > 0 && newQty >= 0 ? `, ${formatQty(newQty)} after this` : ''}`}
      />
      <ReasonField control={form.control} name="reason" suggestions={REASONS[direction]} />
    </FormSheet>
  );
}
