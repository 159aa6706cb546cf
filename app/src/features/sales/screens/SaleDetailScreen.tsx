import {type Sale, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {QueryScreen} from '../../../components/common/QueryScreen';
import {
  buildSaleReceipt,
  PrintButtons,
  ReceiptView,
  useReceiptIssuer,
} from '../../../components/common/receipt';
import {Screen} from '../../../components/common/Screen';
import {Button, Card, ListCard, ListRow, Text} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {usePermission} from '../../../store/sessionStore';
import {describeShiftPeriod} from '../../../utils/describeShiftPeriod';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {PaymentCorrectionSheet} from '../components/PaymentCorrectionSheet';
import {ReviewFindings} from '../components/ReviewFindings';
import {ReviewSheet} from '../components/ReviewSheet';
import {SaleAmendments} from '../components/SaleAmendments';
import {useSaleShift} from '../queries';

const STATUS_SUBTITLES: Partial<Record<Sale['status'], string>> = {
  returned: 'Everything was returned',
  partially_returned: 'Some items were returned',
};

export function SaleDetailScreen({route}: ScreenProps<'SaleDetail'>) {
  const query = useApiQuery('getSale', [route.params.saleId]);
  return (
    <QueryScreen title="Sale" query={query}>
      {sale => <SaleDetail sale={sale} />}
    </QueryScreen>
  );
}

function SaleDetail({sale}: {sale: Sale}) {
  const navigation = useNavigation();
  const canRefund = usePermission('refund');
  const issuer = useReceiptIssuer(sale.branchId);
  const {shift, mayBeOpen} = useSaleShift(sale);
  const [openSheet, setOpenSheet] = useState<'correction' | 'review' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const receipt = buildSaleReceipt(sale, issuer);
  const canCorrectPayment =
    canRefund && mayBeOpen && sale.status === 'completed' && toDecimal(sale.total).gt(0);

  return (
    <Screen
      title={`${sale.source === 'online' ? 'Online sale' : 'Sale'} #${sale.number}`}
      subtitle={STATUS_SUBTITLES[sale.status]}
      footer={
        <>
          <PrintButtons content={receipt} />
          {canRefund && sale.status !== 'returned' && (
            <Button
              label="Return or exchange"
              icon="undo"
              onPress={() => navigation.navigate('SaleReturn', {saleId: sale.id})}
            />
          )}
        </>
      }>
      {sale.reviewReasons.length > 0 && (
        <Card title={sale.needsReview ? 'Needs a review' : 'Reviewed'}>
          <ReviewFindings sale={sale} onReview={() => setOpenSheet('review')} />
          {Boolean(sale.reviewNote) && <Text>“{sale.reviewNote}”</Text>}
          {sale.reviewedAt !== null && (
            <Text variant="detail" color="textSecondary">
              {formatRelativeDateTime(sale.reviewedAt, issuer.timeZone)} · {sale.reviewedByName}
            </Text>
          )}
        </Card>
      )}
      <SaleAmendments sale={sale} />
      <ReceiptView content={receipt} />
      {(canCorrectPayment || shift) && (
        <ListCard>
          {canCorrectPayment && (
            <ListRow
              icon="swap-horiz"
              title="Correct payment"
              subtitle="Change the cash and card split"
              onPress={() => setOpenSheet('correction')}
            />
          )}
          {shift && (
            <ListRow
              icon="schedule"
              title={`${shift.memberName}'s shift`}
              subtitle={describeShiftPeriod(shift, issuer.timeZone)}
              onPress={() => navigation.navigate('ShiftDetail', {shiftId: shift.id})}
            />
          )}
        </ListCard>
      )}
      {openSheet === 'correction' && <PaymentCorrectionSheet sale={sale} onClose={closeSheet} />}
      {openSheet === 'review' && <ReviewSheet sale={sale} onClose={closeSheet} />}
    </Screen>
  );
}
