import {authRoutes} from './auth/routes';
import {branchRoutes} from './branches/routes';
import {businessRoutes} from './business/routes';
import {healthRoutes} from './health/routes';
import {homeRoutes} from './home/routes';
import {ledgerRoutes} from './ledger/routes';
import {linkRoutes} from './links/routes';
import {memberRoutes} from './members/routes';
import {onlineOrderRoutes} from './onlineOrders/routes';
import {reportRoutes} from './reports/routes';
import {saleRoutes} from './sales/routes';
import {shiftRoutes} from './shifts/routes';
import {warehouseRoutes} from './warehouses/routes';

export const MODULE_ROUTES = [
  // In alphabetical order.
  authRoutes,
  branchRoutes,
  businessRoutes,
  healthRoutes,
  homeRoutes,
  ledgerRoutes,
  linkRoutes,
  memberRoutes,
  onlineOrderRoutes,
  reportRoutes,
  saleRoutes,
  shiftRoutes,
  warehouseRoutes,
];
