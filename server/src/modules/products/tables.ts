import type {Attribute} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  char,
  check,
  index,
  integer,
  json,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {amountColumn, attrsColumn, costColumn, idColumn, sequenceColumn} from '../../db/columns';
import {createSearchIndex} from '../../db/search';
import {businessIdColumn} from '../business/tables';
import {categories} from '../categories/tables';

export const products = pgTable(
  'products',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: businessIdColumn(),
    categoryId: uuid().references(() => categories.id),
    name: text().notNull(),
    /** normalizeSearchText(name), which sorts without regard to letter case or accents. */
    sortName: text().notNull(),
    basePrice: amountColumn().notNull(),
    baseCost: amountColumn().notNull(),
    taxable: boolean().notNull(),
    trackStock: boolean().notNull().default(true),
    /** True once an edit has replaced a trackStock of false. */
    wasUntracked: boolean().notNull().default(false),
    /** Null for the business's home currency. */
    currency: char({length: 3}),
    attributes: json().$type<Attribute[]>().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [
    index('products_name_index').on(table.businessId, table.sortName, table.id),
    index('products_category_index').on(table.categoryId),
    check('products_amounts_check', sql`base_price >= 0 and base_cost >= 0`),
  ],
);

export const variants = pgTable(
  'variants',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id, {onDelete: 'cascade'}),
    attrs: attrsColumn().notNull(),
    /** getCombinationKey(attrs); null while the product's attributes lack the combination. */
    combinationKey: text(),
    position: integer().notNull(),
    sku: text().notNull(),
    /** normalizeSku(sku) */
    normalizedSku: text().notNull(),
    barcode: text(),
    /** normalizeBarcode(barcode) */
    normalizedBarcode: text(),
    /** The product name, attribute values, SKU and barcode. */
    searchText: text().notNull(),
    price: amountColumn().notNull(),
    avgCost: costColumn().notNull(),
    lastCost: costColumn(),
    /** The highest cost in the cost history. */
    highestCost: costColumn().notNull().default('0'),
    /** The version of the latest cost history record; 0 before the first. */
    costVersion: integer().notNull().default(0),
    lowStockLevel: integer().notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  table => [
    index('variants_business_index').on(table.businessId, table.sequence),
    unique('variants_sku_unique').on(table.normalizedSku, table.businessId),
    unique('variants_barcode_unique').on(table.normalizedBarcode, table.businessId),
    // The key can exceed the size limit of an index entry.
    uniqueIndex('variants_combination_unique').on(table.productId, sql`md5(combination_key)`),
    createSearchIndex('variants_search_index', table.searchText),
    check('variants_amounts_check', sql`price >= 0 and avg_cost >= 0 and low_stock_level >= 0`),
  ],
);

export const variantIdColumn = () => uuid().references(() => variants.id);
