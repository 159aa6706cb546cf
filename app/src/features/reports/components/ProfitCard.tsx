import type {Report} from '@plumtill/domain';

import {Card, Divider, ValueRow} from '../../../components/ui';
import {formatAmount, formatDeduction} from '../../../utils/formatNumber';

export function ProfitCard({report, currency}: {report: Report; currency: string}) {
  return (
    <Card title="From takings to profit">
      <ValueRow label="Cash" value={formatAmount(report.cashTotal, currency)} />
      <ValueRow label="Card" value={formatAmount(report.cardTotal, currency)} />
      <ValueRow label="Online" value={formatAmount(report.onlineTotal, currency)} />
      <ValueRow label="Refunds" value={formatDeduction(report.refundTotal, currency)} />
      <Divider />
      <ValueRow label="Sales total" value={formatAmount(report.salesTotal, currency)} />
      <ValueRow label="Tax" value={formatDeduction(report.tax, currency)} />
      <ValueRow label="Cost of goods" value={formatDeduction(report.costTotal, currency)} />
      <Divider />
      <ValueRow label="Profit on sales" value={formatAmount(report.profit, currency)} isTotal />
    </Card>
  );
}
