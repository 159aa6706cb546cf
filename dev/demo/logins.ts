export const DEMO_PASSWORD = 'plumtill-demo';

export const DEMO_LOGINS = {
  owner: {email: 'owner@demo.plumtill.example', displayName: 'Olivia Hart'},
  manager: {email: 'manager@demo.plumtill.example', displayName: 'Mateo Ruiz'},
  cashier: {email: 'cashier@demo.plumtill.example', displayName: 'Chloe Nguyen'},
} as const;
