import {useActiveBranch, useBranches, useBusiness} from '../../../store/sessionStore';
import type {ReceiptIssuer} from './receiptContent';

export function useReceiptIssuer(branchId: string): ReceiptIssuer {
  const business = useBusiness();
  const activeBranch = useActiveBranch();
  const {name, currency, timeZone} = useBranches().find(({id}) => id === branchId) ?? activeBranch;
  return {businessName: business.name, branchName: name, currency, timeZone};
}
