import {listDenominations} from '@plumtill/domain';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FormCountField, FormTextField} from '../../../components/form';
import {Card, Text} from '../../../components/ui';
import {formatAmount} from '../../../utils/formatNumber';
import {SPACING} from '../../../utils/theme';
import {type CashCountControl, denominationAmountSchema} from '../cashCountForm';

interface DenominationCounterProps {
  control: CashCountControl;
  currency: string;
}

export const DenominationCounter = memo(function DenominationCounter(
  props: DenominationCounterProps,
) {
  return (
    <Card style={styles.card}>
      {listDenominations(props.currency).map((faceValue, index) => (
        <DenominationRow key={faceValue} {...props} index={index} />
      ))}
      <FormTextField
        control={props.control}
        name="otherCash"
        label="Other cash"
        hint="Bagged coins, or anything not listed above"
        kind="decimal"
        placeholder="0.00"
        suffix={props.currency}
      />
    </Card>
  );
});

function DenominationRow({control, currency, index}: DenominationCounterProps & {index: number}) {
  const denomination = useWatch({control, name: `denominations.${index}`});
  const amount = denominationAmountSchema.safeParse(denomination).data;
  const label = formatAmount(denomination.faceValue, currency).replace(/\.00$/, '');
  return (
    <FormCountField
      control={control}
      name={`denominations.${index}.count`}
      label={`${label} count`}>
      <View style={styles.row}>
        <Text variant="heading" isTabular>
          {label}
        </Text>
        {amount?.gt(0) && (
          <Text variant="detail" color="textSecondary" isTabular>
            {formatAmount(amount, currency)}
          </Text>
        )}
      </View>
    </FormCountField>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
