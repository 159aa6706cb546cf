import {useEffect} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

const mountedFields = new Set<{control: object; name: string}>();

export function isFieldMounted(control: object, name: string): boolean {
  return [...mountedFields].some(field => field.control === control && field.name === name);
}

/** Binds a component that displays its own error. The error of any other path becomes a toast. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const {field, fieldState} = useController({control, name});
  useEffect(() => {
    const mountedField = {control, name};
    mountedFields.add(mountedField);
    return () => void mountedFields.delete(mountedField);
  }, [control, name]);
  return {...field, error: fieldState.error?.message ?? fieldState.error?.root?.message};
}
