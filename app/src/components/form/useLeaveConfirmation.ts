import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {requestConfirmation} from '../ui';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen closes while isDirty. Returns a function that skips the question. */
export function useLeaveConfirmation(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  useEffect(() => {
    isLeavingAllowedRef.current = false;
  }, [isDirty]);

  usePreventRemove(isDirty, ({data}) => {
    const answer = isLeavingAllowedRef.current ? Promise.resolve(true) : confirmDiscard();
    void answer.then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
