import {type CostChangeKind, type CostHistoryRecord, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Notice, Text, ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCanOpen} from '../../../navigation/screenDefinition';
import {formatCost, formatSignedAmount} from '../../../utils/formatNumber';
import {explainCostChange} from '../explainCostChange';
import {CostVarianceRow} from './CostVarianceRow';

const KIND_LABELS: Record<CostChangeKind, string> = {
  purchase: 'Delivery received',
  supplier_return: 'Returned to supplier',
  sale_return: 'Returned by a customer',
  cost_correction: 'Cost corrected',
  manual: 'Changed by hand',
};

function getDocumentName({supplierName, invoiceNumber, saleNumber}: CostHistoryRecord): string {
  if (supplierName) {
    return invoiceNumber ? `${supplierName} · ${invoiceNumber}` : supplierName;
  }
  return saleNumber === null ? 'Product details' : `Sale #${saleNumber}`;
}

export function CostChangeCard({record, currency}: {record: CostHistoryRecord; currency: string}) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const format = useBranchFormat();
  const {purchaseId, saleId, avgCostBefore, avgCostAfter} = record;

  const formatUnitCost = (cost: string) => formatCost(cost, currency);

  function getDocumentOpener() {
    if (purchaseId && canOpen('PurchaseDetail')) {
      return () => navigation.navigate('PurchaseDetail', {purchaseId});
    }
    return saleId && canOpen('SaleDetail')
      ? () => navigation.navigate('SaleDetail', {saleId})
      : undefined;
  }

  return (
    <DocumentCard
      label={KIND_LABELS[record.kind]}
      title={getDocumentName(record)}
      caption={`${format.formatRelativeDateTime(record.createdAt)} · ${record.memberName}`}
      onPress={getDocumentOpener()}>
      {Boolean(record.reason) && <Text variant="detail">{record.reason}</Text>}
      <ValueRow
        label="Average"
        value={
          toDecimal(avgCostBefore).eq(avgCostAfter)
            ? `Stays ${formatUnitCost(avgCostAfter)}`
            : `${formatUnitCost(avgCostBefore)} → ${formatUnitCost(avgCostAfter)}`
        }
      />
      <Notice icon="calculate" message={explainCostChange(record, formatUnitCost)} />
      <CostVarianceRow
        costVariance={record.costVariance}
        formatSignedAmount={amount => formatSignedAmount(amount, currency)}
      />
    </DocumentCard>
  );
}
