import {createContext, use, useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';

import {useCatalog} from '../../services/catalog/hooks';
import {useSubmitSale} from '../../services/saleQueue/hooks';
import {type CartState, useCartStore} from '../../store/cartStore';
import {createCartActions} from './cartActions';
import {createDiscountActions} from './discountActions';
import {createPaymentActions} from './paymentActions';

type PosSheetState =
  | {name: 'variants'; productId: string}
  | {name: 'quantity'; variantId: string}
  | {name: 'discount'; variantId?: string}
  | {name: 'hold' | 'heldCarts'};

interface ViewState {
  search: string;
  sheet: PosSheetState | null;
}

/** The value of PosContext. It changes only with the shift or the session. */
export function usePosContextValue(shiftId: string) {
  const cartStore = useCartStore();
  const catalog = useCatalog();
  const submitSale = useSubmitSale();
  const [viewStore] = useState(() => createStore<ViewState>(() => ({search: '', sheet: null})));
  return useMemo(
    () => ({
      cartStore,
      viewStore,
      ...createCartActions(cartStore, catalog),
      ...createDiscountActions(cartStore),
      ...createPaymentActions(cartStore, catalog, draft => submitSale({...draft, shiftId})),
      showStep: (step: 'products' | 'cart') => cartStore.store.setState({step}),
      dismissChanges: () => cartStore.store.setState({changes: []}),
      setSearch: (search: string) => viewStore.setState({search}),
      closeSheet: () => viewStore.setState({sheet: null}),
      openSheet: (sheet: PosSheetState) => viewStore.setState({sheet}),
    }),
    [cartStore, viewStore, catalog, submitSale, shiftId],
  );
}

export const PosContext = createContext<ReturnType<typeof usePosContextValue> | null>(null);

export function usePos() {
  const pos = use(PosContext);
  if (!pos) {
    throw new Error('usePos was called outside PosContext');
  }
  return pos;
}

export function useCartState<Value>(selectValue: (state: CartState) => Value): Value {
  return useStore(usePos().cartStore.store, selectValue);
}

export function useViewState<Value>(selectValue: (state: ViewState) => Value): Value {
  return useStore(usePos().viewStore, selectValue);
}
