import {randomUUID} from 'node:crypto';

import {
  type Branch,
  type CatalogItem,
  type Category,
  PERMISSIONS,
  type Profile,
  type Purchase,
  type Sale,
  type Shift,
  type Warehouse,
} from '@plumtill/domain';

export interface FakeVariant extends Omit<CatalogItem, 'availableQty'> {
  /** The quantity in the only warehouse. */
  qty: number;
  avgCost: string;
  lastCost: string | null;
}

export type FakeState = ReturnType<typeof createFakeState>;

/** An owner's business with one branch and one warehouse. */
export function createFakeState() {
  const businessId = randomUUID();
  const branch: Branch = {
    id: randomUUID(),
    businessId,
    name: 'High Street',
    currency: 'GBP',
    taxRatePct: '10.0000',
    timeZone: 'Europe/London',
    archived: false,
  };
  const warehouse: Warehouse = {
    id: randomUUID(),
    branchId: branch.id,
    branchName: branch.name,
    currency: branch.currency,
    name: 'Shop floor',
    isDefaultSales: true,
    archived: false,
  };
  const profile: Profile = {
    business: {
      id: businessId,
      name: 'Linen & Co',
      homeCurrency: branch.currency,
      createdAt: new Date().toISOString(),
    },
    member: {
      id: randomUUID(),
      businessId,
      authUserId: randomUUID(),
      email: 'olivia@example.com',
      displayName: 'Olivia Owner',
      role: 'owner',
      permissions: [...PERMISSIONS],
      branchIds: [branch.id],
      active: true,
      inviteStatus: 'accepted',
    },
  };
  return {
    profile,
    branch,
    warehouse,
    categories: [] as Category[],
    variants: new Map<string, FakeVariant>(),
    shifts: new Map<string, Shift>(),
    sales: new Map<string, Sale>(),
    purchases: new Map<string, Purchase>(),
    fault: null as 'timeout' | 'forbidden' | 'stock_conflict' | null,
  };
}
