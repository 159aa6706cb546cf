import type {Sale} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {ActivityRow} from '../../../components/common/ActivityRow';
import {ListCard} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {describeCorrection, describeLine, describePayment} from '../../../utils/describeSale';
import {formatRelativeDateTime} from '../../../utils/formatDate';
import {formatDeduction} from '../../../utils/formatNumber';
import {omitFalsy} from '../../../utils/omitFalsy';

/** Corrections come first, as in time: a sale with a return can no longer be corrected. */
export function SaleAmendments({sale}: {sale: Sale}) {
  const navigation = useNavigation();
  const {currency, timeZone} = useBranch(sale.branchId);
  const describeAuthor = ({createdAt, memberName}: {createdAt: string; memberName: string}) =>
    `${formatRelativeDateTime(createdAt, timeZone)} · ${memberName}`;

  if (sale.paymentCorrections.length + sale.returns.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {sale.paymentCorrections.map(correction => (
        <ActivityRow
          key={correction.id}
          activity={{
            title: 'Payment corrected',
            details: [describeCorrection(correction, currency), describeAuthor(correction)],
          }}
        />
      ))}
      {sale.returns.map(saleReturn => (
        <ActivityRow
          key={saleReturn.id}
          activity={{
            title: 'Returned',
            value: formatDeduction(saleReturn.total, currency),
            details: omitFalsy([
              ...saleReturn.lines.map(
                line => describeLine(line) + (line.restock ? '' : ', damaged'),
              ),
              `Refunded ${describePayment(saleReturn.refundCash, saleReturn.refundCard, currency)}`,
              saleReturn.reason && `“${saleReturn.reason}”`,
              describeAuthor(saleReturn),
            ]),
          }}
          onPress={() =>
            navigation.navigate('ReturnReceipt', {saleId: sale.id, returnId: saleReturn.id})
          }
        />
      ))}
    </ListCard>
  );
}
