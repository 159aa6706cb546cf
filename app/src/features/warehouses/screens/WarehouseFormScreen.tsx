import {RecordFormScreen} from '../../../components/common/RecordFormScreen';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {WarehouseForm} from '../components/WarehouseForm';

export function WarehouseFormScreen({route}: ScreenProps<'WarehouseForm'>) {
  return (
    <RecordFormScreen
      title="Edit warehouse"
      method="getWarehouse"
      recordId={route.params?.warehouseId}>
      {warehouse => <WarehouseForm warehouse={warehouse} />}
    </RecordFormScreen>
  );
}
