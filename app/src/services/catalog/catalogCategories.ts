import type {CatalogItem} from '@plumtill/domain';

import {compareNames} from '../../utils/compareNames';
import type {CatalogCategory} from './catalogTypes';

/** categoryId and the ids of all its descendants. */
export function listSubtreeIds(categories: readonly CatalogCategory[], categoryId: string) {
  const ids = new Set([categoryId]);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const parentId of ids) {
    categories.filter(category => category.parentId === parentId).forEach(({id}) => ids.add(id));
  }
  return [...ids];
}

/** The categories of items and their ancestors, ordered by name. */
export function selectUsedCategories(
  categories: readonly CatalogCategory[],
  items: readonly CatalogItem[],
): CatalogCategory[] {
  const parentIds = new Map(categories.map(({id, parentId}) => [id, parentId]));
  const usedIds = new Set(items.map(item => item.categoryId));
  for (const id of usedIds) {
    usedIds.add(parentIds.get(id ?? '') ?? null);
  }
  return categories
    .filter(({id}) => usedIds.has(id))
    .map(({id, parentId, name}) => ({id, parentId, name}))
    .sort((first, second) => compareNames(first.name, second.name));
}
