import {useEffect} from 'react';
import {create} from 'zustand';

const useFocusedFieldCount = create(() => 0);

export function useFieldFocusTracking(isFocused: boolean): void {
  useEffect(() => {
    if (isFocused) {
      useFocusedFieldCount.setState(count => count + 1);
      return () => useFocusedFieldCount.setState(count => count - 1);
    }
  }, [isFocused]);
}

export function useHasFocusedField(): boolean {
  return useFocusedFieldCount(count => count > 0);
}
