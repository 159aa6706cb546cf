import type {FieldValues} from 'react-hook-form';

import {type FormFieldProps, useFormField} from '../../form';
import {TextField, type TextFieldProps} from '../../ui';
import {useScanGuard} from './useScanGuard';

type GuardedProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onFocus' | 'onSubmitEditing'>;

/** A TextField for a screen that also takes scans. */
export function GuardedTextField({
  value,
  onChangeText,
  ...props
}: GuardedProps & {value: string; onChangeText: (text: string) => void}) {
  return <TextField enterKeyHint="done" {...props} {...useScanGuard(value, onChangeText)} />;
}

export function GuardedFormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & GuardedProps) {
  const {ref, value, error, onChange} = useFormField(control, name);
  return (
    <GuardedTextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={error}
      onChangeText={onChange}
    />
  );
}
