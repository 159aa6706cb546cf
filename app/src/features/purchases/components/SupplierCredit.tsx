import {calculateSupplierCredit, type Purchase, sumQty} from '@plumtill/domain';

import {type LineStore, toCostedQty, useLines} from '../../../components/common/lineEditor';
import {ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatCount} from '../../../utils/formatNumber';

interface SupplierCreditProps {
  /** The quantities to return, keyed by purchase line id. */
  store: LineStore;
  purchase: Purchase;
}

export function SupplierCredit({store, purchase}: SupplierCreditProps) {
  const format = useBranchFormat(purchase.branchId);
  const returnLines = new Map(useLines(store).map(line => [line.key, toCostedQty(line)]));
  const changedLines = purchase.lines.map(line => ({
    ...line,
    returnedQty: line.returnedQty + (returnLines.get(line.id)?.qty ?? 0),
  }));
  return (
    <ValueRow
      label={`Credit for ${formatCount(sumQty([...returnLines.values()]), 'item')}`}
      value={format.formatAmount(calculateSupplierCredit(purchase.lines, changedLines))}
    />
  );
}
