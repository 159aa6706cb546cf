import type {CatalogItem, Category} from '@plumtill/domain';

export type CatalogVariant = Omit<CatalogItem, 'availableQty'>;

export interface CatalogProduct extends Pick<
  CatalogItem,
  'productId' | 'productName' | 'categoryId' | 'trackStock'
> {
  /** Ordered by position. */
  variants: CatalogVariant[];
}

export type CatalogCategory = Pick<Category, 'id' | 'parentId' | 'name'>;

export interface CatalogProductQuery {
  /** Includes subcategories. */
  categoryId?: string | null;
  search?: string;
  limit: number;
}

export interface CatalogState {
  /** ready: the catalog is whole. unavailable: nothing is stored, and the fetch failed. */
  status: 'loading' | 'ready' | 'unavailable';
  /** The categories that have products, directly or in a subcategory, ordered by name. */
  categories: CatalogCategory[];
  variantCount: number;
  /** Changes with the products, variants or categories. */
  contentRevision: number;
  /** Changes with any availableQty. */
  stockRevision: number;
  /** When the last whole refresh ended, in epoch milliseconds. */
  refreshedAt: number;
}

/** What availability needs of a sale made on this device. */
export interface StockDeduction {
  id: string;
  lines: readonly {variantId: string; qty: number}[];
}
