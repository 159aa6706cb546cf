import {calculateLineTotal, formatVariantName, type OnlineOrder, toDecimal} from '@plumtill/domain';

import {
  Card,
  Divider,
  ListCard,
  ListRow,
  Section,
  type Status,
  ValueRow,
} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {formatQty} from '../../../utils/formatNumber';

const UNMATCHED_STATUS: Status = {label: 'No such SKU', icon: 'warning-amber', tone: 'warning'};

export function OnlineOrderLines({order}: {order: OnlineOrder}) {
  const {formatAmount, formatSignedAmount} = useBranchFormat(order.branchId);
  const difference = toDecimal(order.total).minus(order.saleTotal);

  function describeLine({
    sku,
    qty,
    unitPrice,
    lineDiscount,
    variantId,
  }: OnlineOrder['lines'][number]) {
    const discount = toDecimal(lineDiscount).gt(0) ? `, ${formatAmount(lineDiscount)} off` : '';
    const pricing = `${formatQty(qty)} × ${formatAmount(unitPrice)}${discount}`;
    return variantId ? `${sku}\n${pricing}` : pricing;
  }

  return (
    <>
      <Section title="Items">
        <ListCard>
          {order.lines.map((line, index) => {
            const {productName, attrs} = line;
            return (
              <ListRow
                key={index}
                title={productName && attrs ? formatVariantName({productName, attrs}) : line.sku}
                subtitle={describeLine(line)}
                status={line.variantId ? undefined : UNMATCHED_STATUS}
                value={formatAmount(calculateLineTotal(line))}
              />
            );
          })}
        </ListCard>
      </Section>
      <Card>
        <ValueRow
          label="Before tax"
          value={formatAmount(toDecimal(order.saleTotal).minus(order.tax))}
        />
        <ValueRow label="Tax" value={formatAmount(order.tax)} />
        <ValueRow label="Sale total" value={formatAmount(order.saleTotal)} isTotal />
        {!difference.eq(0) && (
          <>
            <Divider />
            <ValueRow label="Charged by the store" value={formatAmount(order.total)} />
            <ValueRow
              label="Difference"
              caption={`Counts as ${difference.gt(0) ? 'income' : 'an expense'} once fulfilled`}
              value={formatSignedAmount(difference)}
            />
          </>
        )}
      </Card>
    </>
  );
}
