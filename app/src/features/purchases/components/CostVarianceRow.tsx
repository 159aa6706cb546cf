import {roundAmount} from '@plumtill/domain';

import {ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';

export function CostVarianceRow({
  costVariance,
  branchId,
}: {
  costVariance: string;
  branchId?: string;
}) {
  const format = useBranchFormat(branchId);
  return roundAmount(costVariance).eq(0) ? null : (
    <ValueRow
      label="Cost of goods sold"
      caption="The difference on goods no longer in stock, counted on that day"
      value={format.formatSignedAmount(costVariance)}
    />
  );
}
