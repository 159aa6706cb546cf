import {AMOUNT_SCALE} from '@plumtill/domain';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FONTS, SPACING} from '../../utils/theme';
import {Keypad} from '../common/Keypad';
import {TextField} from '../ui';
import {type FormFieldProps, useFormField} from './useFormField';

interface FormAmountFieldProps {
  label: string;
  currency: string;
  hint?: string;
  autoFocus?: boolean;
  /** Replaces the on-screen keyboard, which a paired scanner can hide. */
  hasKeypad?: boolean;
}

/** The main amount of a form, in large figures. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  hasKeypad,
  ...props
}: FormFieldProps<Values, Output> & FormAmountFieldProps) {
  const {ref, value, error, onChange} = useFormField(control, name);
  // The first key replaces a prefilled amount.
  const [isEdited, setIsEdited] = useState(false);

  function changeText(text: string) {
    setIsEdited(true);
    onChange(text);
  }

  return (
    <View style={styles.container}>
      <TextField
        {...props}
        ref={ref}
        kind="decimal"
        inputMode={hasKeypad ? 'none' : 'decimal'}
        placeholder="0.00"
        suffix={currency}
        value={value}
        error={error}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      {hasKeypad && (
        <Keypad value={isEdited ? value : ''} maxScale={AMOUNT_SCALE} onChange={changeText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  input: {minHeight: 52, fontFamily: FONTS.bold, fontSize: 28, fontVariant: ['tabular-nums']},
});
