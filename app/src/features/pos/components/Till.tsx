import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';

import {Screen} from '../../../components/common/Screen';
import type {HeaderAction} from '../../../components/ui';
import {useCatalogState} from '../../../services/catalog/hooks';
import {useActiveBranch, usePermission} from '../../../store/sessionStore';
import {formatCount} from '../../../utils/formatNumber';
import {createThemedStyles, useIsWideLayout} from '../../../utils/theme';
import {useCartState, usePos} from '../posContext';
import {ActiveSheet} from './ActiveSheet';
import {CartPanel} from './CartPanel';
import {ChargeBar} from './ChargeBar';
import {EntryBar} from './EntryBar';
import {ExchangeBanner} from './ExchangeBanner';
import {PaymentPanel} from './PaymentPanel';
import {ProductBrowser} from './ProductBrowser';
import {ReceiptPanel} from './ReceiptPanel';

/** Reprices a cart when it is restored or resumed, and whenever its terms change. */
function useRepricing(): void {
  const {applyTerms} = usePos();
  const {taxRatePct} = useActiveBranch();
  const canDiscount = usePermission('discount');
  const saleId = useCartState(state => state.cart.saleId);
  // Before its first whole refresh, the catalog lacks variants that are still on sale.
  const isCatalogComplete = useCatalogState(state => state.refreshedAt > 0);
  const contentRevision = useCatalogState(state => state.contentRevision);
  useEffect(() => {
    if (isCatalogComplete) {
      void applyTerms({taxRatePct, canDiscount});
    }
  }, [applyTerms, taxRatePct, canDiscount, saleId, isCatalogComplete, contentRevision]);
}

/** Returns the header's back button for a step that has one, and binds Android's button to it. */
function useBackAction(isWideLayout: boolean): HeaderAction | undefined {
  const {showStep} = usePos();
  const step = useCartState(state => state.step);
  const canGoBack = step === 'payment' || (step === 'cart' && !isWideLayout);
  const goBack = useCallback(() => {
    showStep(step === 'payment' ? 'cart' : 'products');
    return true;
  }, [showStep, step]);
  useFocusEffect(
    useCallback(() => {
      if (canGoBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', goBack);
        return () => subscription.remove();
      }
    }, [canGoBack, goBack]),
  );
  return canGoBack ? {icon: 'arrow-back', label: 'Back', onPress: goBack} : undefined;
}

/** The steps share one screen, so that one scanner field keeps the focus from sale to sale. */
export function Till({shiftId}: {shiftId: string}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const canRefund = usePermission('refund');
  const {openSheet} = usePos();
  const completedSale = useCartState(state => state.completedSale);
  const step = useCartState(state => (state.completedSale ? 'receipt' : state.step));
  const heldCartCount = useCartState(state => state.heldCarts.length);
  const backAction = useBackAction(isWideLayout);
  useRepricing();

  const isEditing = step === 'products' || step === 'cart';
  const hasProducts = isWideLayout || step === 'products';
  return (
    <Screen
      title={step === 'payment' ? 'Payment' : undefined}
      leadingAction={
        backAction ?? {
          icon: 'account-balance-wallet',
          label: 'My shift',
          caption: 'Shift',
          onPress: () => navigation.navigate('ShiftDetail', {shiftId}),
        }
      }
      actions={[
        step !== 'payment' &&
          heldCartCount > 0 && {
            icon: 'pause-circle-outline',
            label: `Held, ${formatCount(heldCartCount, 'cart')}`,
            caption: 'Held',
            badgeCount: heldCartCount,
            onPress: () => openSheet({name: 'heldCarts'}),
          },
        step !== 'payment' &&
          canRefund && {
            icon: 'assignment-return',
            label: 'Return or exchange',
            caption: 'Return',
            onPress: () => navigation.navigate('SaleSearch', {purpose: 'return'}),
          },
      ]}
      isScrollable={false}
      isFullWidth
      isUsableOffline>
      {isEditing && <ExchangeBanner />}
      <View style={[styles.fill, isWideLayout && styles.columns]}>
        <View style={hasProducts && styles.fill}>
          <EntryBar isHidden={!isWideLayout && !isEditing} />
          <ProductBrowser isHidden={!hasProducts} />
        </View>
        <View style={isWideLayout ? styles.sidePanel : !hasProducts && styles.fill}>
          {isEditing && (isWideLayout || step === 'cart') && <CartPanel />}
          {isEditing && <ChargeBar />}
          {step === 'payment' && <PaymentPanel />}
          {completedSale && <ReceiptPanel completedSale={completedSale} />}
        </View>
      </View>
      <ActiveSheet />
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    columns: {flexDirection: 'row'},
    sidePanel: {width: 390, borderLeftWidth: 1, borderLeftColor: colors.border},
  }),
);
