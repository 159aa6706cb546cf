import {type Sale, type SaleReturn, toDecimal} from '@plumtill/domain';

import type {ReceiptContent, ReceiptIssuer, ReceiptRow} from '../../components/common/receipt';
import {describeLine} from '../../utils/describeSale';
import {formatDateTime} from '../../utils/formatDate';
import {formatAmount, formatPercent} from '../../utils/formatNumber';
import {omitFalsy} from '../../utils/omitFalsy';

export function buildReturnReceipt(
  sale: Sale,
  saleReturn: SaleReturn,
  issuer: ReceiptIssuer,
): ReceiptContent {
  const {businessName, branchName, currency, timeZone} = issuer;
  const buildNonZeroRow = (label: string, amount: string) =>
    toDecimal(amount).gt(0) && {label, value: formatAmount(amount, currency)};

  const rowGroups: ReceiptRow[][] = [
    omitFalsy<ReceiptRow>([
      {label: 'Date', value: formatDateTime(saleReturn.createdAt, timeZone)},
      {label: 'Served by', value: saleReturn.memberName},
      {label: 'Receipt code', value: sale.receiptCode},
      saleReturn.reason && {label: 'Reason', details: [saleReturn.reason]},
    ]),
    saleReturn.lines.map(line => ({
      label: describeLine(line),
      value: formatAmount(line.net, currency),
      details: line.restock ? [] : ['Damaged'],
    })),
    omitFalsy<ReceiptRow>([
      buildNonZeroRow(`Tax ${formatPercent(sale.taxRatePct)}`, saleReturn.tax),
      {label: 'Refund', value: formatAmount(saleReturn.total, currency), isTotal: true},
      buildNonZeroRow('To card', saleReturn.refundCard),
      buildNonZeroRow('In cash', saleReturn.refundCash),
    ]),
  ];

  return {
    businessName,
    branchName,
    title: `Return from sale #${sale.number}`,
    sections: rowGroups.map(rows => ({rows})),
  };
}
