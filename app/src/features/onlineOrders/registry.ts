import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {OnlineOrderInboxScreen} from './screens/OnlineOrderInboxScreen';
import {OnlineOrderScreen} from './screens/OnlineOrderScreen';

const isPermitted = requirePermission('manage_orders');

export const onlineOrderScreens: ScreenRegistry = {
  OnlineOrders: {component: OnlineOrderInboxScreen, path: 'online-orders', isPermitted},
  OnlineOrderDetail: {component: OnlineOrderScreen, path: 'online-orders/:orderId', isPermitted},
};
