import {formatVariantName, LIMITS, type SaleLine, toDecimal} from '@plumtill/domain';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {countFieldSchema, FormCountField, useFormField} from '../../../components/form';
import {SegmentedTabs, Stepper, Text} from '../../../components/ui';
import {formatAmount, formatQty} from '../../../utils/formatNumber';
import {omitFalsy} from '../../../utils/omitFalsy';
import {SPACING} from '../../../utils/theme';
import {getReturnableQty, type ReturnFormControl} from '../returnForm';

interface ReturnLineProps {
  control: ReturnFormControl;
  index: number;
  line: SaleLine;
  currency: string;
}

export const ReturnLine = memo(function ReturnLine({
  control,
  index,
  line,
  currency,
}: ReturnLineProps) {
  const name = formatVariantName(line);
  const returnableQty = getReturnableQty(line);
  const qty =
    countFieldSchema.safeParse(useWatch({control, name: `selections.${index}.qty`})).data ?? 0;
  const {value: maxDamagedQty, onChange: setMaxDamagedQty} = useFormField(
    control,
    `selections.${index}.maxDamagedQty`,
  );
  const damagedQty = Math.min(qty, maxDamagedQty);
  const details = omitFalsy([
    `${formatQty(line.qty)} × ${formatAmount(line.unitPrice, currency)}`,
    toDecimal(line.lineDiscount).gt(0) && `${formatAmount(line.lineDiscount, currency)} off`,
  ]);

  return (
    <View role="group" aria-label={name} style={styles.container}>
      <FormCountField
        control={control}
        name={`selections.${index}.qty`}
        label={`${name} to return`}
        max={returnableQty}>
        <Text variant="strong" color={returnableQty > 0 ? 'text' : 'textSecondary'}>
          {name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {details.join(', ')}
        </Text>
        {line.returnedQty > 0 && (
          <Text variant="label" color="warning">
            {formatQty(line.returnedQty)} already returned
          </Text>
        )}
      </FormCountField>
      {qty > 0 && (
        <SegmentedTabs
          options={[
            {
              value: 'restock',
              label: line.trackStock ? 'Back in stock' : 'Can be resold',
              icon: 'inventory-2',
            },
            {value: 'damaged', label: 'Damaged', icon: 'report-gmailerrorred'},
          ]}
          value={damagedQty > 0 ? 'damaged' : 'restock'}
          onChange={condition => setMaxDamagedQty(condition === 'damaged' ? LIMITS.qty : 0)}
        />
      )}
      {qty > 1 && damagedQty > 0 && (
        <View style={styles.row}>
          <Text variant="detail" style={styles.fill}>
            How many of the {formatQty(qty)} are damaged?
          </Text>
          <Stepper
            label="damaged items"
            value={damagedQty}
            min={1}
            max={qty}
            onChange={setMaxDamagedQty}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
});
