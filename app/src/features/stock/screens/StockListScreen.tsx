import {formatVariantName, type StockLevel} from '@plumtill/domain';
import {useState} from 'react';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button, Chip, ChipRow, ListCard, ListRow, SearchField} from '../../../components/ui';
import {hasItems, usePagedQuery} from '../../../hooks/useApiQuery';
import {useSearch} from '../../../hooks/useSearch';
import {useWarehouses} from '../../../hooks/useWarehouses';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {useActiveBranch, useBranches} from '../../../store/sessionStore';
import {formatQty} from '../../../utils/formatNumber';
import {getStockStatus} from '../getStockStatus';

const ALL_BRANCHES = 'all';

export function StockListScreen({navigation, route}: ScreenProps<'Stock'>) {
  const canCount = useCanOpen()('StockCount');
  const activeBranch = useActiveBranch();
  const branches = useBranches();
  const warehouses = useWarehouses(activeBranch.id).data?.items ?? [];
  // A warehouse id or ALL_BRANCHES; undefined for the active branch.
  const [scope, setScope] = useState<string>();
  const [isLowOnly, setIsLowOnly] = useState(route.params?.filter === 'low');
  const {search, searchFieldProps} = useSearch();
  const location = scope === ALL_BRANCHES ? {} : {branchId: activeBranch.id, warehouseId: scope};
  const query = usePagedQuery('listStock', [
    {...location, lowStock: isLowOnly || undefined, search},
  ]);
  const scopes = [
    ...(warehouses.length > 1 ? warehouses : []),
    ...(branches.length > 1 ? [{id: ALL_BRANCHES, name: 'All branches'}] : []),
  ];
  const openCount = () =>
    navigation.navigate(
      'StockCount',
      location.warehouseId ? {warehouseId: location.warehouseId} : undefined,
    );

  function renderLevel(level: StockLevel) {
    const {warehouseId, variantId, reservedQty} = level;
    const branch =
      scope === ALL_BRANCHES ? branches.find(({id}) => id === level.branchId) : undefined;
    return (
      <ListCard>
        <ListRow
          title={formatVariantName(level)}
          subtitle={`${level.warehouseName} · ${branch?.name ?? level.sku}`}
          status={getStockStatus(level)}
          value={formatQty(level.qty)}
          valueCaption={reservedQty > 0 ? `${formatQty(reservedQty)} reserved` : undefined}
          onPress={() => navigation.navigate('StockDetail', {warehouseId, variantId})}
        />
      </ListCard>
    );
  }

  function renderEmptyState() {
    if (search) {
      return (
        <EmptyState
          icon="search-off"
          title="No items match"
          message="Nothing here has that name, SKU or barcode."
        />
      );
    }
    return isLowOnly ? (
      <EmptyState
        icon="check-circle"
        tone="success"
        title="Nothing is running low"
        message="Every item is above its low-stock level."
      />
    ) : (
      <EmptyState
        icon="inventory-2"
        title="No stock yet"
        message="Stock arrives with a purchase. Goods that are already on your shelves are entered with a stock count."
        action={canCount && {label: 'Enter opening stock', onPress: openCount}}
      />
    );
  }

  return (
    <Screen
      title="Stock"
      subtitle={scope === ALL_BRANCHES ? 'All branches' : activeBranch.name}
      isScrollable={false}
      toolbar={
        <>
          <SearchField label="Search name, SKU or barcode" {...searchFieldProps} />
          <ChipRow>
            <Chip
              label="Low stock"
              icon="warning-amber"
              isSelected={isLowOnly}
              onPress={() => setIsLowOnly(!isLowOnly)}
            />
            {scopes.map(({id, name}) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === scope}
                onPress={() => setScope(id === scope ? undefined : id)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        canCount &&
        hasItems(query) && <Button label="Count stock" icon="fact-check" onPress={openCount} />
      }>
      <PagedList
        query={query}
        getKey={level => level.warehouseId + level.variantId}
        renderItem={renderLevel}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
