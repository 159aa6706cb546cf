import {type Sale, type SaleReturn, toDecimal} from '@plumtill/domain';

import {EmptyState} from '../../../components/common/EmptyState';
import {QueryScreen} from '../../../components/common/QueryScreen';
import {PrintButtons, ReceiptView, useReceiptIssuer} from '../../../components/common/receipt';
import {Screen} from '../../../components/common/Screen';
import {Button, Columns, FigureCard} from '../../../components/ui';
import {useApiQuery} from '../../../hooks/useApiQuery';
import type {ScreenProps} from '../../../navigation/screenDefinition';
import {formatAmount} from '../../../utils/formatNumber';
import {buildReturnReceipt} from '../buildReturnReceipt';

const TITLE = 'Return receipt';

export function ReturnReceiptScreen({navigation, route}: ScreenProps<'ReturnReceipt'>) {
  const {saleId, returnId, purpose} = route.params;
  const query = useApiQuery('getSale', [saleId]);

  function renderReceipt(sale: Sale) {
    const saleReturn = sale.returns.find(({id}) => id === returnId);
    return saleReturn ? (
      <ReturnReceipt
        sale={sale}
        saleReturn={saleReturn}
        isPayoutDue={purpose === 'payout'}
        onDone={() => navigation.popToTop()}
      />
    ) : (
      <Screen title={TITLE}>
        <EmptyState
          icon="search-off"
          title="Not found"
          message={`Sale #${sale.number} has no such return.`}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {renderReceipt}
    </QueryScreen>
  );
}

interface ReturnReceiptProps {
  sale: Sale;
  saleReturn: SaleReturn;
  isPayoutDue: boolean;
  onDone: () => void;
}

function ReturnReceipt({sale, saleReturn, isPayoutDue, onDone}: ReturnReceiptProps) {
  const issuer = useReceiptIssuer(sale.branchId);
  const receipt = buildReturnReceipt(sale, saleReturn, issuer);
  const payouts = [
    {label: 'Hand back in cash', amount: saleReturn.refundCash, icon: 'payments'},
    {label: 'Refund on the card terminal', amount: saleReturn.refundCard, icon: 'credit-card'},
  ] as const;
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <PrintButtons content={receipt} />
          {isPayoutDue && <Button label="Done" onPress={onDone} />}
        </>
      }>
      {isPayoutDue && (
        <Columns>
          {payouts.map(
            ({amount, ...payout}) =>
              toDecimal(amount).gt(0) && (
                <FigureCard
                  key={payout.label}
                  {...payout}
                  value={formatAmount(amount, issuer.currency)}
                  valueColor="primary"
                  isLarge
                />
              ),
          )}
        </Columns>
      )}
      <ReceiptView content={receipt} />
    </Screen>
  );
}
