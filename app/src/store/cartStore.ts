import {
  addExchangeCredit,
  type Branch,
  type Cart,
  type CartChange,
  cartSchema,
  createCart,
  type ExchangeCredit,
  isCartEmpty,
  priceCart,
  type PricedCart,
  type SaleReturn,
} from '@plumtill/domain';
import {randomUUID} from 'expo-crypto';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {createTaskQueue, memoizeTask, serializeTask} from '../services/asyncTasks';
import {deviceStorage} from '../services/deviceStorage';
import {useSaleQueue} from '../services/saleQueue/hooks';
import type {SaleQueue} from '../services/saleQueue/saleQueue';
import {getServerTime, useActiveBranch, useMember} from './sessionStore';

const heldCartSchema = z.object({heldAt: z.iso.datetime(), cart: cartSchema});
export type HeldCart = z.infer<typeof heldCartSchema>;

/** One record, so that holding or resuming a cart is a single write. */
const recordSchema = z.object({cart: cartSchema, heldCarts: z.array(heldCartSchema)});

export interface CompletedSale {
  saleId: string;
  credits: ExchangeCredit[];
}

export interface CartState extends z.infer<typeof recordSchema> {
  isLoaded: boolean;
  /** Always priceCart(cart). */
  pricedCart: PricedCart;
  /** Changes to the total that the cashier has yet to acknowledge. */
  changes: CartChange[];
  /** A wide layout shows products and cart together. */
  step: 'products' | 'cart' | 'payment';
  /** The sale whose receipt is on screen. */
  completedSale: CompletedSale | null;
  isSubmitting: boolean;
}

export type CartStore = ReturnType<typeof createCartStore>;

function createCartStore(storageKey: string, branch: Branch, saleQueue: SaleQueue) {
  const initialCart = createCart(randomUUID(), branch.taxRatePct);
  const store = createStore<CartState>(() => ({
    isLoaded: false,
    cart: initialCart,
    pricedCart: priceCart(initialCart),
    heldCarts: [],
    changes: [],
    step: 'products',
    completedSale: null,
    isSubmitting: false,
  }));
  const enqueueTask = createTaskQueue();

  const save = serializeTask(async () => {
    const {cart, heldCarts} = store.getState();
    // With full storage the cart still works from memory; the sale's own write reports it.
    await deviceStorage.writeRecord(storageKey, {cart, heldCarts}).catch(() => undefined);
  });

  function setCart(cart: Cart, otherState?: Partial<CartState>): void {
    const emptyCartState = cart.lines.length === 0 && {step: 'products' as const};
    store.setState({...otherState, ...emptyCartState, cart, pricedCart: priceCart(cart)});
    void save();
  }

  function resetCart(otherState?: Partial<CartState>): void {
    const cart = createCart(randomUUID(), store.getState().cart.taxRatePct);
    setCart(cart, {...otherState, changes: []});
  }

  const load = memoizeTask(async () => {
    const [{value: record}] = await Promise.all([
      deviceStorage.readRecord(storageKey, recordSchema),
      saleQueue.load().catch(() => undefined),
    ]);
    const {cart, heldCarts} = record ?? store.getState();
    if (saleQueue.findSale(cart.saleId)) {
      resetCart({heldCarts, completedSale: cart, isLoaded: true});
    } else {
      setCart(cart, {heldCarts, isLoaded: true});
    }
  });

  /** Changes run one at a time, so scans keep their order and none alters a sale in flight. */
  function enqueueChange<Result>(change: (state: CartState) => Result | Promise<Result>) {
    return enqueueTask(() => load().then(() => change(store.getState())));
  }

  function listCartsToHold(label?: string): HeldCart[] {
    const {cart, heldCarts} = store.getState();
    const heldAt = getServerTime().toISOString();
    const heldCart = {heldAt, cart: {...cart, label: label ?? cart.label}};
    return isCartEmpty(cart) ? heldCarts : [...heldCarts, heldCart];
  }

  /** A cart in progress is held in exchange. */
  function resumeCart({cart}: HeldCart): Promise<void> {
    return enqueueChange(state => {
      if (state.heldCarts.some(heldCart => heldCart.cart === cart)) {
        const heldCarts = listCartsToHold().filter(heldCart => heldCart.cart !== cart);
        setCart(cart, {heldCarts, changes: [], step: 'cart', completedSale: null});
      }
    });
  }

  return {
    store,
    load,
    save,
    setCart,
    resetCart,
    enqueueChange,
    resumeCart,
    dismissReceipt: () => store.setState({completedSale: null}),
    holdCart: (label: string) =>
      enqueueChange(() => resetCart({heldCarts: listCartsToHold(label)})),
    deleteHeldCart: (heldCart: HeldCart) =>
      enqueueChange(({cart, heldCarts}) =>
        setCart(cart, {heldCarts: heldCarts.filter(other => other !== heldCart)}),
      ),
    startExchange: (saleReturn: SaleReturn) =>
      enqueueChange(({cart}) =>
        setCart(addExchangeCredit(cart, saleReturn), {step: 'products', completedSale: null}),
      ),
  };
}

/** A cart store lives as long as the sale queue that it checks its saleId against. */
const cartStoresBySaleQueue = new WeakMap<SaleQueue, Map<string, CartStore>>();

function getCartStore(memberId: string, branch: Branch, saleQueue: SaleQueue): CartStore {
  const storageKey = `cart:${memberId}:${branch.id}`;
  const cartStores = cartStoresBySaleQueue.get(saleQueue) ?? new Map<string, CartStore>();
  const cartStore = cartStores.get(storageKey) ?? createCartStore(storageKey, branch, saleQueue);
  cartStoresBySaleQueue.set(saleQueue, cartStores.set(storageKey, cartStore));
  return cartStore;
}

/** The member's cart and held carts at the active branch. The object is stable. */
export function useCartStore(): CartStore {
  return getCartStore(useMember().id, useActiveBranch(), useSaleQueue());
}
