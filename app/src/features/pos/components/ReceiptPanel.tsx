import {settleCredits, toDecimal} from '@plumtill/domain';
import {StyleSheet} from 'react-native';

import {buildSaleReceipt, PrintButtons, ReceiptView} from '../../../components/common/receipt';
import {Button, Card, type Status, StatusChip} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useLocalSale} from '../../../services/saleQueue/hooks';
import {type LocalSale, toReceiptSale} from '../../../services/saleQueue/localSale';
import type {CompletedSale} from '../../../store/cartStore';
import {omitFalsy} from '../../../utils/omitFalsy';
import {usePos} from '../posContext';
import {describeCashAndCard, describeExchange} from '../wording';
import {HeadlineAmount} from './HeadlineAmount';
import {PaybackAmount} from './PaybackAmount';
import {StepPanel} from './StepPanel';

function getSaleStatus(sale: LocalSale): Status {
  if (sale.rejection) {
    return {label: 'Not recorded. Tell a manager', icon: 'error-outline', tone: 'danger'};
  }
  return sale.number === null
    ? {label: 'Saved on this device', icon: 'cloud-queue', tone: 'warning'}
    : {label: 'Sale complete', icon: 'check-circle', tone: 'success'};
}

export function ReceiptPanel({completedSale: {saleId, credits}}: {completedSale: CompletedSale}) {
  const {cartStore} = usePos();
  const sale = useLocalSale(saleId);
  return (
    <StepPanel footer={<Button label="New sale" icon="add" onPress={cartStore.dismissReceipt} />}>
      {sale && <SaleResult sale={sale} credits={credits} />}
    </StepPanel>
  );
}

function SaleResult({sale, credits}: {sale: LocalSale; credits: CompletedSale['credits']}) {
  const {formatAmount, formatDeduction} = useBranchFormat();
  const receiptSale = toReceiptSale(sale);
  const settlement = settleCredits(receiptSale.total, credits);
  const {credit, appliedCash, appliedCard, amountDue, payback} = settlement;
  // The customer's receipt shows the money that changed hands, without the credit.
  const paidCash = toDecimal(sale.paidCash).minus(appliedCash).toFixed();
  const paidCard = toDecimal(sale.paidCard).minus(appliedCard).toFixed();
  const tender = describeCashAndCard(paidCash, paidCard, formatAmount);

  const saleContent = buildSaleReceipt({...receiptSale, paidCash, paidCard}, sale);
  const exchangeSection = credits.length > 0 && {
    title: describeExchange(credits),
    rows: [
      {label: 'Returned goods', value: formatDeduction(credit)},
      payback.gt(0)
        ? {label: 'Paid back', value: formatAmount(payback), isTotal: true}
        : {label: 'Difference paid', value: formatAmount(amountDue), isTotal: true},
    ],
  };
  const sections = saleContent.sections.flatMap(section =>
    omitFalsy([section, section.rows.some(row => row.isTotal) && exchangeSection]),
  );
  const content = {...saleContent, sections};

  return (
    <>
      <Card>
        <StatusChip {...getSaleStatus(sale)} style={styles.status} />
        {payback.gt(0) ? (
          <PaybackAmount label="Pay back" settlement={settlement} />
        ) : (
          <HeadlineAmount
            label="Change due"
            amount={formatAmount(receiptSale.change)}
            caption={tender ? `Paid ${tender}` : 'Nothing to pay'}
            color="success"
          />
        )}
      </Card>
      <PrintButtons content={content} />
      <ReceiptView content={content} />
    </>
  );
}

const styles = StyleSheet.create({status: {alignSelf: 'center'}});
