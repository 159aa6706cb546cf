import {calculatePurchaseTotal, type Purchase, toDecimal} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Divider, Text, ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {getPurchaseLabel, PURCHASE_STATUS_CHIPS} from '../purchaseLabels';

export function PurchaseSummaryCard({purchase}: {purchase: Purchase}) {
  const format = useBranchFormat(purchase.branchId);
  const {warehouseName, receivedAt, otherCharges} = purchase;
  const keptLines = purchase.lines.map(line => ({...line, qty: line.qty - line.returnedQty}));
  const total = toDecimal(purchase.total);
  return (
    <DocumentCard
      label={getPurchaseLabel(purchase)}
      title={purchase.supplierName}
      status={PURCHASE_STATUS_CHIPS[purchase.status]}>
      <Text variant="detail" color="textSecondary">
        {receivedAt
          ? `Into ${warehouseName} · ${format.formatRelativeDateTime(receivedAt)} · ${purchase.receivedByName}`
          : `For ${warehouseName} · ${format.formatRelativeDateTime(purchase.createdAt)}`}
      </Text>
      <Divider />
      {toDecimal(otherCharges).gt(0) && (
        <>
          <ValueRow label="Goods" value={format.formatAmount(total.minus(otherCharges))} />
          <ValueRow label="Other charges" value={format.formatAmount(otherCharges)} />
        </>
      )}
      <ValueRow isTotal label="Total" value={format.formatAmount(total)} />
      {purchase.returns.length > 0 && (
        <ValueRow
          label="After returns"
          value={format.formatAmount(calculatePurchaseTotal(keptLines, otherCharges))}
        />
      )}
    </DocumentCard>
  );
}
