import {useNavigation} from '@react-navigation/native';

import {QueryState} from '../../../components/common/QueryState';
import {FigureCard} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {usePermission} from '../../../store/sessionStore';
import {formatLocalDate} from '../../../utils/formatDate';
import {formatCount} from '../../../utils/formatNumber';
import {OwnShiftCard} from './OwnShiftCard';
import {PendingWork} from './PendingWork';

const REFETCH_INTERVAL_MS = 60_000;

export function TodayFigures({branchId}: {branchId: string}) {
  const navigation = useNavigation();
  const format = useBranchFormat();
  const canOpen = useCanOpen();
  const canSell = usePermission('sell');
  const salesLabel = usePermission('view_reports') ? 'Sales' : 'Your sales';
  const query = useApiQuery('getHome', [{branchId}], {refetchInterval: REFETCH_INTERVAL_MS});

  return (
    <>
      <QueryState query={query}>
        {({date, salesTotal, saleCount}) => (
          <FigureCard
            isLarge
            icon="trending-up"
            // Offline, the cached figure may be of an earlier day.
            label={date === format.getToday() ? `${salesLabel} today` : salesLabel}
            value={format.formatAmount(salesTotal)}
            caption={`${formatCount(saleCount, 'sale')} · ${formatLocalDate(date, 'EEEE d MMMM')}`}
            onPress={
              canOpen('Sales')
                ? () => navigation.navigate('Tabs', {screen: 'Sales', params: {date}})
                : undefined
            }
          />
        )}
      </QueryState>
      {canSell && <OwnShiftCard />}
      {query.data && <PendingWork home={query.data} />}
    </>
  );
}
