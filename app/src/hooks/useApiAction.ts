import type {ErrorBody} from '@plumtill/domain';
import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useRef} from 'react';

import {ApiError} from '../services/api/ApiError';
import {refreshQueries} from '../services/queryClient';
import {
  type Confirmation,
  hideToast,
  requestConfirmation,
  showErrorToast,
  showToast,
} from '../store/overlayStore';

/** These refusals mean that the screen shows outdated data or permissions. */
const STALE_DATA_STATUSES = [403, 404, 409];

const ID_CONFLICT_CONFIRMATION: Confirmation = {
  title: 'Your first attempt was saved',
  message:
    'It went through before you made these changes. Go back to check it, or save this as a second one.',
  confirmLabel: 'Save a second one',
  cancelLabel: "Don't save",
};

export interface ApiActionOptions<Input, Result> {
  /** clientId stays the same until a request succeeds, so a retried creation is applied once. */
  request: (input: Input, clientId: string) => Promise<Result>;
  /** Asked before the request. */
  confirmation?: Confirmation | ((input: Input) => Confirmation | undefined);
  successMessage?: string | ((result: Result) => string);
  onSuccess?: (result: Result, input: Input) => void;
  /** Returns true when it has handled the refusal, which suppresses the toast. */
  onRefusal?: (body: ErrorBody) => boolean | void;
}

/** A write to the server. It is never queued, and ignores a call while one is in progress. */
export function useApiAction<Result, Input = void>({
  request,
  confirmation,
  successMessage,
  onSuccess,
  onRefusal,
}: ApiActionOptions<Input, Result>) {
  const clientIdRef = useRef<string>(null);
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => request(input, (clientIdRef.current ??= randomUUID())),
    // The input may hold a password.
    gcTime: 0,
    onSuccess: (result, input) => {
      clientIdRef.current = null;
      if (successMessage) {
        showToast(typeof successMessage === 'string' ? successMessage : successMessage(result));
      }
      onSuccess?.(result, input);
      // Stays pending until the screen shows the result, so an outdated button cannot be pressed.
      return refreshQueries();
    },
  });

  async function sendRequest(input: Input): Promise<void> {
    hideToast();
    try {
      await mutation.mutateAsync(input);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        return showErrorToast(error);
      }
      if (STALE_DATA_STATUSES.includes(error.status)) {
        void refreshQueries();
      }
      if (onRefusal?.(error.body)) {
        return;
      }
      if (error.body.code !== 'id_conflict') {
        showErrorToast(error);
      } else if (await requestConfirmation(ID_CONFLICT_CONFIRMATION)) {
        clientIdRef.current = null;
        await sendRequest(input);
      }
    }
  }

  async function run(input: Input): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const question = typeof confirmation === 'function' ? confirmation(input) : confirmation;
      if (!question || (await requestConfirmation(question))) {
        await sendRequest(input);
      }
    } finally {
      isRunningRef.current = false;
    }
  }

  return {run: (input: Input) => void run(input), isPending: mutation.isPending};
}
