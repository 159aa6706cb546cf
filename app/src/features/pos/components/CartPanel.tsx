import type {CartLine} from '@plumtill/domain';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/common/EmptyState';
import {SCROLL_ANCHORING} from '../../../components/common/ItemList';
import {Chip, ChipRow, requestConfirmation} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {usePermission} from '../../../store/sessionStore';
import {SPACING, useIsWideLayout} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {describeDiscount} from '../wording';
import {CartRow} from './CartRow';
import {CartTotals} from './CartTotals';

/** A scan moves every rendered row, so few are rendered beyond the visible ones. */
const DRAW_DISTANCE = 100;

const renderLine = ({item}: {item: CartLine}) => <CartRow line={item} />;
const getLineKey = (line: CartLine) => line.variantId;

export function CartPanel() {
  const isWideLayout = useIsWideLayout();
  const hasLines = useCartState(state => state.cart.lines.length > 0);
  if (!hasLines) {
    return (
      <EmptyState
        icon="shopping-cart"
        title="The cart is empty"
        message="Scan or tap a product to start."
      />
    );
  }
  return (
    <View style={[styles.panel, isWideLayout && styles.widePanel]}>
      <CartToolbar />
      <CartLines hasTotals={!isWideLayout} />
    </View>
  );
}

function CartToolbar() {
  const {openSheet, removeAllLines} = usePos();
  const {formatAmount} = useBranchFormat();
  const canDiscount = usePermission('discount');
  const discount = useCartState(state => state.cart.discount);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Empty the cart?',
      message: 'To keep it for later, hold it instead.',
      confirmLabel: 'Empty cart',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAllLines();
    }
  }

  return (
    <View style={styles.toolbar}>
      <ChipRow>
        <Chip icon="pause" label="Hold" onPress={() => openSheet({name: 'hold'})} />
        {canDiscount && (
          <Chip
            icon="local-offer"
            label={discount ? describeDiscount(discount, formatAmount) : 'Discount'}
            onPress={() => openSheet({name: 'discount'})}
          />
        )}
        <Chip icon="delete-outline" label="Empty" onPress={confirmRemoval} />
      </ChipRow>
    </View>
  );
}

/** The newest line is first, so that a scan is visible without scrolling. */
function CartLines({hasTotals}: {hasTotals: boolean}) {
  const listRef = useRef<FlashListRef<CartLine>>(null);
  const lines = useCartState(state => state.cart.lines);
  const reversedLines = useMemo(() => [...lines].reverse(), [lines]);
  const [newestLine] = reversedLines;
  useEffect(
    () => listRef.current?.scrollToTop({animated: false}),
    [newestLine?.variantId, newestLine?.qty],
  );
  return (
    <FlashList
      ref={listRef}
      data={reversedLines}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      drawDistance={DRAW_DISTANCE}
      ListFooterComponent={hasTotals ? CartTotals : null}
      ListFooterComponentStyle={styles.totals}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  widePanel: {paddingTop: SPACING.md},
  toolbar: {paddingHorizontal: SPACING.lg},
  totals: {paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md},
});
