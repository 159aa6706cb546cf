import {useCatalogState} from '../services/catalog/hooks';
import {getSeriesColor} from '../utils/theme';

/** The colour behind a product's initials, the same at the till and in the product list. */
export function useCategoryColor(categoryId: string | null): string {
  return useCatalogState(state =>
    getSeriesColor(state.categories.findIndex(({id}) => id === categoryId) + 1),
  );
}
