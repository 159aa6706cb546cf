import {randomUUID} from 'node:crypto';

import {PERMISSIONS} from '@plumtill/domain';

import {createBusinessFixture, generateEmail} from '../support/fixtures';
import {extractLinkToken} from '../support/mail';
import type {TestServer} from '../support/testServer';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A business whose records are created when a reference, such as "$sale", first needs them. */
export async function createScenario(testServer: TestServer) {
  const fixture = await createBusinessFixture(testServer);
  const {owner} = fixture;
  const store = await fixture.connectStore();
  /** Holds every permission, and owns the shift and the sale. */
  const manager = await fixture.createMember('manager', {permissions: PERMISSIONS});
  const values = new Map<string, unknown>();

  async function createRecord(url: string, input: object, {action = '', client = owner} = {}) {
    const {id} = await client.post(url, await resolveReferences(input));
    if (action) {
      await owner.post(`/${url.split('/')[1]}/${id}/${action}`);
    }
    return id;
  }
  const getLineId = async (url: string, reference: string) =>
    (await owner.get(`${url}/${await resolveReferences(reference)}`)).lines[0].id;
  const createPurchase = (action?: string) =>
    createRecord(
      '/purchases',
      {
        warehouseId: '$warehouse',
        supplierName: 'Mill',
        lines: [{variantId: '$variant', qty: 50, unitCost: 4}],
      },
      {action},
    );
  const createTransfer = (action?: string) =>
    createRecord(
      '/transfers',
      {
        fromWarehouseId: '$warehouse',
        toWarehouseId: '$emptyWarehouse',
        lines: [{variantId: '$variant', qty: 1}],
      },
      {action},
    );
  const createOrder = (action?: string) =>
    createRecord(
      '/online-orders/inbound',
      {
        externalId: action ?? 'new',
        customerName: 'Nadia',
        lines: [{sku: '$sku', qty: 1, unitPrice: 10}],
      },
      {action, client: store},
    );

  const factories = {
    $branch: () => fixture.branch.id,
    $warehouse: () => fixture.warehouse.id,
    $requester: () => manager.member.id,
    $ownerEmail: () => owner.member.email,
    $unusedId: randomUUID,
    $unusedEmail: generateEmail,
    $emptyWarehouse: () => createRecord('/warehouses', {branchId: '$branch', name: 'Annex'}),
    $invitee: () =>
      createRecord('/members', {
        email: generateEmail(),
        role: 'cashier',
        branchIds: ['$branch'],
        permissions: [],
      }),
    $inviteToken: async () => {
      await factories.$invitee();
      return extractLinkToken(testServer.sentMessages.at(-1));
    },
    $resetToken: async () => {
      await owner.post('/auth/request-password-reset', {email: owner.member.email});
      return extractLinkToken(testServer.sentMessages.at(-1));
    },
    $category: () => createRecord('/categories', {name: 'Shirts'}),
    $parentCategory: () => createRecord('/categories', {name: 'Clothes'}),
    $product: async () => {
      const attributes = [{name: 'Size', values: ['S', 'M']}];
      return (await fixture.createVariant({attributes, variants: []})).productId;
    },
    $variant: async () => (await fixture.createVariant({qty: 100})).id,
    $sku: async () => (await owner.get(`/variants/${await resolveReferences('$variant')}`)).sku,
    $shift: async () => (await fixture.openShift(manager, '100')).id,
    $sale: () =>
      createRecord(
        '/sales',
        {
          branchId: '$branch',
          shiftId: '$shift',
          paidCash: 20,
          paidCard: 10,
          lines: [{variantId: '$variant', qty: 3}],
        },
        {client: manager},
      ),
    $saleLine: () => getLineId('/sales', '$sale'),
    $draftPurchase: () => createPurchase(),
    $draftLine: () => getLineId('/purchases', '$draftPurchase'),
    $receivedPurchase: () => createPurchase('receive'),
    $receivedLine: () => getLineId('/purchases', '$receivedPurchase'),
    $draftTransfer: () => createTransfer(),
    $sentTransfer: () => createTransfer('send'),
    $newOrder: () => createOrder(),
    $acceptedOrder: () => createOrder('accept'),
  };

  async function resolveReferences(template: unknown) {
    let json = JSON.stringify(template);
    for (const [reference, createValue] of Object.entries(factories)) {
      if (json.includes(`"${reference}"`)) {
        if (!values.has(reference) || reference.startsWith('$unused')) {
          values.set(reference, await createValue());
        }
        json = json.replaceAll(`"${reference}"`, JSON.stringify(values.get(reference)));
      }
    }
    return JSON.parse(json);
  }

  return {...fixture, store, manager, resolveReferences};
}
