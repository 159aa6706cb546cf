import {type Category, LIMITS} from '@plumtill/domain';
import {useEffect, useMemo} from 'react';

import type {Option} from '../components/ui';
import {compareNames} from '../utils/compareNames';
import {usePagedQuery} from './useApiQuery';

export interface CategoryNode extends Category {
  /** From the top-level category down to this one. */
  path: Category[];
}

/** Every category, archived ones too, in depth-first order with siblings sorted by name. */
export function useCategoryTree() {
  const query = usePagedQuery('listCategories', [{includeArchived: true, limit: LIMITS.pageSize}]);
  const {data, fetchNextPage} = query;
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (canFetchNextPage) {
      void fetchNextPage();
    }
  }, [canFetchNextPage, data, fetchNextPage]);

  const nodes = useMemo(() => {
    const categories = data?.pages.flatMap(page => page.items) ?? [];
    categories.sort((first, second) => compareNames(first.name, second.name));
    const listDescendants = (parentPath: Category[]): CategoryNode[] =>
      categories
        .filter(category => category.parentId === (parentPath.at(-1)?.id ?? null))
        .flatMap(category => {
          const path = [...parentPath, category];
          return [{...category, path}, ...listDescendants(path)];
        });
    return listDescendants([]);
  }, [data]);
  return {query, nodes};
}

/** An archived category is offered only while it is selectedId. */
export function getCategoryOptions(nodes: CategoryNode[], selectedId?: string | null): Option[] {
  return nodes
    .filter(node => !node.archived || node.id === selectedId)
    .map(node => ({value: node.id, label: node.path.map(({name}) => name).join(' › ')}));
}
