import {
  type Cart,
  type Discount,
  formatVariantName,
  LARGE_DISCOUNT_PCT,
  reviewLargeDiscounts,
  updateCartLine,
} from '@plumtill/domain';

import type {CartStore} from '../../store/cartStore';
import {requestConfirmation} from '../../store/overlayStore';
import {omitFalsy} from '../../utils/omitFalsy';

const MAX_LISTED_LINE_COUNT = 3;

/** Resolves to cart with its large discounts confirmed, or to null if the cashier declines. */
export async function confirmLargeDiscounts(cart: Cart): Promise<Cart | null> {
  const {unconfirmedLines, confirmedCart} = reviewLargeDiscounts(cart);
  if (unconfirmedLines.length === 0) {
    return confirmedCart;
  }
  const unlistedCount = unconfirmedLines.length - MAX_LISTED_LINE_COUNT;
  const isConfirmed = await requestConfirmation({
    title: `Give more than ${LARGE_DISCOUNT_PCT}% off?`,
    message: omitFalsy([
      ...unconfirmedLines
        .slice(0, MAX_LISTED_LINE_COUNT)
        .map(line => `${line.confirmedDiscountPct}% off ${formatVariantName(line)}`),
      unlistedCount > 0 && `+${unlistedCount} more`,
    ]).join('\n'),
    confirmLabel: 'Give discount',
  });
  return isConfirmed ? confirmedCart : null;
}

export function createDiscountActions({enqueueChange, setCart}: CartStore) {
  /** Discounts the line of variantId, or else the whole cart. Resolves to whether it did. */
  function setDiscount(discount: Discount | null, variantId?: string): Promise<boolean> {
    return enqueueChange(async state => {
      const cart = await confirmLargeDiscounts(
        variantId ? updateCartLine(state.cart, variantId, {discount}) : {...state.cart, discount},
      );
      if (cart) {
        setCart(cart);
      }
      return cart !== null;
    });
  }

  return {setDiscount};
}
