import {getMinDecimal, sumQty, toDecimal} from '@plumtill/domain';
import {memo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {
  CountBadge,
  FittedFigure,
  Initials,
  SpringPressable,
  Stepper,
  Text,
} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import {useCategoryColor} from '../../../hooks/useCategoryColor';
import type {CatalogProduct} from '../../../services/catalog/catalogTypes';
import {useCatalog, useCatalogState} from '../../../services/catalog/hooks';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {describeAvailability} from '../wording';

export const TILE_MARGIN = 5;
const TILE_PADDING = 10;

export function hasPriceRange({variants}: CatalogProduct): boolean {
  return variants.some(variant => variant.price !== variants[0]?.price);
}

export const ProductTile = memo(function ProductTile({product}: {product: CatalogProduct}) {
  const {productId, productName, categoryId, trackStock, variants} = product;
  const styles = useStyles();
  const {formatAmount} = useBranchFormat();
  const catalog = useCatalog();
  const {addVariant, stepQty, openSheet} = usePos();
  const color = useCategoryColor(categoryId);
  const availableQty = useCatalogState(() =>
    variants.reduce((sum, {variantId}) => sum + (catalog.getAvailableQty(variantId) ?? 0), 0),
  );
  const cartQty = useCartState(({cart}) =>
    sumQty(cart.lines.filter(line => line.productId === productId)),
  );

  const soleVariant = variants.length === 1 ? variants[0] : undefined;
  const hasStepper = soleVariant !== undefined && cartQty > 0;
  const minPrice = variants.map(variant => toDecimal(variant.price)).reduce(getMinDecimal);
  const price = `${formatAmount(minPrice)}${hasPriceRange(product) ? '+' : ''}`;
  const availability = trackStock && describeAvailability(availableQty, cartQty);

  function selectProduct(): void {
    if (!soleVariant) {
      return openSheet({name: 'variants', productId});
    }
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    void addVariant(soleVariant);
  }

  return (
    <View style={styles.tile}>
      <SpringPressable
        testID="product-tile"
        onPress={selectProduct}
        style={[styles.card, cartQty > 0 && styles.selectedCard]}>
        <View style={[styles.addButton, hasStepper && styles.transparent]}>
          <Text variant="label" color="primary">
            Add
          </Text>
          <View aria-hidden>
            <CountBadge count={cartQty} style={styles.badge} />
          </View>
        </View>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {productName}
        </Text>
        <View style={styles.summary}>
          <Initials name={productName} color={color} />
          <View style={styles.fill}>
            <FittedFigure value={price} maxFontSize={16} align="right" />
            {availability && (
              <Text
                variant="caption"
                align="right"
                color={availableQty > cartQty ? 'textSecondary' : 'danger'}>
                {availability}
              </Text>
            )}
          </View>
        </View>
      </SpringPressable>
      {hasStepper && (
        <Stepper
          variant="filled"
          label={productName}
          value={cartQty}
          onChange={qty => stepQty(soleVariant.variantId, qty)}
          onValuePress={() => openSheet({name: 'quantity', variantId: soleVariant.variantId})}
          style={styles.stepper}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors, shadows}) =>
  StyleSheet.create({
    fill: {flex: 1},
    tile: {flexGrow: 1, margin: TILE_MARGIN},
    card: {
      flexGrow: 1,
      // A screen reader then reads "Add", the name and the price, in that order.
      flexDirection: 'column-reverse',
      gap: 6,
      padding: TILE_PADDING - 1,
      borderWidth: 1,
      borderColor: colors.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    selectedCard: {borderColor: colors.accent},
    summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    name: {marginBottom: 'auto'},
    addButton: {
      height: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.primary,
      borderRadius: RADIUS.control,
    },
    badge: {marginLeft: 6},
    transparent: {opacity: 0},
    // Laid over the tile, because a button cannot contain buttons.
    stepper: {position: 'absolute', left: TILE_PADDING, right: TILE_PADDING, bottom: TILE_PADDING},
  }),
);
