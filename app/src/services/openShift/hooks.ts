import {useStore} from 'zustand';

import {useActiveBranch, useMember} from '../../store/sessionStore';
import {useOfflineServices} from '../OfflineProvider';
import type {OpenShiftCache, OpenShiftState} from './openShiftCache';

export function useOpenShiftCache(): OpenShiftCache {
  return useOfflineServices().getOpenShiftCache(useMember().id, useActiveBranch().id);
}

/** The member's own open shift at the active branch. It needs no connection. */
export function useOpenShift(): OpenShiftState {
  return useStore(useOpenShiftCache().store);
}
