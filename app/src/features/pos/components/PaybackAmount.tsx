import type {PricedCart} from '@plumtill/domain';

import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {describeCashAndCard} from '../wording';
import {HeadlineAmount} from './HeadlineAmount';

interface PaybackAmountProps {
  label: string;
  settlement: Pick<PricedCart, 'payback' | 'paybackCash' | 'paybackCard'>;
}

export function PaybackAmount({label, settlement}: PaybackAmountProps) {
  const {formatAmount} = useBranchFormat();
  return (
    <HeadlineAmount
      label={label}
      amount={formatAmount(settlement.payback)}
      caption={describeCashAndCard(settlement.paybackCash, settlement.paybackCard, formatAmount)}
      color="danger"
    />
  );
}
