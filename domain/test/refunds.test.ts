import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  calculatePercentage,
  calculateRefund,
  calculateSaleTotals,
  serializeAmount,
  sumDecimals,
  toDecimal,
} from '../src';

function returnUnitByUnit(sale) {
  const totals = [];
  while (sale.lines.some(line => line.returnedQty < line.qty)) {
    for (const line of sale.lines.filter(({qty, returnedQty}) => returnedQty < qty)) {
      totals.push(calculateRefund(sale, [{saleLineId: line.id, qty: 1}]).total);
      line.returnedQty += 1;
    }
  }
  return totals;
}

function buildSale() {
  return {
    taxRatePct: '10',
    lines: [
      {id: 'line', qty: 3, unitPrice: '10', lineDiscount: '1', taxable: true, returnedQty: 0},
    ],
  };
}

describe('calculateRefund', () => {
  it('rounds cumulatively across partial returns', () => {
    expect(returnUnitByUnit(buildSale()).map(serializeAmount)).toEqual(['10.64', '10.62', '10.64']);
  });

  it('continues the cumulative amount when a saleLineId repeats', () => {
    const refund = calculateRefund(buildSale(), [
      {saleLineId: 'line', qty: 1},
      {saleLineId: 'line', qty: 1},
    ]);
    expect(refund.lines.map(line => serializeAmount(line.net))).toEqual(['9.67', '9.66']);
    expect(serializeAmount(refund.total)).toBe('21.26');
  });

  it('refunds exactly the total of a fully returned sale', () => {
    const lineArbitrary = fc.record({
      qty: fc.integer({min: 1, max: 7}),
      cents: fc.nat(9999),
      discountPct: fc.nat(100),
      taxable: fc.boolean(),
    });
    const taxRates = fc.constantFrom('0', '5', '8.875', '17.5');
    fc.assert(
      fc.property(
        fc.array(lineArbitrary, {minLength: 1, maxLength: 4}),
        taxRates,
        (inputs, taxRatePct) => {
          const lines = inputs.map(({qty, cents, discountPct, taxable}, index) => {
            const unitPrice = toDecimal(cents).div(100);
            const lineDiscount = calculatePercentage(unitPrice.times(qty), discountPct);
            return {id: String(index), qty, unitPrice, lineDiscount, taxable, returnedQty: 0};
          });
          const refundedTotal = sumDecimals(returnUnitByUnit({taxRatePct, lines}), total => total);
          expect(refundedTotal.toFixed()).toBe(
            calculateSaleTotals(lines, taxRatePct).total.toFixed(),
          );
        },
      ),
      {seed: 1, numRuns: 200},
    );
  });
});
