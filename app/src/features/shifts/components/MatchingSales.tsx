import {exceedsAmountLimit, serializeAmount, type Shift, toDecimal} from '@plumtill/domain';
import {useNavigation} from '@react-navigation/native';

import {ListRow, Notice} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

const MAX_LISTED_SALE_COUNT = 3;

/** A sale recorded with the wrong payment method leaves a difference of exactly its total. */
export function MatchingSales({shift, difference}: {shift: Shift; difference: string}) {
  const navigation = useNavigation();
  const format = useBranchFormat(shift.branchId);
  const isSettled = useDebouncedValue(difference) === difference;
  const isShort = toDecimal(difference).lt(0);
  const total = toDecimal(difference).abs();
  const {data} = useApiQuery('listSales', [{shiftId: shift.id, total: serializeAmount(total)}], {
    enabled: isSettled && total.gt(0) && !exceedsAmountLimit(total),
  });
  const sales = (data?.items ?? []).filter(sale =>
    toDecimal(sale.paidCard).eq(isShort ? 0 : total),
  );
  if (sales.length === 0) {
    return null;
  }
  const subject = sales.length === 1 ? 'this sale' : 'one of these';
  return (
    <Notice
      tone="info"
      icon="lightbulb-outline"
      title="Same amount as the difference"
      message={
        isShort
          ? `Was ${subject} paid by card, but rung up as cash?`
          : `Was ${subject} paid in cash, but rung up as card?`
      }>
      {sales.slice(0, MAX_LISTED_SALE_COUNT).map(sale => (
        <ListRow
          key={sale.id}
          title={`Sale #${sale.number}`}
          subtitle={format.formatTime(sale.soldAt)}
          value={format.formatAmount(sale.total)}
          onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id})}
        />
      ))}
    </Notice>
  );
}
