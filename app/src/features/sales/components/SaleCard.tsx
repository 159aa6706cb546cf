import type {SaleSummary} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {describeSaleStatus} from '../saleStatus';

export function SaleCard({sale, onPress}: {sale: SaleSummary; onPress: () => void}) {
  const format = useBranchFormat(sale.branchId);
  return (
    <DocumentCard
      label={sale.receiptCode}
      title={`Sale #${sale.number}`}
      status={describeSaleStatus(sale)}
      preview={sale}
      caption={`${format.formatRelativeDateTime(sale.soldAt)} · ${sale.memberName}`}
      amount={format.formatAmount(sale.total)}
      onPress={onPress}
    />
  );
}
