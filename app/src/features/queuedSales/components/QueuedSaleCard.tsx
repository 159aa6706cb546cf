import {PREVIEW_LINE_COUNT} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Notice} from '../../../components/ui';
import {type LocalSale, toReceiptSale} from '../../../services/saleQueue/localSale';
import {getSyncStatus} from '../../../services/saleQueue/saleSelectors';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {formatAmount} from '../../../utils/formatNumber';
import {describeRejection, SYNC_STATUSES} from '../syncWording';

interface QueuedSaleCardProps {
  sale: LocalSale;
  onPress: () => void;
}

export function QueuedSaleCard({sale, onPress}: QueuedSaleCardProps) {
  const {receiptCode, total, lines} = toReceiptSale(sale);
  const status = SYNC_STATUSES[getSyncStatus(sale)];
  return (
    <DocumentCard
      label="Receipt code"
      title={receiptCode}
      status={status}
      preview={{lineCount: lines.length, previewLines: lines.slice(0, PREVIEW_LINE_COUNT)}}
      caption={`${formatRelativeDateTime(sale.soldAt, sale.timeZone)} · ${sale.memberName}`}
      amount={formatAmount(total, sale.currency)}
      onPress={onPress}>
      {sale.rejection && (
        <Notice tone={status.tone} message={describeRejection(sale.rejection.error)} />
      )}
    </DocumentCard>
  );
}
