import type {CatalogItem} from '@plumtill/domain';

import {compareNames} from '../../utils/compareNames';
import type {CatalogVariant} from './catalogTypes';

const MIN_CHUNK_LENGTH = 16_000;
/** A character takes up to 3 bytes, and Android cannot read back a row above 2 MB. */
const MAX_CHUNK_LENGTH = 64_000;
/** Keeps a row with the longest permitted names and codes near 125,000 characters. */
const MAX_ROW_VARIANT_COUNT = 50;

export interface CatalogChunk {
  /** The JSON of ProductRow[]. It excludes availableQty, so a sale changes no chunk. */
  text: string;
  variantCount: number;
}

type VariantRow = [
  variantId: string,
  position: number,
  sku: string,
  barcode: string | null,
  price: string,
  ...attributeValues: string[],
];
/** A product with many variants takes several consecutive rows. */
type ProductRow = [
  productId: string,
  productName: string,
  categoryId: string | null,
  taxable: number,
  trackStock: number,
  attributeNames: string[],
  variants: VariantRow[],
];

/** Orders items by productName, then position. Collates once per product, not per variant. */
export function sortCatalogItems(items: Iterable<CatalogItem>): CatalogItem[] {
  const products = new Map<string, {id: string; name: string; items: CatalogItem[]}>();
  for (const item of items) {
    const {productId: id, productName: name} = item;
    const product = products.get(id) ?? {id, name, items: []};
    products.set(id, product);
    product.items.push(item);
  }
  return [...products.values()]
    .sort(
      (first, second) => compareNames(first.name, second.name) || (first.id < second.id ? -1 : 1),
    )
    .flatMap(product => product.items.sort((first, second) => first.position - second.position));
}

function* generateRows(sortedItems: readonly CatalogItem[]): Generator<ProductRow> {
  let row: ProductRow | undefined;
  let variants: VariantRow[] = [];
  for (const item of sortedItems) {
    const {productId, productName, categoryId, taxable, trackStock, attrs} = item;
    const names = Object.keys(attrs);
    if (
      row?.[0] !== productId ||
      row[5].join() !== names.join() ||
      variants.length === MAX_ROW_VARIANT_COUNT
    ) {
      if (row) {
        yield row;
      }
      variants = [];
      row = [productId, productName, categoryId, +taxable, +trackStock, names, variants];
    }
    const {variantId, position, sku, barcode, price} = item;
    variants.push([variantId, position, sku, barcode, price, ...Object.values(attrs)]);
  }
  if (row) {
    yield row;
  }
}

/** A boundary depends on productId, not on an offset, so adding a product changes few chunks. */
export function* encodeChunks(sortedItems: readonly CatalogItem[]): Generator<CatalogChunk> {
  let rowsText = '';
  let variantCount = 0;
  for (const row of generateRows(sortedItems)) {
    rowsText += `${rowsText && ','}${JSON.stringify(row)}`;
    variantCount += row[6].length;
    if (rowsText.length >= (row[0].endsWith('0') ? MIN_CHUNK_LENGTH : MAX_CHUNK_LENGTH)) {
      yield {text: `[${rowsText}]`, variantCount};
      rowsText = '';
      variantCount = 0;
    }
  }
  if (rowsText) {
    yield {text: `[${rowsText}]`, variantCount};
  }
}

export function decodeChunk(chunk: CatalogChunk): CatalogVariant[] {
  return (JSON.parse(chunk.text) as ProductRow[]).flatMap(
    ([productId, productName, categoryId, taxable, trackStock, names, variants]) =>
      variants.map(([variantId, position, sku, barcode, price, ...values]) => ({
        variantId,
        productId,
        productName,
        categoryId,
        position,
        sku,
        barcode,
        price,
        taxable: taxable === 1,
        trackStock: trackStock === 1,
        attrs: Object.fromEntries(names.map((name, index) => [name, values[index] ?? ''])),
      })),
  );
}
