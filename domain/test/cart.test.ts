import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  addCartItem,
  addExchangeCredit,
  calculateChange,
  calculateNetCash,
  calculateRecordedPayment,
  createCart,
  priceCart,
  repriceCart,
  reviewLargeDiscounts,
  serializeAmount,
  settleCredits,
  suggestCashAmounts,
  toDecimal,
  updateCartLine,
  validateDiscount,
  validatePayment,
} from '../src';

function buildVariant(variantId, price) {
  return {
    variantId,
    productId: variantId,
    productName: variantId,
    attrs: {},
    sku: variantId,
    price,
    taxable: true,
  };
}

function buildCart(variants, taxRatePct = '10') {
  return variants.reduce(
    (cart, variant) => addCartItem(cart, variant),
    createCart('sale', taxRatePct),
  );
}

const SHIRT = buildVariant('shirt', '50.00');
const SCARF = buildVariant('scarf', '20.00');
const TEN_PERCENT = {kind: 'percent', value: '10'};
const listLineDiscounts = cart => priceCart(cart).lines.map(line => line.lineDiscount);

describe('cart lines', () => {
  it('merges a repeated variant into the last line, and keeps the other lines identical', () => {
    const cart = buildCart([SHIRT, SCARF]);
    const {lines} = addCartItem(cart, SHIRT);
    expect(lines).toMatchObject([
      {variantId: 'scarf', qty: 1},
      {variantId: 'shirt', qty: 2},
    ]);
    expect(lines[0]).toBe(cart.lines[1]);
  });

  it('removes the cart discount with the last line', () => {
    const cart = {...buildCart([SHIRT]), discount: TEN_PERCENT};
    expect(updateCartLine(cart, 'shirt', {qty: 0})).toMatchObject({lines: [], discount: null});
  });
});

describe('cart discounts', () => {
  const cart = buildCart(
    ['a', 'b', 'c'].map(id => buildVariant(id, '10.05')),
    '5',
  );

  it('rounds a percentage on each discounted line', () => {
    const lines = cart.lines.map(line => ({...line, discount: TEN_PERCENT}));
    expect(listLineDiscounts({...cart, lines})).toEqual(['1.01', '1.01', '1.01']);
    expect(serializeAmount(priceCart({...cart, lines}).total)).toBe('28.48');
  });

  it('rounds a cart percentage once, then allocates it', () => {
    expect(listLineDiscounts({...cart, discount: TEN_PERCENT})).toEqual(['1.01', '1.01', '1.00']);
  });

  it('never discounts a line below 0', () => {
    const discount = {kind: 'amount', value: '99'};
    const discountedCart = {...updateCartLine(cart, 'a', {discount}), discount};
    expect(listLineDiscounts(discountedCart)).toEqual(['10.05', '10.05', '10.05']);
  });

  it.each([
    ['percent', '100', null],
    ['percent', '100.01', "A discount can't be more than 100%"],
    ['amount', '50', null],
    ['amount', '50.01', "The discount can't be more than 50.00"],
    ['amount', '0', 'Enter a discount'],
  ])('validates %s %s against 50.00', (kind, value, expected) => {
    expect(validateDiscount(toDecimal(50), {kind, value})).toBe(expected);
  });

  it('needs a confirmation when line and cart discounts together exceed 20%', () => {
    const discount = {kind: 'percent', value: '20'};
    const lineCart = updateCartLine(buildCart([SHIRT, SCARF]), 'shirt', {discount});
    expect(reviewLargeDiscounts(lineCart).unconfirmedLines).toEqual([]);

    const review = reviewLargeDiscounts({...lineCart, discount: TEN_PERCENT});
    expect(review.unconfirmedLines).toMatchObject([{variantId: 'shirt', confirmedDiscountPct: 28}]);
    expect(reviewLargeDiscounts(review.confirmedCart).unconfirmedLines).toEqual([]);
  });
});

describe('repriceCart', () => {
  const cart = {...buildCart([SHIRT, SCARF]), discount: TEN_PERCENT};
  const createLookup =
    (...variants) =>
    id =>
      variants.find(({variantId}) => variantId === id);

  it('reports nothing under equal terms', () => {
    const terms = {
      taxRatePct: '10.0000',
      canDiscount: true,
      getVariant: createLookup(SHIRT, SCARF),
    };
    expect(repriceCart(cart, terms).changes).toEqual([]);
  });

  it('applies and reports each change', () => {
    const getVariant = createLookup({...SHIRT, price: '60.00'});
    const repriced = repriceCart(cart, {taxRatePct: '20', canDiscount: false, getVariant});
    expect(repriced.changes).toMatchObject([
      {kind: 'price', previousUnitPrice: '50.00', line: {unitPrice: '60.00'}},
      {kind: 'removed', line: {variantId: 'scarf'}},
      {kind: 'tax_rate', taxRatePct: '20'},
      {kind: 'discounts_removed'},
    ]);
    expect(serializeAmount(priceCart(repriced.cart).total)).toBe('72.00');
  });
});

describe('exchange', () => {
  it('credits each return once', () => {
    const saleReturn = {
      id: 'first',
      saleNumber: 1,
      refundCash: '10.00',
      refundCard: '5.00',
      lines: [],
    };
    const cart = [saleReturn, saleReturn, {...saleReturn, id: 'second'}].reduce(
      addExchangeCredit,
      buildCart([SHIRT]),
    );
    expect(serializeAmount(priceCart(cart).amountDue)).toBe('25.00');
  });

  it('books exactly the cash and card that change hands, for any mix', () => {
    const amount = fc.nat(20_000).map(cents => toDecimal(cents).div(100));
    fc.assert(
      fc.property(amount, amount, amount, amount, amount, (total, cash, card, maxCard, change) => {
        const settlement = settleCredits(total, [{refundCash: cash, refundCard: card}]);
        const {amountDue, paybackCash, paybackCard} = settlement;
        const paidCard = maxCard.lt(amountDue) ? maxCard : amountDue;
        const paidCash = amountDue.minus(paidCard).plus(change);
        const payment = calculateRecordedPayment(settlement, {paidCash, paidCard});

        expect(validatePayment(total, payment)).toBeNull();
        const booked = [
          calculateChange(total, payment),
          calculateNetCash(total, payment).minus(cash),
          toDecimal(payment.paidCard).minus(card),
        ];
        const expected = [
          change,
          paidCash.minus(change).minus(paybackCash),
          paidCard.minus(paybackCard),
        ];
        expect(booked.map(serializeAmount)).toEqual(expected.map(serializeAmount));
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

it.each([
  ['2.75', ['3.00', '5.00', '10.00', '20.00']],
  ['37.40', ['40.00', '50.00', '100.00']],
  ['50.00', ['60.00', '100.00']],
  ['110.00', ['120.00', '150.00', '200.00', '500.00']],
  ['1234.00', ['1300.00', '1500.00', '2000.00', '5000.00']],
  ['0.00', []],
  ['9999999999.99', []],
])('suggests notes for %s', (amountDue, expected) => {
  expect(suggestCashAmounts(amountDue)).toEqual(expected);
});
