import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {EmptyState} from '../../../components/common/EmptyState';
import {ScannerField} from '../../../components/common/ScannerField';
import {Screen} from '../../../components/common/Screen';
import {showToast, Spinner} from '../../../components/ui';
import {useCatalogRefreshOnFocus} from '../../../services/catalog/hooks';
import {useOpenShift, useOpenShiftCache} from '../../../services/openShift/hooks';
import {useCartStore} from '../../../store/cartStore';
import {useIsOnline} from '../../../store/connectionStore';
import {Till} from '../components/Till';
import {PosContext, usePosContextValue} from '../posContext';

export function PosScreen() {
  const {shift, status} = useOpenShift();
  const cartStore = useCartStore();
  const isCartLoaded = useStore(cartStore.store, state => state.isLoaded);
  useCatalogRefreshOnFocus();
  useEffect(() => void cartStore.load(), [cartStore]);

  if (status === 'loading' || !isCartLoaded) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  if (status === 'unavailable') {
    return <UnavailableTill />;
  }
  return shift ? <OpenTill shiftId={shift.id} /> : <ClosedTill />;
}

function OpenTill({shiftId}: {shiftId: string}) {
  return (
    <PosContext value={usePosContextValue(shiftId)}>
      <Till shiftId={shiftId} />
    </PosContext>
  );
}

function UnavailableTill() {
  const {refresh} = useOpenShiftCache();
  return (
    <Screen>
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Couldn't load your shift"
        message="Check the connection and try again."
        action={{label: 'Try again', onPress: () => void refresh()}}
      />
    </Screen>
  );
}

function ClosedTill() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {dismissReceipt} = useCartStore();
  useEffect(() => dismissReceipt(), [dismissReceipt]);
  return (
    <Screen>
      <ScannerField isHidden onScan={() => showToast('Open a shift first.', 'warning')} />
      <EmptyState
        icon={isOnline ? 'lock' : 'cloud-off'}
        tone={isOnline ? 'brand' : 'warning'}
        title="Open a shift to start selling"
        message={
          isOnline
            ? 'Count the cash in the drawer, and the till is ready.'
            : 'Opening a shift needs a connection. Once it is open, you can sell without one.'
        }
        action={
          isOnline && {
            label: 'Open shift',
            icon: 'lock-open',
            onPress: () => navigation.navigate('ShiftOpen'),
          }
        }
      />
    </Screen>
  );
}
