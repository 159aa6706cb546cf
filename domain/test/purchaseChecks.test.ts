import {describe, expect, it} from 'vitest';

import {getCostWarnings, previewReceipt} from '../src';

describe('getCostWarnings', () => {
  it.each([
    ['15', []],
    ['5', []],
    ['15.01', ['above_last_cost']],
    ['4.99', ['below_last_cost']],
    ['20.01', ['above_price', 'above_last_cost']],
  ])('gives unitCost %s the warnings %j', (unitCost, expectedKinds) => {
    const warnings = getCostWarnings(unitCost, {price: '20.00', lastCost: '10.000000'});
    expect(warnings.map(warning => warning.kind)).toEqual(expectedKinds);
  });

  it('compares a first purchase with the price only', () => {
    expect(getCostWarnings('20', {price: '20.00', lastCost: null})).toEqual([]);
  });
});

describe('previewReceipt', () => {
  const stock = {
    variantId: '',
    warehouseQty: 0,
    businessQty: 90,
    price: '10.00',
    avgCost: '5.000000',
    lastCost: null,
  };

  it('averages over businessQty, and adds to warehouseQty', () => {
    const preview = previewReceipt(stock, [{qty: 10, unitCost: '9'}]);
    expect(JSON.parse(JSON.stringify(preview))).toEqual({
      before: {warehouseQty: 0, avgCost: '5', marginPct: '50'},
      after: {warehouseQty: 10, avgCost: '5.4', marginPct: '46'},
    });
  });

  it('keeps avgCost when nothing arrives, and has no margin at price 0', () => {
    const {after} = previewReceipt({...stock, businessQty: 0, price: '0.00'}, [
      {qty: 0, unitCost: '9'},
    ]);
    expect([after.avgCost.toFixed(2), after.marginPct]).toEqual(['5.00', null]);
  });
});
