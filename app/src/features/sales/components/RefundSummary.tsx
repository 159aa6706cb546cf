import {
  calculateMaxRefundCard,
  calculateNetCash,
  isCashRefundOfCardPayment,
  type Sale,
  serializeAmount,
} from '@plumtill/domain';

import {useFormField} from '../../../components/form';
import {
  Card,
  Divider,
  FieldError,
  Notice,
  SegmentedTabs,
  Text,
  ValueRow,
} from '../../../components/ui';
import {useBranch} from '../../../hooks/useBranch';
import {describePayment} from '../../../utils/describeSale';
import {formatAmount} from '../../../utils/formatNumber';
import type {ReturnFormControl, ReturnPlan} from '../returnForm';

interface RefundSummaryProps {
  control: ReturnFormControl;
  sale: Sale;
  /** Undefined while the selection is empty or invalid. */
  plan: ReturnPlan | undefined;
}

export function RefundSummary({control, sale, plan}: RefundSummaryProps) {
  const {currency} = useBranch(sale.branchId);
  const method = useFormField(control, 'method');
  const maxRefundCard = calculateMaxRefundCard(sale, sale.total);
  const netCash = serializeAmount(calculateNetCash(sale.total, sale));
  return (
    <Card title="Pay back">
      <Text variant="detail" color="textSecondary">
        The customer paid {describePayment(netCash, sale.paidCard, currency)}.
      </Text>
      {maxRefundCard.gt(0) && (
        <SegmentedTabs
          options={[
            {
              value: 'card',
              label: plan?.total.gt(maxRefundCard) ? 'Card, then cash' : 'Card',
              icon: 'credit-card',
            },
            {value: 'cash', label: 'Cash', icon: 'payments'},
          ]}
          value={method.value}
          onChange={method.onChange}
        />
      )}
      <FieldError message={method.error} />
      {plan && (
        <>
          {isCashRefundOfCardPayment(sale, plan.refundCash) && (
            <Notice
              tone="warning"
              message="The shift report flags a cash refund of a card payment."
            />
          )}
          {plan.refundCard.gt(0) && (
            <ValueRow label="To card" value={formatAmount(plan.refundCard, currency)} />
          )}
          {plan.refundCash.gt(0) && (
            <ValueRow label="In cash" value={formatAmount(plan.refundCash, currency)} />
          )}
          <Divider />
          <ValueRow
            label="Refund"
            caption={
              plan.tax.gt(0) ? `Includes ${formatAmount(plan.tax, currency)} tax` : undefined
            }
            value={formatAmount(plan.total, currency)}
            isTotal
          />
        </>
      )}
    </Card>
  );
}
