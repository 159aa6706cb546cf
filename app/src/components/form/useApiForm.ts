import {zodResolver} from '@hookform/resolvers/zod';
import {type DefaultValues, type FieldPath, type FieldValues, useForm} from 'react-hook-form';
import type {z} from 'zod';

import {type ApiActionOptions, useApiAction} from '../../hooks/useApiAction';
import {showToast} from '../ui';
import {isFieldMounted} from './useFormField';
import {useLeaveConfirmation} from './useLeaveConfirmation';

interface ApiFormOptions<Values extends FieldValues, Output, Result> extends ApiActionOptions<
  NoInfer<Output>,
  Result
> {
  schema: z.ZodType<Output, Values>;
  defaultValues?: NoInfer<DefaultValues<Values>>;
  /** For a form that edits a record: fields that the user has not changed follow a refetch. */
  values?: NoInfer<Values>;
  /** Names the field or line at path, for the toast of an error that no mounted field shows. */
  getFieldLabel?: (path: string) => string | undefined;
  shouldConfirmLeave?: boolean;
  /** True while state that is kept outside the form has unsaved edits. */
  hasUnsavedState?: boolean;
}

function getLineLabel(path: string): string | undefined {
  const lineIndex = /\.(\d+)(\.|$)/.exec(path)?.[1];
  return lineIndex && `Line ${Number(lineIndex) + 1}`;
}

/** react-hook-form's useForm, with a submit that validates by schema and runs an API action. */
export function useApiForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  values,
  getFieldLabel = getLineLabel,
  shouldConfirmLeave = true,
  hasUnsavedState = false,
  ...actionOptions
}: ApiFormOptions<Values, Output, Result>) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values,
    resetOptions: values && {keepDirtyValues: true},
  });
  const isDirty = form.formState.isDirty || hasUnsavedState;
  const allowLeaving = useLeaveConfirmation(shouldConfirmLeave && isDirty);

  function reportHiddenError(errors: [path: string, message: string][]) {
    const [firstError] = errors;
    if (firstError && !errors.some(([path]) => isFieldMounted(form.control, path))) {
      const [path, message] = firstError;
      const label = getFieldLabel(path);
      showToast(label ? `${label}: ${message}` : message, 'danger');
    }
  }

  const action = useApiAction<Result, Output>({
    ...actionOptions,
    onSuccess: (result, input) => {
      allowLeaving();
      form.reset(form.getValues(), {keepValues: true, keepDirtyValues: false});
      actionOptions.onSuccess?.(result, input);
    },
    onRefusal: body => {
      if (actionOptions.onRefusal?.(body)) {
        return true;
      }
      const errors = Object.entries(body.fieldErrors ?? {});
      errors.forEach(([path, message], index) =>
        form.setError(
          path as FieldPath<Values>,
          {type: 'server', message},
          {shouldFocus: index === 0},
        ),
      );
      reportHiddenError(errors);
      return errors.length > 0;
    },
  });

  function reportInvalidValues() {
    const issues = schema.safeParse(form.getValues()).error?.issues ?? [];
    reportHiddenError(issues.map(({path, message}) => [path.join('.'), message]));
  }

  return {
    ...form,
    isDirty,
    isPending: action.isPending,
    allowLeaving,
    submit: () => void form.handleSubmit(action.run, reportInvalidValues)(),
  };
}
