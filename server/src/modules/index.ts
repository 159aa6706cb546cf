import {authRoutes} from './auth/routes';
import {branchRoutes} from './branches/routes';
import {businessRoutes} from './business/routes';
import {catalogRoutes} from './catalog/routes';
import {categoryRoutes} from './categories/routes';
import {costRoutes} from './costs/routes';
import {healthRoutes} from './health/routes';
import {homeRoutes} from './home/routes';
import {ledgerRoutes} from './ledger/routes';
import {linkRoutes} from './links/routes';
import {memberRoutes} from './members/routes';
import {onlineOrderRoutes} from './onlineOrders/routes';
import {productRoutes} from './products/routes';
import {purchaseRoutes} from './purchases/routes';
import {reportRoutes} from './reports/routes';
import {saleRoutes} from './sales/routes';
import {shiftRoutes} from './shifts/routes';
import {stockRoutes} from './stock/routes';
import {transferRoutes} from './transfers/routes';
import {warehouseRoutes} from './warehouses/routes';

export const MODULE_ROUTES = [
  // In alphabetical order.
  authRoutes,
  branchRoutes,
  businessRoutes,
  catalogRoutes,
  categoryRoutes,
  costRoutes,
  healthRoutes,
  homeRoutes,
  ledgerRoutes,
  linkRoutes,
  memberRoutes,
  onlineOrderRoutes,
  productRoutes,
  purchaseRoutes,
  reportRoutes,
  saleRoutes,
  shiftRoutes,
  stockRoutes,
  transferRoutes,
  warehouseRoutes,
];
