import {type Report, type ReportQuery, toDecimal} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {QueryState} from '../../../components/common/QueryState';
import {Columns, FigureCard} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {formatAmount, formatCount} from '../../../utils/formatNumber';
import {ProfitCard} from './ProfitCard';
import {Rankings} from './Rankings';
import {SalesBarChart} from './SalesBarChart';
import {ShareChart} from './ShareChart';

export function SalesReport({filters}: {filters: ReportQuery}) {
  const query = useApiQuery('getReport', [filters]);

  function renderReport(report: Report) {
    const {currency} = report;
    if (!currency || report.byDay.length === 0) {
      return (
        <EmptyState
          icon="bar-chart"
          title="No sales to report"
          message="Sales appear here as they are made. Try other dates, another branch or another user."
        />
      );
    }
    return (
      <>
        <Columns>
          <FigureCard
            label="Sales"
            value={formatAmount(report.salesTotal, currency)}
            caption={formatCount(report.saleCount, 'sale')}
          />
          <FigureCard
            label="Profit"
            value={formatAmount(report.profit, currency)}
            valueColor={toDecimal(report.profit).lt(0) ? 'danger' : 'success'}
            caption="After tax and cost"
          />
        </Columns>
        {filters.from !== filters.to && (
          <SalesBarChart byDay={report.byDay} range={filters} currency={currency} />
        )}
        <ShareChart report={report} currency={currency} />
        <ProfitCard report={report} currency={currency} />
        <Rankings report={report} currency={currency} />
      </>
    );
  }

  return <QueryState query={query}>{renderReport}</QueryState>;
}
