import {type CostReference, type CostWarning, getCostWarnings} from '@plumtill/domain';

import {type EditorLine, parseLine} from '../../../components/common/lineEditor';
import {Notice} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';

const WARNING_LABELS: Record<CostWarning['kind'], string> = {
  above_price: 'Above the selling price of',
  above_last_cost: 'Over 50% more than the last cost of',
  below_last_cost: 'Less than half the last cost of',
};

export function CostWarnings({line, reference}: {line: EditorLine; reference?: CostReference}) {
  const format = useBranchFormat();
  const {unitCost} = parseLine(line);
  const message = (unitCost && reference ? getCostWarnings(unitCost, reference) : [])
    .map(
      ({kind, referenceValue}) => `${WARNING_LABELS[kind]} ${format.formatCost(referenceValue)}.`,
    )
    .join(' ');
  return message ? <Notice tone="warning" message={message} /> : null;
}
