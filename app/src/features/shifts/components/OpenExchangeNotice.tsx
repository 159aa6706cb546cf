import {settleCredits, ZERO} from '@plumtill/domain';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {Notice} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCartStore} from '../../../store/cartStore';

/** An exchange's return is booked when it starts, but no money moves until its sale is made. */
export function OpenExchangeNotice() {
  const format = useBranchFormat();
  const {store, load} = useCartStore();
  const {cart, heldCarts} = useStore(store);
  useEffect(() => void load(), [load]);
  const credits = [...cart.credits, ...heldCarts.flatMap(heldCart => heldCart.cart.credits)];
  const {payback} = settleCredits(ZERO, credits);
  return payback.gt(0) ? (
    <Notice
      tone="warning"
      title="An exchange is not finished"
      message={`${format.formatAmount(payback)} is booked as refunded, but the customer has not had it. Finish the exchange at the till before you count.`}
    />
  ) : null;
}
