import {calculatePurchaseTotal, sumQty, toDecimal} from '@plumtill/domain';

import {type LineStore, toCostedQty, useLines} from '../../../components/common/lineEditor';
import {ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatCount} from '../../../utils/formatNumber';

interface PurchaseTotalProps {
  store: LineStore;
  otherCharges?: string;
}

export function PurchaseTotal({store, otherCharges = '0'}: PurchaseTotalProps) {
  const format = useBranchFormat();
  const lines = useLines(store).map(toCostedQty);
  return (
    <ValueRow
      label={`Total for ${formatCount(sumQty(lines), 'item')}`}
      caption={
        toDecimal(otherCharges).gt(0)
          ? `With ${format.formatAmount(otherCharges)} other charges`
          : undefined
      }
      value={format.formatAmount(calculatePurchaseTotal(lines, otherCharges))}
    />
  );
}
