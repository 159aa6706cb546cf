import {describe, expect, it} from 'vitest';

import {
  calculateAverageCost,
  calculateCostTotal,
  calculatePurchaseTotal,
  serializeAmount,
  serializeCost,
} from '../src';

describe('calculateAverageCost', () => {
  it.each([
    [0, '0', [{qty: 10, unitCost: '5'}], '5.000000'],
    [10, '5', [{qty: 10, unitCost: '7'}], '6.000000'],
    [2000, '0.10', [{qty: 1000, unitCost: '0.11'}], '0.103333'],
    [
      4,
      '5',
      [
        {qty: 2, unitCost: '8'},
        {qty: 4, unitCost: '12.50'},
      ],
      '8.600000',
    ],
    [0, '5', [{qty: 0, unitCost: '9'}], '9.000000'],
  ])('averages %i at %s with %j', (oldQty, oldAvgCost, lines, expected) => {
    expect(serializeCost(calculateAverageCost(oldQty, oldAvgCost, lines))).toBe(expected);
  });
});

describe('cost totals', () => {
  it('rounds after multiplying by qty', () => {
    expect(serializeAmount(calculateCostTotal([{qty: 3000, unitCost: '0.103333'}]))).toBe('310.00');
  });

  it('rounds a purchase once and adds otherCharges', () => {
    const line = {qty: 1, unitCost: '0.005'};
    expect(serializeAmount(calculatePurchaseTotal([line, line], '4.50'))).toBe('4.51');
  });
});
