import {
  calculateLineSubtotal,
  formatVariantName,
  type Sale,
  type SaleLine,
  toDecimal,
} from '@plumtill/domain';

import {formatDateTime} from '../../../utils/formatDate';
import {formatAmount, formatDeduction, formatPercent, formatQty} from '../../../utils/formatNumber';
import {omitFalsy} from '../../../utils/omitFalsy';
import type {ReceiptContent, ReceiptIssuer, ReceiptRow} from './receiptContent';

type ReceiptSaleLine = Pick<
  SaleLine,
  'productName' | 'attrs' | 'qty' | 'unitPrice' | 'lineDiscount' | 'taxable'
> & {returnedQty?: number};

/** Both a server Sale and the result of toReceiptSale fit. */
interface ReceiptSale extends Pick<
  Sale,
  | 'receiptCode'
  | 'memberName'
  | 'soldAt'
  | 'subtotal'
  | 'discount'
  | 'taxRatePct'
  | 'tax'
  | 'total'
  | 'paidCash'
  | 'paidCard'
  | 'change'
> {
  /** Null until the server confirms the sale. */
  number: number | null;
  lines: readonly ReceiptSaleLine[];
}

export function buildSaleReceipt(sale: ReceiptSale, issuer: ReceiptIssuer): ReceiptContent {
  const {businessName, branchName, currency, timeZone} = issuer;
  const hasTax = toDecimal(sale.taxRatePct).gt(0);
  const buildAmountRow = (label: string, amount: string): ReceiptRow => ({
    label,
    value: formatAmount(amount, currency),
  });

  const buildLineRow = (line: ReceiptSaleLine): ReceiptRow => ({
    label: formatVariantName(line),
    value: formatAmount(calculateLineSubtotal(line), currency),
    details: omitFalsy([
      `${formatQty(line.qty)} × ${formatAmount(line.unitPrice, currency)}`,
      toDecimal(line.lineDiscount).gt(0) &&
        `Discount ${formatDeduction(line.lineDiscount, currency)}`,
      hasTax && !line.taxable && 'No tax',
      line.returnedQty ? `${formatQty(line.returnedQty)} returned` : null,
    ]),
  });

  const isPaidInCash = toDecimal(sale.paidCash).gt(0);
  const rowGroups: ReceiptRow[][] = [
    [
      {label: 'Date', value: formatDateTime(sale.soldAt, timeZone)},
      {label: 'Served by', value: sale.memberName},
      {label: 'Receipt code', value: sale.receiptCode},
    ],
    sale.lines.map(buildLineRow),
    omitFalsy([
      buildAmountRow('Subtotal', sale.subtotal),
      toDecimal(sale.discount).gt(0) && {
        label: 'Discount',
        value: formatDeduction(sale.discount, currency),
      },
      hasTax && buildAmountRow(`Tax ${formatPercent(sale.taxRatePct)}`, sale.tax),
      {...buildAmountRow('Total', sale.total), isTotal: true},
    ]),
    omitFalsy([
      toDecimal(sale.paidCard).gt(0) && buildAmountRow('Card', sale.paidCard),
      isPaidInCash && buildAmountRow('Cash', sale.paidCash),
      isPaidInCash && buildAmountRow('Change', sale.change),
    ]),
  ];

  return {
    businessName,
    branchName,
    title: sale.number === null ? 'Receipt (number pending)' : `Receipt #${sale.number}`,
    sections: rowGroups.filter(rows => rows.length > 0).map(rows => ({rows})),
    footer: 'Thank you. Please keep this receipt for returns.',
  };
}
