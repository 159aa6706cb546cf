import {buildProductShares, buildSalesPeriods} from '../src/features/reports/chartData';

const BY_DAY = [
  {date: '2027-01-30', salesTotal: '0.10', profit: '0.00'},
  {date: '2027-01-31', salesTotal: '0.20', profit: '0.00'},
  {date: '2027-02-02', salesTotal: '-5.00', profit: '-2.00'},
];

function formatPeriods(from: string, to: string) {
  const {periods} = buildSalesPeriods(BY_DAY, {from, to});
  return periods.map(period => `${period.label}: ${period.salesTotal}`);
}

it('fills the days without sales', () => {
  expect(formatPeriods('2027-01-31', '2027-02-02')).toEqual([
    'Sun 31 Jan: 0.2',
    'Mon 1 Feb: 0',
    'Tue 2 Feb: -5',
  ]);
});

it('sums a long range by month', () => {
  expect(formatPeriods('2027-01-15', '2027-03-31')).toEqual([
    'Jan 2027: 0.3',
    'Feb 2027: -5',
    'Mar 2027: 0',
  ]);
});

it.each([
  ['the remainder before tax as one share', [9, 8, 7, 6, 5, 4], '55', [9, 8, 7, 6, 5, 15]],
  ['no share to a negative amount', [9, -4], '10', [9]],
])('gives %s', (_description, amounts, salesTotal, expectedAmounts) => {
  const topProducts = amounts.map(netSales => ({name: 'Product', netSales}));
  const shares = buildProductShares({topProducts, salesTotal, tax: '5'});
  expect(shares.map(share => share.amount.toNumber())).toEqual(expectedAmounts);
});
