import {type FieldValues, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../utils/theme';
import type {FormFieldProps} from '../form';
import {Chip, ChipRow} from '../ui';
import {GuardedFormField} from './lineEditor';

/** A required reason, with the usual ones one tap away. */
export function ReasonField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: FormFieldProps<Values, Output> & {suggestions: readonly string[]}) {
  const {field} = useController(fieldProps);
  return (
    <View style={styles.field}>
      <GuardedFormField {...fieldProps} label="Reason" icon="notes" />
      <ChipRow>
        {suggestions.map(reason => (
          <Chip key={reason} label={reason} onPress={() => field.onChange(reason)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.xs}});
