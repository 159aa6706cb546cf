import {PREVIEW_LINE_COUNT, priceCart} from '@plumtill/domain';
import {StyleSheet, View} from 'react-native';

import {DocumentCard} from '../../../components/common/DocumentCard';
import {IconButton, requestConfirmation, type Status} from '../../../components/ui';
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
      subtitle={hasLines ? 'Tap one to swap it with the current cart.' : 'Tap one to resume it.'}
      onClose={closeSheet}>
      {heldCarts.map(heldCart => (
        <HeldCartCard key={heldCart.cart.saleId} heldCart={heldCart} />
      ))}
    </PosSheet>
  );
}

function HeldCartCard({heldCart}: {heldCart: HeldCart}) {
  const {cart, heldAt} = heldCart;
  const {cartStore, resumeCart, closeSheet} = usePos();
  const {formatAmount, formatRelativeDateTime} = useBranchFormat();
  const isLast = useCartState(state => state.heldCarts.length === 1);
  const isExchange = cart.credits.length > 0;
  const label = cart.label || 'Cart';

  async function selectCart(): Promise<void> {
    await resumeCart(heldCart);
    closeSheet();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this held cart?',
      message: cart.label,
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
    <View>
      <DocumentCard
        label="Held"
        title={label}
        status={isExchange ? EXCHANGE_STATUS : undefined}
        preview={{
          lineCount: cart.lines.length,
          previewLines: cart.lines.slice(0, PREVIEW_LINE_COUNT),
        }}
        caption={formatRelativeDateTime(heldAt)}
        amount={formatAmount(priceCart(cart).amountDue)}
        onPress={selectCart}
      />
      {/* An exchange holds the customer's refund, so it must be resumed and settled. */}
      {!isExchange && (
        <IconButton
          icon="delete-outline"
          iconSize={22}
          color="textSecondary"
          label={`Delete ${label}`}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({deleteButton: {position: 'absolute', top: 0, right: 0}});
