import {z} from 'zod';

import {toDecimal} from './money';
import type {CatalogItem} from './schemas/catalog';
import {variantReferenceSchema} from './schemas/responseFields';
import type {SaleReturn} from './schemas/returns';

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

const discountSchema = z.object({kind: z.enum(['percent', 'amount']), value: decimalSchema});
export type Discount = z.infer<typeof discountSchema>;

const cartLineSchema = variantReferenceSchema.extend({
  productId: z.string(),
  qty: z.int().positive(),
  unitPrice: decimalSchema,
  taxable: z.boolean(),
  discount: discountSchema.nullable(),
  /** The large discount that the cashier last confirmed for this line, or 0. */
  confirmedDiscountPct: z.number(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** A recorded return whose refund was not paid out, and so counts towards the cart. */
const exchangeCreditSchema = z.object({
  returnId: z.string(),
  saleNumber: z.int(),
  refundCash: decimalSchema,
  refundCard: decimalSchema,
  variantIds: z.array(z.string()),
});
export type ExchangeCredit = z.infer<typeof exchangeCreditSchema>;

export const cartSchema = z.object({
  /** Fixed before payment, so that a repeated confirmation makes one sale. */
  saleId: z.string(),
  /** Names the cart while it is held. */
  label: z.string(),
  taxRatePct: decimalSchema,
  /** One line per variant; the most recently added is last. */
  lines: z.array(cartLineSchema),
  discount: discountSchema.nullable(),
  credits: z.array(exchangeCreditSchema),
});
export type Cart = z.infer<typeof cartSchema>;

type CartVariant = Omit<CatalogItem, 'availableQty'>;

export type CartChange =
  | {kind: 'price'; line: CartLine; previousUnitPrice: string}
  | {kind: 'taxable' | 'removed'; line: CartLine}
  | {kind: 'tax_rate'; taxRatePct: string}
  | {kind: 'discounts_removed'};

export interface SellingTerms {
  taxRatePct: string;
  canDiscount: boolean;
  getVariant: (variantId: string) => CartVariant | undefined;
}

export function createCart(saleId: string, taxRatePct: string): Cart {
  return {saleId, label: '', taxRatePct, lines: [], discount: null, credits: []};
}

export function isCartEmpty(cart: Cart): boolean {
  return cart.lines.length === 0 && cart.credits.length === 0;
}

export function findCartLine(cart: Cart, variantId: string): CartLine | undefined {
  return cart.lines.find(line => line.variantId === variantId);
}

function getCatalogFields(variant: CartVariant) {
  const {variantId, productId, productName, attrs, sku, price, taxable} = variant;
  return {variantId, productId, productName, attrs, sku, unitPrice: price, taxable};
}

export function addCartItem(cart: Cart, variant: CartVariant): Cart {
  const previousLine = findCartLine(cart, variant.variantId);
  const addedLine = previousLine
    ? {...previousLine, qty: previousLine.qty + 1}
    : {...getCatalogFields(variant), qty: 1, discount: null, confirmedDiscountPct: 0};
  return {...cart, lines: [...cart.lines.filter(line => line !== previousLine), addedLine]};
}

/** The cart's discount ends with its last line, so that it never reaches the next customer. */
function replaceLines(cart: Cart, lines: CartLine[]): Cart {
  return {...cart, lines, discount: lines.length > 0 ? cart.discount : null};
}

/** A qty of 0 removes the line. */
export function updateCartLine(
  cart: Cart,
  variantId: string,
  fields: Partial<Pick<CartLine, 'qty' | 'discount'>>,
): Cart {
  return replaceLines(
    cart,
    cart.lines
      .map(line => (line.variantId === variantId ? {...line, ...fields} : line))
      .filter(line => line.qty > 0),
  );
}

/** Applies the current terms to cart, and lists each change that affects its total. */
export function repriceCart(cart: Cart, {taxRatePct, canDiscount, getVariant}: SellingTerms) {
  const changes: CartChange[] = [];
  const lines = cart.lines.flatMap(previousLine => {
    const variant = getVariant(previousLine.variantId);
    if (!variant) {
      changes.push({kind: 'removed', line: previousLine});
      return [];
    }
    const discount = canDiscount ? previousLine.discount : null;
    const line = {...previousLine, ...getCatalogFields(variant), discount};
    if (!toDecimal(line.unitPrice).eq(previousLine.unitPrice)) {
      changes.push({kind: 'price', line, previousUnitPrice: previousLine.unitPrice});
    }
    if (line.taxable !== previousLine.taxable) {
      changes.push({kind: 'taxable', line});
    }
    return line;
  });
  if (!toDecimal(taxRatePct).eq(cart.taxRatePct) && lines.some(line => line.taxable)) {
    changes.push({kind: 'tax_rate', taxRatePct});
  }
  if (!canDiscount && [cart, ...cart.lines].some(({discount}) => discount)) {
    changes.push({kind: 'discounts_removed'});
  }
  const discount = canDiscount ? cart.discount : null;
  return {cart: replaceLines({...cart, taxRatePct, discount}, lines), changes};
}

/** Adding the same saleReturn again changes nothing. */
export function addExchangeCredit(cart: Cart, saleReturn: SaleReturn): Cart {
  const {id: returnId, saleNumber, refundCash, refundCard} = saleReturn;
  const variantIds = saleReturn.lines.map(line => line.variantId);
  const otherCredits = cart.credits.filter(credit => credit.returnId !== returnId);
  return {
    ...cart,
    credits: [...otherCredits, {returnId, saleNumber, refundCash, refundCard, variantIds}],
  };
}
