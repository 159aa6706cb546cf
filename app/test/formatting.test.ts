import {ApiError} from '../src/services/api/ApiError';
import {getPresetRange} from '../src/utils/datePresets';
import {describeError} from '../src/utils/errorMessages';
import {formatDateRange, formatDateTime, formatRelativeDateTime} from '../src/utils/formatDate';
import {
  formatAmount,
  formatCost,
  formatDecimalInput,
  formatPercent,
  formatSignedAmount,
} from '../src/utils/formatNumber';

afterEach(() => jest.useRealTimers());

it.each([
  ['9999999999.99', 'GBP', '£9,999,999,999.99'],
  ['1.005', 'USD', '$1.01'],
  ['-1250', 'EUR', '−€1,250.00'],
  ['-0.004', 'GBP', '£0.00'],
  ['1250', 'JPY', '¥1,250.00'],
  ['12.5', 'KWD', 'KWD\u00A012.50'],
  ['100', undefined, '100.00'],
])('formats the amount %s in %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});

it('signs every amount but zero', () => {
  expect(['5', '-5', '0'].map(amount => formatSignedAmount(amount))).toEqual([
    '+5.00',
    '−5.00',
    '0.00',
  ]);
});

it('displays a cost with 2 to 4 decimals, and edits it with all of them', () => {
  const costs = ['6.000000', '0.103333', '5.666667', '1200.125000'];
  expect(costs.map(cost => formatCost(cost))).toEqual(['6.00', '0.1033', '5.6667', '1,200.125']);
  expect(costs.map(formatDecimalInput)).toEqual(['6.00', '0.103333', '5.666667', '1200.125']);
});

it('drops the trailing zeros of a percentage', () => {
  expect(['10.0000', '8.8750'].map(formatPercent)).toEqual(['10%', '8.875%']);
});

it("formats a time in the branch's time zone, across a daylight-saving change", () => {
  expect(formatDateTime('2027-03-27T23:30:00Z', 'Europe/London')).toBe('27 Mar 2027, 23:30');
  expect(formatDateTime('2027-03-28T23:30:00Z', 'Europe/London')).toBe('29 Mar 2027, 00:30');
});

it("formats in the device's time zone when the device does not know the branch's", () => {
  expect(formatDateTime(new Date(2027, 0, 31, 14, 5), 'America/New_Zone')).toBe(
    '31 Jan 2027, 14:05',
  );
});

it("takes today and yesterday from the branch's time zone", () => {
  jest.useFakeTimers({now: new Date('2027-01-10T22:00:00Z')});
  expect(formatRelativeDateTime('2027-01-10T09:00:00Z', 'Europe/London')).toBe('Today, 09:00');
  expect(formatRelativeDateTime('2027-01-10T09:00:00Z', 'Asia/Riyadh')).toBe('Yesterday, 12:00');
});

it('gives inclusive preset ranges', () => {
  expect(getPresetRange('lastMonth', '2028-03-31')).toEqual({from: '2028-02-01', to: '2028-02-29'});
  expect(formatDateRange(getPresetRange('last7Days', '2027-01-03'))).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});

it('words a refusal from its code and details, never from its message', () => {
  const details = {productName: 'Linen shirt', attrs: {Size: 'M', Colour: 'Blue'}, availableQty: 3};
  const describeCode = code =>
    describeError(new ApiError(409, {code, message: 'variantId 7', details}));
  expect(describeCode('insufficient_stock')).toBe('Only 3 of Linen shirt (M, Blue) left.');
  expect(describeCode('code_of_a_newer_server')).toBe('Something went wrong. Please try again.');
});
