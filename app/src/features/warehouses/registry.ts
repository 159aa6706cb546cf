import {isOwner, type ScreenRegistry} from '../../navigation/screenDefinition';
import {WarehouseFormScreen} from './screens/WarehouseFormScreen';
import {WarehouseListScreen} from './screens/WarehouseListScreen';

export const warehouseScreens: ScreenRegistry = {
  Warehouses: {component: WarehouseListScreen, path: 'warehouses', isPermitted: isOwner},
  WarehouseForm: {component: WarehouseFormScreen, path: 'warehouses/form', isPermitted: isOwner},
};
