import {createWarehouseSchema, type Warehouse} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';

import {RemovalActions} from '../../../components/common/RemovalActions';
import {Screen} from '../../../components/common/Screen';
import {FormSelect, FormSwitchRow, FormTextField, useApiForm} from '../../../components/form';
import {Button, Card, Notice} from '../../../components/ui';
import {useWarehouses} from '../../../hooks/useWarehouses';
import {useApi} from '../../../services/appServices';
import {useActiveBranch, useBranches} from '../../../store/sessionStore';

export function WarehouseForm({warehouse}: {warehouse?: Warehouse}) {
  const api = useApi();
  const navigation = useNavigation();
  const activeBranch = useActiveBranch();
  const branches = useBranches();
  const warehouses = useWarehouses().data?.items;
  const branchIdsWithoutWarehouse = branches
    .map(branch => branch.id)
    .filter(id => warehouses?.every(({branchId}) => branchId !== id));

  const {control, submit, isPending, allowLeaving} = useApiForm({
    schema: createWarehouseSchema,
    values: {
      name: warehouse?.name ?? '',
      branchId: warehouse?.branchId ?? branchIdsWithoutWarehouse[0] ?? activeBranch.id,
      isDefaultSales: warehouse?.isDefaultSales ?? false,
    },
    request: ({branchId, ...input}, id) =>
      warehouse
        ? api.updateWarehouse(warehouse.id, input)
        : api.createWarehouse({...input, branchId, id}),
    successMessage: 'Warehouse saved',
    onSuccess: () => navigation.goBack(),
  });
  const isFirstWarehouse = branchIdsWithoutWarehouse.includes(
    useWatch({control, name: 'branchId'}),
  );
  const branchOptions = warehouse
    ? [{value: warehouse.branchId, label: warehouse.branchName}]
    : branches.map(({id, name}) => ({value: id, label: name}));

  return (
    <Screen
      title={warehouse ? 'Edit warehouse' : 'New warehouse'}
      footer={<Button label="Save warehouse" isLoading={isPending} onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="warehouse"
        placeholder="e.g. Shop floor"
      />
      <FormSelect
        control={control}
        name="branchId"
        label="Branch"
        icon="storefront"
        options={branchOptions}
        disabled={Boolean(warehouse)}
      />
      {isFirstWarehouse || warehouse?.isDefaultSales ? (
        <Notice
          icon="point-of-sale"
          title="Sales warehouse"
          message={
            isFirstWarehouse
              ? "This is the branch's first warehouse, so its tills will sell from here."
              : "The branch's tills sell from here. To change that, open another of its warehouses."
          }
        />
      ) : (
        <Card>
          <FormSwitchRow
            control={control}
            name="isDefaultSales"
            label="Sell from here"
            description="The branch's tills take stock from this warehouse instead of the current one."
          />
        </Card>
      )}
      {warehouse && (
        <RemovalActions
          record={warehouse}
          archiveMessage="It will no longer take deliveries or transfers. Its records are kept, and you can restore it."
          setArchived={archived => api.updateWarehouse(warehouse.id, {archived})}
          deleteRecord={() => api.deleteWarehouse(warehouse.id)}
          onSuccess={() => {
            allowLeaving();
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
