import { create } from 'zustand';

export interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

export const TOAST_MS = 5000;

/** `spent` keeps the room of a toast whose button has just gone, so that a late tap hits nothing. */
export const useToast = create<{ toast?: Toast; spent?: Toast }>(() => ({}));

export const showToast = (toast: Toast) => useToast.setState({ toast, spent: undefined });

/** Leaves a later toast alone. */
export function hideToast(toast: Toast): void {
  if (useToast.getState().toast !== toast) return;
  useToast.setState({ toast: undefined, spent: toast.action && toast });
}
