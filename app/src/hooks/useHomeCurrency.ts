import {useActiveBranch, useBusiness} from '../store/sessionStore';

/** The currency of a product whose own is null. */
export function useHomeCurrency(): string {
  const activeBranch = useActiveBranch();
  return useBusiness().homeCurrency ?? activeBranch.currency;
}
