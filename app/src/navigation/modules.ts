import type {IconName} from '../components/ui';
import type {RouteName} from './screenDefinition';

interface ModuleLink {
  route: RouteName;
  label: string;
  icon: IconName;
  group: (typeof MODULE_GROUPS)[number];
}

export const MODULE_GROUPS = ['Selling', 'Goods', 'Money', 'Business'] as const;

/** The tiles of Home and the rows of More. */
export const MODULE_LINKS = [
  {route: 'Shifts', group: 'Selling', icon: 'schedule', label: 'Shifts'},
  {route: 'OnlineOrders', group: 'Selling', icon: 'shopping-bag', label: 'Online orders'},
  {route: 'Products', group: 'Goods', icon: 'sell', label: 'Products'},
  {route: 'Categories', group: 'Goods', icon: 'category', label: 'Categories'},
  {route: 'Stock', group: 'Goods', icon: 'inventory-2', label: 'Stock'},
  {route: 'Transfers', group: 'Goods', icon: 'swap-horiz', label: 'Transfers'},
  {route: 'Ledger', group: 'Money', icon: 'account-balance-wallet', label: 'Finance'},
  {route: 'Reports', group: 'Money', icon: 'bar-chart', label: 'Reports'},
  {route: 'Branches', group: 'Business', icon: 'storefront', label: 'Branches'},
  {route: 'Warehouses', group: 'Business', icon: 'warehouse', label: 'Warehouses'},
  {route: 'Members', group: 'Business', icon: 'group', label: 'Users'},
  {route: 'Settings', group: 'Business', icon: 'settings', label: 'Settings'},
] as const satisfies ModuleLink[];
