import {buildSaleReceipt} from '../src/components/common/receipt/buildSaleReceipt';
import {renderReceiptHtml} from '../src/components/common/receipt/renderReceiptHtml';
import {buildReturnReceipt} from '../src/features/sales/buildReturnReceipt';
import {buildShiftReceipt} from '../src/features/shifts/buildShiftReceipt';

const MARKUP = `</title><script>alert("x")</script><img src='x'>&amp;`;

/** text takes the place of every string that a user can type. */
function buildDocuments(text?: string) {
  const issuer = {
    businessName: text ?? 'Linen House',
    branchName: text ?? 'High Street',
    currency: 'GBP',
    timeZone: 'Asia/Tokyo',
  };
  const author = {memberName: text ?? 'Chloe', createdAt: '2027-01-07T16:30:00Z'};
  const shirt = {
    productName: text ?? 'Shirt',
    attrs: {Size: text ?? 'M'},
    qty: 2,
    unitPrice: '50.00',
    lineDiscount: '25.00',
    taxable: true,
  };
  const book = {
    productName: 'Book',
    attrs: {},
    qty: 1,
    unitPrice: '0.50',
    lineDiscount: '0.00',
    taxable: false,
  };
  const sale = {
    ...author,
    number: 12,
    receiptCode: 'ABCD1234',
    soldAt: '2027-01-07T15:05:00Z',
    lines: [shirt, book],
    subtotal: '100.50',
    discount: '25.00',
    taxRatePct: '10.0000',
    tax: '7.50',
    total: '83.00',
    paidCash: '40.00',
    paidCard: '50.00',
    change: '7.00',
  };
  const saleReturn = {
    ...author,
    saleNumber: 12,
    lines: [{...shirt, qty: 1, net: '37.50', restock: false}],
    tax: '3.75',
    total: '41.25',
    refundCash: '41.25',
    refundCard: '0.00',
    reason: text ?? 'Torn',
    isCashRefundOfCardPayment: true,
  };
  const shift = {
    ...author,
    status: 'closed',
    openedAt: '2027-01-07T15:00:00Z',
    closedAt: '2027-01-07T23:00:00Z',
    closedByName: text ?? 'Mateo',
    openingFloat: '100.00',
    cashSales: '33.00',
    cashRefunds: '41.25',
    cashIn: '0.00',
    cashOut: '10.00',
    expectedCash: '81.75',
    cardSales: '50.00',
    cardRefunds: '0.00',
    saleCount: 1,
    countedCash: '121.75',
    difference: '40.00',
    adjustedDifference: '-5.00',
    uncountedCash: '0.00',
    note: text ?? 'Counted twice',
  };
  const report = {
    shift,
    cashMovements: [
      {...author, kind: 'withdrawal', amount: '10.00', reason: text ?? 'To the safe'},
    ],
    returns: [saleReturn],
    paymentCorrections: [
      {...sale, saleNumber: 12, previousPaidCash: '83.00', previousPaidCard: '0.00'},
    ],
    largeDiscounts: [{...shirt, saleNumber: 12}],
    lateSales: [
      {
        saleNumber: 13,
        soldAt: author.createdAt,
        total: '45.00',
        netCash: '45.00',
        isSoldAfterClose: false,
      },
    ],
  };
  return {
    sale: buildSaleReceipt(sale, issuer),
    pendingSale: buildSaleReceipt({...sale, number: null}, issuer),
    saleReturn: buildReturnReceipt(sale, saleReturn, issuer),
    shift: buildShiftReceipt(report, issuer),
  };
}

function listPrintedLines(content) {
  const [, body] = renderReceiptHtml(content, 80).split('<body>');
  return body
    .replaceAll('<dd>', ': ')
    .replace(/<\/(dl|p|h3)>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .split('\n')
    .filter(Boolean);
}

it("prints a sale's lines, totals and payments, in the branch's time zone", () => {
  expect(listPrintedLines(buildDocuments().sale)).toEqual([
    'Linen House',
    'High Street',
    'Receipt #12',
    'Date: 8 Jan 2027, 00:05',
    'Served by: Chloe',
    'Receipt code: ABCD1234',
    'Shirt (M): £100.00',
    '2 × £50.00',
    'Discount −£25.00',
    'Book: £0.50',
    '1 × £0.50',
    'No tax',
    'Subtotal: £100.50',
    'Discount: −£25.00',
    'Tax 10%: £7.50',
    'Total: £83.00',
    'Card: £50.00',
    'Cash: £40.00',
    'Change: £7.00',
    'Thank you. Please keep this receipt for returns.',
  ]);
});

it('identifies a sale that has not synced by its receipt code', () => {
  expect(listPrintedLines(buildDocuments().pendingSale)).toEqual(
    expect.arrayContaining(['Receipt (number pending)', 'Receipt code: ABCD1234']),
  );
});

it('prints a return with its refund', () => {
  expect(listPrintedLines(buildDocuments().saleReturn).slice(2)).toEqual([
    'Return from sale #12',
    'Date: 8 Jan 2027, 01:30',
    'Served by: Chloe',
    'Receipt code: ABCD1234',
    'Reason',
    'Torn',
    '1 × Shirt (M): £37.50',
    'Damaged',
    'Tax 10%: £3.75',
    'Refund: £41.25',
    'In cash: £41.25',
  ]);
});

it('prints a shift from its float to its adjusted difference, with the theft checks', () => {
  expect(listPrintedLines(buildDocuments().shift)).toEqual(
    expect.arrayContaining([
      'Closed by: Mateo',
      'Opening float: £100.00',
      'Cash sales: +£33.00',
      'Cash refunds: −£41.25',
      'Cash out: −£10.00',
      'Expected cash: £81.75',
      'Counted cash: £121.75',
      'Difference at close: +£40.00',
      'Late cash sales: −£45.00',
      'Adjusted difference: −£5.00',
      'Short by £5.00',
      'Note: Counted twice',
      'Card total: £50.00',
      'Sale #13: £45.00',
      'Taken out: −£10.00',
      '(!) Cash refund of a card payment',
      '(!) Not restocked: 1 × Shirt (M)',
      'Was £83.00 cash, now £40.00 cash and £50.00 card',
      '25% off £100.00',
    ]),
  );
});

it.each(['sale', 'saleReturn', 'shift'])("keeps users' text as text in the %s HTML", name => {
  const listTags = html => html.match(/<[^>]*>/g);
  const html = renderReceiptHtml(buildDocuments(MARKUP)[name], 58);
  expect(listTags(html)).toEqual(listTags(renderReceiptHtml(buildDocuments()[name], 58)));
  expect(html).toContain('&#60;img src=&#39;x&#39;&#62;&#38;amp;');
});
