import {formatVariantName, type Purchase, type VariantReference} from '@plumtill/domain';
import {useMemo} from 'react';

import {type EditorLine, useLineStore} from '../../components/common/lineEditor';
import {showToast} from '../../components/ui';
import {formatDecimalInput} from '../../utils/formatNumber';

/** A line store keyed by purchase line id. initialQty replaces each line's qty. */
export function usePurchaseLines(lines: Purchase['lines'] | undefined, initialQty?: number) {
  return useLineStore(
    useMemo(
      () =>
        lines?.map((line): EditorLine => ({
          key: line.id,
          variant: line,
          qty: String(initialQty ?? line.qty),
          unitCost: formatDecimalInput(line.unitCost),
        })),
      [lines, initialQty],
    ),
  );
}

export function reportUnlistedVariant(variant: VariantReference): void {
  showToast(`${formatVariantName(variant)} isn't on this list.`, 'warning');
}
