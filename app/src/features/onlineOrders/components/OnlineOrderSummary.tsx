import {type OnlineOrder, PREVIEW_LINE_COUNT} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {StatusChip} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {isBlockedBySku, ORDER_STATUSES} from '../orderStatus';

interface OnlineOrderSummaryProps {
  order: OnlineOrder;
  /** Makes it a list item, which also previews the lines. */
  onPress?: () => void;
}

export function OnlineOrderSummary({order, onPress}: OnlineOrderSummaryProps) {
  const format = useBranchFormat(order.branchId);
  const previewLines = order.lines.slice(0, PREVIEW_LINE_COUNT).map(line => ({
    qty: line.qty,
    productName: line.productName ?? line.sku,
    attrs: line.attrs ?? {},
  }));
  return (
    <DocumentCard
      label={`Order ${order.externalId}`}
      title={order.customerName}
      status={ORDER_STATUSES[order.status]}
      preview={onPress && {lineCount: order.lines.length, previewLines}}
      caption={format.formatRelativeDateTime(order.receivedAt)}
      amount={format.formatAmount(order.total)}
      onPress={onPress}>
      {onPress && isBlockedBySku(order) && (
        <StatusChip label="Unmatched SKU" icon="warning-amber" tone="warning" />
      )}
    </DocumentCard>
  );
}
