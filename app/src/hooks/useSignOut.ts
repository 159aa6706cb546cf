import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useServices} from '../services/appServices';
import {useSignOutBlockReason} from '../services/saleQueue/hooks';
import {signOut} from '../services/session';
import {requestConfirmation, showErrorToast} from '../store/overlayStore';

export function useSignOut() {
  const navigation = useNavigation();
  const services = useServices();
  const blockReason = useSignOutBlockReason();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function explainBlock(message: string) {
    if (
      await requestConfirmation({
        title: "You can't sign out yet",
        message,
        confirmLabel: 'See queued sales',
      })
    ) {
      navigation.navigate('QueuedSales');
    }
  }

  async function confirmSignOut() {
    const message = "You'll need a connection to sign in again. An open shift stays open.";
    if (
      await requestConfirmation({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: true,
      })
    ) {
      setIsSigningOut(true);
      await signOut(services).catch(showErrorToast);
    }
  }

  return {
    isSigningOut,
    requestSignOut: () => void (blockReason ? explainBlock(blockReason) : confirmSignOut()),
  };
}
