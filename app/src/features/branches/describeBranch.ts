import type {Branch} from '@plumtill/domain';

import {formatPercent} from '../../utils/formatNumber';

export function describeBranch({currency, taxRatePct}: Branch): string {
  return `${currency} · ${formatPercent(taxRatePct)} tax`;
}
