import {randomUUID} from 'node:crypto';

import {
  type CreateBranchInput,
  type CreateProductInput,
  type InviteMemberInput,
  type Session,
  type Variant,
} from '@plumtill/domain';

import {createApiClient} from '../../app/src/services/api/apiClient';
import type {Backend} from './backend';

export const PASSWORD = 'correct horse battery';

export type Shop = Awaited<ReturnType<typeof createShop>>;
export type User = ReturnType<typeof createUser>;

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createUser(backend: Backend, session: Session) {
  return {
    ...session,
    api: createApiClient({baseUrl: backend.apiUrl, getToken: () => session.token}),
  };
}

export function createPublicApi(backend: Backend) {
  return createApiClient({baseUrl: backend.apiUrl, getToken: () => null});
}

/** Returns the owner of a new, empty business. */
async function signUpOwner(backend: Backend) {
  const input = {
    email: generateEmail(),
    password: PASSWORD,
    businessName: 'Linen & Co',
    displayName: 'Olivia Owner',
  };
  return createUser(backend, await createPublicApi(backend).signUp(input));
}

/** Creates a business with one branch (GBP, 10% tax) and its sales warehouse, through the API. */
export async function createShop(backend: Backend) {
  const owner = await signUpOwner(backend);

  async function createBranch(fields: Partial<CreateBranchInput> = {}) {
    const defaults = {
      name: 'High Street',
      currency: 'GBP',
      taxRatePct: '10',
      timeZone: 'Europe/London',
    };
    const branch = await owner.api.createBranch({...defaults, ...fields});
    return {
      branch,
      warehouse: await owner.api.createWarehouse({branchId: branch.id, name: 'Shop floor'}),
    };
  }
  const {branch, warehouse} = await createBranch();

  async function createMember(
    role: InviteMemberInput['role'],
    fields: Partial<InviteMemberInput> = {},
  ) {
    const {email} = await owner.api.inviteMember({
      email: generateEmail(),
      role,
      branchIds: [branch.id],
      ...fields,
    });
    const token = backend.mailer.getLatestLink(email).searchParams.get('token') ?? '';
    const displayName = role === 'manager' ? 'Mateo Manager' : 'Chloe Cashier';
    return createUser(
      backend,
      await createPublicApi(backend).acceptInvite({token, password: PASSWORD, displayName}),
    );
  }

  async function receiveStock(variants: Variant[], qty: number, unitCost: string | number) {
    const lines = variants.map(variant => ({variantId: variant.id, qty, unitCost}));
    const draft = await owner.api.createPurchase({
      warehouseId: warehouse.id,
      supplierName: 'Mill Supplies',
      lines,
    });
    return owner.api.receivePurchase(draft.id, {});
  }

  /** Receives qty of each variant at baseCost. barcode applies to a product without attributes. */
  async function createProduct({
    qty = 0,
    barcode,
    ...fields
  }: Partial<CreateProductInput> & {qty?: number; barcode?: string} = {}) {
    const input = {
      name: 'Linen shirt',
      basePrice: '50.00',
      baseCost: '20.00',
      taxable: true,
      attributes: [],
      variants: barcode ? [{attrs: {}, barcode}] : undefined,
      ...fields,
    };
    const product = await owner.api.createProduct(input);
    if (qty > 0) {
      await receiveStock(product.variants, qty, input.baseCost);
    }
    return product;
  }

  async function getStockQty(variantId: string, warehouseId = warehouse.id) {
    const {items} = await owner.api.listStock({variantId, warehouseId});
    return items[0]?.qty ?? 0;
  }

  return {
    owner,
    branch,
    warehouse,
    createBranch,
    createMember,
    createProduct,
    receiveStock,
    getStockQty,
    openShift: (user = owner, openingFloat = '100.00') =>
      user.api.openShift({branchId: branch.id, openingFloat}),
  };
}
