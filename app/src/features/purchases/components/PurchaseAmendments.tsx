import {formatVariantName, type Purchase, toDecimal} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Section, ValueRow} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {CostVarianceRow} from './CostVarianceRow';

/** The supplier returns and cost corrections of purchase, oldest first. */
export function PurchaseAmendments({purchase}: {purchase: Purchase}) {
  const format = useBranchFormat(purchase.branchId);
  const namesByLineId = new Map(purchase.lines.map(line => [line.id, formatVariantName(line)]));
  const amendments = [
    ...purchase.returns.map(supplierReturn => ({
      ...supplierReturn,
      label: 'Returned to supplier',
      ledgerAmount: supplierReturn.total,
      lines: supplierReturn.lines.map(({purchaseLineId, qty, unitCost}) => ({
        purchaseLineId,
        value: `${qty} × ${format.formatCost(unitCost)}`,
      })),
    })),
    ...purchase.costCorrections.map(correction => ({
      ...correction,
      label: 'Cost corrected',
      lines: correction.lines.map(({purchaseLineId, previousUnitCost, unitCost}) => ({
        purchaseLineId,
        value: `${format.formatCost(previousUnitCost)} → ${format.formatCost(unitCost)}`,
      })),
    })),
  ].sort((first, second) => first.createdAt.localeCompare(second.createdAt));

  if (amendments.length === 0) {
    return null;
  }
  return (
    <Section title="After receiving">
      {amendments.map(amendment => (
        <DocumentCard
          key={amendment.id}
          label={amendment.label}
          title={amendment.reason}
          caption={`${format.formatRelativeDateTime(amendment.createdAt)} · ${amendment.memberName}`}
          amount={format.formatSignedAmount(amendment.ledgerAmount)}
          amountColor={toDecimal(amendment.ledgerAmount).lt(0) ? 'danger' : 'success'}>
          {amendment.lines.map(({purchaseLineId, value}) => (
            <ValueRow
              key={purchaseLineId}
              label={namesByLineId.get(purchaseLineId) ?? ''}
              value={value}
            />
          ))}
          <CostVarianceRow
            costVariance={amendment.costVariance}
            formatSignedAmount={format.formatSignedAmount}
          />
        </DocumentCard>
      ))}
    </Section>
  );
}
