import {useEffect, useId} from 'react';
import {create} from 'zustand';

import {ConfirmationDialog} from './ConfirmationDialog';
import {ToastView} from './ToastView';

const useHostStore = create<{hostIds: string[]}>(() => ({hostIds: []}));

export function useOpenSheetCount(): number {
  // The first host is the root's.
  return useHostStore(({hostIds}) => hostIds.length - 1);
}

/**
 * A native modal covers everything outside it. So the app's root and each sheet have a host, and
 * the topmost shows toasts and dialogs.
 */
export function OverlayHost({isRoot}: {isRoot?: boolean}) {
  const hostId = useId();
  const isTopmost = useHostStore(({hostIds}) => hostIds.at(-1) === hostId);
  useEffect(() => {
    useHostStore.setState(({hostIds}) => ({
      hostIds: isRoot ? [hostId, ...hostIds] : [...hostIds, hostId],
    }));
    return () =>
      useHostStore.setState(({hostIds}) => ({hostIds: hostIds.filter(id => id !== hostId)}));
  }, [hostId, isRoot]);
  return isTopmost ? (
    <>
      <ConfirmationDialog />
      <ToastView />
    </>
  ) : null;
}
