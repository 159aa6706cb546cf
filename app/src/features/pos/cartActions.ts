import {
  addCartItem,
  findCartLine,
  formatVariantName,
  LIMITS,
  repriceCart,
  type SellingTerms,
  updateCartLine,
  type VariantReference,
} from '@plumtill/domain';
import {replaceEqualDeep} from '@tanstack/react-query';

import type {BranchCatalog} from '../../services/catalog/branchCatalog';
import type {CatalogVariant} from '../../services/catalog/catalogTypes';
import type {CartStore, HeldCart} from '../../store/cartStore';
import {showToast} from '../../store/overlayStore';
import {formatQty} from '../../utils/formatNumber';
import {checkStock, refreshLines} from './catalogChecks';

const MAX_SHOWN_CODE_LENGTH = 40;

export function createCartActions(cartStore: CartStore, catalog: BranchCatalog) {
  const {store, setCart, enqueueChange} = cartStore;

  /** Resolves to the reason why the cart cannot hold qty of variant. */
  async function checkQty(variant: VariantReference, qty: number): Promise<string | undefined> {
    if (qty > LIMITS.qty) {
      return `A sale holds at most ${formatQty(LIMITS.qty)} of one item.`;
    }
    if (qty === 1 && store.getState().cart.lines.length >= LIMITS.documentLineCount) {
      return 'This cart is full. Charge it, then start another.';
    }
    return checkStock(catalog, [{...variant, qty}]);
  }

  async function addItem(variant: CatalogVariant): Promise<boolean> {
    const {cart, step} = store.getState();
    const refusal = await checkQty(variant, (findCartLine(cart, variant.variantId)?.qty ?? 0) + 1);
    if (refusal) {
      showToast(refusal, 'danger');
      return false;
    }
    setCart(addCartItem(cart, variant), {completedSale: null});
    if (step === 'payment') {
      showToast(`${formatVariantName(variant)} added. Check the new total.`, 'warning');
    }
    return true;
  }

  async function addItemByCode(code: string): Promise<void> {
    const variant = await catalog.lookUpCode(code);
    if (variant) {
      await addItem(variant);
    } else {
      showToast(`No product has the code ${code.slice(0, MAX_SHOWN_CODE_LENGTH)}.`, 'danger');
    }
  }

  /** Resolves to the reason for a refusal. A qty of 0 removes the line. */
  function setQty(variantId: string, qty: number): Promise<string | undefined> {
    return enqueueChange(async ({cart, step}) => {
      const line = findCartLine(cart, variantId);
      const refusal = line && qty > line.qty ? await checkQty(line, qty) : undefined;
      if (!refusal) {
        // Charge runs again, because a lower qty can turn an amount off into a large discount.
        setCart(updateCartLine(cart, variantId, {qty}), step === 'payment' ? {step: 'cart'} : {});
      }
      return refusal;
    });
  }

  async function stepQty(variantId: string, qty: number): Promise<void> {
    const refusal = await setQty(variantId, qty);
    if (refusal) {
      showToast(refusal, 'danger');
    }
  }

  function applyTerms(terms: Omit<SellingTerms, 'getVariant'>): Promise<void> {
    return enqueueChange(state => {
      const repriced = repriceCart(state.cart, {...terms, getVariant: catalog.getVariant});
      const cart = replaceEqualDeep(state.cart, repriced.cart);
      if (cart !== state.cart) {
        setCart(cart, {changes: [...state.changes, ...repriced.changes]});
      }
    });
  }

  function resumeCart(heldCart: HeldCart): Promise<void> {
    void refreshLines(catalog, heldCart.cart.lines);
    return cartStore.resumeCart(heldCart);
  }

  return {
    resumeCart,
    setQty,
    stepQty,
    applyTerms,
    addVariant: (variant: CatalogVariant) => enqueueChange(() => addItem(variant)),
    addScannedCode: (code: string) => void enqueueChange(() => addItemByCode(code)),
    removeAllLines: () => enqueueChange(({cart}) => setCart({...cart, lines: [], discount: null})),
    cancelExchange: () => enqueueChange(({cart}) => setCart({...cart, credits: []})),
  };
}
