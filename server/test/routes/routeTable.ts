import type {RoutePermission} from '../../src/plugins/authentication';
import type {TestClient} from '../support/client';
import {PASSWORD} from '../support/fixtures';
import {START_TIME} from '../support/testServer';

/** A valid request. Text that starts with "$" is a reference that a scenario resolves. */
export interface RouteRequest {
  id?: string;
  input?: object;
}

/** `branch` routes refuse a member of another branch; `business` routes belong to no branch. */
type RouteRow = [
  route: string,
  permission: RoutePermission,
  scope: 'branch' | 'business',
  request?: RouteRequest,
];

const name = 'Example';
const reason = 'Example reason';
const branchId = '$branch';
const warehouseId = '$warehouse';
const variantId = '$variant';
const RANGE = {from: '2027-03-01', to: '2027-03-31'};
const ACCOUNT = {password: PASSWORD, displayName: name};
const PRODUCT = {
  name,
  basePrice: 10,
  baseCost: 4,
  taxable: true,
  categoryId: '$category',
  attributes: [{name: 'Size', values: ['S', 'M']}],
  variants: [{attrs: {Size: 'M'}}],
};
const PURCHASE = {warehouseId, supplierName: name, lines: [{variantId, qty: 2, unitCost: 4}]};
const TRANSFER = {
  fromWarehouseId: warehouseId,
  toWarehouseId: '$emptyWarehouse',
  lines: [{variantId, qty: 1}],
};
const SALE = {
  id: '$unusedId',
  branchId,
  shiftId: '$shift',
  soldAt: START_TIME,
  taxRatePct: 0,
  paidCash: 1000,
  paidCard: 0,
  lines: [{variantId, qty: 1, unitPrice: 10, taxable: true}],
};

