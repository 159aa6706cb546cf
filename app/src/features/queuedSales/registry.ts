import type {ScreenRegistry} from '../../navigation/screenDefinition';
import {QueuedSalesScreen} from './screens/QueuedSalesScreen';

export const queuedSaleScreens: ScreenRegistry = {
  QueuedSales: {component: QueuedSalesScreen, path: 'queued-sales', isBranchOptional: true},
};
