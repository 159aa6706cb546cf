import type {ShiftReport} from '@plumtill/domain';

import type {
  ReceiptContent,
  ReceiptIssuer,
  ReceiptRow,
  ReceiptSection,
} from '../../components/common/receipt';
import {formatDateTime} from '../../utils/formatDate';
import {formatCount} from '../../utils/formatNumber';
import {omitFalsy} from '../../utils/omitFalsy';
import {listShiftActivity, type ShiftActivityGroup} from './shiftActivity';
import {
  describeShiftStatus,
  formatShiftSales,
  listCardRows,
  listCashRows,
  listCountRows,
} from './shiftFigures';

function buildActivitySection({title, activities}: ShiftActivityGroup): ReceiptSection {
  const rows = activities.map(({title: label, value, details, warnings = []}) => ({
    label,
    value,
    details: [...details, ...warnings.map(warning => `(!) ${warning}`)],
  }));
  return {title, rows: rows.length > 0 ? rows : [{label: 'None'}]};
}

export function buildShiftReceipt(report: ShiftReport, issuer: ReceiptIssuer): ReceiptContent {
  const {shift} = report;
  const {businessName, branchName, currency, timeZone} = issuer;
  const summaryRows = omitFalsy<ReceiptRow>([
    {label: 'Cashier', value: shift.memberName},
    {label: 'Opened', value: formatDateTime(shift.openedAt, timeZone)},
    shift.closedAt && {label: 'Closed', value: formatDateTime(shift.closedAt, timeZone)},
    shift.closedByName && {label: 'Closed by', value: shift.closedByName},
    {label: formatCount(shift.saleCount, 'sale'), value: formatShiftSales(shift, currency)},
  ]);
  const resultRow: ReceiptRow = {
    label: describeShiftStatus(shift, currency).label,
    details: omitFalsy([shift.note && `Note: ${shift.note}`]),
    isTotal: true,
  };
  return {
    businessName,
    branchName,
    title: shift.status === 'open' ? 'Shift so far' : 'Shift report',
    sections: omitFalsy<ReceiptSection>([
      {rows: summaryRows},
      {
        title: 'Cash drawer',
        rows: [...listCashRows(shift, currency), ...listCountRows(shift, currency)],
      },
      shift.status === 'closed' && {rows: [resultRow]},
      {title: 'Card', rows: listCardRows(shift, currency)},
      ...listShiftActivity(report, issuer).map(buildActivitySection),
    ]),
  };
}
