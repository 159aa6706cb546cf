import {describe, expect, it} from 'vitest';

import {
  applyCostStep,
  calculateCorrectionVariance,
  replayCostHistory,
  serializeAmount,
  serializeCost,
} from '../src';

describe('a supplier return', () => {
  it.each([
    ['runs the formula in reverse', 20, '6', '7', 5, '7', '5.666667', '0.00'],
    ['may reach the highest cost', 20, '6', '7', 10, '5', '7.000000', '0.00'],
    ['may reach 0', 20, '5', '10', 10, '10', '0.000000', '0.00'],
    ['absorbs rounding at the highest cost', 30, '5.666667', '7', 20, '5', '7.000000', '0.00'],
    ['absorbs rounding at 0', 30, '3.333333', '5', 20, '5', '0.000000', '0.00'],
    ['keeps avgCost above the highest cost', 101, '7', '9', 100, '5', '7.000000', '200.00'],
    ['keeps avgCost below 0', 101, '7', '9', 100, '9', '7.000000', '-200.00'],
    ['keeps avgCost when nothing remains', 10, '6', '7', 10, '7', '6.000000', '-10.00'],
  ])('%s', (_, oldQty, avgCost, highestCost, qty, unitCost, expectedCost, expectedVariance) => {
    const result = applyCostStep(
      {avgCost, highestCost, lastCost: null},
      {kind: 'supplier_return', oldQty, lines: [{qty, unitCost}]},
    );
    expect(serializeCost(result.avgCost)).toBe(expectedCost);
    expect(serializeAmount(result.costVariance)).toBe(expectedVariance);
  });
});

describe('replayCostHistory', () => {
  it('restocks a sale return at the replayed cost of its sale', () => {
    const {avgCosts, state} = replayCostHistory('0', [
      {kind: 'purchase', oldQty: 0, lines: [{qty: 2, unitCost: '5'}]},
      {kind: 'purchase', oldQty: 0, lines: [{qty: 8, unitCost: '8'}]},
      {kind: 'sale_return', oldQty: 8, lines: [{qty: 2, soldAtVersion: 1}]},
    ]);
    expect(avgCosts.map(String)).toEqual(['0', '5', '8', '7.4']);
    expect([state.highestCost, state.lastCost].map(String)).toEqual(['8', '8']);
  });

  it('starts at the entered cost, skips corrections and obeys a manual step', () => {
    const {avgCosts} = replayCostHistory('3', [
      {kind: 'purchase', oldQty: 10, lines: [{qty: 10, unitCost: '5'}]},
      {kind: 'cost_correction', oldQty: 20, lines: [{qty: 10, unitCost: '5'}]},
      {kind: 'manual', oldQty: 20, lines: [{qty: 0, unitCost: '9'}]},
      {kind: 'supplier_return', oldQty: 20, lines: [{qty: 10, unitCost: '5'}]},
    ]);
    expect(avgCosts.map(String)).toEqual(['3', '4', '4', '9', '9']);
  });
});

describe('calculateCorrectionVariance', () => {
  it.each([
    [20, '0.00'],
    [16, '-1386.00'],
    [0, '-6930.00'],
  ])('with %i of 20 in stock is %s', (qty, expected) => {
    const lines = [{qty: 10, previousUnitCost: '700', unitCost: '7'}];
    const stock = {qty, avgCostBefore: '352.5', avgCostAfter: '6'};
    expect(serializeAmount(calculateCorrectionVariance(lines, stock))).toBe(expected);
  });
});
