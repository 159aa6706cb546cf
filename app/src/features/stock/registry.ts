import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {StockCountScreen} from './screens/StockCountScreen';
import {StockDetailScreen} from './screens/StockDetailScreen';
import {StockListScreen} from './screens/StockListScreen';

export const stockScreens: ScreenRegistry = {
  Stock: {component: StockListScreen, path: 'stock'},
  StockDetail: {component: StockDetailScreen, path: 'stock/:warehouseId/:variantId'},
  StockCount: {
    component: StockCountScreen,
    path: 'stock/count',
    isPermitted: requirePermission('adjust_stock'),
  },
};
