import {type ErrorBody, formatVariantName} from '@plumtill/domain';
import {useRef} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useStore} from 'zustand';

import type {ApiActionOptions} from '../../../hooks/useApiAction';
import {describeErrorBody} from '../../../utils/errorMessages';
import {useApiForm} from '../../form';
import {showToast} from '../../ui';
import type {EditorLine, LineField, LineStore} from './lineStore';

const LINE_ERROR_PATH = /^lines\.(\d+)(?:\.(\w+))?$/;
const FIELDS_BY_INPUT_NAME: Partial<Record<string, LineField>> = {
  qty: 'qty',
  countedQty: 'qty',
  unitCost: 'unitCost',
};

interface LineError {
  line: EditorLine;
  field: LineField | 'variant';
  message: string;
}

interface LineFormOptions<Values extends FieldValues, Output, LineInput, Result> extends Omit<
  ApiActionOptions<NoInfer<Output>, Result>,
  'request'
> {
  store: LineStore;
  /** Validates the fields other than lines. */
  schema: z.ZodType<Output, Values>;
  values: NoInfer<Values>;
  linesSchema: z.ZodType;
  /** Returning undefined leaves the line out of the request. */
  toLineInput: (line: EditorLine) => LineInput | undefined;
  /** Replaces the message of linesSchema when the request would have no line. */
  noLinesMessage?: string;
  request: (input: NoInfer<Output & {lines: LineInput[]}>, clientId: string) => Promise<Result>;
}

function matchLineErrors(errors: [path: string, message: string][], lines: EditorLine[]) {
  return errors.flatMap(([path, message]): LineError[] => {
    const [, lineIndex, inputName = ''] = LINE_ERROR_PATH.exec(path) ?? [];
    const line = lines[Number(lineIndex)];
    return line ? [{line, field: FIELDS_BY_INPUT_NAME[inputName] ?? 'variant', message}] : [];
  });
}

function markLines(store: LineStore, errors: LineError[]): void {
  store.annotateLines(
    errors.map(({line, field, message}) => ({key: line.key, errors: {[field]: message}})),
  );
  if (errors[0]) {
    store.revealLine(errors[0].line.key);
  }
}

/** Returns false when errors is empty. */
function reportLineErrors(store: LineStore, errors: LineError[]): boolean {
  const [firstError] = errors;
  if (firstError) {
    markLines(store, errors);
    showToast(`${formatVariantName(firstError.line.variant)}: ${firstError.message}`, 'danger');
  }
  return firstError !== undefined;
}

function markRefusedQty(store: LineStore, body: ErrorBody): void {
  const isQtyRefused = body.code === 'insufficient_stock' || body.code === 'return_qty_exceeded';
  const line = isQtyRefused && store.findLine(body.details.variantId);
  if (line) {
    markLines(store, [{line, field: 'qty', message: describeErrorBody(body)}]);
  }
}

/** useApiForm for a document. Its lines stay in store, where an edit costs the same at any length. */
export function useLineForm<Values extends FieldValues, Output, LineInput, Result>({
  store,
  linesSchema,
  toLineInput,
  noLinesMessage,
  request,
  ...formOptions
}: LineFormOptions<Values, Output, LineInput, Result>) {
  const submissionRef = useRef({lines: [] as EditorLine[], inputs: [] as LineInput[]});
  const form = useApiForm<Values, Output, Result>({
    ...formOptions,
    hasUnsavedState: useStore(store, state => state.isDirty),
    request: (input, clientId) =>
      request({...input, lines: submissionRef.current.inputs}, clientId),
    onRefusal: body => {
      markRefusedQty(store, body);
      const errors = Object.entries(body.fieldErrors ?? {});
      return (
        formOptions.onRefusal?.(body) ||
        reportLineErrors(store, matchLineErrors(errors, submissionRef.current.lines))
      );
    },
  });

  function submit() {
    store.closeFilter();
    const lines = store.listLines().filter(toLineInput);
    const inputs = lines.map(toLineInput).filter(input => input !== undefined);
    const issues = linesSchema.safeParse(inputs).error?.issues ?? [];
    if (!issues[0]) {
      submissionRef.current = {lines, inputs};
      return form.submit();
    }
    void form.trigger();
    const errors = issues.map(({path, message}): [string, string] => [
      `lines.${path.join('.')}`,
      message,
    ]);
    if (!reportLineErrors(store, matchLineErrors(errors, lines))) {
      showToast((lines.length === 0 && noLinesMessage) || issues[0].message, 'danger');
    }
  }

  return {...form, submit};
}
