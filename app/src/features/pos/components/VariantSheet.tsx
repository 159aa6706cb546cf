import {findCartLine, formatAttrs} from '@plumtill/domain';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {VariantGrid} from '../../../components/common/VariantGrid';
import {CountBadge, SpringPressable, Text} from '../../../components/ui';
import {useBranchFormat} from '../../../hooks/useBranchFormat';
import type {CatalogVariant} from '../../../services/catalog/catalogTypes';
import {useAvailableQty, useCatalog, useCatalogState} from '../../../services/catalog/hooks';
import {omitFalsy} from '../../../utils/omitFalsy';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {describeAvailability} from '../wording';
import {PosSheet} from './PosSheet';
import {hasPriceRange} from './ProductTile';

export function VariantSheet({productId}: {productId: string}) {
  const {closeSheet} = usePos();
  const {formatAmount} = useBranchFormat();
  const catalog = useCatalog();
  const product = useCatalogState(() => catalog.getProduct(productId));
  // Other tills sell from the same stock.
  useEffect(() => void catalog.refreshProduct(productId), [catalog, productId]);

  if (!product?.variants[0]) {
    return null;
  }
  const hasCellPrices = hasPriceRange(product) || !product.trackStock;
  return (
    <PosSheet
      title={product.productName}
      subtitle={hasCellPrices ? undefined : formatAmount(product.variants[0].price)}
      onClose={closeSheet}>
      <VariantGrid
        variants={product.variants}
        renderCell={(variant, label) => (
          <VariantCell
            variant={variant}
            label={label}
            price={hasCellPrices ? formatAmount(variant.price) : undefined}
          />
        )}
      />
    </PosSheet>
  );
}

interface VariantCellProps {
  variant: CatalogVariant;
  label?: string;
  price?: string;
}

function VariantCell({variant, label, price}: VariantCellProps) {
  const styles = useStyles();
  const {addVariant, closeSheet} = usePos();
  const availableQty = useAvailableQty(variant.variantId);
  const cartQty = useCartState(({cart}) => findCartLine(cart, variant.variantId)?.qty ?? 0);
  const isAvailable = availableQty === null || availableQty > cartQty;
  const details = [price, availableQty !== null && describeAvailability(availableQty, cartQty)];
  const detailVariant = isAvailable ? 'label' : 'caption';
  const headingVariant = label ? 'strong' : detailVariant;

  // An unavailable cell stays enabled: the server may know of a delivery that this device does not.
  async function selectVariant(): Promise<void> {
    if (await addVariant(variant)) {
      closeSheet();
    }
  }

  return (
    <SpringPressable
      aria-label={omitFalsy([formatAttrs(variant.attrs), ...details]).join(', ')}
      onPress={selectVariant}
      style={[styles.cell, !isAvailable && styles.unavailableCell]}>
      {omitFalsy([label, ...details]).map((text, index) => (
        <Text
          key={index}
          variant={index > 0 ? 'caption' : headingVariant}
          color={isAvailable ? 'primary' : 'textSecondary'}
          align="center">
          {text}
        </Text>
      ))}
      <CountBadge count={cartQty} style={styles.badge} />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      minHeight: SIZES.control,
      justifyContent: 'center',
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: RADIUS.control,
      backgroundColor: colors.tint,
    },
    unavailableCell: {
      borderStyle: 'dashed',
      borderColor: colors.border,
      backgroundColor: colors.page,
    },
    badge: {position: 'absolute', top: -5, right: -1},
  }),
);
