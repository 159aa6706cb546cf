import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';

import {FieldError, SwitchRow, type SwitchRowProps} from '../ui';
import {type FormFieldProps, useFormField} from './useFormField';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const {value, error, onChange} = useFormField(control, name);
  return (
    <View>
      <SwitchRow {...props} value={Boolean(value)} onChange={onChange} />
      <FieldError message={error} />
    </View>
  );
}
