import type {FieldValues} from 'react-hook-form';

import {Select, type SelectProps} from '../ui';
import {type FormFieldProps, useFormField} from './useFormField';

/** An option whose value is "" stands for null. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Omit<SelectProps<string>, 'value' | 'onChange' | 'error'>) {
  const {value, error, onChange} = useFormField(control, name);
  return (
    <Select<string>
      {...props}
      value={value ?? ''}
      error={error}
      onChange={optionValue => onChange(optionValue || null)}
    />
  );
}
