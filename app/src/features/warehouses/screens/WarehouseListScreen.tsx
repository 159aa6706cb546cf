import type {Warehouse} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {ARCHIVED_STATUS} from '../../../components/common/RemovalActions';
import {Screen} from '../../../components/common/Screen';
import {Button, ListCard, ListRow, type Status} from '../../../components/ui';
import {hasItems, usePagedQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';

function getWarehouseStatus({archived, isDefaultSales}: Warehouse): Status | undefined {
  if (isDefaultSales) {
    return {label: 'Sales warehouse', icon: 'point-of-sale', tone: 'success'};
  }
  return archived ? ARCHIVED_STATUS : undefined;
}

export function WarehouseListScreen({navigation}: ScreenProps<'Warehouses'>) {
  const query = usePagedQuery('listWarehouses', [{includeArchived: true}]);
  const hasWarehouses = hasItems(query);
  const addAction = {label: 'Add a warehouse', onPress: () => navigation.navigate('WarehouseForm')};
  return (
    <Screen
      title="Warehouses"
      isScrollable={false}
      footer={hasWarehouses && <Button icon="add" {...addAction} />}>
      <PagedList
        query={query}
        getKey={warehouse => warehouse.id}
        empty={
          <EmptyState
            icon="warehouse"
            title="No warehouses yet"
            message="A warehouse is anywhere you keep stock, such as the shop floor or a back room. Each branch needs at least one."
            action={addAction}
          />
        }
        renderItem={warehouse => (
          <ListCard>
            <ListRow
              icon="warehouse"
              tone={warehouse.archived ? 'neutral' : 'brand'}
              title={warehouse.name}
              subtitle={warehouse.branchName}
              status={getWarehouseStatus(warehouse)}
              onPress={() => navigation.navigate('WarehouseForm', {warehouseId: warehouse.id})}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
