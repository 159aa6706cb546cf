import {
  calculateLineTotal,
  type CartLine,
  formatVariantName,
  priceCartLine,
} from '@plumtill/domain';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton, Stepper, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useAvailableQty} from '../../../services/catalog/hooks';
import {usePermission} from '../../../store/sessionStore';
import {formatQty} from '../../../utils/formatNumber';
import {createThemedStyles, RADIUS, SPACING} from '../../../utils/theme';
import {usePos} from '../posContext';
import {describeDiscount} from '../wording';
import {SwipeToRemove} from './SwipeToRemove';

export const CartRow = memo(function CartRow({line}: {line: CartLine}) {
  const {variantId, qty, discount} = line;
  const styles = useStyles();
  const {stepQty, openSheet} = usePos();
  const {formatAmount} = useBranchFormat();
  const canDiscount = usePermission('discount');
  const name = formatVariantName(line);
  const removeLine = () => void stepQty(variantId, 0);

  return (
    <SwipeToRemove onRemove={removeLine}>
      <View testID="cart-line" style={styles.card}>
        <View style={styles.heading}>
          <Text variant="strong" style={styles.fill}>
            {name}
          </Text>
          <Text weight="bold" isTabular>
            {formatAmount(calculateLineTotal(priceCartLine(line)))}
          </Text>
        </View>
        <View style={styles.controls}>
          <View style={styles.fill}>
            <Text variant="caption" color="textSecondary">
              {formatAmount(line.unitPrice)} each
            </Text>
            <LineAvailability variantId={variantId} qty={qty} />
            {discount && (
              <Text variant="caption" weight="bold" color="success">
                {describeDiscount(discount, formatAmount)}
              </Text>
            )}
          </View>
          {canDiscount && (
            <IconButton
              icon="local-offer"
              iconSize={20}
              color={discount ? 'success' : 'textSecondary'}
              label={`Discount ${name}`}
              onPress={() => openSheet({name: 'discount', variantId})}
            />
          )}
          <IconButton
            icon="delete-outline"
            iconSize={22}
            color="textSecondary"
            label={`Remove ${name}`}
            onPress={removeLine}
          />
          <Stepper
            label={name}
            value={qty}
            onChange={nextQty => stepQty(variantId, nextQty)}
            onValuePress={() => openSheet({name: 'quantity', variantId})}
          />
        </View>
      </View>
    </SwipeToRemove>
  );
});

function LineAvailability({variantId, qty}: Pick<CartLine, 'variantId' | 'qty'>) {
  const availableQty = useAvailableQty(variantId);
  if (availableQty === null) {
    return null;
  }
  return qty > availableQty ? (
    <Text variant="caption" weight="bold" color="danger">
      {availableQty > 0 ? `Only ${formatQty(availableQty)} left` : 'Sold out'}
    </Text>
  ) : (
    <Text variant="caption" color="textSecondary">
      {formatQty(availableQty)} in stock
    </Text>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.xs,
      padding: SPACING.sm,
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    heading: {flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.xs},
    controls: {flexDirection: 'row', alignItems: 'center'},
    fill: {flex: 1},
  }),
);
