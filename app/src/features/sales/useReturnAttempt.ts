import type {Sale, SaleReturn} from '@plumtill/domain';
import {useEffect, useRef} from 'react';

import {hideToast} from '../../store/overlayStore';

/**
 * Calls onRecorded once per attempt: from its response or, if that was lost, when a refetch of
 * sale lists the return. Otherwise the form would offer the same goods for a second refund.
 */
export function useReturnAttempt(sale: Sale, onRecorded: (saleReturn: SaleReturn) => void) {
  const returnIdRef = useRef<string>(null);

  function startAttempt(returnId: string) {
    returnIdRef.current = returnId;
  }

  function completeAttempt(saleReturn: SaleReturn) {
    if (saleReturn.id === returnIdRef.current) {
      returnIdRef.current = null;
      hideToast();
      onRecorded(saleReturn);
    }
  }

  useEffect(() => sale.returns.forEach(completeAttempt));

  return {startAttempt, completeAttempt};
}
