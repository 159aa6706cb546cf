import type {Report} from '@plumtill/domain';

import {ListCard, ListRow, Section} from '../../../components/ui';
import {formatAmount, formatCount, formatQty} from '../../../utils/formatNumber';

type SalesFigures = Pick<Report, 'saleCount' | 'salesTotal' | 'profit'>;

export function Rankings({report, currency}: {report: Report; currency: string}) {
  const renderFigures = (key: string | null, title: string, figures: SalesFigures) => (
    <ListRow
      key={key ?? title}
      title={title}
      subtitle={key ? formatCount(figures.saleCount, 'sale') : undefined}
      value={formatAmount(figures.salesTotal, currency)}
      valueCaption={`${formatAmount(figures.profit, currency)} profit`}
    />
  );

  return (
    <>
      {report.topProducts.length > 0 && (
        <Section title="Top products, before tax">
          <ListCard>
            {report.topProducts.map(product => (
              <ListRow
                key={product.productId}
                title={product.name}
                subtitle={`${formatQty(product.qtySold)} sold`}
                value={formatAmount(product.netSales, currency)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="By user">
        <ListCard>
          {report.byMember.map(row =>
            renderFigures(row.memberId, row.name ?? 'Cost adjustments', row),
          )}
        </ListCard>
      </Section>
      <Section title="By branch">
        <ListCard>
          {report.byBranch.map(row => renderFigures(row.branchId, row.name, row))}
        </ListCard>
      </Section>
    </>
  );
}
