import {create} from 'zustand';

/** isOnline is false from a failed request or health check until the server answers again. */
export const useConnectionStore = create(() => ({isOnline: true}));

export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isOnline);
}

export function setIsOnline(isOnline: boolean): void {
  if (isOnline !== useConnectionStore.getState().isOnline) {
    useConnectionStore.setState({isOnline});
  }
}
