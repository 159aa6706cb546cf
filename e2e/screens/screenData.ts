import type {Backend} from '../support/backend';
import {deliverOrder} from '../support/onlineStore';
import {postSale, syncSale} from '../support/saleRequests';
import {createShop, type Shop, type User} from '../support/shop';

const LARGE_AMOUNT = '12345678.90';
const COAT_ATTRIBUTES = [
  {name: 'Size', values: ['S', 'M', 'Extra large']},
  {name: 'Colour', values: ['Midnight navy blue', 'Oat']},
];

async function createSales(shop: Shop, variants) {
  const {owner} = shop;
  const cashier = await shop.createMember('cashier');
  const lines = variants.slice(0, 3).map(variant => ({variant, qty: 2}));
  const closedShift = await shop.openShift(cashier);
  await postSale(cashier, closedShift, {lines, paidCash: '90000000'});
  await owner.api.closeShift(closedShift.id, {countedCash: LARGE_AMOUNT, note: 'Counted twice'});
  await syncSale(cashier, closedShift, {lines, paidCash: '90000000'});

  const shift = await shop.openShift(owner, LARGE_AMOUNT);
  const sale = await postSale(owner, shift, {lines, paidCash: '70000000', paidCard: LARGE_AMOUNT});
  await owner.api.createSaleReturn(sale.id, {
    lines: [{saleLineId: sale.lines[0].id, qty: 1, restock: false}],
    refundCard: '0',
  });
}

/** A shop with a record of every kind, with long names and large amounts. */
export async function createPopulatedShop(backend: Backend) {
  const shop = await createShop(backend);
  const {api} = shop.owner;
  await api.updateBusiness({name: 'Featherstonehaugh & Daughters Fine Clothing Company'});
  await api.updateBranch(shop.branch.id, {name: 'Westfield Stratford City Shopping Centre'});
  await api.updateWarehouse(shop.warehouse.id, {name: 'Ground floor stockroom behind the tills'});
  const {warehouse: destination} = await shop.createBranch({name: 'Kingston upon Thames Market'});
  const category = await api.createCategory({name: 'Autumn and winter coats and jackets'});
  const {variants} = await shop.createProduct({
    name: 'Double-breasted cashmere overcoat with a detachable lining',
    categoryId: category.id,
    basePrice: LARGE_AMOUNT,
    baseCost: '2345678.90',
    attributes: COAT_ATTRIBUTES,
    qty: 120,
  });
  await shop.createProduct({name: 'Socks', basePrice: '4.50', baseCost: '1', qty: 12_345});
  await createSales(shop, variants);

  const lines = variants.map(({id}) => ({variantId: id, qty: 12, unitCost: '2345678.90'}));
  await api.createPurchase({
    warehouseId: shop.warehouse.id,
    supplierName: 'Huddersfield Fine Worsteds and Woollens Limited',
    invoiceNumber: 'INV-2027-000123456789',
    otherCharges: LARGE_AMOUNT,
    lines,
  });
  await api.createTransfer({
    fromWarehouseId: shop.warehouse.id,
    toWarehouseId: destination.id,
    lines,
  });
  await deliverOrder(backend, shop, {
    branchId: shop.branch.id,
    customerName: 'Maria del Carmen Fernández de Villavicencio',
    lines: variants.map(({sku, price}) => ({sku, qty: 1, unitPrice: price})),
  });
  return shop;
}

/** The id of one record of each kind at branchId. */
export async function findRecordIds({api}: User, branchId: string) {
  const getFirstItem = async <Item>(page: Promise<{items: Item[]}>) => (await page).items[0];
  const refund = await getFirstItem(api.listLedgerEntries({branchId, kind: 'refund'}));
  const sale = await api.getSale(refund.refId);
  const {warehouseId, variantId} = await getFirstItem(api.listStock({branchId}));
  return {
    branchId,
    warehouseId,
    variantId,
    saleId: sale.id,
    returnId: sale.returns[0].id,
    productId: (await api.getVariant(variantId)).productId,
    shiftId: (await getFirstItem(api.listShifts({branchId, status: 'open'}))).id,
    draftId: (await getFirstItem(api.listPurchases({branchId, status: 'draft'}))).id,
    purchaseId: (await api.listPurchases({branchId, status: 'received'})).items.at(-1).id,
    transferId: (await getFirstItem(api.listTransfers({branchId}))).id,
    orderId: (await getFirstItem(api.listOnlineOrders({}))).id,
  };
}
