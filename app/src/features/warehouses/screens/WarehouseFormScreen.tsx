import {QueryScreen} from '../../../components/common/QueryScreen';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {WarehouseForm} from '../components/WarehouseForm';

export function WarehouseFormScreen({route}: ScreenProps<'WarehouseForm'>) {
  const warehouseId = route.params?.warehouseId ?? '';
  const query = useApiQuery('getWarehouse', [warehouseId], {enabled: Boolean(warehouseId)});
  return warehouseId ? (
    <QueryScreen title="Edit warehouse" query={query}>
      {warehouse => <WarehouseForm warehouse={warehouse} />}
    </QueryScreen>
  ) : (
    <WarehouseForm />
  );
}
