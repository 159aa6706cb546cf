import {randomUUID} from 'node:crypto';

import {type Role, ROLE_PERMISSIONS, type Session, type Variant} from '@plumtill/domain';

import {createSession} from '../../src/modules/auth/sessions';
import {authUsers, members} from '../../src/modules/members/tables';
import {createTestClient} from './client';
import type {TestServer} from './testServer';

export const PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A new business with one branch (GBP, no tax, UTC unless overridden) and its sales warehouse. */
export async function createBusinessFixture(testServer: TestServer, branchFields = {}) {
  const createMemberClient = ({token, member}: Session) => ({
    ...testServer.createClient(token),
    token,
    member,
  });
  const session = await testServer.createClient().post('/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    businessName: 'Linen & Co',
    displayName: 'Owner',
  });
  const {business} = session;
  const owner = createMemberClient(session);

  async function createBranch(fields = {}) {
    const defaults = {name: 'High Street', currency: 'GBP', taxRatePct: '0', timeZone: 'UTC'};
    const branch = await owner.post('/branches', {...defaults, ...fields});
    const warehouse = await owner.post('/warehouses', {branchId: branch.id, name: 'Shop floor'});
    return {branch, warehouse};
  }
  const {branch, warehouse} = await createBranch(branchFields);

  /** Returns a signed-in client. The rows are inserted directly, to skip the password hash. */
  async function createMember(role: Role, fields = {}) {
    const {db, clock} = testServer;
    const now = clock.now().toISOString();
    const identity = {id: randomUUID(), email: generateEmail()};
    await db.insert(authUsers).values({...identity, passwordHash: ''});
    await db.insert(members).values({
      ...identity,
      businessId: business.id,
      authUserId: identity.id,
      displayName: role,
      role,
      permissions: [...ROLE_PERMISSIONS[role]],
      branchIds: [branch.id],
      createdAt: now,
      ...fields,
    });
    return createMemberClient(await createSession(db, identity.id, now));
  }

  /** lines are {variantId, qty, unitCost}. */
  async function receiveStock(lines: object[], fields = {}) {
    const defaults = {warehouseId: warehouse.id, supplierName: 'Mill Supplies'};
    const draft = await owner.post('/purchases', {...defaults, lines, ...fields});
    return owner.post(`/purchases/${draft.id}/receive`);
  }

  /** Creates a product with one variant, and receives qty units of it at cost. */
  async function createVariant({
    price = '10.00',
    cost = '4.00',
    qty = 0,
    sku = '',
    barcode = '',
    ...productFields
  } = {}) {
    const product = await owner.post('/products', {
      name: 'Linen shirt',
      basePrice: price,
      baseCost: '0',
      taxable: true,
      attributes: [],
      variants: [{attrs: {}, sku, barcode, cost}],
      ...productFields,
    });
    const [variant] = product.variants;
    if (qty > 0) {
      await receiveStock([{variantId: variant.id, qty, unitCost: cost}]);
    }
    return variant;
  }

  async function getStockLevel(variantId: string, warehouseId = warehouse.id) {
    const {items} = await owner.get('/stock', {variantId, warehouseId});
    return items[0] ?? {qty: 0, reservedQty: 0};
  }

  /** Replaces the store key, and returns a client that sends the new one. */
  async function connectStore() {
    const {key} = await owner.post('/business/store-key');
    return {...createTestClient(testServer.server, {'x-store-key': key}), key};
  }

  /** Returns the accepted online order that holds the reservation. */
  async function reserveStock({sku, price}: Variant, qty: number) {
    const store = await connectStore();
    const order = await store.post('/online-orders/inbound', {
      externalId: '1001',
      customerName: 'Ada',
      lines: [{sku, qty, unitPrice: price}],
    });
    return owner.post(`/online-orders/${order.id}/accept`);
  }

  return {
    business,
    owner,
    branch,
    warehouse,
    createBranch,
    createMember,
    createVariant,
    receiveStock,
    getStockLevel,
    connectStore,
    reserveStock,
    getLedger: (query = {}) => owner.get('/ledger', {branchId: branch.id, ...query}),
    openShift: (client = owner, openingFloat = '0') =>
      client.post('/shifts/open', {branchId: branch.id, openingFloat}),
    /** The body of POST /sales. lines are {variantId, qty, lineDiscount?}. */
    buildSale: (lines: object[], fields = {}) => ({
      id: randomUUID(),
      branchId: branch.id,
      paidCash: '0',
      paidCard: '0',
      lines,
      ...fields,
    }),
  };
}