// prettier-ignore
export const ROUTE_TABLE: RouteRow[] = [
  ['GET /health', 'public', 'business'],
  ['GET /openapi.json', 'public', 'business'],
  ['GET /invite', 'public', 'business', {input: {token: '$inviteToken'}}],
  ['GET /reset-password', 'public', 'business', {input: {token: '$resetToken'}}],
  ['POST /auth/signup', 'public', 'business', {input: {...ACCOUNT, email: '$unusedEmail', businessName: name}}],
  ['POST /auth/login', 'public', 'business', {input: {email: '$ownerEmail', password: PASSWORD}}],
  ['POST /auth/accept-invite', 'public', 'business', {input: {...ACCOUNT, token: '$inviteToken'}}],
  ['POST /auth/request-password-reset', 'public', 'business', {input: {email: '$ownerEmail'}}],
  ['POST /auth/reset-password', 'public', 'business', {input: {token: '$resetToken', password: PASSWORD}}],
  ['POST /auth/logout', 'member', 'business'],
  ['GET /me', 'member', 'business'],
  ['GET /onboarding', 'member', 'business'],
  ['GET /home', 'member', 'branch', {input: {branchId}}],
  ['PATCH /business', 'owner', 'business', {input: {name}}],
  ['GET /business/store-connection', 'member', 'business'],
  ['POST /business/store-key', 'owner', 'business'],

  ['GET /members', ['manage_users', 'view_reports', 'close_others_shift'], 'business'],
  ['GET /members/:id', 'manage_users', 'branch', {id: '$invitee'}],
  ['POST /members', 'manage_users', 'branch', {input: {email: '$unusedEmail', role: 'cashier', permissions: [], branchIds: [branchId]}}],
  ['PATCH /members/:id', 'manage_users', 'branch', {id: '$invitee', input: {branchIds: [branchId]}}],
  ['POST /members/:id/resend-invite', 'manage_users', 'branch', {id: '$invitee'}],

  ['GET /branches', 'member', 'business'],
  ['GET /branches/:id', 'member', 'branch', {id: branchId}],
  ['POST /branches', 'owner', 'business', {input: {name, currency: 'GBP', taxRatePct: 5, timeZone: 'UTC'}}],
  ['PATCH /branches/:id', 'owner', 'branch', {id: branchId, input: {name, currency: 'GBP', timeZone: 'UTC'}}],
  ['DELETE /branches/:id', 'owner', 'branch', {id: branchId}],
  ['GET /warehouses', 'member', 'branch', {input: {branchId}}],
  ['GET /warehouses/:id', 'member', 'branch', {id: warehouseId}],
  ['POST /warehouses', 'owner', 'branch', {input: {branchId, name}}],
  ['PATCH /warehouses/:id', 'owner', 'branch', {id: warehouseId, input: {name}}],
  ['DELETE /warehouses/:id', 'owner', 'branch', {id: '$emptyWarehouse'}],

  ['GET /categories', 'member', 'business'],
  ['GET /categories/:id', 'member', 'business', {id: '$category'}],
  ['POST /categories', 'manage_products', 'business', {input: {name, parentId: '$parentCategory'}}],
  ['PATCH /categories/:id', 'manage_products', 'business', {id: '$category', input: {parentId: '$parentCategory'}}],
  ['DELETE /categories/:id', 'manage_products', 'business', {id: '$category'}],
  ['GET /products', 'member', 'business', {input: {categoryId: '$category'}}],
  ['GET /products/:id', 'member', 'business', {id: '$product'}],
  ['POST /products', 'manage_products', 'business', {input: PRODUCT}],
  ['PATCH /products/:id', 'manage_products', 'business', {id: '$product', input: PRODUCT}],
  ['DELETE /products/:id', 'manage_products', 'business', {id: '$product'}],
  ['GET /variants/:id', 'member', 'business', {id: variantId}],
  ['PATCH /variants/:id', 'manage_products', 'business', {id: variantId, input: {price: 12}}],
  ['GET /variants/:id/cost-history', ['purchase', 'manage_products', 'view_finance', 'view_reports'], 'business', {id: variantId}],
  ['GET /catalog', 'member', 'branch', {input: {branchId, productId: '$product'}}],

  ['GET /shifts', 'member', 'branch', {input: {branchId, memberId: '$requester'}}],
  ['GET /shifts/:id', 'member', 'branch', {id: '$shift'}],
  ['GET /shifts/:id/report', 'member', 'branch', {id: '$shift'}],
  ['POST /shifts/open', 'sell', 'branch', {input: {branchId, openingFloat: 50}}],
  ['POST /shifts/:id/cash-movements', ['sell', 'close_others_shift'], 'branch', {id: '$shift', input: {kind: 'expense', amount: 5, reason}}],
  ['POST /shifts/:id/close', 'member', 'branch', {id: '$shift', input: {countedCash: 95, note: reason}}],
  ['GET /sales', 'member', 'branch', {input: {...RANGE, branchId, shiftId: '$shift'}}],
  ['GET /sales/:id', 'member', 'branch', {id: '$sale'}],
  ['POST /sales', 'sell', 'branch', {input: SALE}],
  ['POST /sales/sync', 'member', 'branch', {input: {sales: [SALE]}}],
  ['POST /sales/:id/return', 'refund', 'branch', {id: '$sale', input: {shiftId: '$shift', lines: [{saleLineId: '$saleLine', qty: 1}]}}],
  ['POST /sales/:id/correct-payment', 'refund', 'branch', {id: '$sale', input: {paidCash: 30, paidCard: 0}}],
  ['POST /sales/:id/review', 'close_others_shift', 'branch', {id: '$sale'}],

  ['GET /suppliers', 'purchase', 'business'],
  ['GET /purchases', 'purchase', 'branch', {input: {branchId}}],
  ['GET /purchases/:id', 'purchase', 'branch', {id: '$draftPurchase'}],
  ['GET /purchases/:id/stock', 'purchase', 'branch', {id: '$draftPurchase'}],
  ['POST /purchases', 'purchase', 'branch', {input: PURCHASE}],
  ['PUT /purchases/:id', 'purchase', 'branch', {id: '$draftPurchase', input: PURCHASE}],
  ['DELETE /purchases/:id', 'purchase', 'branch', {id: '$draftPurchase'}],
  ['POST /purchases/:id/receive', 'purchase', 'branch', {id: '$draftPurchase', input: {lines: [{purchaseLineId: '$draftLine', qty: 1}]}}],
  ['POST /purchases/:id/return', 'purchase', 'branch', {id: '$receivedPurchase', input: {reason, lines: [{purchaseLineId: '$receivedLine', qty: 1}]}}],
  ['POST /purchases/:id/correct-cost', 'purchase', 'branch', {id: '$receivedPurchase', input: {reason, lines: [{purchaseLineId: '$receivedLine', unitCost: 5}]}}],

  ['GET /stock', 'member', 'branch', {input: {branchId, warehouseId, variantId, productId: '$product'}}],
  ['GET /stock/moves', 'member', 'branch', {input: {warehouseId, variantId}}],
  ['POST /stock/adjust', 'adjust_stock', 'branch', {input: {warehouseId, variantId, delta: -1, reason}}],
  ['POST /stock/count', 'adjust_stock', 'branch', {input: {warehouseId, reason, lines: [{variantId, countedQty: 3}]}}],
  ['GET /transfers', 'transfer', 'branch', {input: {branchId}}],
  ['GET /transfers/destinations', 'transfer', 'business'],
  ['GET /transfers/:id', 'transfer', 'branch', {id: '$draftTransfer'}],
  ['POST /transfers', 'transfer', 'branch', {input: TRANSFER}],
  ['PUT /transfers/:id', 'transfer', 'branch', {id: '$draftTransfer', input: TRANSFER}],
  ['DELETE /transfers/:id', 'transfer', 'branch', {id: '$draftTransfer'}],
  ['POST /transfers/:id/send', 'transfer', 'branch', {id: '$draftTransfer'}],
  ['POST /transfers/:id/receive', 'transfer', 'branch', {id: '$sentTransfer'}],
  ['POST /transfers/:id/cancel', 'transfer', 'branch', {id: '$sentTransfer'}],

  ['POST /online-orders/inbound', 'store_key', 'business', {input: {branchId, externalId: '$unusedId', customerName: name, lines: [{sku: '$sku', qty: 1, unitPrice: 10}]}}],
  ['GET /online-orders', 'manage_orders', 'branch', {input: {branchId}}],
  ['GET /online-orders/:id', 'manage_orders', 'branch', {id: '$newOrder'}],
  ['POST /online-orders/:id/accept', 'manage_orders', 'branch', {id: '$newOrder'}],
  ['POST /online-orders/:id/fulfil', 'manage_orders', 'branch', {id: '$acceptedOrder'}],
  ['POST /online-orders/:id/reject', 'manage_orders', 'branch', {id: '$acceptedOrder', input: {reason}}],

  ['GET /ledger', 'view_finance', 'branch', {input: {...RANGE, branchId}}],
  ['POST /ledger', 'view_finance', 'branch', {input: {branchId, kind: 'expense', amount: 5, note: reason}}],
  ['GET /reports', 'view_reports', 'branch', {input: {...RANGE, branchId, memberId: '$requester'}}],
  ['GET /reports/quantities', 'view_reports', 'branch', {input: {...RANGE, branchId, memberId: '$requester'}}],
];

export function sendRouteRequest(
  client: TestClient,
  route: string,
  {id = '', input}: RouteRequest,
) {
  const [method, url] = route.split(' ');
  return client.send(method, url.replace(':id', encodeURIComponent(id)), input);
}
