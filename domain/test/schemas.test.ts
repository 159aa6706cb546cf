import {describe, expect, it} from 'vitest';

import {
  createBranchSchema,
  createProductSchema,
  createPurchaseSchema,
  createTransferSchema,
  loginSchema,
  quantitiesQuerySchema,
  updateVariantSchema,
} from '../src';

const ID = '0b0e7a52-6f0e-4c0b-9c53-6f6d1c1f0a01';
const LINE = {variantId: ID, qty: 1, unitCost: '1'};
const PURCHASE = {warehouseId: ID, supplierName: 'Mill', lines: [LINE]};
const BRANCH = {name: 'Main', currency: 'GBP', taxRatePct: 20, timeZone: 'Europe/London'};
const PRODUCT = {name: 'Shirt', basePrice: 20, baseCost: 8, taxable: true};

function getFieldErrors(schema, input) {
  return Object.fromEntries(
    schema.safeParse(input).error.issues.map(issue => [issue.path.join('.'), issue.message]),
  );
}

describe('request schemas', () => {
  it('normalizes values as people type them', () => {
    const lines = [{variantId: ID.toUpperCase(), qty: ' ١٢ ', unitCost: '12,50'}];
    expect(
      createPurchaseSchema.parse({
        warehouseId: ID,
        supplierName: ' Mill 👗 ',
        invoiceNumber: ' ',
        lines,
      }),
    ).toEqual({
      warehouseId: ID,
      supplierName: 'Mill 👗',
      invoiceNumber: null,
      otherCharges: '0.00',
      lines: [{variantId: ID, qty: 12, unitCost: '12.500000'}],
    });
    expect(loginSchema.parse({email: ' Ana@Example.COM ', password: ' a '})).toEqual({
      email: 'ana@example.com',
      password: ' a ',
    });
    expect(
      createBranchSchema.parse({
        ...BRANCH,
        currency: 'usd ',
        taxRatePct: '8,25',
        timeZone: 'america/new york',
      }),
    ).toEqual({name: 'Main', currency: 'USD', taxRatePct: '8.2500', timeZone: 'America/New_York'});
  });

  it('distinguishes an omitted field from a cleared one', () => {
    expect(updateVariantSchema.parse({})).toStrictEqual({});
    expect(updateVariantSchema.parse({barcode: ''})).toStrictEqual({barcode: null});
  });

  it.each([
    [{supplierName: '  '}, {supplierName: 'Required'}],
    [{supplierName: undefined}, {supplierName: 'Required'}],
    [{supplierName: 'a\0'}, {supplierName: 'Remove the hidden characters'}],
    [{supplierName: 'a\uD83D'}, {supplierName: 'Remove the hidden characters'}],
    [{supplierName: 'a'.repeat(201)}, {supplierName: 'Use at most 200 characters'}],
    [{otherCharges: '10000000000'}, {otherCharges: 'Enter 9999999999.99 or less'}],
    [{lines: []}, {lines: 'Add at least one item'}],
    [{lines: [{...LINE, qty: 0}]}, {'lines.0.qty': 'Enter 1 or more'}],
    [{lines: [{...LINE, unitCost: '-1'}]}, {'lines.0.unitCost': 'Enter 0 or more'}],
    [{lines: Array(2001).fill({})}, {lines: 'Use at most 2000 lines'}],
  ])('reports the field error of invalid purchase %#', (fields, expected) => {
    expect(getFieldErrors(createPurchaseSchema, {...PURCHASE, ...fields})).toEqual(expected);
  });

  it.each(['Mars/Olympus', '+03:00'])('refuses the timeZone %s', timeZone => {
    expect(getFieldErrors(createBranchSchema, {...BRANCH, timeZone})).toEqual({
      timeZone: 'Enter a time zone, like Europe/London',
    });
  });

  it('refuses repeated attribute values and too many combinations', () => {
    expect(
      getFieldErrors(createProductSchema, {
        ...PRODUCT,
        attributes: [{name: 'Size', values: ['M', ' m']}],
      }),
    ).toEqual({'attributes.0.values': 'Each value can appear only once'});
    const values = Array.from({length: 11}, (_, index) => `Value ${index}`);
    const attributes = ['Size', 'Colour', 'Fit'].map(name => ({name, values}));
    expect(getFieldErrors(createProductSchema, {...PRODUCT, attributes})).toEqual({
      attributes: 'A product can have at most 1000 variants',
    });
  });

  it('refuses a transfer to its own source', () => {
    expect(
      getFieldErrors(createTransferSchema, {fromWarehouseId: ID, toWarehouseId: ID, lines: [LINE]}),
    ).toEqual({toWarehouseId: 'Choose a different warehouse'});
  });

  it('refuses from after to', () => {
    expect(getFieldErrors(quantitiesQuerySchema, {from: '2027-01-02', to: '2027-01-01'})).toEqual({
      to: "The end date can't be before the start date",
    });
  });
});
