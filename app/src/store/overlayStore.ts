import {AccessibilityInfo} from 'react-native';
import {create} from 'zustand';

import {describeError} from '../utils/errorMessages';
import type {Tone} from '../utils/theme';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: {message: string; tone: Tone} | null;
  confirmation: (Confirmation & {resolve: (isConfirmed: boolean) => void}) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({toast: null, confirmation: null}));

export function showToast(message: string, tone: Tone = 'success'): void {
  useOverlayStore.setState({toast: {message, tone}});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'danger');
}

export function hideToast(): void {
  useOverlayStore.setState({toast: null});
}

/** Resolves to false when the dialog is cancelled, or replaced by another. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve =>
    useOverlayStore.setState({confirmation: {...confirmation, resolve}}),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({confirmation: null});
}
