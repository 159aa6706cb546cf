import {followsBaseCost, followsBasePrice} from '@plumtill/domain';

import {Columns, Divider, SwitchRow, TextField} from '../../../components/ui';
import type {ProductFormModel} from '../useProductForm';
import {useVariantRow} from '../useVariantRow';
import {VARIANT_FIELDS, type VariantField} from '../variantFields';
import type {VariantRow} from '../variantRows';
import {CostHistoryButton} from './CostHistoryButton';

/** The one variant of a product without attributes. Its amounts show once they are its own. */
export function SingleVariantFields({form, row}: {form: ProductFormModel; row: VariantRow}) {
  const {product} = form;
  const {variant} = row;
  const {values, errors, edit} = useVariantRow(form, row);
  const hasOwnPrice =
    'price' in edit || (product && variant && !followsBasePrice(variant, product.basePrice));
  const hasOwnCost =
    'cost' in edit || (variant && !followsBaseCost(variant, product?.baseCost ?? '0'));

  function bindField(field: VariantField) {
    return {
      ...VARIANT_FIELDS[field],
      value: values[field],
      error: errors[field]?.message,
      onChangeText: (text: string) => form.setText([row], field, text),
    };
  }

  return (
    <>
      <Divider />
      {(row.isArchived || 'archived' in edit) && (
        <SwitchRow
          label="On sale"
          value={!values.archived}
          onChange={isOnSale => form.editRows([row], {archived: !isOnSale})}
        />
      )}
      {hasOwnPrice && (
        <TextField
          {...bindField('price')}
          label="Selling price"
          suffix={form.currency}
          hint="Clear it to use the price above."
        />
      )}
      {hasOwnCost && (
        <TextField
          {...bindField('cost')}
          label="Average cost"
          suffix={form.currency}
          hint="Each delivery updates it."
          trailing={variant && <CostHistoryButton variant={variant} />}
        />
      )}
      <TextField {...bindField('barcode')} icon="qr-code-scanner" selectTextOnFocus />
      <Columns>
        <TextField {...bindField('sku')} />
        {form.trackStock && <TextField {...bindField('lowStockLevel')} label="Low stock at" />}
      </Columns>
    </>
  );
}
