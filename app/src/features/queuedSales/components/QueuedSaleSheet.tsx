import {buildSaleReceipt, PrintButtons, ReceiptView} from '../../../components/common/receipt';
import {Button, Notice, Sheet} from '../../../components/ui';
import {useLocalSale, useSaleQueue} from '../../../services/saleQueue/hooks';
import {toReceiptSale} from '../../../services/saleQueue/localSale';
import {useMember} from '../../../store/sessionStore';
import {formatDateTime} from '../../../utils/formatDate';
import {describeRejection} from '../syncWording';
import {useSyncAction} from '../useSyncAction';
import {DismissButton} from './DismissButton';

interface QueuedSaleSheetProps {
  saleId: string;
  onClose: () => void;
}

export function QueuedSaleSheet({saleId, onClose}: QueuedSaleSheetProps) {
  const member = useMember();
  const {dismissRejection, resendSale} = useSaleQueue();
  const runSync = useSyncAction();
  const sale = useLocalSale(saleId);
  if (!sale) {
    return null;
  }
  const {rejection} = sale;
  const receiptSale = toReceiptSale(sale);
  const content = buildSaleReceipt(receiptSale, sale);
  return (
    <Sheet
      title={`Sale ${receiptSale.receiptCode}`}
      onClose={onClose}
      footer={<PrintButtons content={content} />}>
      {rejection?.dismissedAt && (
        <Notice
          tone="neutral"
          title={describeRejection(rejection.error)}
          message={`Dismissed by ${rejection.dismissedByName} on ${formatDateTime(rejection.dismissedAt, sale.timeZone)}.`}
        />
      )}
      {rejection && !rejection.dismissedAt && (
        <>
          <Notice
            tone="danger"
            title={describeRejection(rejection.error)}
            message="This sale doesn't count in sales, stock or expected cash. Ring it up again to record it. A manager can then dismiss this one."
          />
          <Button
            label="Try to sync again"
            variant="tonal"
            isCompact
            onPress={() => runSync(() => resendSale(sale))}
          />
          <DismissButton
            onDismiss={() => dismissRejection(sale, member.displayName).then(onClose)}
          />
        </>
      )}
      <ReceiptView content={content} />
    </Sheet>
  );
}
