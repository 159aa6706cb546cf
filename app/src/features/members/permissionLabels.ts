import type {Permission} from '@plumtill/domain';

export const PERMISSION_GROUPS = ['At the till', 'Stock and products', 'Back office'] as const;

export const PERMISSION_LABELS: Record<
  Permission,
  {group: (typeof PERMISSION_GROUPS)[number]; label: string; description: string}
> = {
  sell: {group: 'At the till', label: 'Sell', description: 'Open a shift and take payments'},
  refund: {
    group: 'At the till',
    label: 'Take returns',
    description: 'Refund sales and correct payments',
  },
  discount: {
    group: 'At the till',
    label: 'Give discounts',
    description: 'Lower a line or the whole cart',
  },
  close_others_shift: {
    group: 'At the till',
    label: "Close other people's shifts",
    description: 'Also review flagged sales',
  },
  purchase: {
    group: 'Stock and products',
    label: 'Record purchases',
    description: 'Receive deliveries and see costs',
  },
  transfer: {
    group: 'Stock and products',
    label: 'Transfer stock',
    description: 'Move goods between warehouses',
  },
  adjust_stock: {
    group: 'Stock and products',
    label: 'Adjust stock',
    description: 'Count and correct quantities',
  },
  manage_products: {
    group: 'Stock and products',
    label: 'Manage products',
    description: 'Edit products, prices and costs',
  },
  manage_orders: {
    group: 'Back office',
    label: 'Handle online orders',
    description: 'Accept, fulfil and reject them',
  },
  view_finance: {
    group: 'Back office',
    label: 'See finance',
    description: 'Also add expenses and income',
  },
  view_reports: {
    group: 'Back office',
    label: 'See reports',
    description: "Profit and everyone's sales",
  },
  manage_users: {
    group: 'Back office',
    label: 'Manage users',
    description: 'Invite people and set their access',
  },
};
