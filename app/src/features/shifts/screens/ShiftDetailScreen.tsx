import {canManageShift} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {QueryScreen} from '../../../components/common/QueryScreen';
import {PrintButtons, useReceiptIssuer} from '../../../components/common/receipt';
import {Screen} from '../../../components/common/Screen';
import {Button, Columns, FigureCard, ListCard, ListRow} from '../../../components/ui';
import {type ScreenProps, useCanOpen} from '../../../navigation/screenDefinition';
import {refreshQueries} from '../../../services/queryClient';
import {useMember} from '../../../store/sessionStore';
import {describeShiftPeriod} from '../../../utils/describeShiftPeriod';
import {formatAmount, formatCount} from '../../../utils/formatNumber';
import {buildShiftReceipt} from '../buildShiftReceipt';
import {MatchingSales} from '../components/MatchingSales';
import {QueuedSalesNotice} from '../components/QueuedSalesNotice';
import {ShiftActivityList} from '../components/ShiftActivityList';
import {ShiftResultCard} from '../components/ShiftResultCard';
import {CardTotals, CashTotals} from '../components/ShiftTotals';
import {WideColumns} from '../components/WideColumns';
import {type ShiftData, useShiftQuery} from '../queries';
import {formatShiftSales} from '../shiftFigures';

const REFETCH_INTERVAL_MS = 15_000;

export function ShiftDetailScreen({route}: ScreenProps<'ShiftDetail'>) {
  const query = useShiftQuery(route.params.shiftId, {refetchInterval: REFETCH_INTERVAL_MS});
  return (
    <QueryScreen title="Shift" query={query}>
      {data => <ShiftDetail {...data} />}
    </QueryScreen>
  );
}

function ShiftDetail({shift, report}: ShiftData) {
  const navigation = useNavigation();
  const member = useMember();
  const canOpen = useCanOpen();
  const issuer = useReceiptIssuer(shift.branchId);
  const {id: shiftId, adjustedDifference} = shift;
  const isOpen = shift.status === 'open';
  const canChange = isOpen && canManageShift(member, shift);
  const printButtons = report && <PrintButtons content={buildShiftReceipt(report, issuer)} />;
  const closeButton = (
    <Button
      label="Close shift"
      icon="lock"
      onPress={() => navigation.navigate('ShiftClose', {shiftId})}
    />
  );
  const salesTotal = formatShiftSales(shift, issuer.currency);
  const saleCount = formatCount(shift.saleCount, 'sale');
  const openSales = () => navigation.navigate('SaleSearch', {shiftId});

  return (
    <Screen
      title={shift.memberId === member.id ? 'Your shift' : shift.memberName}
      subtitle={`${describeShiftPeriod(shift, issuer.timeZone)} · ${issuer.branchName}`}
      onRefresh={refreshQueries}
      footer={canChange ? closeButton : printButtons}>
      {isOpen && (
        <>
          <QueuedSalesNotice shiftId={shiftId} />
          <Columns>
            <FigureCard
              label="In the drawer"
              value={formatAmount(shift.expectedCash, issuer.currency)}
              caption="Expected"
              icon="payments"
              tone="success"
            />
            <FigureCard
              label="Sales"
              value={salesTotal}
              caption={saleCount}
              icon="chevron-right"
              onPress={openSales}
            />
          </Columns>
        </>
      )}
      {canChange && canOpen('CashMovement') && (
        <Columns>
          {(['in', 'out'] as const).map(direction => (
            <Button
              key={direction}
              label={`Cash ${direction}`}
              icon={direction === 'in' ? 'add' : 'remove'}
              variant="tonal"
              onPress={() => navigation.navigate('CashMovement', {shiftId, direction})}
            />
          ))}
        </Columns>
      )}
      <ShiftResultCard shift={shift} report={report} />
      {adjustedDifference !== null && (
        <MatchingSales shift={shift} difference={adjustedDifference} />
      )}
      <WideColumns>
        <CashTotals shift={shift} />
        <CardTotals shift={shift} />
      </WideColumns>
      {report && <ShiftActivityList report={report} />}
      {!isOpen && (
        <ListCard>
          <ListRow
            icon="receipt-long"
            title="Sales"
            subtitle={saleCount}
            value={salesTotal}
            onPress={openSales}
          />
        </ListCard>
      )}
      {canChange && printButtons}
    </Screen>
  );
}
