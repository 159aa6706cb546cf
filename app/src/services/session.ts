import {type Branch, LIMITS, type Member, type Profile, type Session} from '@plumtill/domain';
import {replaceEqualDeep} from '@tanstack/react-query';

import {setIsOnline, useConnectionStore} from '../store/connectionStore';
import {resolveConfirmation, showToast} from '../store/overlayStore';
import {SIGNED_OUT_STATE, updateServerTimeOffset, useSessionStore} from '../store/sessionStore';
import {describeErrorBody} from '../utils/errorMessages';
import {type ApiClient, createApiClient} from './api/apiClient';
import type {AppServices, TokenStore} from './appServices';
import {queryClient, removeStoredQueries} from './queryClient';

/** An API client that sends the session's token and reports to the session and connection stores. */
export function createSessionApiClient(apiUrl: string, tokenStore: TokenStore): ApiClient {
  return createApiClient({
    baseUrl: apiUrl,
    getToken: () => useSessionStore.getState().token,
    onTokenRejected: () => {
      showToast(describeErrorBody({code: 'unauthenticated', details: undefined}), 'info');
      void clearSession(tokenStore);
    },
    onReachability: setIsOnline,
    onServerTime: updateServerTimeOffset,
  });
}

/** Needs no connection, unless the token outlived the stored profile, as after a reinstall on iOS. */
export async function restoreSession({api, tokenStore}: AppServices): Promise<void> {
  const [token] = await Promise.all([
    tokenStore.getToken().catch(() => null),
    useSessionStore.persist.rehydrate(),
  ]);
  useSessionStore.setState(token ? {token} : SIGNED_OUT_STATE);
  if (token && !useSessionStore.getState().profile) {
    await refreshSession(api).catch(() => useSessionStore.setState(SIGNED_OUT_STATE));
  }
}

export async function startSession(
  {api, tokenStore}: AppServices,
  {token, ...profile}: Session,
): Promise<void> {
  useSessionStore.setState({...SIGNED_OUT_STATE, token});
  await tokenStore.setToken(token);
  // A sign-up or an invite cannot be repeated, so the session starts even if this request fails.
  applyProfile(profile, await fetchBranches(api).catch(() => []));
}

export async function refreshSession(api: ApiClient, signal?: AbortSignal): Promise<void> {
  const {token} = useSessionStore.getState();
  const [profile, branches] = await Promise.all([api.getProfile(), fetchBranches(api)]);
  const {token: currentToken, profile: previousProfile} = useSessionStore.getState();
  if (signal?.aborted || currentToken !== token) {
    return;
  }
  applyProfile(profile, branches);
  if (previousProfile && getAccessKey(previousProfile.member) !== getAccessKey(profile.member)) {
    await removeStoredQueries();
    void queryClient.resetQueries({queryKey: [profile.member.id]});
  }
}

export async function signOut({api, tokenStore}: AppServices): Promise<void> {
  // Without a connection the token cannot be revoked; deleting it still ends the session here.
  if (useConnectionStore.getState().isOnline) {
    await api.logout().catch(() => undefined);
  }
  await clearSession(tokenStore);
}

async function clearSession(tokenStore: TokenStore): Promise<void> {
  useSessionStore.setState(SIGNED_OUT_STATE);
  resolveConfirmation(false);
  queryClient.clear();
  await Promise.all([tokenStore.deleteToken(), removeStoredQueries()]);
}

async function fetchBranches(api: ApiClient): Promise<Branch[]> {
  return (await api.listBranches({limit: LIMITS.pageSize})).items;
}

function applyProfile(profile: Profile, branches: Branch[]): void {
  useSessionStore.setState(state => {
    const activeBranch =
      branches.length === 1 ? branches[0] : branches.find(({id}) => id === state.activeBranchId);
    // Unchanged values keep their identity, so a background refresh renders nothing.
    return replaceEqualDeep(state, {
      ...state,
      profile,
      branches,
      activeBranchId: activeBranch?.id ?? null,
    });
  });
}

function getAccessKey({role, permissions, branchIds}: Member): string {
  return JSON.stringify([role, permissions, branchIds]);
}
