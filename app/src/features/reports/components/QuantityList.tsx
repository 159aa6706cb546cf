import {formatVariantName, type ReportQuery} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Columns, FigureCard, ListCard, ListRow} from '../../../components/ui';
import {useApiQuery, usePagedQuery} from '../../../hooks/useApiQuery';
import {formatQty} from '../../../utils/formatNumber';

export function QuantityList({filters}: {filters: ReportQuery}) {
  const report = useApiQuery('getReport', [filters]).data;
  const query = usePagedQuery('listQuantities', [filters]);
  return (
    <PagedList
      query={query}
      getKey={item => item.variantId}
      header={
        report && (
          <Columns>
            <FigureCard
              label="Items sold"
              value={formatQty(report.qtySold)}
              caption="Less returns"
            />
            <FigureCard
              label="Items received"
              value={formatQty(report.qtyReceived)}
              caption="From suppliers"
            />
          </Columns>
        )
      }
      empty={
        <EmptyState
          icon="inventory-2"
          title="Nothing sold or received"
          message="Try other dates, another branch or another user."
        />
      }
      renderItem={item => (
        <ListCard>
          <ListRow
            title={formatVariantName(item)}
            subtitle={item.sku}
            value={`${formatQty(item.qtySold)} sold`}
            valueCaption={`${formatQty(item.qtyReceived)} received`}
          />
        </ListCard>
      )}
    />
  );
}
