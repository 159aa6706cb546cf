import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {ReturnReceiptScreen} from './screens/ReturnReceiptScreen';
import {SaleDetailScreen} from './screens/SaleDetailScreen';
import {SaleReturnScreen} from './screens/SaleReturnScreen';
import {SaleReviewsScreen} from './screens/SaleReviewsScreen';
import {SaleSearchScreen} from './screens/SaleSearchScreen';
import {SalesScreen} from './screens/SalesScreen';

export const saleScreens: ScreenRegistry = {
  Sales: {
    component: SalesScreen,
    path: 'sales',
    // Each of these lets a member make sales or read those of others.
    isPermitted: requirePermission(
      'sell',
      'manage_orders',
      'refund',
      'view_reports',
      'close_others_shift',
    ),
  },
  SaleSearch: {component: SaleSearchScreen, path: 'sales/search'},
  SaleReviews: {
    component: SaleReviewsScreen,
    path: 'sales/review',
    isPermitted: requirePermission('close_others_shift'),
  },
  SaleDetail: {component: SaleDetailScreen, path: 'sales/:saleId'},
  SaleReturn: {
    component: SaleReturnScreen,
    path: 'sales/:saleId/return',
    isPermitted: requirePermission('refund'),
  },
  ReturnReceipt: {component: ReturnReceiptScreen, path: 'sales/:saleId/returns/:returnId'},
};
