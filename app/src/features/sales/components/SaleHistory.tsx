import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';

import {DateRangePicker} from '../../../components/common/DateRangePicker';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {ChipRow, SearchField} from '../../../components/ui';
import {usePagedQuery} from '../../../hooks/useApiQuery';
import {useSearch} from '../../../hooks/useSearch';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {useActiveBranch} from '../../../store/sessionStore';
import type {DateRange} from '../../../utils/formatDate';
import {SaleCard} from './SaleCard';
import {ShiftFilter} from './ShiftFilter';

interface SaleHistoryProps {
  /** Omitted on the tab. */
  title?: string;
  subtitle?: string;
  dateRange: DateRange | null;
  onDateRangeChange: (range: DateRange | null) => void;
  initialShiftId?: string;
  /** The screen that a sale opens. */
  targetRoute?: 'SaleDetail' | 'SaleReturn';
  header?: ReactNode;
}

export function SaleHistory({
  title,
  subtitle,
  dateRange,
  onDateRangeChange,
  initialShiftId,
  targetRoute = 'SaleDetail',
  header,
}: SaleHistoryProps) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const branch = useActiveBranch();
  const {search, searchFieldProps} = useSearch();
  const [shiftId, setShiftId] = useState(initialShiftId);
  // initialShiftId may be a shift at another branch.
  const scope = shiftId ? {shiftId} : {branchId: branch.id};
  const query = usePagedQuery('listSales', [{...scope, ...dateRange, search}]);

  function clearFilters() {
    searchFieldProps.onChangeText('');
    onDateRangeChange(null);
    setShiftId(undefined);
  }

  const emptyState =
    search || dateRange || shiftId ? (
      <EmptyState
        icon="search-off"
        title="No sales match"
        message={
          search
            ? 'Try the number or code on the receipt, a product name or a barcode.'
            : 'Nothing was sold in this period.'
        }
        action={{label: 'Show all sales', onPress: clearFilters}}
      />
    ) : (
      <EmptyState
        icon="receipt-long"
        title="No sales yet"
        message="Every sale shows here with its receipt, ready to reprint."
        action={
          canOpen('Sell') && {
            label: 'Make a sale',
            onPress: () => navigation.navigate('Tabs', {screen: 'Sell'}, {pop: true}),
          }
        }
      />
    );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            label="Search sales"
            placeholder="Number, code, product or barcode"
            autoFocus={targetRoute === 'SaleReturn'}
            selectTextOnFocus
            {...searchFieldProps}
          />
          <ChipRow>
            <DateRangePicker
              value={dateRange}
              onChange={onDateRangeChange}
              onClear={() => onDateRangeChange(null)}
            />
            <ShiftFilter shiftId={shiftId} onChange={setShiftId} />
          </ChipRow>
        </>
      }>
      <PagedList
        query={query}
        header={!search && header}
        getKey={sale => sale.id}
        renderItem={sale => (
          <SaleCard
            sale={sale}
            onPress={() => navigation.navigate(targetRoute, {saleId: sale.id})}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
