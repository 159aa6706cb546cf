import {getReceiptCode} from '@plumtill/domain';
import {useState} from 'react';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Button, Card, Notice, Sheet, Text} from '../../../components/ui';
import {useSaleQueue} from '../../../services/saleQueue/hooks';
import type {UnreadableSale} from '../../../services/saleQueue/saleRepository';
import {SYNC_STATUSES} from '../syncWording';
import {DismissButton} from './DismissButton';

interface UnreadableSaleCardProps {
  sale: UnreadableSale;
}

export function UnreadableSaleCard({sale}: UnreadableSaleCardProps) {
  const {dismissUnreadableSale} = useSaleQueue();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isTextVisible, setIsTextVisible] = useState(false);
  const receiptCode = getReceiptCode(sale.id);
  const status = SYNC_STATUSES[sale.isDismissed ? 'dismissed' : 'unreadable'];
  return (
    <>
      <DocumentCard
        label="Receipt code"
        title={receiptCode}
        status={status}
        onPress={() => setIsSheetVisible(true)}>
        <Notice tone={status.tone} message="This device can't read what it saved of this sale." />
      </DocumentCard>
      <Sheet
        title={`Sale ${receiptCode}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <Notice
          tone={status.tone}
          title="This sale can't be synced"
          message="Search Sales for its receipt code. If it isn't there, ring it up again. A manager can then dismiss this one."
        />
        {!sale.isDismissed && <DismissButton onDismiss={() => dismissUnreadableSale(sale.id)} />}
        {Boolean(sale.text) && !isTextVisible && (
          <Button
            label="Show technical details"
            variant="text"
            isCompact
            onPress={() => setIsTextVisible(true)}
          />
        )}
        {isTextVisible && (
          <Card title="What was saved">
            <Text variant="caption" color="textSecondary" selectable>
              {sale.text}
            </Text>
          </Card>
        )}
      </Sheet>
    </>
  );
}
