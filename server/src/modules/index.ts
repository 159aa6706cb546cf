import {authRoutes} from './auth/routes';
import {branchRoutes} from './branches/routes';
import {healthRoutes} from './health/routes';
import {warehouseRoutes} from './warehouses/routes';

export const MODULE_ROUTES = [
  // In alphabetical order.
  authRoutes,
  branchRoutes,
  healthRoutes,
  warehouseRoutes,
];
