import {useBranch} from '../../../hooks/useBranch';
import {useBusiness} from '../../../store/sessionStore';
import type {ReceiptIssuer} from './receiptContent';

export function useReceiptIssuer(branchId: string): ReceiptIssuer {
  const business = useBusiness();
  const {name, currency, timeZone} = useBranch(branchId);
  return {businessName: business.name, branchName: name, currency, timeZone};
}
