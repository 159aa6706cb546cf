import {type Shift, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {StatusChip, Text} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {describeShiftPeriod} from '../../../utils/describeShiftPeriod';
import {formatAmount, formatCount} from '../../../utils/formatNumber';
import {describeShiftStatus, formatShiftSales} from '../shiftFigures';

export function ShiftCard({shift}: {shift: Shift}) {
  const navigation = useNavigation();
  const {name, currency, timeZone} = useBranch(shift.branchId);
  const lateSales = formatCount(shift.lateSaleCount, 'late sale');
  return (
    <DocumentCard
      label={name}
      title={shift.memberName}
      status={describeShiftStatus(shift, currency)}
      caption={`${describeShiftPeriod(shift, timeZone)}\n${formatCount(shift.saleCount, 'sale')}`}
      amount={formatShiftSales(shift, currency)}
      onPress={() => navigation.navigate('ShiftDetail', {shiftId: shift.id})}>
      {shift.status === 'open' && (
        <Text variant="detail">
          {formatAmount(shift.expectedCash, currency)} expected in the drawer
        </Text>
      )}
      {Boolean(shift.note) && (
        <Text variant="detail" numberOfLines={2}>
          “{shift.note}”
        </Text>
      )}
      {toDecimal(shift.uncountedCash).gt(0) ? (
        <StatusChip
          label={`${lateSales}, ${formatAmount(shift.uncountedCash, currency)} never counted`}
          icon="flag"
          tone="warning"
        />
      ) : (
        shift.lateSaleCount > 0 && <StatusChip label={lateSales} icon="sync" tone="info" />
      )}
    </DocumentCard>
  );
}
