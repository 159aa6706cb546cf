import {type Shift, shiftSchema} from '@plumtill/domain';
import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';

import type {ApiClient} from '../api/apiClient';
import {memoizeTask, serializeTask} from '../asyncTasks';
import type {RecordStorage} from '../recordStorage';

export interface OpenShiftState {
  /** unavailable: nothing is stored, and the fetch failed. */
  status: 'loading' | 'ready' | 'unavailable';
  shift: Shift | null;
}

interface OpenShiftCacheOptions {
  api: Pick<ApiClient, 'listShifts'>;
  storage: RecordStorage;
  memberId: string;
  branchId: string;
}

export type OpenShiftCache = ReturnType<typeof createOpenShiftCache>;

/** A member's open shift at one branch. Unlike a cached read, it is never evicted. */
export function createOpenShiftCache({api, storage, memberId, branchId}: OpenShiftCacheOptions) {
  const key = `open-shift:${memberId}:${branchId}`;
  const store = createStore<OpenShiftState>(() => ({status: 'loading', shift: null}));
  let appliedShiftCount = 0;

  async function saveShift(shift: Shift | null): Promise<void> {
    const state = replaceEqualDeep<OpenShiftState>(store.getState(), {status: 'ready', shift});
    if (state !== store.getState()) {
      store.setState(state);
      // With full storage the shift still works from memory.
      await storage.writeRecord(key, shift).catch(() => undefined);
    }
  }

  const load = memoizeTask(async () => {
    const record = await storage.readRecord(key, shiftSchema.nullable());
    if (record.status === 'found' && store.getState().status !== 'ready') {
      store.setState({status: 'ready', shift: record.value});
    }
  });

  /** Never rejects. */
  const refresh = serializeTask(async () => {
    await load();
    const appliedShiftCountAtStart = appliedShiftCount;
    const page = await api.listShifts({branchId, memberId, status: 'open'}).catch(() => undefined);
    if (page && appliedShiftCount === appliedShiftCountAtStart) {
      await saveShift(page.items[0] ?? null);
    } else if (store.getState().status === 'loading') {
      store.setState({status: 'unavailable'});
    }
  });

  /** Takes the result of opening or closing any shift. */
  function applyShift(shift: Shift): void {
    const isOwnOpenShift =
      shift.status === 'open' && shift.memberId === memberId && shift.branchId === branchId;
    if (isOwnOpenShift || shift.id === store.getState().shift?.id) {
      appliedShiftCount++;
      void saveShift(isOwnOpenShift ? shift : null);
    }
  }

  return {store, refresh, applyShift};
}
