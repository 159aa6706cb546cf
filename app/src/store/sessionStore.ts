import {
  type Branch,
  branchSchema,
  type Business,
  hasPermission,
  type Member,
  type Permission,
  type Profile,
  profileSchema,
} from '@plumtill/domain';
import {z} from 'zod';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {createPersistStorage} from './persistStorage';

/** The Date header is truncated to a second, and a server may cache it for another. */
const DATE_HEADER_TOLERANCE_MS = 2000;

interface SessionState {
  /** Persisted by the TokenStore only. */
  token: string | null;
  /** Null while signed out. */
  profile: Profile | null;
  /** The unarchived branches that the member may access. */
  branches: Branch[];
  activeBranchId: string | null;
  /** Server time minus device time. */
  serverTimeOffsetMs: number;
  /** The id of the member who hid the set-up checklist on this device. */
  onboardingDismissedBy?: string;
}

/** An invalid field takes its signed-out value, and restoreSession then fetches the profile. */
const storedSessionSchema = z.object({
  profile: profileSchema.nullable().catch(null),
  branches: z.array(branchSchema).catch([]),
  activeBranchId: z.string().nullable().catch(null),
  serverTimeOffsetMs: z.number().catch(0),
  onboardingDismissedBy: z.string().optional(),
});

export const SIGNED_OUT_STATE = {token: null, profile: null, branches: [], activeBranchId: null};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({...SIGNED_OUT_STATE, serverTimeOffsetMs: 0}), {
    name: 'session',
    version: 1,
    storage: createPersistStorage(),
    partialize: ({token, ...persistedState}) => persistedState,
    merge: (storedState, state) => ({...state, ...storedSessionSchema.safeParse(storedState).data}),
    skipHydration: true,
  }),
);

function selectActiveBranch(state: SessionState): Branch | null {
  return state.branches.find(branch => branch.id === state.activeBranchId) ?? null;
}

/**
 * The server read serverTime at some moment since sentAtMs. The offset changes only as far as that
 * range requires, so a slow response, or one handled after the app was suspended, cannot skew it.
 */
export function updateServerTimeOffset(serverTime: Date, sentAtMs: number): void {
  const {serverTimeOffsetMs} = useSessionStore.getState();
  const minOffsetMs = serverTime.getTime() - Date.now();
  const maxOffsetMs = serverTime.getTime() + DATE_HEADER_TOLERANCE_MS - sentAtMs;
  if (serverTimeOffsetMs < minOffsetMs) {
    useSessionStore.setState({serverTimeOffsetMs: minOffsetMs});
  } else if (serverTimeOffsetMs > maxOffsetMs) {
    useSessionStore.setState({serverTimeOffsetMs: maxOffsetMs});
  }
}

/** The device's time, corrected by its last known offset from the server. */
export function getServerTime(): Date {
  return new Date(Date.now() + useSessionStore.getState().serverTimeOffsetMs);
}

function useProfile(): Profile {
  const profile = useSessionStore(state => state.profile);
  if (!profile) {
    throw new Error('useProfile was called while signed out');
  }
  return profile;
}

export function useMember(): Member {
  return useProfile().member;
}

export function useBusiness(): Business {
  return useProfile().business;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember(), permission);
}

export function useBranches(): Branch[] {
  return useSessionStore(state => state.branches);
}

export function useOptionalBranch(): Branch | null {
  return useSessionStore(selectActiveBranch);
}

export function useActiveBranch(): Branch {
  const branch = useOptionalBranch();
  if (!branch) {
    throw new Error('useActiveBranch was called in a screen that is declared isBranchOptional');
  }
  return branch;
}
