import type {FieldValues} from 'react-hook-form';

import {TextField, type TextFieldProps} from '../ui';
import {type FormFieldProps, useFormField} from './useFormField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'value' | 'ref'>) {
  const {ref, value, error, onChange} = useFormField(control, name);
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={error ?? props.error}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
