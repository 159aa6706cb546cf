import {
  formatAttrs,
  normalizeBarcode,
  normalizeSearchText,
  normalizeSku,
  splitSearchTerms,
} from '@plumtill/domain';

import {type CatalogChunk, decodeChunk} from './catalogChunks';
import type {CatalogProduct, CatalogVariant} from './catalogTypes';

interface IndexedChunk extends CatalogChunk {
  firstRowIndex: number;
  variants?: CatalogVariant[];
  /** One normalized line per variant. */
  search?: {text: string; lines: string[]};
}

/**
 * Decodes a chunk on its first use, so start-up does not depend on the size of the catalog.
 * A substring test on the undecoded text tells which chunk a lookup needs.
 */
export function createCatalogIndex(storedChunks: readonly CatalogChunk[]) {
  const rowsByVariantId = new Map<string, {variant: CatalogVariant; rowIndex: number}>();
  const variantsByBarcode = new Map<string, CatalogVariant>();
  const variantsBySku = new Map<string, CatalogVariant>();
  const variantsByProductId = new Map<string, CatalogVariant[]>();
  const productsById = new Map<string, CatalogProduct>();
  let variantCount = 0;
  const chunks = storedChunks.map((chunk): IndexedChunk => {
    variantCount += chunk.variantCount;
    return {...chunk, firstRowIndex: variantCount - chunk.variantCount};
  });

  function getChunkVariants(chunk: IndexedChunk): CatalogVariant[] {
    if (!chunk.variants) {
      chunk.variants = decodeChunk(chunk);
      chunk.variants.forEach((variant, index) => {
        rowsByVariantId.set(variant.variantId, {variant, rowIndex: chunk.firstRowIndex + index});
        variantsBySku.set(normalizeSku(variant.sku), variant);
        if (variant.barcode) {
          variantsByBarcode.set(normalizeBarcode(variant.barcode), variant);
        }
        const siblings = variantsByProductId.get(variant.productId) ?? [];
        variantsByProductId.set(variant.productId, siblings);
        siblings.push(variant);
      });
    }
    return chunk.variants;
  }

  /** Adds nothing to the lookup maps, which a chunk without a match does not need. */
  function getChunkSearch(chunk: IndexedChunk) {
    if (!chunk.search) {
      // U+0000 separates the lines because the API refuses it in any text.
      const text = normalizeSearchText(
        (chunk.variants ?? decodeChunk(chunk))
          .map(
            ({productName, attrs, sku, barcode}) =>
              `${productName} ${formatAttrs(attrs)} ${sku} ${barcode ?? ''}`,
          )
          .join('\0'),
      );
      chunk.search = {text, lines: text.split('\0')};
    }
    return chunk.search;
  }

  function decodeChunksWhere(predicate: (text: string) => boolean): void {
    chunks.filter(chunk => !chunk.variants && predicate(chunk.text)).forEach(getChunkVariants);
  }

  function findRow(variantId: string) {
    if (!rowsByVariantId.has(variantId)) {
      decodeChunksWhere(text => text.includes(variantId));
    }
    return rowsByVariantId.get(variantId);
  }

  function findByCode(code: string): CatalogVariant | undefined {
    const barcode = normalizeBarcode(code);
    const sku = normalizeSku(code);
    const findDecoded = () => variantsByBarcode.get(barcode) ?? variantsBySku.get(sku);
    const significantText = code.trim().replace(/^0+/, '');
    decodeChunksWhere(text => text.includes(significantText));
    if (!findDecoded()) {
      // The stored code may differ from code in letter case or digit script.
      decodeChunksWhere(() => true);
    }
    return findDecoded();
  }

  function getProduct(productId: string): CatalogProduct | undefined {
    if (!productsById.has(productId)) {
      if (!variantsByProductId.has(productId) || isAtChunkBoundary(productId)) {
        decodeChunksWhere(text => text.includes(productId));
      }
      const variants = variantsByProductId.get(productId);
      if (variants?.[0]) {
        const {productName, categoryId, trackStock} = variants[0];
        variants.sort((first, second) => first.position - second.position);
        productsById.set(productId, {productId, productName, categoryId, trackStock, variants});
      }
    }
    return productsById.get(productId);
  }

  function isAtChunkBoundary(productId: string): boolean {
    return chunks.some(
      ({variants}) =>
        variants?.[0]?.productId === productId || variants?.at(-1)?.productId === productId,
    );
  }

  /** Yields in catalog order, and does no work past the last match that the caller takes. */
  function* generateMatches(search: string, categoryIds?: readonly string[]) {
    const terms = splitSearchTerms(search);
    const hasAllTerms = (text = '') => terms.every(term => text.includes(term));
    for (const chunk of chunks) {
      if (categoryIds && !chunk.variants && !categoryIds.some(id => chunk.text.includes(id))) {
        continue;
      }
      const chunkSearch = terms.length > 0 ? getChunkSearch(chunk) : undefined;
      if (chunkSearch && !(hasAllTerms(chunkSearch.text) && chunkSearch.lines.some(hasAllTerms))) {
        continue;
      }
      yield* getChunkVariants(chunk).filter(
        (variant, index) =>
          hasAllTerms(chunkSearch?.lines[index]) &&
          (!categoryIds || categoryIds.includes(variant.categoryId ?? '')),
      );
    }
  }

  /** Decodes and indexes one more chunk. Returns false when none is left. */
  function indexNextChunk(): boolean {
    const [chunk, nextChunk] = chunks.filter(({variants, search}) => !variants || !search);
    if (chunk) {
      getChunkVariants(chunk);
      getChunkSearch(chunk);
    }
    return nextChunk !== undefined;
  }

  return {
    chunks: storedChunks,
    variantCount,
    findRow,
    findByCode,
    getProduct,
    generateMatches,
    indexNextChunk,
  };
}
