import {explainCostChange} from '../../src/features/purchases/explainCostChange';
import {formatCost} from '../../src/utils/formatNumber';

it.each([
  [
    {
      kind: 'sale_return',
      oldQty: 8,
      qty: 2,
      unitCost: '5',
      avgCostBefore: '8',
      avgCostAfter: '7.4',
    },
    '(8 × 8.00 + 2 × 5.00) ÷ 10 = 7.40',
  ],
  [
    {
      kind: 'cost_correction',
      oldQty: 16,
      qty: 10,
      unitCost: '7',
      previousUnitCost: '700',
      avgCostBefore: '352.5',
      avgCostAfter: '6',
    },
    '10 items at 7.00, not 700.00. 5,544.00 of the difference is still in stock: (16 × 352.50 − 5,544.00) ÷ 16 = 6.00',
  ],
  [
    {kind: 'supplier_return', oldQty: 101, qty: -100, unitCost: '5', costVariance: '200'},
    '100 × 5.00 went back. Taking that out would give the 1 left a cost you never paid, so the average stays.',
  ],
  [
    {kind: 'supplier_return', oldQty: 3, qty: -3, unitCost: '5'},
    '3 × 5.00 went back and none were left, so the average stays.',
  ],
  [{kind: 'manual', oldQty: 4, avgCostAfter: '9.5'}, 'Set to 9.50, with 4 in stock.'],
])('explains the arithmetic of %j', (record, expectedText) => {
  expect(explainCostChange(record, formatCost).replace(/\s/g, ' ')).toBe(expectedText);
});
