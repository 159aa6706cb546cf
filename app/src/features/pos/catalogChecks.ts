import type {VariantReference} from '@plumtill/domain';

import type {BranchCatalog} from '../../services/catalog/branchCatalog';
import {describeErrorBody} from '../../utils/errorMessages';

export function refreshLines(
  catalog: BranchCatalog,
  lines: readonly VariantReference[],
): Promise<void> {
  return catalog.refreshVariants(lines.map(line => line.variantId));
}

/** Resolves to a message for the first line that is short, after the server has confirmed it. */
export async function checkStock(
  catalog: BranchCatalog,
  lines: readonly (VariantReference & {qty: number})[],
): Promise<string | undefined> {
  const listShortages = () =>
    lines.flatMap(line => {
      const availableQty = catalog.getAvailableQty(line.variantId) ?? Infinity;
      return line.qty > availableQty ? {...line, requestedQty: line.qty, availableQty} : [];
    });

  const localShortages = listShortages();
  if (localShortages.length === 0) {
    return undefined;
  }
  await refreshLines(catalog, localShortages);
  const [details] = listShortages();
  return details && describeErrorBody({code: 'insufficient_stock', details});
}
