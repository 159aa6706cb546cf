import {type Sale, type SaleReturn, serializeAmount} from '@plumtill/domain';
import {useEffect, useMemo, useRef} from 'react';
import {useWatch} from 'react-hook-form';

import {useApiForm} from '../../components/form';
import {useBranchFormat} from '../../hooks/useBranchFormat';
import {useApi} from '../../services/appServices';
import {hideToast} from '../../store/overlayStore';
import {createReturnFormSchema, createReturnFormValues} from './returnForm';

export type ReturnHandler = (saleReturn: SaleReturn) => void;

/** shiftId is the drawer that pays. */
export function useReturnForm(sale: Sale, shiftId: string | undefined) {
  const api = useApi();
  const format = useBranchFormat(sale.branchId);
  const schema = useMemo(() => createReturnFormSchema(sale), [sale]);
  const pendingReturnIdRef = useRef<string>(null);
  const handlerRef = useRef<ReturnHandler>(null);

  function completeReturn(saleReturn: SaleReturn) {
    if (saleReturn.id === pendingReturnIdRef.current) {
      pendingReturnIdRef.current = null;
      handlerRef.current?.(saleReturn);
    }
  }

  const form = useApiForm({
    schema,
    values: createReturnFormValues(sale),
    request: ({lines, reason, refundCard}, id) => {
      pendingReturnIdRef.current = id;
      const input = {id, lines, reason, shiftId, refundCard: serializeAmount(refundCard)};
      return api.createSaleReturn(sale.id, input);
    },
    onSuccess: completeReturn,
    // The toast stays too, because the field may be scrolled out of view.
    onRefusal: (body): void => {
      if (body.code === 'insufficient_cash') {
        const expectedCash = format.formatAmount(body.details.expectedCash);
        const message = `Only ${expectedCash} is in the drawer. Add cash to it first.`;
        form.setError('method', {message});
      }
    },
  });

  // After a lost response, a refetch of sale lists the return. The form must not offer it again.
  useEffect(() => {
    const recordedReturn = sale.returns.find(({id}) => id === pendingReturnIdRef.current);
    if (recordedReturn) {
      hideToast();
      form.allowLeaving();
      completeReturn(recordedReturn);
    }
  });

  function submitReturn(onRecorded: ReturnHandler) {
    handlerRef.current = onRecorded;
    form.submit();
  }

  const plan = schema.safeParse(useWatch({control: form.control})).data;
  return {form, plan, submitReturn};
}
