import type {Warehouse} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {useWarehouses} from '../../hooks/useWarehouses';
import {useCanOpen} from '../../navigation/screenDefinition';
import {useActiveBranch} from '../../store/sessionStore';
import {EmptyState} from './EmptyState';
import {QueryScreen} from './QueryScreen';
import {Screen} from './Screen';

export interface WarehouseChoice {
  warehouses: Warehouse[];
  defaultWarehouse: Warehouse;
}

interface BranchWarehousesProps {
  title: string;
  /** Defaults to the active branch. */
  branchId?: string;
  children: (choice: WarehouseChoice) => ReactNode;
}

/** For a form that needs a warehouse: children render their own Screen once the branch has one. */
export function BranchWarehouses({title, branchId, children}: BranchWarehousesProps) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const activeBranch = useActiveBranch();
  return (
    <QueryScreen title={title} query={useWarehouses(branchId ?? activeBranch.id)}>
      {({items: warehouses}) => {
        const defaultWarehouse =
          warehouses.find(({isDefaultSales}) => isDefaultSales) ?? warehouses[0];
        return defaultWarehouse ? (
          children({warehouses, defaultWarehouse})
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="warehouse"
              title="No warehouse yet"
              message="Stock is kept in a warehouse. The owner can add one to this branch."
              action={
                canOpen('WarehouseForm') && {
                  label: 'Add a warehouse',
                  onPress: () => navigation.navigate('WarehouseForm'),
                }
              }
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
