import {branchScreens} from '../features/branches/registry';
import {categoryScreens} from '../features/categories/registry';
import {financeScreens} from '../features/finance/registry';
import {homeScreens} from '../features/home/registry';
import {memberScreens} from '../features/members/registry';
import {moreScreens} from '../features/more/registry';
import {onlineOrderScreens} from '../features/onlineOrders/registry';
import {posScreens} from '../features/pos/registry';
import {productScreens} from '../features/products/registry';
import {purchaseScreens} from '../features/purchases/registry';
import {queuedSaleScreens} from '../features/queuedSales/registry';
import {reportScreens} from '../features/reports/registry';
import {saleScreens} from '../features/sales/registry';
import {settingsScreens} from '../features/settings/registry';
import {shiftScreens} from '../features/shifts/registry';
import {stockScreens} from '../features/stock/registry';
import {transferScreens} from '../features/transfers/registry';
import {warehouseScreens} from '../features/warehouses/registry';
import type {ScreenRegistry} from './screenDefinition';

export const SIGNED_IN_SCREENS: ScreenRegistry = {
  ...branchScreens,
  ...categoryScreens,
  ...financeScreens,
  ...homeScreens,
  ...memberScreens,
  ...moreScreens,
  ...onlineOrderScreens,
  ...posScreens,
  ...productScreens,
  ...purchaseScreens,
  ...queuedSaleScreens,
  ...reportScreens,
  ...saleScreens,
  ...settingsScreens,
  ...shiftScreens,
  ...stockScreens,
  ...transferScreens,
  ...warehouseScreens,
};
