import {canViewCosts} from '@plumtill/domain';

import {requirePermission, type ScreenRegistry} from '../../navigation/screenDefinition';
import {CostCorrectionScreen} from './screens/CostCorrectionScreen';
import {CostHistoryScreen} from './screens/CostHistoryScreen';
import {PurchaseDetailScreen} from './screens/PurchaseDetailScreen';
import {PurchaseFormScreen} from './screens/PurchaseFormScreen';
import {PurchaseListScreen} from './screens/PurchaseListScreen';
import {PurchaseReceiveScreen} from './screens/PurchaseReceiveScreen';
import {SupplierReturnScreen} from './screens/SupplierReturnScreen';

const isPermitted = requirePermission('purchase');

export const purchaseScreens: ScreenRegistry = {
  Purchases: {component: PurchaseListScreen, path: 'purchases', isPermitted},
  PurchaseForm: {component: PurchaseFormScreen, path: 'purchases/form', isPermitted},
  PurchaseDetail: {component: PurchaseDetailScreen, path: 'purchases/:purchaseId', isPermitted},
  PurchaseReceive: {
    component: PurchaseReceiveScreen,
    path: 'purchases/:purchaseId/receive',
    isPermitted,
  },
  SupplierReturn: {
    component: SupplierReturnScreen,
    path: 'purchases/:purchaseId/return',
    isPermitted,
  },
  CostCorrection: {
    component: CostCorrectionScreen,
    path: 'purchases/:purchaseId/correct-cost',
    isPermitted,
  },
  CostHistory: {
    component: CostHistoryScreen,
    path: 'cost-history/:variantId',
    isPermitted: canViewCosts,
  },
};
