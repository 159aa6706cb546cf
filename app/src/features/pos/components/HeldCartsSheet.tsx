import {PREVIEW_LINE_COUNT, priceCart} from '@plumtill/domain';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {Button, Columns, requestConfirmation, type Status} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {HeldCart} from '../../../store/cartStore';
import {useCartState, usePos} from '../posContext';
import {PosSheet} from './PosSheet';

const EXCHANGE_STATUS: Status = {label: 'Exchange', icon: 'swap-horiz', tone: 'info'};

export function HeldCartsSheet() {
  const {closeSheet} = usePos();
  const heldCarts = useCartState(state => state.heldCarts);
  const hasLines = useCartState(state => state.cart.lines.length > 0);
  return (
    <PosSheet
      title="Held carts"
      subtitle={hasLines ? 'Resuming one holds the current cart.' : undefined}
      onClose={closeSheet}>
      {heldCarts.map(heldCart => (
        <HeldCartCard key={heldCart.cart.saleId} heldCart={heldCart} />
      ))}
    </PosSheet>
  );
}

function HeldCartCard({heldCart}: {heldCart: HeldCart}) {
  const {cart, heldAt} = heldCart;
  const {cartStore, closeSheet} = usePos();
  const {formatAmount, formatRelativeDateTime} = useBranchFormat();
  const isLast = useCartState(state => state.heldCarts.length === 1);
  const label = cart.label || 'Cart';

  async function resumeCart(): Promise<void> {
    await cartStore.resumeCart(heldCart);
    closeSheet();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this held cart?',
      confirmLabel: 'Delete cart',
      isDestructive: true,
    });
    if (isConfirmed) {
      await cartStore.deleteHeldCart(heldCart);
      if (isLast) {
        closeSheet();
      }
    }
  }

  return (
    <DocumentCard
      label="Held"
      title={label}
      status={cart.credits.length > 0 ? EXCHANGE_STATUS : undefined}
      preview={{
        lineCount: cart.lines.length,
        previewLines: cart.lines.slice(0, PREVIEW_LINE_COUNT),
      }}
      caption={formatRelativeDateTime(heldAt)}
      amount={formatAmount(priceCart(cart).amountDue)}>
      <Columns>
        {/* An exchange owes the customer money, so it must be resumed and settled. */}
        {cart.credits.length === 0 && (
          <Button
            label="Delete"
            aria-label={`Delete ${label}`}
            variant="danger"
            isCompact
            onPress={confirmDeletion}
          />
        )}
        <Button label="Resume" aria-label={`Resume ${label}`} isCompact onPress={resumeCart} />
      </Columns>
    </DocumentCard>
  );
}
