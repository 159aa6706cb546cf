import {localDateSchema} from '@plumtill/domain';
import {useState} from 'react';

import {ListCard, ListRow} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useQueuedSaleCount} from '../../../services/saleQueue/hooks';
import {useActiveBranch} from '../../../store/sessionStore';
import type {DateRange} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatNumber';
import {SaleHistory} from '../components/SaleHistory';

export function SalesScreen({navigation, route}: ScreenProps<'Sales'>) {
  const branch = useActiveBranch();
  const canReview = useCanOpen()('SaleReviews');
  const queuedSaleCount = useQueuedSaleCount();
  const {data: home} = useApiQuery('getHome', [{branchId: branch.id}], {enabled: canReview});
  const reviewSaleCount = home?.reviewSaleCount ?? 0;
  const [pickedRange, setPickedRange] = useState<DateRange | null>(null);
  const linkedDate = localDateSchema.safeParse(route.params?.date).data;

  const header = reviewSaleCount + queuedSaleCount > 0 && (
    <ListCard>
      {queuedSaleCount > 0 && (
        <ListRow
          icon="cloud-upload"
          tone="info"
          title={`${formatCount(queuedSaleCount, 'sale')} waiting to sync`}
          onPress={() => navigation.navigate('QueuedSales')}
        />
      )}
      {reviewSaleCount > 0 && (
        <ListRow
          icon="flag"
          tone="warning"
          title={`${formatCount(reviewSaleCount, 'sale')} to review`}
          onPress={() => navigation.navigate('SaleReviews')}
        />
      )}
    </ListCard>
  );

  return (
    <SaleHistory
      header={header}
      dateRange={linkedDate ? {from: linkedDate, to: linkedDate} : pickedRange}
      onDateRangeChange={range => {
        navigation.setParams({date: undefined});
        setPickedRange(range);
      }}
    />
  );
}
