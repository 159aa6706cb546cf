import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  allocateDiscount,
  calculateChange,
  calculateExpectedCash,
  calculateNetCash,
  calculatePercentage,
  calculateSaleTotals,
  isLargeDiscount,
  serializeAmount,
  sumDecimals,
  toDecimal,
  validatePayment,
} from '../src';

function serializeTotals(lines, taxRatePct) {
  const totals = calculateSaleTotals(
    lines.map(line => ({qty: 1, lineDiscount: '0', taxable: true, ...line})),
    taxRatePct,
  );
  return Object.fromEntries(
    Object.entries(totals).map(([name, value]) => [name, serializeAmount(value)]),
  );
}

describe('calculateSaleTotals', () => {
  it('adds tax to the subtotal', () => {
    expect(serializeTotals([{qty: 2, unitPrice: '50'}], '10')).toEqual({
      subtotal: '100.00',
      discount: '0.00',
      tax: '10.00',
      total: '110.00',
    });
  });

  it('rounds tax once, on the discounted sum', () => {
    const line = {unitPrice: '10.05', lineDiscount: calculatePercentage('10.05', 10)};
    expect(serializeTotals([line, line, line], '5')).toEqual({
      subtotal: '30.15',
      discount: '3.03',
      tax: '1.36',
      total: '28.48',
    });
  });

  it('taxes taxable lines only', () => {
    const lines = [{unitPrice: '10'}, {unitPrice: '30', lineDiscount: '5', taxable: false}];
    expect(serializeTotals(lines, '20')).toMatchObject({tax: '2.00', total: '37.00'});
  });

  it('rounds an exact half up, where a binary float rounds down', () => {
    expect(serializeTotals([{unitPrice: '10.05'}], '10').tax).toBe('1.01');
  });

  it('accepts a total of zero', () => {
    expect(serializeTotals([{unitPrice: '9', lineDiscount: '9'}], '20').total).toBe('0.00');
  });
});

describe('payments', () => {
  it('takes change out of the cash part of a mixed payment', () => {
    const payment = {paidCard: '50', paidCash: '40'};
    expect(validatePayment('83', payment)).toBeNull();
    expect(serializeAmount(calculateChange('83', payment))).toBe('7.00');
    expect(serializeAmount(calculateNetCash('83', payment))).toBe('33.00');
  });

  it('names the remainder of an underpayment', () => {
    expect(validatePayment('83', {paidCard: '50', paidCash: '32.99'})).toEqual({
      paidCash: '0.01 still to pay',
    });
  });

  it('refuses a card amount above the total', () => {
    expect(validatePayment('83', {paidCard: '83.01', paidCash: '0'})).toEqual({
      paidCard: "The card amount can't be more than the total, 83.00",
    });
  });

  it('sums the drawer into expected cash', () => {
    const totals = {
      openingFloat: '100',
      cashSales: '110.10',
      cashRefunds: '20.20',
      cashIn: '5',
      cashOut: '12.30',
    };
    expect(serializeAmount(calculateExpectedCash(totals))).toBe('182.60');
  });

  it('serializes a negative value that rounds to zero without a sign', () => {
    expect(serializeAmount('-0.004')).toBe('0.00');
  });
});

describe('discounts', () => {
  it.each([
    ['2.01', false],
    ['2.02', true],
  ])('treats %s off 10.04 as large: %s', (lineDiscount, expected) => {
    expect(isLargeDiscount({qty: 1, unitPrice: '10.04', lineDiscount})).toBe(expected);
  });

  it.each([
    ['10', ['10', '10', '10'], ['3.34', '3.33', '3.33']],
    ['1', ['1', '2', '0'], ['0.33', '0.67', '0.00']],
    ['0', ['0'], ['0.00']],
  ])('allocates %s over %j by largest remainder', (discount, lineSubtotals, expected) => {
    expect(allocateDiscount(discount, lineSubtotals).map(serializeAmount)).toEqual(expected);
  });

  it('allocates the whole discount and never more than a line subtotal', () => {
    const amount = fc.nat(100_000).map(cents => toDecimal(cents).div(100));
    fc.assert(
      fc.property(fc.array(amount, {minLength: 1}), fc.nat(100), (lineSubtotals, ratePct) => {
        const discount = calculatePercentage(
          sumDecimals(lineSubtotals, value => value),
          ratePct,
        );
        const lineDiscounts = allocateDiscount(discount, lineSubtotals);
        expect(sumDecimals(lineDiscounts, value => value).toFixed()).toBe(discount.toFixed());
        expect(lineDiscounts.filter((value, index) => value.gt(lineSubtotals[index]))).toEqual([]);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});
