import {
  calculateRecordedPayment,
  type Cart,
  exceedsAmountLimit,
  type Payment,
} from '@plumtill/domain';
import {randomUUID} from 'expo-crypto';

import type {ApiError} from '../../services/api/ApiError';
import type {BranchCatalog} from '../../services/catalog/branchCatalog';
import type {SaleDraft} from '../../services/saleQueue/localSale';
import type {SubmitResult} from '../../services/saleQueue/saleQueue';
import type {CartState, CartStore} from '../../store/cartStore';
import {hideToast, showErrorToast, showToast} from '../../store/overlayStore';
import {confirmLargeDiscounts} from './discountActions';
import {checkStock, refreshLines} from './catalogChecks';

export function createPaymentActions(
  cartStore: CartStore,
  catalog: BranchCatalog,
  submitSale: (draft: Omit<SaleDraft, 'shiftId'>) => Promise<SubmitResult>,
) {
  const {store, setCart, enqueueChange} = cartStore;

  function startPayment(): Promise<void> {
    const {changes: shownChanges} = store.getState();
    return enqueueChange(async ({cart, pricedCart, changes}) => {
      if ([pricedCart.subtotal, pricedCart.total].some(exceedsAmountLimit)) {
        return showToast('This total is too large for one sale. Split it in two.', 'danger');
      }
      const confirmedCart = await confirmLargeDiscounts(cart);
      if (confirmedCart) {
        setCart(confirmedCart, {
          step: 'payment',
          changes: changes.filter(change => !shownChanges.includes(change)),
        });
        // Not awaited: the response usually arrives before the cashier confirms the payment.
        void refreshLines(catalog, cart.lines);
      }
    });
  }

  async function handleRefusal(cart: Cart, error: ApiError): Promise<void> {
    if (error.body.code === 'id_conflict') {
      setCart({...cart, saleId: randomUUID()}, {step: 'cart'});
      return showToast('Part of this cart was already sold. Check Sales first.', 'danger');
    }
    await refreshLines(catalog, cart.lines);
    showErrorToast(error);
    if (error.body.code === 'insufficient_stock') {
      store.setState({step: 'cart'});
    }
  }

  async function submitCart({cart, pricedCart}: CartState, tender: Payment): Promise<void> {
    const shortage = await checkStock(catalog, cart.lines);
    if (shortage) {
      store.setState({step: 'cart'});
      return showToast(shortage, 'danger');
    }
    // A restart recognizes a paid cart only by its stored saleId.
    await cartStore.save();
    const result = await submitSale({
      id: cart.saleId,
      taxRatePct: cart.taxRatePct,
      lines: pricedCart.lines,
      ...calculateRecordedPayment(pricedCart, tender),
    });
    if (result.status === 'refused') {
      await handleRefusal(cart, result.error);
    } else if (result.status === 'storage_failed') {
      showToast("This sale couldn't be saved. Free up storage, then try again.", 'danger');
    } else {
      cartStore.resetCart({completedSale: cart});
    }
  }

  /** Does nothing unless shownCart, which tender was chosen for, is still the current cart. */
  function payCart(shownCart: Cart, tender: Payment): Promise<void> {
    return enqueueChange(async state => {
      if (state.cart === shownCart && state.step === 'payment') {
        hideToast();
        store.setState({isSubmitting: true});
        await submitCart(state, tender).finally(() => store.setState({isSubmitting: false}));
      }
    });
  }

  return {startPayment, payCart};
}
