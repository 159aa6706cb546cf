import {roundAmount} from '@plumtill/domain';

import {ValueRow} from '../../../components/ui';

interface CostVarianceRowProps {
  costVariance: string;
  formatSignedAmount: (amount: string) => string;
}

export function CostVarianceRow({costVariance, formatSignedAmount}: CostVarianceRowProps) {
  return roundAmount(costVariance).eq(0) ? null : (
    <ValueRow
      label="Cost of goods sold"
      caption="The difference on goods no longer in stock, counted on that day"
      value={formatSignedAmount(costVariance)}
    />
  );
}
