import {expect, it} from 'vitest';

import {calculateMaxRefundCard, isCashRefundOfCardPayment, toDecimal} from '../src';

/** 33.00 cash after change, and 50.00 card, of which 3.00 and 20.00 have been refunded. */
const sale = {
  total: '83.00',
  paidCash: '40.00',
  paidCard: '50.00',
  returns: [{refundCash: '3.00', refundCard: '20.00'}],
};

it('limits refundCard to the refund and to the card payment not yet refunded', () => {
  expect(calculateMaxRefundCard(sale, '12.00').toFixed(2)).toBe('12.00');
  expect(calculateMaxRefundCard(sale, '60.00').toFixed(2)).toBe('30.00');
});

it('flags a cash refund above the net cash not yet refunded', () => {
  expect(isCashRefundOfCardPayment(sale, toDecimal('30.00'))).toBe(false);
  expect(isCashRefundOfCardPayment(sale, toDecimal('30.01'))).toBe(true);
});

it('does not flag a card refund that follows a flagged cash refund', () => {
  const returns = [{refundCash: '60.00', refundCard: '0.00'}];
  expect(isCashRefundOfCardPayment({...sale, returns}, toDecimal(0))).toBe(false);
});
