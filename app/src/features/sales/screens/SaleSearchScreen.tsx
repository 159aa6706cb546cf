import {useState} from 'react';

import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import type {DateRange} from '../../../utils/formatDate';
import {SaleHistory} from '../components/SaleHistory';

export function SaleSearchScreen({route}: ScreenProps<'SaleSearch'>) {
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const isForReturn = useCanOpen()('SaleReturn') && route.params?.purpose === 'return';
  return (
    <SaleHistory
      title={isForReturn ? 'Find the sale' : 'Sales'}
      subtitle={isForReturn ? 'Scan the item, or type the receipt number' : undefined}
      targetRoute={isForReturn ? 'SaleReturn' : 'SaleDetail'}
      initialShiftId={route.params?.shiftId}
      dateRange={dateRange}
      onDateRangeChange={setDateRange}
    />
  );
}
